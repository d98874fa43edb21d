// SCAFFOLD(planning)
import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';

export async function answerGoalProjection(
  _question: RoutedQuestion<'goal_projection'>,
  _context: ToolContext,
): Promise<ToolResult> {
  throw new Error('answerGoalProjection is not implemented');
}
