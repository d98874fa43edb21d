// SCAFFOLD(learn)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerLesson(
  _question: RoutedQuestion<'lesson'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerLesson is not implemented');
}
