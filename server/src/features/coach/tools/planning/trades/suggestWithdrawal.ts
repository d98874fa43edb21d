import type { Situation } from '@keelson/core/api/situation';
import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import { Decimal } from '@keelson/core/math/decimal';
import {
  calculateExcessSavings,
  getEmergencyFundMonthCount,
  listHighInterestDebts,
  sumAmounts,
} from '@keelson/core/planning/fundingNeeds';
import { planMoney, planWithdrawal } from '@keelson/core/planning/moneyPlan';
import type { Sale } from '@keelson/core/planning/sales';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import { findTypedRequest, sumDeductions } from '../mentions/moneyRequest';
import { buildPlanResult, type PlanWording } from '../money/planResult';
import { buildEmergencyFundResult } from '../money/suggestEmergencyFund';
import { continuesTopic, listQuestionChain, type PlanningContext } from '../planningContext';
import { citeProfile, composeSuggestion } from '../wording/composeSuggestion';
import { describeAvoidedLoss } from '../wording/riskSentences';
import { describeSales, describeTaxableGain } from './saleSentences';

const EXAMPLE_AMOUNT = 1000;

/** Answers "I need $10,000, what should I sell?": spare savings first, then sales. */
export function suggestWithdrawal(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult | Promise<ToolResult> {
  const { investor } = context;
  const { situation, portfolio } = investor;
  const typedAmount = findNeededAmount(question, situation);
  const amount = typedAmount ?? new Decimal(EXAMPLE_AMOUNT);
  const monthCount = getEmergencyFundMonthCount(situation);
  const cashAmount = Decimal.min(calculateExcessSavings(situation, monthCount), typedAmount ?? 0);
  const sales = planWithdrawal(investor, amount.minus(cashAmount));
  const shortfall = amount.minus(cashAmount).minus(portfolio.total_value);
  const heldAmount = sumDeductions(question);

  const wording: PlanWording = {
    headline: shortfall.gt(0)
      ? describeShortfall(amount, shortfall)
      : describeSources(cashAmount, sales),
    reasons: [
      shortfall.gt(0) && 'If it can’t wait, ask for a payment plan before you borrow.',
      sales.length > 0 &&
        `That trims what is furthest over the target for ${citeProfile(context)}.`,
    ],
    background: [
      cashAmount.lt(amount) &&
        Number(situation.emergency_savings) > 0 &&
        'If this is an emergency, use your emergency fund first.',
    ],
    details: [
      [
        /\b(?:savings|emergency fund)\b/i,
        continuesTopic(question) &&
          question.amounts.length === 0 &&
          sales.length > 0 &&
          'For a real emergency, use your savings and refill them afterward.',
        'For a planned cost I would sell instead, so that your emergency fund stays whole.',
      ],
    ],
    notes: [
      describeTaxableGain(sales),
      heldAmount > 0 && `That is after using the ${formatExactUsd(heldAmount)} you have.`,
      !typedAmount && `The ${formatExactUsd(amount)} is only an example.`,
    ],
  };
  if (sales.length === 0) {
    const text = composeSuggestion(
      { ...wording, risk: describeAvoidedLoss(amount) },
      question,
      context,
    );
    return buildEmergencyFundResult(text, question, context);
  }
  const plan = planMoney(investor, { amount: sumAmounts(sales).neg(), cadence: 'once' }, sales);
  const title = `Raising ${formatExactUsd(amount)}`;
  const followUps = [FOLLOW_UPS.saleTax, FOLLOW_UPS.onTrack];
  return buildPlanResult({ plan, wording, title, followUps }, question, context);
}

/** The amount typed in the thread, or else the costly debt that it is about. */
function findNeededAmount(question: RoutedQuestion, situation: Situation): Decimal | undefined {
  const chain = listQuestionChain(question);
  const [debt] = chain.some(({ topic }) => topic === 'debt_or_invest')
    ? listHighInterestDebts(situation)
    : [];
  return (
    chain.map(findTypedRequest).find((request) => request?.cadence === 'once')?.amount ??
    (debt && new Decimal(debt.balance)) ??
    findTypedRequest(question)?.amount
  );
}

function describeShortfall(amount: Decimal, shortfall: Decimal): string {
  return shortfall.eq(amount)
    ? `I see no spare savings or holdings to take ${formatExactUsd(amount)} from, so add any that I’m missing.`
    : `I see ${formatApproximateUsd(amount.minus(shortfall))} in spare savings and holdings, short of the ${formatExactUsd(amount)} you need.`;
}

function describeSources(cashAmount: Decimal, sales: readonly Sale[]): string {
  if (sales.length === 0)
    return `Take the ${formatExactUsd(cashAmount)} from savings: you don’t need to sell anything.`;
  return cashAmount.gt(0)
    ? `Take ${formatExactUsd(cashAmount)} from savings, and sell ${describeSales(sales)}.`
    : `Sell ${describeSales(sales)}.`;
}
