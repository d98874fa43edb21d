// SCAFFOLD(planning)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerSuggestion(
  _question: RoutedQuestion<'suggestion'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerSuggestion is not implemented');
}
