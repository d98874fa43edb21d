import type { Situation } from '@keelson/core/api/situation';
import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import {
  formatApproximateUsd,
  formatExactPct,
  formatExactUsd,
} from '@keelson/core/formatting/numbers';
import { joinList, type OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import {
  calculateSpareSavings,
  calculateUnassignedIncome,
  findExpenseFunding,
} from '@keelson/core/planning/affordability';
import {
  calculateFinancedPrice,
  calculatePaymentLimit,
  type FinancedKind,
  financePurchase,
  type PurchaseLoan,
} from '@keelson/core/planning/financing';
import type { FundedGoal } from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import { MAX_SHARE_OF_INCOME_PCT } from '@keelson/core/planning/thresholds';
import { compact } from 'es-toolkit';

import { describeNeeds, listCashNeeds } from '../wording/situationSentences';

export type AffordabilityVerdict = {
  headline: string;
  reason?: OptionalSentence;
  /** What the expense takes from the goal's assets or monthly contribution. */
  reduction?: Partial<Pick<FundedGoal, 'assets' | 'monthlyContribution'>>;
};

export function assessSingleExpense(amount: Decimal, investor: Investor): AffordabilityVerdict {
  const { situation } = investor;
  const cost = formatExactUsd(amount);
  const spareSavings = calculateSpareSavings(situation);
  const needs = describeNeeds(listCashNeeds(situation));
  const funding = findExpenseFunding(investor, amount);
  switch (funding.source) {
    case 'spare_savings':
      return {
        headline: `Yes, you can pay ${cost} from savings.`,
        reason: `You have ${formatExactUsd(spareSavings)} beyond your emergency fund.`,
      };
    case 'current_pay':
      return {
        headline: `Yes, ${cost} fits in what you have spare this month.`,
        reason: needs && `It would do more good put toward your ${needs}, though.`,
      };
    case 'future_pay':
      return {
        headline: `Not yet, but you could pay ${cost} in cash in about ${formatMonthCount(funding.monthCount)}.`,
        reason: `That takes ${spareSavings.gt(0) ? `your ${formatExactUsd(spareSavings)} of spare savings and ` : ''}all of the ${formatExactUsd(funding.monthlyAmount)} a month left after your spending${needs && `, with your ${needs} first`}.`,
      };
    case 'sale':
      return {
        headline: `Only by selling about ${formatApproximateUsd(amount.minus(spareSavings))} of your investments.`,
        reduction: { assets: amount.minus(spareSavings) },
      };
    case 'none':
      return {
        headline: `No, ${cost} is out of reach for now.`,
        reason:
          'Your spare savings don’t cover it, and too little is left each month to save it up.',
      };
  }
}

export function assessMonthlyExpense(
  amount: Decimal,
  surplus: Decimal,
  situation: Situation,
): AffordabilityVerdict {
  const cost = `${formatExactUsd(amount)} a month`;
  const unassignedIncome = calculateUnassignedIncome(situation);
  if (amount.gt(surplus)) {
    return {
      headline: `No, ${cost} is more than you have left.`,
      reason: `Your spending leaves ${formatExactUsd(Decimal.max(surplus, 0))} a month.`,
    };
  }
  if (amount.gt(unassignedIncome)) {
    const monthlyContribution = amount.minus(unassignedIncome);
    return {
      headline: `You could pay ${cost}, but only by saving ${formatExactUsd(monthlyContribution)} less.`,
      reduction: { monthlyContribution },
    };
  }
  const needs = describeNeeds(listCashNeeds(situation));
  return {
    headline: `Yes, ${cost} fits your budget${needs && `, ideally after your ${needs}`}.`,
    reason: `You have ${formatExactUsd(unassignedIncome)} a month left after spending and saving.`,
  };
}

/** A housing payment replaces today's, so it is measured against income. */
export function assessHousingPayment(payment: Decimal, situation: Situation): AffordabilityVerdict {
  const cost = `${formatExactUsd(payment)} a month`;
  return {
    headline: payment.lte(calculatePaymentLimit('home', situation))
      ? `Yes, ${cost} fits your income.`
      : `${cost} would be a stretch.`,
    reason: describeIncomeGuide('home', situation),
  };
}

/** Answers "how much rent, house or car can I afford?". */
export function describePaymentLimit(
  kind: FinancedKind | 'rent',
  situation: Situation,
): AffordabilityVerdict {
  if (kind === 'rent') return { headline: describeIncomeGuide('home', situation) };
  const price = calculateFinancedPrice(kind, calculatePaymentLimit(kind, situation));
  return {
    headline: describeIncomeGuide(kind, situation),
    reason: describeLoanTerms(price, financePurchase(kind, price)),
  };
}

export function describeLoanTerms(
  price: Decimal,
  { downPayment, aprPct, years, monthlyPayment }: PurchaseLoan,
): string {
  return `A price of about ${formatApproximateUsd(price)} with ${formatApproximateUsd(downPayment)} down costs ${formatExactUsd(monthlyPayment)} a month at ${formatExactPct(aprPct)} over ${years} years, before tax and insurance.`;
}

function describeIncomeGuide(kind: FinancedKind, situation: Situation): string {
  const limit = formatApproximateUsd(calculatePaymentLimit(kind, situation));
  return `I would keep ${kind === 'car' ? 'car costs' : 'housing'} under about ${limit} a month, ${MAX_SHARE_OF_INCOME_PCT[kind]}% of your take-home pay.`;
}

export function describeSpendingRoom(situation: Situation): AffordabilityVerdict {
  const spareSavings = calculateSpareSavings(situation);
  const unassignedIncome = calculateUnassignedIncome(situation);
  const amounts = compact([
    spareSavings.gt(0) && `${formatExactUsd(spareSavings)} from savings`,
    unassignedIncome.gt(0) && `${formatExactUsd(unassignedIncome)} a month`,
  ]);
  return {
    headline:
      amounts.length > 0
        ? `You can spend up to ${joinList(amounts)} without touching your plan.`
        : 'Anything extra would come out of your saving or your emergency fund.',
    reason: 'Give me a price and I will check it.',
  };
}
