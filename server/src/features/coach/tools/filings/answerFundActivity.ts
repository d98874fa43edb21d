// SCAFFOLD(filings)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerFundActivity(
  _question: RoutedQuestion<'fund_activity'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerFundActivity is not implemented');
}
