import { createTextResult } from '../commonResults';
import type { ToolResult } from '../tool';

/** Takes no input, so the answer is the same whether or not the person asked about exists. */
export async function answerPrivacyRefusal(): Promise<ToolResult> {
  return createTextResult(
    "**I can't share anything about other people,** not even whether they use Keelson. I only ever see your own details, and they stay just as private. " +
      'If someone chooses to share a portfolio with you, you will find it in [Community](/community).',
    [
      { text: 'How diversified am I?', intent: 'portfolio_analysis', topic: 'diversification' },
      { text: 'What are top funds buying?', intent: 'fund_activity' },
    ],
  );
}
