// SCAFFOLD(market)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerQuote(
  _question: RoutedQuestion<'quote'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerQuote is not implemented');
}
