// SCAFFOLD(market)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerNews(
  _question: RoutedQuestion<'news'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerNews is not implemented');
}
