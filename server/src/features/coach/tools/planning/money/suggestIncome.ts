import type { TargetFund } from '@keelson/core/api/coach-cards/planningCards';
import { calculateRequiredBalance } from '@keelson/core/calculators/withdrawal';
import { formatApproximateUsd, formatExactUsd, formatPct } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import { listDatedGoals } from '@keelson/core/planning/goals';
import { type MoneyPlan, planMoney } from '@keelson/core/planning/moneyPlan';
import { listTargetFunds } from '@keelson/core/planning/purchases';
import { sumBy } from 'es-toolkit';

import type { AmountMention, RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import { convertToMonthlyAmount, getMentionPhrase } from '../mentions/amountRoles';
import { getDefaultRequest, parseMoneyRequest } from '../mentions/moneyRequest';
import { hasAnsweredTopic, type PlanningContext } from '../planningContext';
import { loadYieldsPct } from '../trades/securityEvidence';
import { describeNeedSubject } from '../wording/situationSentences';
import { buildPlanResult, formatRequestAmount, type PlanWording } from './planResult';
import { describeEmployerMatch, listCashPayments } from './planSentences';
import { suggestMoneyPlan } from './suggestMoneyPlan';

const EXAMPLE_BALANCE = 10_000;
const PAYOUT_QUESTION_PATTERN = /\bhow (?:much|big|short)\b|\b(?:that yield|payout|percent)\b|\d/i;
const DESIRED_INCOME_PATTERN =
  /\b(?:want|need|get|make|earn|generate|pays?(?: me)?) #|# (?:(?:in|of|from) )?(?:passive |dividend )?(?:income|dividends)/;

export async function suggestIncome(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const desiredIncome = question.amounts.find(
    (amount) => amount.cadence !== 'once' && DESIRED_INCOME_PATTERN.test(getMentionPhrase(amount)),
  );
  // In "monthly income from $300,000", the income is monthly and the balance is not.
  const amounts = question.amounts
    .filter((amount) => amount !== desiredIncome)
    .map((amount): AmountMention =>
      /\b(?:from|off) #$/.test(getMentionPhrase(amount)) && amount.followingText === ''
        ? { ...amount, cadence: 'once' }
        : amount,
    );
  const isAboutPortfolio = amounts.length === 0 && /\bportfolio\b/i.test(question.text);
  const request = isAboutPortfolio
    ? getDefaultRequest(investor)
    : parseMoneyRequest({ ...question, amounts }, investor);
  // Money that is needed within three years stays in Treasury bills, which pay income too.
  if (planMoney(investor, request).target.cash === 100) {
    return suggestMoneyPlan({ ...question, amounts }, context);
  }

  const incomeGoal = listDatedGoals(investor).find(({ goal }) => goal === 'income');
  // Someone who asks for income without having it as a goal wants it to start now.
  const earmark = { goal: 'income' as const, horizonYears: incomeGoal?.horizonYears ?? 0 };
  const plan = planMoney(investor, { ...request, earmark });
  const funds = listTargetFunds(plan.target, investor.portfolio.holdings, true);
  const yieldPct = await loadBlendedYieldPct(funds, context);
  const [firstPayment] = listCashPayments(plan);
  const payout = describeYield(
    yieldPct,
    plan,
    Number(investor.portfolio.total_value),
    desiredIncome,
  );
  const wording: PlanWording = {
    headline: firstPayment
      ? `Take care of your ${describeNeedSubject(firstPayment.need)} first, then pair bonds with a dividend fund.`
      : 'Pair bonds with a dividend fund.',
    reasons: [payout],
    background: [describeEmployerMatch(plan)],
    details: [[PAYOUT_QUESTION_PATTERN, payout]],
    notes: [!hasAnsweredTopic(question, context) && 'Payouts can be cut.'],
  };
  const title = `Income plan for ${formatRequestAmount(request)}`;
  const followUps = [FOLLOW_UPS.dividendLesson, FOLLOW_UPS.accountType, FOLLOW_UPS.onTrack];
  return buildPlanResult(
    { plan, wording, title, followUps, showsLaterFunds: true },
    question,
    context,
  );
}

/** Null unless every fund's yield is known. */
async function loadBlendedYieldPct(
  funds: readonly TargetFund[],
  context: PlanningContext,
): Promise<number | null> {
  const quotes = await context.market.getQuotes(funds.map((fund) => fund.symbol));
  const yieldsPct = await loadYieldsPct(quotes, context);
  if (yieldsPct.size < funds.length) return null;
  return sumBy(funds, (fund) => (fund.weight_pct * (yieldsPct.get(fund.symbol) ?? 0)) / 100);
}

function describeYield(
  yieldPct: number | null,
  plan: MoneyPlan,
  portfolioValue: number,
  desiredIncome?: AmountMention,
): string {
  if (!yieldPct) return 'I can’t load these funds’ payouts right now.';
  const basis = `at the ${formatPct(yieldPct)} these funds paid over the past year`;
  if (desiredIncome) {
    const monthlyIncome = convertToMonthlyAmount(desiredIncome);
    const balance = calculateRequiredBalance(12 * monthlyIncome.toNumber(), yieldPct);
    return `${formatExactUsd(monthlyIncome)} a month takes about ${formatApproximateUsd(balance)} invested, ${basis}; you hold ${formatApproximateUsd(portfolioValue)}.`;
  }
  const isLumpSum = plan.request.cadence === 'once' && plan.purchases.length > 0;
  const balance = isLumpSum
    ? sumAmounts(plan.purchases).toNumber()
    : Math.max(portfolioValue, EXAMPLE_BALANCE);
  const yearlyIncome = calculatePercentageOf(yieldPct, balance);
  return `${formatApproximateUsd(balance)} would pay about ${formatApproximateUsd(yearlyIncome / 12)} a month, or ${formatApproximateUsd(yearlyIncome)} a year, ${basis}.`;
}
