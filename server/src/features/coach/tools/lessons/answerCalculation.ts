// SCAFFOLD(learn)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerCalculation(
  _question: RoutedQuestion<'calculation'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerCalculation is not implemented');
}
