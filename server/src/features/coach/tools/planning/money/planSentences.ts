import { formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { formatApproximateUsd, formatExactUsd } from '@keelson/core/formatting/numbers';
import {
  capitalizeFirst,
  formatCountWithNoun,
  joinList,
  type OptionalSentence,
} from '@keelson/core/formatting/text';
import { applyAllocation, convertToAllocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import {
  calculateYearlyInterest,
  countFundingMonths,
  type FundingNeed,
  type FundingPayment,
  listFundingNeeds,
  sumAmounts,
} from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { DEBT_PHRASES, describeAllocation, FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import type { MoneyPlan } from '@keelson/core/planning/moneyPlan';
import { uniq } from 'es-toolkit';

import { citeProfile, describeStressLoss } from '../answerParts';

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
  return `The ${DEBT_PHRASES[type]} costs you about ${monthlyCost} a month, and ${action} saves about ${yearlySaving} a year, more than you can expect from investing.`;
}

export function describeEmployerMatch({ payments }: MoneyPlan): OptionalSentence {
  return (
    payments.some(({ need }) => need.kind === 'employer_match') &&
    'Claim your full employer match too.'
  );
}

/** Cites the risk band and the goals, with what they mean for the purchases. */
export function describePlanFit(plan: MoneyPlan, investor: Investor): string {
  const profile = citeProfile(investor);
  const { purchases, target, request } = plan;
  if (purchases.length === 0) return `That suits ${profile}.`;
  if (target.cash === 100) {
    return `You are ${profile}, but money you need within three years has no time to recover from a fall.`;
  }
  if (request.earmark) {
    const horizon = formatCountWithNoun(request.earmark.horizonYears, 'year');
    return `You are ${profile}. For money you need in ${horizon}, I aim for ${describeAllocation(target)}.`;
  }
  if (!convertToAllocation(plan.currentValues)) {
    return `You are ${profile}, so I aim for ${describeAllocation(target)}, in low-cost funds.`;
  }
  const gaps = joinList(purchases.slice(0, 2).map(({ role }) => FUND_ROLE_PHRASES[role]));
  return `You are ${profile}, and new money helps most in ${gaps}.`;
}

/** What comes after this plan's money has been used. */
export function describeOutlook(plan: MoneyPlan, { situation }: Investor): OptionalSentence {
  const lastPayment = listCashPayments(plan).at(-1);
  if (!lastPayment) return null;
  const needs = listFundingNeeds(situation).filter(({ amount }) => amount.gt(0));
  if (plan.request.cadence === 'monthly') {
    const monthCount = countFundingMonths(needs, plan.request.amount);
    if (monthCount === null) return 'At this pace it would take decades, so add more when you can.';
    if (monthCount <= 1) return 'From next month, all of it can be invested.';
    const subjects = describeNeeds(needs);
    return `At ${formatExactUsd(plan.request.amount)} a month you finish your ${subjects} in about ${formatMonthCount(monthCount)}, then invest.`;
  }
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

/** The loss in a bad year: of what is invested, or else of what this money would have risked. */
export function describePlanRisk(plan: MoneyPlan): string {
  const { request, target, purchases, currentValues, resultingValues } = plan;
  if (convertToAllocation(currentValues)) {
    return convertToAllocation(resultingValues)
      ? describeStressLoss('your whole portfolio', resultingValues)
      : describeStressLoss('what you hold now', currentValues);
  }
  if (target.cash === 100 || purchases.length === 0) {
    const subject = `${formatApproximateUsd(request.amount)} in stocks`;
    return describeStressLoss(subject, applyAllocation(ALL_STOCKS, request.amount));
  }
  return describeStressLoss(
    `${formatExactUsd(sumAmounts(purchases))} invested this way`,
    resultingValues,
  );
}

export function listCashPayments({ payments }: MoneyPlan): FundingPayment[] {
  return payments.filter(({ amount }) => amount.gt(0));
}

/** Completes "your …". */
export function describeNeedSubject(need: FundingNeed): string {
  return need.kind === 'high_interest_debt' ? DEBT_PHRASES[need.debt.type] : 'emergency fund';
}

/** Completes "your …". Several debts are named together. */
export function describeNeeds(needs: readonly FundingNeed[]): string {
  const hasSeveralDebts = needs.filter((need) => 'debt' in need).length > 1;
  return joinList(
    uniq(
      needs.map((need) =>
        hasSeveralDebts && 'debt' in need ? 'costly debts' : describeNeedSubject(need),
      ),
    ),
  );
}

function describePayment({ need }: FundingPayment, debtPayments: FundingPayment[]): string {
  if (debtPayments.length === 0) return 'fill your emergency fund';
  if (need.kind === 'starter_fund') return 'save a month of spending';
  if (need.kind !== 'high_interest_debt') return 'top up your savings';
  const isCleared = debtPayments.every((payment) => payment.amount.gte(payment.need.amount));
  return `${isCleared ? 'clear' : 'pay down'} your ${describeNeeds(debtPayments.map((payment) => payment.need))}`;
}
