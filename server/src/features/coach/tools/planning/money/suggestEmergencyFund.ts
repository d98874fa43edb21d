import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import {
  type EmergencyFund,
  estimateMonthlyExpenses,
  getEmergencyFund,
  getEmergencyFundMonthCount,
} from '@keelson/core/planning/fundingNeeds';
import { describeMonthsCovered } from '@keelson/core/planning/labels';
import { isFactKnown } from '@keelson/core/planning/situation';
import { FUNDING_ORDER_SOURCE } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult, Turn } from '../../tool';
import { buildLessonResult } from '../lessonResult';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { createPromptCards, type PlanningContext } from '../planningContext';
import { DURATION_QUESTION_PATTERN } from '../wording/askedDetails';
import { composeSuggestion } from '../wording/composeSuggestion';
import { describeAvoidedLoss } from '../wording/riskSentences';
import { describeFundingTime } from '../wording/situationSentences';
import type { PlanWording } from './planResult';

const PLACEMENT_PATTERN =
  /\bwhere\b(?! it should)|\b(?:put|invest|park|move|do with) (?:my|our|the|an|it)\b/i;
const SUBSTITUTE_PATTERN =
  /\b(?:count\w*|cds?|roth|credit card|in stocks|have to be cash|double as)\b/i;
const COVERAGE_PATTERN =
  /\b(?:last|survive|hold out|runway|cover(?:ed)?|manage|scrape|carry|go with no)\b/i;
const SIZE_PATTERN = /\bhow (?:big|much (?!more))|\b(?:target|number|size|amount)\b/i;
const JOB_LOSS_PATTERN =
  /(?<!if i )\blost my job|(?<!if i )\b(?:got|was|been) (?:laid off|fired)\b|\b(?:i['’]?m|i am) unemployed\b/i;
const NEW_JOB_PATTERN =
  /\b(?:new job|(?:got|found|have) (?:a|another) job|hired|back (?:at|to) work)\b/i;

/** Whether the thread's latest news about work is a lost job. */
export function isOutOfWork(question: RoutedQuestion, history: readonly Turn[]): boolean {
  const latestNews = [...history.map((turn) => turn.question.text), question.text].findLast(
    (text) => JOB_LOSS_PATTERN.test(text) || NEW_JOB_PATTERN.test(text),
  );
  return latestNews !== undefined && !NEW_JOB_PATTERN.test(latestNews);
}

/** Answers how large the emergency fund should be, where it belongs, and how long it would last. */
export function suggestEmergencyFund(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor } = context;
  const { situation } = investor;
  const fund = getEmergencyFund(situation);
  const monthlyExpenses = estimateMonthlyExpenses(situation);
  const monthCount = getEmergencyFundMonthCount(situation);
  const targetAmount = monthlyExpenses.times(monthCount);
  const coverage =
    fund &&
    monthlyExpenses.gt(0) &&
    `Your ${formatExactUsd(fund.savings)} covers ${describeMonthsCovered(fund.savings, monthlyExpenses)}.`;
  const goal = `Aim for ${monthCount} months, about ${formatApproximateUsd(targetAmount)}.`;
  const request = parseMoneyRequest(question, investor);
  const fundingTime =
    request.cadence === 'monthly' && describeFundingTime(situation, request.amount);
  const wording: PlanWording = isOutOfWork(question, context.history)
    ? {
        headline:
          'While you are out of work, protect your cash: pause investing and pay only the minimum on any debt.',
        reasons: [coverage],
        background: [
          'I know it is a hard time. Claim any unemployment benefit, keep health insurance, and leave retirement accounts for last.',
        ],
        details: [[COVERAGE_PATTERN, coverage]],
      }
    : {
        headline: describeVerdict(fund),
        reasons: [coverage, goal],
        details: [
          [
            PLACEMENT_PATTERN,
            'Keep it in an insured, high-yield savings account, not in investments.',
          ],
          [
            SUBSTITUTE_PATTERN,
            'Count only what is safe and within reach in days: savings, a money market fund or Treasury bills.',
            'Investments and credit can fail you just when you need them.',
          ],
          [
            /\b(?:both|while still|enough to start)\b/i,
            'Once you have one month saved and no costly debt, a little of both is fine.',
            'I would still send most of it to savings until they are full.',
          ],
          [COVERAGE_PATTERN, coverage],
          [DURATION_QUESTION_PATTERN, fundingTime],
          [
            SIZE_PATTERN,
            `Keep ${monthCount} months of spending in cash, about ${formatApproximateUsd(targetAmount)}.`,
          ],
        ],
      };
  const notes = [
    !fund &&
      situation.monthly_expenses === null &&
      `I guessed that you spend ${formatExactUsd(monthlyExpenses)} a month.`,
  ];
  const text = composeSuggestion(
    { ...wording, risk: describeAvoidedLoss(targetAmount), notes },
    question,
    context,
  );
  return buildEmergencyFundResult(text, question, context);
}

export function buildEmergencyFundResult(
  text: string,
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const fact = { kind: 'savings' } as const;
  const result = buildLessonResult({ text, lessonSlug: 'emergency-fund' }, context);
  const isKnown = isFactKnown(fact, context.investor.situation);
  return {
    ...result,
    cards: [...result.cards, ...createPromptCards(isKnown ? null : fact, question)],
    sources: [FUNDING_ORDER_SOURCE, ...result.sources],
  };
}

function describeVerdict(fund: EmergencyFund | null): string {
  if (!fund) return 'Build an emergency fund before you invest.';
  const shortfall = fund.monthlyExpenses.times(fund.targetMonthCount).minus(fund.savings);
  return shortfall.gt(0)
    ? `Your emergency fund is ${formatExactUsd(shortfall)} short.`
    : 'Your emergency fund is big enough.';
}
