import type { CalculatorInputs } from '@keelson/core/api/calculators';
import {
  formatAmount,
  formatMonthCount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateDebtPayoff,
  calculateLoan,
  calculateLoanPrincipal,
  calculateMinimumPayment,
  calculateMinimumPaymentPayoff,
  calculateMonthlyInterest,
} from '@keelson/core/calculators/debt';
import { formatExactPct, formatExactUsd } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, joinSentences } from '@keelson/core/formatting/text';

import { createCalculatorCard } from '../lessonReferences';
import { type Calculation, type CalculationRequest, validateInputs } from './calculation';
import { type DebtQuestion, readDebtQuestion } from './debtInputs';
import { createRateVariation } from './growthInputs';

type Solution = Omit<Calculation, 'lessonSlug'>;

const MIN_MORTGAGE_YEARS = 15;

/** Solves for whichever of the payment, the time and the principal was not typed. */
export function solveDebt(request: CalculationRequest): Calculation {
  const debt = readDebtQuestion(request);
  const isUnnamedMortgage =
    debt.profile.type === 'other' && (debt.years ?? 0) >= MIN_MORTGAGE_YEARS;
  const lessonSlug = isUnnamedMortgage ? 'mortgages' : debt.profile.lessonSlug;
  return { ...selectSolution(debt, request), lessonSlug };
}

function selectSolution(debt: DebtQuestion, request: CalculationRequest): Solution {
  const { principal, aprPct, payment, extraPayment, profile } = debt;
  const paysMinimum =
    (payment ?? debt.years) === undefined && /\bmin(?:imums?)?\b/.test(request.text);
  const isTermNeeded = principal === undefined || (payment === undefined && !paysMinimum);
  const assumeYears = (): number =>
    request.assumeValue(profile.years, `${formatYears(profile.years)} to repay`);
  const inputs = validateInputs('loan_payment', {
    amount: principal ?? 0,
    apr_pct: aprPct,
    monthly_amount: payment ?? 0,
    years: debt.years ?? (isTermNeeded ? assumeYears() : profile.years),
  });
  if (principal === undefined) return solvePrincipal(inputs, debt.downPayment);
  if (extraPayment > 0) {
    const requiredPayment = paysMinimum
      ? calculateMinimumPayment(principal, aprPct)
      : calculateLoan(inputs).monthlyPayment;
    return solveExtraPayment(
      { ...inputs, monthly_amount: payment ?? requiredPayment },
      extraPayment,
    );
  }
  if (paysMinimum) return solveMinimumPayments(inputs);
  const asksForInterest = /\b(?:much|monthly|the|total) interest\b|^interest\b/.test(
    request.latestText,
  );
  if (payment !== undefined) return solvePayoffTime(inputs, asksForInterest);
  return solvePayment(
    inputs,
    {
      ...debt,
      years: /\b(?:total|in all|overall)\b/.test(request.latestText) ? inputs.years : debt.years,
    },
    asksForInterest,
  );
}

function solveMinimumPayments(inputs: CalculatorInputs): Solution {
  const { amount, apr_pct } = inputs;
  const { monthCount, totalInterest } = calculateMinimumPaymentPayoff(inputs);
  const monthly_amount = Math.ceil(calculateMinimumPayment(amount, apr_pct));
  const fixedPayoff = calculateDebtPayoff({ ...inputs, monthly_amount });
  return {
    answer: `Minimum payments take about ${formatMonthCount(monthCount)} to clear ${formatAmount(amount)} at ${formatExactPct(apr_pct)}.`,
    reason: joinSentences(
      `You would pay ${formatAmount(totalInterest)} in interest, assuming a typical minimum of the interest plus 1% of the balance.`,
      fixedPayoff &&
        fixedPayoff.monthCount < monthCount &&
        `It starts at ${formatAmount(monthly_amount)} and then shrinks. Keep paying that amount and you are done in ${formatMonthCount(fixedPayoff.monthCount)}.`,
    ),
    hasComparison: true,
    card: createCalculatorCard('debt_payoff', { ...inputs, monthly_amount }),
    variations: [`What if I pay ${formatAmount(monthly_amount * 2)} a month?`],
  };
}

function solvePayment(
  inputs: CalculatorInputs,
  debt: DebtQuestion,
  asksForInterest: boolean,
): Solution {
  const { amount, apr_pct, years } = inputs;
  const { monthlyPayment, totalInterest } = calculateLoan(inputs);
  const loan = `${formatAmount(amount)} at ${formatExactPct(apr_pct)}`;
  const payment = `${formatExactUsd(monthlyPayment)} a month`;
  const isMortgage = debt.profile.type === 'mortgage';
  const common = {
    card: createCalculatorCard('loan_payment', inputs),
    variations: [
      `What about ${formatYears(years > 1 ? Math.ceil(years / 2) : 2)}?`,
      isMortgage ? 'What if I pay $200 extra a month?' : createRateVariation(apr_pct, -1),
    ],
  };
  if (asksForInterest) {
    return {
      ...common,
      answer: debt.years
        ? `${loan} costs ${formatAmount(totalInterest)} in interest over ${formatYears(years)}.`
        : `${loan} costs about ${formatAmount(calculateMonthlyInterest(amount, apr_pct))} a month in interest.`,
      reason: `The charge shrinks as the balance does. Paying ${payment} clears it in ${formatYears(years)}, for ${formatAmount(amount + totalInterest)} in all.`,
    };
  }
  const downPaymentNote =
    debt.downPayment > 0
      ? `The loan is what is left after ${formatAmount(debt.downPayment)} down. `
      : '';
  const mortgageNote = isMortgage ? ' Property tax and insurance come on top.' : '';
  return {
    ...common,
    answer: `${loan} takes ${payment} to repay in ${formatYears(years)}.`,
    reason: `${downPaymentNote}You would pay ${formatAmount(amount + totalInterest)} in all, of which ${formatAmount(totalInterest)} is interest.${mortgageNote}`,
  };
}

function solvePayoffTime(inputs: CalculatorInputs, asksForInterest = false): Solution {
  const { amount, apr_pct, monthly_amount } = inputs;
  const payoff = calculateDebtPayoff(inputs);
  const card = createCalculatorCard('debt_payoff', inputs);
  const debt = `${formatAmount(amount)} at ${formatExactPct(apr_pct)}`;
  const monthlyInterest = formatAmount(calculateMonthlyInterest(amount, apr_pct));
  if (!payoff) {
    const payment = formatAmount(Math.ceil(calculateLoan(inputs).monthlyPayment));
    return {
      answer: `${formatAmount(monthly_amount)} a month would never clear ${debt}.`,
      reason: `Interest alone is ${monthlyInterest} a month, so the payment makes no headway. Paying ${payment} a month would clear it in ${formatYears(inputs.years)}. If that is out of reach, ask the lender about a lower rate or a hardship plan.`,
      card,
      variations: [`What if I pay ${payment} a month?`],
    };
  }
  const firstPaymentNote =
    apr_pct > 0
      ? ` In the first month, ${monthlyInterest} of your payment goes to interest, so anything extra speeds things up.`
      : '';
  const time = `${formatAmount(monthly_amount)} a month clears ${debt} in ${formatMonthCount(payoff.monthCount)}.`;
  const interest = `You would pay ${formatAmount(payoff.totalInterest)} of interest in all, over ${formatCountWithNoun(payoff.monthCount, 'payment')}.`;
  return {
    answer: asksForInterest ? interest : time,
    reason: `${asksForInterest ? time : interest}${firstPaymentNote}`,
    card,
    variations: ['What if I pay $100 extra a month?', createRateVariation(apr_pct, -5)],
  };
}

function solveExtraPayment(inputs: CalculatorInputs, extraPayment: number): Solution {
  const fasterInputs = { ...inputs, monthly_amount: inputs.monthly_amount + extraPayment };
  const payoff = calculateDebtPayoff(inputs);
  const fasterPayoff = calculateDebtPayoff(fasterInputs);
  if (!payoff || !fasterPayoff) return solvePayoffTime(fasterInputs);
  return {
    answer: `An extra ${formatAmount(extraPayment)} a month saves ${formatAmount(payoff.totalInterest - fasterPayoff.totalInterest)} of interest and ${formatMonthCount(payoff.monthCount - fasterPayoff.monthCount)}.`,
    reason: `Paying ${formatAmount(fasterInputs.monthly_amount)} instead of ${formatAmount(inputs.monthly_amount)} clears ${formatAmount(inputs.amount)} at ${formatExactPct(inputs.apr_pct)} in ${formatMonthCount(fasterPayoff.monthCount)}. Ask the lender to put the extra toward the balance.`,
    hasComparison: true,
    card: createCalculatorCard('debt_payoff', fasterInputs),
    variations: [`What if I pay ${formatAmount(extraPayment * 2)} extra a month?`],
  };
}

function solvePrincipal(inputs: CalculatorInputs, downPayment: number): Solution {
  const amount = calculateLoanPrincipal(inputs);
  const price =
    downPayment > 0
      ? `With ${formatAmount(downPayment)} down, that is a price of ${formatAmount(amount + downPayment)}.`
      : 'Add your down payment to get the price you could pay.';
  return {
    answer: `${formatAmount(inputs.monthly_amount)} a month repays a loan of ${formatAmount(amount)} at ${formatExactPct(inputs.apr_pct)} over ${formatYears(inputs.years)}.`,
    reason: `${price} Tax, insurance and upkeep come on top, so leave room for them.`,
    card: createCalculatorCard('loan_payment', { ...inputs, amount }),
    variations: [createRateVariation(inputs.apr_pct, -1)],
  };
}
