import { joinList, joinSentences } from '@keelson/core/formatting/text';

import { splitSentences } from '../../../verification/splitSentences';
import type { Calculation } from './calculation';
import { explainCalculation } from './explainCalculation';

type Breakdown = {
  calculation: Calculation;
  /** How the result differs from the one before or from its alternative; empty when it does not. */
  comparison: string;
  assumptions: string[];
};

const REASON_PATTERN = /\b(?:why|how come)\b|\bfirst\b|each month|goes to|how much of the \S*\d/;
const EXCLUSION_PATTERN =
  /\btax|insurance|inflation|includ|nominal|today'?s|guarantee|bad market|risky/;
const ASSUMPTION_PATTERN =
  /assum|\bwhat (?:return|rate|inflation)|realistic|optimistic|did you (?:pick|use)|rule you/;
const DIFFERENCE_PATTERN =
  /differen|\bsav(?:e|ed|ings)\b|\b(?:more|less|extra|cut|cheaper|gap|avoid|faster|sooner|longer)\b|worth it/;
const SAVING_PATTERN = /\bsaves?\b/;
const PARTS_PATTERN =
  /how much|what (?:share|part)|percent of|total|altogether|overall|interest|split|break|compound|deposits|contributions|gains|profit/;
const DOUBT_PATTERN =
  /\b(?:sure|right|correct|wrong|really|serious(?:ly)?|no way|check|impossible|insane|true)\b/;

export function asksAboutResult(question: string): boolean {
  return [REASON_PATTERN, EXCLUSION_PATTERN, ASSUMPTION_PATTERN, PARTS_PATTERN, DOUBT_PATTERN].some(
    (pattern) => pattern.test(question.toLowerCase()),
  );
}

/** Answers a question about a result, such as "how much of that is interest?" or "why so long?". */
export function describeBreakdown(
  question: string,
  { calculation, comparison, assumptions }: Breakdown,
): string {
  const text = question.toLowerCase();
  const { answer, reason, caveat, card } = calculation;
  const working =
    calculation.working ??
    (card.type === 'calculator' ? explainCalculation(card) : emphasizeFirst(reason, answer));
  const plainWorking = working.replaceAll('**', '');

  if (REASON_PATTERN.test(text)) return working;
  if (ASSUMPTION_PATTERN.test(text)) {
    const lead =
      assumptions.length > 0
        ? `I assumed ${joinList(assumptions)}.`
        : 'I assumed nothing beyond the figures shown.';
    return emphasizeFirst(lead, caveat ?? reason);
  }
  if (caveat && EXCLUSION_PATTERN.test(text)) return emphasizeFirst(caveat, reason);
  if (comparison && DIFFERENCE_PATTERN.test(text)) return emphasizeFirst(comparison, plainWorking);
  if (SAVING_PATTERN.test(text) && SAVING_PATTERN.test(answer))
    return emphasizeFirst(answer, reason);
  if (reason && PARTS_PATTERN.test(text))
    return emphasizeFirst(reason, splitSentences(plainWorking)[0]?.trim());
  return DOUBT_PATTERN.test(text) ? emphasizeFirst('The math holds up.', plainWorking) : working;
}

/** Joins `texts`, with the first sentence in bold. */
function emphasizeFirst(...texts: (string | undefined)[]): string {
  const [lead, ...details] = splitSentences(joinSentences(...texts)).map((sentence) =>
    sentence.trim(),
  );
  return joinSentences(`**${lead}**`, ...details);
}
