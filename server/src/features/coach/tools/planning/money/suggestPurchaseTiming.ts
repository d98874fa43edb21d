import { formatApproximateUsd } from '@keelson/core/formatting/numbers';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import { type MoneyPlan, planMoney } from '@keelson/core/planning/moneyPlan';
import type { Sale } from '@keelson/core/planning/sales';
import { clamp, uniq } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { describeExampleRisk } from '../allocation/allocationComparison';
import { FOLLOW_UPS } from '../followUps';
import { buildLessonResult } from '../lessonResult';
import { findTypedRequest, parseMoneyRequest } from '../mentions/moneyRequest';
import { continuesTopic, type PlanningContext } from '../planningContext';
import { listSalesInProgress } from '../trades/discussedSales';
import { describeUnsoldRisk } from '../trades/positionRisk';
import { composeSuggestion } from '../wording/composeSuggestion';
import { describePlanRisk } from '../wording/riskSentences';
import { describePrerequisite } from '../wording/situationSentences';
import { buildPlanResult, type PlanWording } from './planResult';
import { describePlanHeadline } from './planSentences';

const DEFAULT_INSTALLMENT_COUNT = 3;
const MAX_INSTALLMENT_COUNT = 12;

const PHASING_PATTERN =
  /\b(?:lump|at once|one (?:go|day|shot)|same day|all (?:now|today|in)|whole|spread\w*|gradual\w*|dollar[- ]cost|dca|averag\w+|stagger|phase|drip|trickle|ease|tiptoe|slow\w*|split\w*|bit|half|thirds?|quarter|chunks?|parts|smaller|tranches|installments?|schedule|over|(?:per|a|each) month)\b/i;

/** Answers "all at once or spread out?" and "should I wait for a dip?". */
export function suggestPurchaseTiming(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult | Promise<ToolResult> {
  const { investor } = context;
  const sales = listSalesInProgress(question, context);
  if (sales.length > 0) return suggestSaleTiming(sales, question, context);

  const earlierRequest = question.previous && parseMoneyRequest(question.previous, investor);
  const isPlanned = earlierRequest?.origin === 'question';
  const request = isPlanned ? earlierRequest : parseMoneyRequest(question, investor);
  const plan = planMoney(investor, request);
  const hasAmount = request.origin === 'question';
  const wording = describeTiming(hasAmount ? plan : null, question);
  if (hasAmount && !isPlanned) {
    // The schedule covers only what is left to invest, so the answer says where the rest goes.
    const split = plan.payments.length > 0 && describePlanHeadline(plan, 'it');
    const reasons = uniq([split, ...(wording.reasons ?? [])]);
    return buildPlanResult({ plan, wording: { ...wording, reasons } }, question, context);
  }

  const risk = hasAmount ? describePlanRisk(plan) : describeExampleRisk(plan.target);
  const notes = [describePrerequisite(context)];
  const text = composeSuggestion({ ...wording, risk, notes }, question, context);
  const lessonSlug = PHASING_PATTERN.test(question.text)
    ? 'dollar-cost-averaging'
    : 'market-timing';
  return buildLessonResult({ text, lessonSlug }, context);
}

/** `plan` is null when no amount is under discussion. */
function describeTiming(plan: MoneyPlan | null, question: RoutedQuestion): PlanWording {
  if (plan && (plan.purchases.length === 0 || plan.target.cash === 100)) {
    return {
      headline: 'Do it now: there is no market to time.',
      reasons: [describePlanHeadline(plan, 'it')],
    };
  }
  if (plan?.request.cadence === 'monthly') {
    return {
      headline: 'Invest it each payday, automatically.',
      reasons: [
        'The day hardly matters, and a standing order catches the dips without your guessing.',
      ],
    };
  }
  const schedule = describeSchedule(plan, question);
  if (PHASING_PATTERN.test(question.text) && continuesTopic(question)) {
    return {
      headline: `That works: ${schedule}.`,
      reasons: [
        'Fix the dates now, finish within a year, and keep to them whatever the market does.',
      ],
    };
  }
  if (PHASING_PATTERN.test(question.text)) {
    return {
      headline: 'All at once usually ends ahead, because markets rise more often than they fall.',
      reasons: [`If a drop right after would shake you, ${schedule}.`],
    };
  }
  return continuesTopic(question)
    ? {
        headline: 'No day is reliably better than today.',
        reasons: [`If that feels risky, ${schedule}, so that no single day decides your price.`],
      }
    : {
        headline: 'I wouldn’t wait: invest when you have the money.',
        reasons: ['A dip may never come, or only after prices have risen further.'],
      };
}

function describeSchedule(plan: MoneyPlan | null, question: RoutedQuestion): string {
  if (!plan) return `invest it in ${DEFAULT_INSTALLMENT_COUNT} equal monthly steps`;
  const total = sumAmounts(plan.purchases);
  const typedInstallment = findTypedRequest(question);
  const typedCount =
    typedInstallment?.cadence === 'monthly'
      ? total.div(typedInstallment.amount).toNumber()
      : question.durations[0]?.monthCount;
  const installmentCount = clamp(
    Math.ceil(typedCount ?? DEFAULT_INSTALLMENT_COUNT),
    2,
    MAX_INSTALLMENT_COUNT,
  );
  return `invest about ${formatApproximateUsd(total.div(installmentCount))} a month for ${installmentCount} months`;
}

async function suggestSaleTiming(
  sales: readonly Sale[],
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const text = composeSuggestion(
    {
      headline: 'Sell when you have decided to, instead of waiting for a better price.',
      reasons: [
        'Only tax is worth waiting for: shares held over a year are taxed less, and a big gain can be split over two years.',
      ],
      risk: await describeUnsoldRisk(sales, context),
    },
    question,
    context,
  );
  const followUps = [FOLLOW_UPS.saleTax, FOLLOW_UPS.onTrack];
  return buildLessonResult({ text, lessonSlug: 'when-to-sell', followUps }, context);
}
