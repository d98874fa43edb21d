import type { SuggestedQuestion } from '../../understanding/question';
import { createTextResult } from '../commonResults';
import type { ToolResult, Turn } from '../tool';

export function answerClarification(choices: SuggestedQuestion[], history: Turn[]): ToolResult {
  const isRepeated = Boolean(history.at(-1)?.question.clarificationChoices.length);
  const pointer = choices.length === 1 ? 'this' : 'one of these';
  return createTextResult(
    isRepeated
      ? `**Sorry, I still haven't got it.** A ticker, an amount or a term helps me most. Or is it ${pointer}?`
      : `**I want to answer the right question.** Did you mean ${pointer}? If not, tell me a little more.`,
    choices,
  );
}
