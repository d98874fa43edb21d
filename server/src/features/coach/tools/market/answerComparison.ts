// SCAFFOLD(market)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerComparison(
  _question: RoutedQuestion<'comparison'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerComparison is not implemented');
}
