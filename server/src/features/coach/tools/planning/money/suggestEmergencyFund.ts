import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { applyAllocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import {
  type EmergencyFund,
  estimateMonthlyExpenses,
  getEmergencyFund,
  getEmergencyFundMonthCount,
} from '@keelson/core/planning/fundingNeeds';
import { describeMonthsCovered } from '@keelson/core/planning/labels';
import { isFactKnown } from '@keelson/core/planning/situation';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { FUNDING_ORDER_SOURCE } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import { createLessonCard } from '../../lessons/lessonReferences';
import type { ToolResult, Turn } from '../../tool';
import {
  citeProfile,
  createPromptCards,
  describeStressLoss,
  joinParagraphs,
  type PlanningContext,
} from '../answerParts';
import { FOLLOW_UPS } from '../followUps';

const PLACEMENT_PATTERN =
  /\bwhere\b(?! it should)|\b(?:put|invest|park|move|do with) (?:my|our|the|an|it)\b/i;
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
  const hasNoPay = isOutOfWork(question, context.history);
  const text = joinParagraphs(
    [
      hasNoPay
        ? '**While you are out of work, protect your cash: pause investing and pay only the minimum on any debt.**'
        : `**${describeVerdict(question, fund)}**`,
      fund &&
        monthlyExpenses.gt(0) &&
        `Your ${formatExactUsd(fund.savings)} in savings covers ${describeMonthsCovered(fund.savings, monthlyExpenses)}.`,
      hasNoPay
        ? `I know it is a hard time. Claim any unemployment benefit, keep health insurance, and leave retirement accounts for last. The plan for ${citeProfile(investor)} can wait.`
        : `I aim for ${monthCount} months, about ${formatApproximateUsd(targetAmount)}. Only what is above that belongs in the plan for ${citeProfile(investor)}.`,
    ],
    [
      describeStressLoss(
        `${formatApproximateUsd(targetAmount)} kept in stocks instead`,
        applyAllocation(ALL_STOCKS, targetAmount),
      ),
      situation.monthly_expenses === null &&
        `I assumed you spend about ${formatExactUsd(monthlyExpenses)} a month.`,
    ],
  );
  return buildEmergencyFundResult(text, question, context);
}

export function buildEmergencyFundResult(
  text: string,
  question: RoutedQuestion,
  { investor, lessons }: PlanningContext,
): ToolResult {
  const fact = { kind: 'savings' } as const;
  return {
    text,
    figures: [],
    cards: [
      createLessonCard(lessons.getLesson('emergency-fund')),
      ...createPromptCards(isFactKnown(fact, investor.situation) ? null : fact, question),
    ],
    sources: [FUNDING_ORDER_SOURCE, STRESS_YEAR_SOURCE],
    followUps: [FOLLOW_UPS.nextStep, FOLLOW_UPS.onTrack],
  };
}

function describeVerdict(question: RoutedQuestion, fund: EmergencyFund | null): string {
  if (PLACEMENT_PATTERN.test(question.text))
    return 'Keep it in an insured, high-yield savings account, not in investments.';
  if (!fund) return 'Before you invest, keep a few months of spending in high-yield savings.';
  const shortfall = fund.monthlyExpenses.times(fund.targetMonthCount).minus(fund.savings);
  return shortfall.gt(0)
    ? `Your emergency fund is ${formatExactUsd(shortfall)} short.`
    : 'Your emergency fund is big enough.';
}
