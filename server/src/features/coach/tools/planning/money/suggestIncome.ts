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
import { classifyAmounts } from '../mentions/amountRoles';
import { getMentionPhrase } from '../mentions/mentionPhrase';
import { convertToMonthlyAmount } from '../mentions/monthlyAmounts';
import { getDefaultRequest, parseMoneyRequest } from '../mentions/moneyRequest';
import { hasAnsweredTopic, type PlanningContext } from '../planningContext';
import { loadYieldsPct } from '../trades/securityEvidence';
import { describeNeedSubject } from '../wording/situationSentences';
import { buildPlanResult, formatRequestAmount, type PlanWording } from './planResult';
import { describeEmployerMatch, listCashPayments } from './planSentences';
import { suggestMoneyPlan } from './suggestMoneyPlan';

const EXAMPLE_BALANCE = 10_000;
const MAX_REVISION_FACTOR = 5;
const PAYOUT_QUESTION_PATTERN = /\bhow (?:much|big|short)\b|\b(?:that yield|payout|percent)\b|\d/i;
const CONTRIBUTION_PATTERN =
  /\b(?:invest\w*|sav\w+|add\w*|put\w*(?: \w+)?|contribut\w+|with|have|spare) #|# (?:to invest|into|spare)\b/;

export async function suggestIncome(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const { desiredIncome, amounts } = parseIncomeAmounts(question);
  const isAboutPortfolio = amounts.length === 0 && /\bportfolio\b/i.test(question.text);
  const request =
    isAboutPortfolio || (desiredIncome && amounts.length === 0)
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

/** Separates the income that `question` asks for from its other amounts. */
function parseIncomeAmounts(question: RoutedQuestion): {
  desiredIncome?: AmountMention;
  amounts: AmountMention[];
} {
  const { previous } = question;
  const earlierIncome =
    previous?.topic === 'income' ? parseIncomeAmounts(previous).desiredIncome : undefined;
  const amounts = classifyAmounts(question).map((amount) => ({
    ...amount,
    cadence: resolveCadence(amount, earlierIncome),
  }));
  const desiredIncome = amounts.find((amount) => {
    const phrase = getMentionPhrase(amount);
    const isFact = amount.role === 'pension' || /^(?:i|we) (?:make|earn|\w+ home) #/.test(phrase);
    return amount.cadence !== 'once' && !isFact && !CONTRIBUTION_PATTERN.test(phrase);
  });
  return { desiredIncome, amounts: amounts.filter((amount) => amount !== desiredIncome) };
}

function resolveCadence(
  amount: AmountMention,
  earlierIncome?: AmountMention,
): AmountMention['cadence'] {
  if (amount.followingText !== '') return amount.cadence;
  const phrase = getMentionPhrase(amount);
  // In "monthly income from $300,000", the income is monthly and the balance is not.
  if (/\b(?:from|off) #$/.test(phrase)) return 'once';
  // After "$2,000 a month", "what about 500?" is an income too.
  const revisesIncome = earlierIncome && amount.value <= MAX_REVISION_FACTOR * earlierIncome.value;
  return revisesIncome && amount.cadence === 'once' ? earlierIncome.cadence : amount.cadence;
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
