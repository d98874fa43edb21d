// SCAFFOLD(market)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerMarketOverview(
  _question: RoutedQuestion<'market_overview'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerMarketOverview is not implemented');
}
