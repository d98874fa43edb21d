import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import {
  capitalizeFirst,
  formatCountWithNoun,
  joinList,
  type OptionalSentence,
} from '@keelson/core/formatting/text';
import { type Allocation, convertToAllocation } from '@keelson/core/planning/allocation';
import {
  calculateYearlyInterest,
  type FundingPayment,
  sumAmounts,
} from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { DEBT_PHRASES, describeAllocation, FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import type { MoneyPlan } from '@keelson/core/planning/moneyPlan';
import { compact, partition, uniq } from 'es-toolkit';

import type { PlanningContext } from '../planningContext';
import { citeProfile } from '../wording/composeSuggestion';
import {
  describeFundingTime,
  describeNeeds,
  describeNeedSubject,
  listCashNeeds,
} from '../wording/situationSentences';
import { formatRequestAmount } from './planResult';

export const SHORT_HORIZON_REASON =
  'Money you need within three years has no time to recover from a fall.';

/** The direct answer: where the money goes, in order. `subject` names the money, such as "it". */
export function describePlanHeadline(plan: MoneyPlan, subject: string): string {
  const cashPayments = listCashPayments(plan);
  const [firstPayment] = cashPayments;
  if (!firstPayment) {
    return plan.purchases.every(({ role }) => role === 'cash')
      ? `Keep ${subject} in Treasury bills or high-yield savings, not stocks.`
      : `Invest ${subject} in ${joinList(plan.purchases.map(({ fund }) => fund.symbol))}.`;
  }
  const debtPayments = cashPayments.filter(({ need }) => need.kind === 'high_interest_debt');
  const [firstPhrase = '', ...laterPhrases] = uniq(
    cashPayments.map((payment) => describePayment(payment, debtPayments)),
  );
  if (plan.purchases.length > 0) {
    laterPhrases.push(
      plan.target.cash === 100 ? 'keep the rest in Treasury bills' : 'invest the rest',
    );
  }
  if (laterPhrases.length > 0) {
    return `${capitalizeFirst(firstPhrase)} first, then ${joinList(laterPhrases)}.`;
  }
  return firstPayment.need.kind === 'high_interest_debt'
    ? `Put ${subject} on your ${DEBT_PHRASES[firstPayment.need.debt.type]}.`
    : `Put ${subject} in your emergency savings.`;
}

/** Why the first payment comes first. */
export function describeFirstPayment(plan: MoneyPlan): OptionalSentence {
  const [payment] = listCashPayments(plan);
  if (payment?.need.kind === 'starter_fund') {
    return 'That cash keeps a surprise bill from becoming debt.';
  }
  if (payment?.need.kind !== 'high_interest_debt') {
    return payment && 'With enough cash set aside, a bad month never forces you to sell.';
  }
  const { balance, apr_pct, type } = payment.need.debt;
  const monthlyCost = formatApproximateUsd(calculateYearlyInterest(balance, apr_pct).div(12));
  const yearlySaving = formatApproximateUsd(calculateYearlyInterest(payment.amount, apr_pct));
  const action = payment.amount.gte(balance)
    ? 'clearing it'
    : `${formatExactUsd(payment.amount)} off`;
  return `The ${DEBT_PHRASES[type]} costs you about ${monthlyCost} a month, and ${action} saves about ${yearlySaving} a year.`;
}

export function describeEmployerMatch({ payments }: MoneyPlan): OptionalSentence {
  return (
    payments.some(({ need }) => need.kind === 'employer_match') &&
    'Claim your full employer match too.'
  );
}

/** Why the purchases of `plan` fit the investor. */
export function describePlanFit(plan: MoneyPlan, context: PlanningContext): string {
  const { purchases, target, request } = plan;
  if (target.cash === 100) return SHORT_HORIZON_REASON;
  if (request.earmark) {
    const horizon = formatCountWithNoun(request.earmark.horizonYears, 'year');
    return `For money you need in ${horizon}, I aim for ${describeAllocation(target)}.`;
  }
  if (!convertToAllocation(plan.currentValues)) return describeTargetAllocation(target, context);
  const gaps = joinList(purchases.slice(0, 2).map(({ role }) => FUND_ROLE_PHRASES[role]));
  return `You are light on ${gaps} for ${citeProfile(context)}.`;
}

export function describeTargetAllocation(target: Allocation, context: PlanningContext): string {
  return `A mix of ${describeAllocation(target)} suits ${citeProfile(context)}.`;
}

/** `Of $5,000, put $1,200 on your card, $800 in savings and $3,000 in VXUS.` */
export function describeBreakdown(plan: MoneyPlan): string {
  const [repayments, deposits] = partition(listCashPayments(plan), ({ need }) => 'debt' in need);
  const parts = compact([
    repayments.length > 0 && {
      items: repayments,
      destination: `on your ${describeNeeds(repayments.map(({ need }) => need))}`,
    },
    deposits.length > 0 && { items: deposits, destination: 'in savings' },
    ...plan.purchases.map((purchase) => ({
      items: [purchase],
      destination: `in ${purchase.fund.symbol}`,
    })),
  ]);
  const total = formatRequestAmount(plan.request);
  if (parts.length === 1) return `Put all ${total} ${parts[0]?.destination}.`;
  return `Of ${total}, put ${joinList(parts.map(({ items, destination }) => `${formatExactUsd(sumAmounts(items))} ${destination}`))}.`;
}

/** What comes after this plan's money has been used. */
export function describeOutlook(plan: MoneyPlan, { situation }: Investor): OptionalSentence {
  const lastPayment = listCashPayments(plan).at(-1);
  if (!lastPayment) return null;
  if (plan.request.cadence === 'monthly')
    return describeFundingTime(situation, plan.request.amount);
  const needs = listCashNeeds(situation);
  const nextNeed = needs[listCashPayments(plan).length];
  const opening =
    lastPayment.need.kind === 'high_interest_debt' ? 'Once it is clear' : 'After that';
  if (nextNeed?.kind === 'high_interest_debt') {
    return `${opening}, we go after your ${describeNeedSubject(nextNeed)}.`;
  }
  if (nextNeed) {
    return `${opening}, we build your savings to ${situation.has_variable_income ? 'six' : 'three'} months.`;
  }
  return plan.purchases.length === 0 && 'Once that is done, you are ready to invest.';
}

export function listCashPayments({ payments }: MoneyPlan): FundingPayment[] {
  return payments.filter(({ amount }) => amount.gt(0));
}

function describePayment({ need }: FundingPayment, debtPayments: FundingPayment[]): string {
  if (debtPayments.length === 0) return 'fill your emergency fund';
  if (need.kind === 'starter_fund') return 'save a month of spending';
  if (need.kind !== 'high_interest_debt') return 'top up your savings';
  const isCleared = debtPayments.every((payment) => payment.amount.gte(payment.need.amount));
  return `${isCleared ? 'clear' : 'pay down'} your ${describeNeeds(debtPayments.map((payment) => payment.need))}`;
}
