import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { MissingFact } from '@keelson/core/api/coach-cards/planningCards';
import type { PriceFreshness } from '@keelson/core/api/market';
import { formatApproximateUsd } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';
import { combineFreshness } from '@keelson/core/market/freshness';
import type { ClassValues } from '@keelson/core/planning/allocation';
import { listDatedGoals, listUndatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { describeDatedGoal } from '@keelson/core/planning/labels';
import { listFundingAssumptions } from '@keelson/core/planning/planBasis';
import { calculateWorstStressLoss } from '@keelson/core/planning/stressYears';
import { describeRiskBand, GOAL_PHRASES } from '@keelson/core/profile/labels';

import type { RoutedQuestion } from '../../understanding/question';
import { loadHoldingsSource, PROFILE_SOURCE } from '../sources';
import type { Source, ToolContext } from '../tool';

/** The context of a question that is asked with "Use my portfolio" on. */
export type PlanningContext = ToolContext & { investor: Investor };

/** With more goals than this, only the nearest one's date is cited. */
const MAX_DATED_GOAL_COUNT = 2;

/** Each argument is a paragraph. Absent sentences and empty paragraphs are dropped. */
export function joinParagraphs(...paragraphs: OptionalSentence[][]): string {
  return paragraphs
    .map((sentences) => joinSentences(...sentences))
    .filter(Boolean)
    .join('\n\n');
}

/** Joins the facts, with the one whose pattern matches `questionText`, or else the first, in bold. */
export function leadWithAskedFact(
  questionText: string,
  facts: [pattern: RegExp, sentence: string][],
): string {
  const askedFact = facts.find(([pattern]) => pattern.test(questionText)) ?? facts[0];
  const otherSentences = facts.filter((fact) => fact !== askedFact).map(([, sentence]) => sentence);
  return joinSentences(askedFact && `**${askedFact[1]}**`, ...otherSentences);
}

/** `a **balanced** investor saving for **retirement** in 25 years` */
export function citeProfile(investor: Investor): string {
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

/** `subject` names `classValues`, such as "your investments". */
export function describeStressLoss(subject: string, classValues: ClassValues): string {
  const { year, loss } = calculateWorstStressLoss(classValues);
  return loss.gt(0)
    ? `In a bad year like ${year}, ${subject} could lose about ${formatApproximateUsd(loss)}.`
    : `Even in a bad year like ${year}, ${subject} would have lost $0.`;
}

export function describeAssumptions({ situation }: Investor): OptionalSentence {
  const assumptions = listFundingAssumptions(situation);
  return assumptions.length > 0 && `I assumed ${joinList(assumptions)}.`;
}

export function asksAboutTax(text: string): boolean {
  return /\b(?:tax|irs\b|capital gain|uncle sam|government)/i.test(text);
}

export function createPromptCards(fact: MissingFact | null, question: RoutedQuestion): CoachCard[] {
  return fact ? [{ type: 'situation_prompt', fact, question: question.text }] : [];
}

/** `question` and the questions that it continues, newest first. */
export function listQuestionChain(question: RoutedQuestion): RoutedQuestion[] {
  return question.previous ? [question, ...listQuestionChain(question.previous)] : [question];
}

export async function listPriceSources(
  { market }: ToolContext,
  prices: Iterable<PriceFreshness>,
): Promise<Source[]> {
  const freshness = combineFreshness(prices);
  if (!freshness) return [];
  const { is_sample_data } = await market.getStatus();
  const title = is_sample_data ? 'Sample prices' : 'Market prices';
  return [
    {
      title: freshness.is_stale ? `${title}, last known` : title,
      as_of: freshness.as_of,
      url: null,
    },
  ];
}

export async function loadInvestorSources(context: PlanningContext): Promise<Source[]> {
  const hasHoldings = context.investor.portfolio.holdings.length > 0;
  return [PROFILE_SOURCE, ...(hasHoldings ? [await loadHoldingsSource(context)] : [])];
}
