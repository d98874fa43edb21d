import type { SuggestedQuestion } from '../../understanding/question';
import type { ToolResult } from '../tool';

/** A result that rests on no data: only text and the questions to go on with. */
export function createConversationResult(text: string, followUps: SuggestedQuestion[]): ToolResult {
  return { text, figures: [], cards: [], sources: [], followUps };
}
