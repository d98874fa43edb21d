import type { RoutedQuestion } from '../../understanding/question';
import { createTextResult } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { selectStarterQuestions } from './starterQuestions';

export async function answerOutOfScope(
  question: RoutedQuestion<'out_of_scope'>,
  { investor, history }: ToolContext,
): Promise<ToolResult> {
  const isRepeated = history.at(-1)?.question.intent === question.intent;
  return createTextResult(
    isRepeated
      ? "**I can't help with that one either.** If there is a money side to it, such as what it costs or how to save for it, ask me that."
      : "**That's outside what I can help with.** I stick to money: saving, debt, investing, the markets and your own portfolio.",
    selectStarterQuestions(investor),
  );
}
