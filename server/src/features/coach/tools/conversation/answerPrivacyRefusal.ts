import type { RoutedQuestion } from '../../understanding/question';
import { createTextResult } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';

const REFUSAL_TEXT =
  "**I can't share anything about other people,** not even whether they use Keelson. I only ever see your own details, and they stay just as private. " +
  'If someone chooses to share a portfolio with you, you will find it in [Community](/community).';
const REPEATED_REFUSAL_TEXT =
  "**I can't see anyone else's details, even with their permission.** Whatever they have shared with you is in [Community](/community), where you can also ask to follow them.";

/** Ignores the question, so the answer is the same whether or not the person asked about exists. */
export async function answerPrivacyRefusal(
  _question: RoutedQuestion<'privacy_refusal'>,
  { history }: ToolContext,
): Promise<ToolResult> {
  const isRepeated = history.at(-1)?.question.intent === 'privacy_refusal';
  return createTextResult(isRepeated ? REPEATED_REFUSAL_TEXT : REFUSAL_TEXT, [
    { text: 'How diversified am I?', intent: 'portfolio_analysis', topic: 'diversification' },
    { text: 'What are top funds buying?', intent: 'fund_activity' },
  ]);
}
