import { joinList, joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';
import { listDatedGoals, listUndatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { describeDatedGoal } from '@keelson/core/planning/labels';
import { describeRiskBand, GOAL_PHRASES } from '@keelson/core/profile/labels';
import { lowerFirst } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { hasAnsweredTopic, hasEarlierSuggestion, type PlanningContext } from '../planningContext';
import { type Detail, findAskedDetail } from './askedDetails';
import { describeAssumptions } from './situationSentences';

export type SuggestionParts = {
  headline: string;
  reasons?: OptionalSentence[];
  /** General remarks, which a later answer on the same topic does not repeat. */
  background?: OptionalSentence[];
  /** One that the question asks for replaces the headline, the reasons and the background. */
  details?: Detail[];
  /** The loss in a bad year, in dollars. It must read well after "In your plan, …". */
  risk: string;
  notes?: OptionalSentence[];
};

/** With more goals than this, only the nearest one's date is cited. */
const MAX_DATED_GOAL_COUNT = 2;

/** Consecutive turns take these in rotation. */
const CITATION_PREPOSITIONS = ['For', 'In', 'Under'];

/** Each argument is a paragraph. Absent sentences and empty paragraphs are dropped. */
export function joinParagraphs(...paragraphs: OptionalSentence[][]): string {
  return paragraphs
    .map((sentences) => joinSentences(...sentences))
    .filter(Boolean)
    .join('\n\n');
}

/** The text of a suggestion: the answer with the risk band and goals, then the risk and notes. */
export function composeSuggestion(
  { headline, reasons = [], background = [], details = [], risk, notes = [] }: SuggestionParts,
  question: RoutedQuestion,
  context: PlanningContext,
): string {
  const isRepeat = hasAnsweredTopic(question, context);
  const [, detailHeadline, detailReason] = findAskedDetail(question.text, details) ?? [];
  const answer = detailHeadline
    ? joinSentences(`**${detailHeadline}**`, detailReason, !isRepeat && !detailReason && headline)
    : joinSentences(`**${headline}**`, ...reasons, ...(isRepeat ? [] : background));
  const citation = !answer.includes(citeProfile(context)) && citeProfile(context);
  if (!hasEarlierSuggestion(context)) {
    return joinParagraphs(
      [answer, citation && `You are ${citation}.`],
      [risk, describeAssumptions(question, context), ...notes],
    );
  }
  const preposition = CITATION_PREPOSITIONS[context.history.length % CITATION_PREPOSITIONS.length];
  return joinParagraphs(
    [answer],
    [citation ? `${preposition} ${citation}, ${lowerFirst(risk)}` : risk, ...notes],
  );
}

/** Names the risk band and the goals: in full once, and briefly after that. Completes "That suits …". */
export function citeProfile(context: PlanningContext): string {
  const { investor } = context;
  return hasEarlierSuggestion(context) ? describePlanName(investor) : describeProfile(investor);
}

/** `your balanced retirement plan` */
function describePlanName({ profile: { risk_band, goals } }: Investor): string {
  return goals.includes('other')
    ? `your ${risk_band} plan for ${joinList(goals.map((goal) => GOAL_PHRASES[goal]))}`
    : `your ${risk_band} ${joinList(goals)} plan`;
}

/** `a **balanced** investor saving for **retirement** in 25 years` */
function describeProfile(investor: Investor): string {
  const { risk_band } = investor.profile;
  const datedGoals = listDatedGoals(investor);
  const goals = [
    // Goals that share a date name it once: "retirement and income in 4 years".
    ...datedGoals.map((goal, index) => {
      const phrase = GOAL_PHRASES[goal.goal];
      const sharesDate = datedGoals[index + 1]?.horizonYears === goal.horizonYears;
      const citesDate =
        investor.profile.goals.length > MAX_DATED_GOAL_COUNT ? index === 0 : !sharesDate;
      return (citesDate ? describeDatedGoal(goal) : phrase).replace(phrase, `**${phrase}**`);
    }),
    ...listUndatedGoals(investor).map((goal) => `**${GOAL_PHRASES[goal]}**`),
  ];
  return `${describeRiskBand(risk_band).replace(risk_band, `**${risk_band}**`)} saving for ${joinList(goals)}`;
}
