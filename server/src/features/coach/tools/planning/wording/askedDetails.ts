import { joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';

/** A narrower question about an answer, with its reply. Without a headline it does not apply. */
export type Detail = [pattern: RegExp, headline: OptionalSentence, reason?: OptionalSentence];

export const DURATION_QUESTION_PATTERN =
  /\bhow (?:long|soon|fast|far away|many (?:more )?(?:weeks|months|years|paychecks))\b|\bwhen(?:['’]?s| (?:will|would|do|does|can|could|is|am|then)\b|\W*$)|\b(?:timeline|eta|date|forever)\b/i;
export const SHARE_COUNT_QUESTION_PATTERN =
  /\bhow many\b|\bin shares\b|\bshare counts?\b|^shares\b/i;

export function findAskedDetail(
  questionText: string,
  details: readonly Detail[],
): Detail | undefined {
  return details.find(([pattern, headline]) => headline && pattern.test(questionText));
}

/** Joins the facts, with the one whose pattern matches `questionText`, or else the first, in bold. */
export function leadWithAskedFact(
  questionText: string,
  facts: [pattern: RegExp, sentence: string][],
): string {
  const askedFact = findAskedDetail(questionText, facts) ?? facts[0];
  const otherSentences = facts.filter((fact) => fact !== askedFact).map(([, sentence]) => sentence);
  return joinSentences(askedFact && `**${askedFact[1]}**`, ...otherSentences);
}
