import type { Goal } from '@keelson/core/api/profile';
import { MAX_AMOUNT } from '@keelson/core/api/situation';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { planMoney } from '@keelson/core/planning/moneyPlan';
import { pick, sumBy, takeWhile } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { listQuestionChain } from '../answerParts';
import {
  type ClassifiedAmount,
  classifyAmounts,
  convertToMonthlyAmount,
  convertToMonthlyIncome,
  getMentionPhrase,
} from '../mentions/amountRoles';
import { findHorizonYears, findNamedGoal, findTargetAge } from '../mentions/goalMentions';
import { parseMoneyRequest } from '../mentions/moneyRequest';

/** Up to this, "what if I save $200 more?" means a month. Above it, the amount is a single one. */
const MAX_IMPLIED_MONTHLY_AMOUNT = 4999;
const MAX_TARGET_AGE = 100;
/** What "retire early" means when it names no date. */
const EARLY_RETIREMENT_YEARS = 5;

const PLANNED_MONEY_TOPICS: Topic[] = ['future_value', 'assumptions', 'contribution_change'];

const INCREASE_PATTERN =
  /# (?:more|extra)|\b(?:extra|another|additional|add|added|(?:increas|rais|bump|boost|up).* by) #/;
const DECREASE_PATTERN = /# less|\b(?:cut|reduce|lower|drop)\b.* by #/;
const SAVING_PATTERN = /\b(?:sav\w+|invest\w*|contribut\w+|put\w*(?: in| away)?) #/;
const LUMP_SUM_PATTERN =
  /# (?:now|today|bonus|lump|once|inheritance)|\b(?:inherit\w*|lump sum(?: of)?|one[- ]time) #/;
const SPENDING_PATTERN =
  /\b(?:on|want|need|withdraw|draw|take(?: out)?) #|# (?:in retirement|(?:of |in )?income)/;
const ONE_YEAR_DELAY_PATTERN =
  /\b(?:(?:delay\b.* by|back|wait) a year|(?:another|an extra) year|a year (?:later|longer))\b/i;
export const PAUSE_PATTERN = /\b(?:stop(?:ped)?|paused?) (?:saving|contributing|investing) for\b/i;
const BALANCE_PATTERN =
  /(?<!\b(?:will|can|could|would|to|till|until|before) )\b(?:i|we) (?:have|got) #/;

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
    .filter(({ intent }) => intent === 'goal_projection')
    .reduceRight<ProjectionOverrides>(
      (earlier, link) => {
        const goal = findProjectedGoal(link);
        const isSameGoal = !goal || goal === (earlier.goal ?? goal);
        return Object.assign(
          { ...(isSameGoal && earlier), ...(goal && { goal }) },
          parseDate(link, investor.currentYear),
          parseKeywords(link.text),
          ...classifyAmounts(link).map((amount) => parseAmount(amount, link, earlier)),
        );
      },
      inheritPlannedMoney(chain, investor),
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

/** A reply can inherit a retirement topic and still name another goal: "and the house?". */
function findProjectedGoal(question: RoutedQuestion): Goal | undefined {
  const { topic, previous, text } = question;
  const namedGoal = findNamedGoal(question);
  if (topic !== 'retirement_age' && topic !== 'retirement_income') return namedGoal;
  return previous && namedGoal && !/\bretir/i.test(text) ? namedGoal : 'retirement';
}

function parseDate(question: RoutedQuestion, currentYear: number): ProjectionOverrides {
  // In "stop saving for a year", the duration is not the goal's.
  if (PAUSE_PATTERN.test(question.text)) return {};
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
  if (/\bmillionaire\b/i.test(text)) return { targetAmount: 1_000_000 };
  if (/\bdouble my (?:money|portfolio)\b/i.test(text)) return { targetFactor: 2 };
  if (
    /\b(?:stop(?:ped)?|paused?|quit) (?:saving|contributing|investing|adding)|\bcoast\b/i.test(text)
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

function parseAmount(
  amount: ClassifiedAmount,
  { topic, text, previous }: RoutedQuestion,
  earlier: ProjectionOverrides,
): ProjectionOverrides {
  const isOverride = ['subject', 'contribution', 'goal_target'].includes(amount.role);
  if (!isOverride || amount.value > MAX_AMOUNT) return {};
  const phrase = getMentionPhrase(amount);
  const value = convertToMonthlyAmount(amount).toNumber();
  const isChange = INCREASE_PATTERN.test(phrase) || DECREASE_PATTERN.test(phrase);

  if (amount.cadence === 'once') {
    // In "what about 62?" after "can I retire at 60?", the bare number is another age.
    if (
      (earlier.targetAge || topic === 'retirement_age') &&
      value < MAX_TARGET_AGE &&
      !text.includes('$')
    )
      return { targetAge: value };
    if (BALANCE_PATTERN.test(phrase)) return { assets: value };
    if (LUMP_SUM_PATTERN.test(phrase)) return { lumpSum: value };
    // Nobody's goal is the $900 in "what if I do 900?".
    const isSmallBareAmount =
      previous !== null && amount.role === 'subject' && value <= MAX_IMPLIED_MONTHLY_AMOUNT;
    if (!isChange && !isSmallBareAmount && topic !== 'contribution_change') {
      if (topic === 'future_value' && SAVING_PATTERN.test(phrase)) return { lumpSum: value };
      return value > 0 ? { targetAmount: value } : {};
    }
    if (value > MAX_IMPLIED_MONTHLY_AMOUNT) return { lumpSum: value };
  } else if (SPENDING_PATTERN.test(phrase)) {
    return { monthlySpending: value, targetAmount: undefined };
  }

  if (DECREASE_PATTERN.test(phrase)) return replaceContribution({ contributionChange: -value });
  // "What about $300?" after "$200 more" is still an increase.
  const continuesIncrease =
    earlier.contributionChange !== undefined && !SAVING_PATTERN.test(phrase);
  return replaceContribution(
    isChange || continuesIncrease ? { contributionChange: value } : { contribution: value },
  );
}

/** The three contribution overrides exclude one another. */
function replaceContribution(override: ProjectionOverrides): ProjectionOverrides {
  return {
    contribution: undefined,
    contributionChange: undefined,
    contributionFactor: undefined,
    ...override,
  };
}
