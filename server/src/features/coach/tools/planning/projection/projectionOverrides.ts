import type { Goal } from '@keelson/core/api/profile';
import {
  calculateSpareSavings,
  calculateUnassignedIncome,
} from '@keelson/core/planning/affordability';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { planMoney } from '@keelson/core/planning/moneyPlan';
import { pick, sumBy, takeWhile } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { classifyAmounts, isAboutSpending } from '../mentions/amountRoles';
import { getMentionPhrase } from '../mentions/mentionPhrase';
import { convertToMonthlyIncome } from '../mentions/monthlyAmounts';
import { findHorizonYears, findNamedGoal, findTargetAge } from '../mentions/goalMentions';
import { findTypedRequest, parseMoneyRequest } from '../mentions/moneyRequest';
import { listQuestionChain } from '../planningContext';
import { parseAmountOverride, replaceContribution } from './amountOverrides';

/** What "retire early" means when it names no date. */
const EARLY_RETIREMENT_YEARS = 5;

const PLANNED_MONEY_TOPICS: Topic[] = ['future_value', 'assumptions', 'contribution_change'];

const EXTRA_MONEY_PATTERN = /\b(?:extra|more|another|free[sd]?|raise|spare|no longer)\b/i;
const ONE_YEAR_DELAY_PATTERN =
  /\b(?:(?:delay\b.* by|back|wait) a year|(?:another|an extra) year|a year (?:later|longer))\b/i;
export const LATER_LUMP_SUM_PATTERN = /\b(?:inherit\w*|bonus|windfall)(?: \S+)? in \d/i;
export const PAUSE_PATTERN =
  /\b(?:stop(?:ped)?|paused?) (?:saving|contributing|investing) for\b|\b(?:year|months?) (?:off from saving|pause)\b/i;

/** What a question changes about the stored plan. Amounts are dollars; contributions are monthly. */
export type ProjectionOverrides = {
  goal?: Goal;
  targetAmount?: number;
  /** The target as a multiple of today's portfolio. */
  targetFactor?: number;
  monthlySpending?: number;
  targetAge?: number;
  horizonYears?: number;
  horizonChangeYears?: number;
  contribution?: number;
  contributionChange?: number;
  contributionFactor?: number;
  assets?: number;
  lumpSum?: number;
};

/** A follow-up keeps the overrides of the questions that it continues, and replaces those it names. */
export function parseProjectionOverrides(
  question: RoutedQuestion,
  investor: Investor,
): ProjectionOverrides {
  const chain = listRelevantQuestions(question);
  return chain
    .filter(({ intent, topic }) => intent === 'goal_projection' && topic !== 'assumptions')
    .reduceRight<ProjectionOverrides>(
      (earlier, link) => {
        const goal = findProjectedGoal(link);
        const isSameGoal = !goal || goal === (earlier.goal ?? goal);
        return Object.assign(
          { ...(isSameGoal && earlier), ...(goal && { goal }) },
          parseDate(link, investor.currentYear),
          parseKeywords(link.text),
          ...classifyAmounts(link).map((amount) => parseAmountOverride(amount, link, earlier)),
        );
      },
      { ...inheritPlannedMoney(chain, investor), ...addPlannedMoney(question, investor) },
    );
}

/** The Social Security and pension last typed in the chain of `question`, a month; 0 for none. */
export function findMonthlyPension(question: RoutedQuestion): number {
  const amounts = classifyAmounts(question).filter(({ role }) => role === 'pension');
  if (amounts.length === 0) return question.previous ? findMonthlyPension(question.previous) : 0;
  return sumBy(amounts, (amount) => convertToMonthlyIncome(amount).toNumber());
}

/** "Am I on track?" returns from one plan's money to the whole goal, so the chain ends there. */
function listRelevantQuestions(question: RoutedQuestion): RoutedQuestion[] {
  const chain = listQuestionChain(question);
  const laterQuestions = takeWhile(chain, (link) => !isAboutPlannedMoney(link));
  return laterQuestions.every(({ topic }) => PLANNED_MONEY_TOPICS.includes(topic))
    ? chain
    : laterQuestions;
}

function isAboutPlannedMoney({ topic, previous }: RoutedQuestion): boolean {
  return topic === 'future_value' && previous?.intent === 'suggestion';
}

/** "How much will that be?" after a plan projects the money of that plan alone. */
function inheritPlannedMoney(chain: RoutedQuestion[], investor: Investor): ProjectionOverrides {
  const planQuestion = chain.find(isAboutPlannedMoney)?.previous;
  if (!planQuestion) return {};
  const request = parseMoneyRequest(planQuestion, investor);
  if (request.origin !== 'question') return {};
  const earmark = request.earmark && pick(request.earmark, ['goal', 'horizonYears']);
  if (request.cadence === 'monthly')
    return { ...earmark, assets: 0, contribution: request.amount.toNumber() };
  const assets = sumAmounts(planMoney(investor, request).purchases).toNumber();
  return assets > 0 ? { ...earmark, assets, contribution: 0 } : {};
}

/** "What does that do to my odds?" directly after a plan. */
export function asksAboutPlanEffect({ topic, text, previous, amounts }: RoutedQuestion): boolean {
  const refersToPlan =
    topic === 'contribution_change' ||
    (topic !== 'future_value' && /\b(?:it|that|this|after)\b/i.test(text));
  return refersToPlan && previous?.intent === 'suggestion' && amounts.length === 0;
}

/** Adds the money of the plan just given to the goal's own. */
function addPlannedMoney(question: RoutedQuestion, investor: Investor): ProjectionOverrides {
  if (!asksAboutPlanEffect(question)) return {};
  const request = parseMoneyRequest(question, investor);
  if (request.origin !== 'question') return subtractExpense(question, investor);
  if (request.cadence === 'once') {
    const lumpSum = sumAmounts(planMoney(investor, request).purchases).toNumber();
    return lumpSum > 0 ? { lumpSum } : {};
  }
  const isCounted = request.amount.eq(investor.situation.monthly_contribution ?? 0);
  const isExtra =
    !isCounted && listQuestionChain(question).some(({ text }) => EXTRA_MONEY_PATTERN.test(text));
  return { [isExtra ? 'contributionChange' : 'contribution']: request.amount.toNumber() };
}

/** Takes from the goal the part of the expense under discussion that spare money does not cover. */
function subtractExpense(question: RoutedQuestion, { situation }: Investor): ProjectionOverrides {
  const expense = listQuestionChain(question)
    .filter(isAboutSpending)
    .map(findTypedRequest)
    .find(Boolean);
  if (!expense) return {};
  const isSingle = expense.cadence === 'once';
  const spareAmount = isSingle
    ? calculateSpareSavings(situation)
    : calculateUnassignedIncome(situation);
  const change = spareAmount.minus(expense.amount).toNumber();
  return change < 0 ? { [isSingle ? 'lumpSum' : 'contributionChange']: change } : {};
}

/** A reply can inherit a retirement topic and still name another goal: "and the house?". */
function findProjectedGoal(question: RoutedQuestion): Goal | undefined {
  const { topic, previous, text } = question;
  const namedGoal = findNamedGoal(question);
  if (topic !== 'retirement_age' && topic !== 'retirement_income') return namedGoal;
  return previous && namedGoal && !/\bretir/i.test(text) ? namedGoal : 'retirement';
}

function parseDate(question: RoutedQuestion, currentYear: number): ProjectionOverrides {
  // In "stop saving for a year" or "a bonus in 2 years", the duration is not the goal's.
  if (PAUSE_PATTERN.test(question.text) || LATER_LUMP_SUM_PATTERN.test(question.text)) return {};
  for (const duration of question.durations) {
    const phrase = getMentionPhrase(duration);
    const yearCount = Math.round(duration.monthCount / 12);
    if (/# (?:earlier|early|sooner)/.test(phrase)) return { horizonChangeYears: -yearCount };
    if (/# (?:later|longer|more)|\b(?:wait|back(?: by)?|(?:delay|postpone)\b.*) #/.test(phrase))
      return { horizonChangeYears: yearCount };
  }
  if (ONE_YEAR_DELAY_PATTERN.test(question.text)) return { horizonChangeYears: 1 };
  const targetAge = findTargetAge(question);
  const horizonYears = findHorizonYears(question, currentYear);
  if (targetAge || horizonYears) return { targetAge, horizonYears, horizonChangeYears: undefined };
  return /\bretire (?:early|earlier|sooner)\b/i.test(question.text)
    ? { horizonChangeYears: -EARLY_RETIREMENT_YEARS }
    : {};
}

function parseKeywords(text: string): ProjectionOverrides {
  if (/\b(?:six|6) figures\b/i.test(text)) return { targetAmount: 100_000 };
  if (/\b(?:millionaire|(?:seven|7) figures)\b/i.test(text)) return { targetAmount: 1_000_000 };
  if (/\bdouble my (?:money|portfolio)\b/i.test(text)) return { targetFactor: 2 };
  if (
    /\b(?:stop(?:ped)?|paused?|quit) (?:saving|contributing|investing|adding)|\bcoast\b|\b(?:add nothing|never add|no new money|without any more)\b/i.test(
      text,
    ) ||
    PAUSE_PATTERN.test(text)
  ) {
    return replaceContribution({ contributionFactor: 0 });
  }
  if (/\bdoubled? (?:my|the|what)\b(?! money)|\btwice as much/i.test(text)) {
    return replaceContribution({ contributionFactor: 2 });
  }
  return /\b(?:retire|quit|stop)(?: working)? (?:now|today|right now|this year)/i.test(text)
    ? { horizonYears: 1, targetAge: undefined }
    : {};
}
