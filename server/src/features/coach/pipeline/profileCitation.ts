import { describeInvestor } from '@keelson/core/profile/labels';

import type { ToolContext } from '../tools/tool';
import type { AnswerDraft } from './attempt';

/** Returns the sentence to add to a suggestion that does not cite the risk band and every goal. */
export function createMissingCitation(
  { text, questions }: AnswerDraft,
  { investor }: ToolContext,
): string | null {
  const isSuggestion = questions.some(
    (question) => question.intent === 'suggestion' && question.clarificationChoices.length === 0,
  );
  if (!isSuggestion || !investor) return null;
  const { profile } = investor;
  const isCited = [profile.risk_band, ...profile.goals].every((word) =>
    text.toLowerCase().includes(word),
  );
  return isCited ? null : `I based this on you being ${describeInvestor(profile)}.`;
}
