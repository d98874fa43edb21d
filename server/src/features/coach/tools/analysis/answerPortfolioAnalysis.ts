// SCAFFOLD(analysis)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerPortfolioAnalysis(
  _question: RoutedQuestion<'portfolio_analysis'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerPortfolioAnalysis is not implemented');
}
