// SCAFFOLD(filings)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerValuation(
  _question: RoutedQuestion<'valuation'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerValuation is not implemented');
}
