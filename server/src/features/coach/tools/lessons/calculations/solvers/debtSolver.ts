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
import { formatCountWithNoun, joinList, joinSentences } from '@keelson/core/formatting/text';
import { compact } from 'es-toolkit';

import { createCalculatorCard } from '../../lessonReferences';
import {
  type Calculation,
  type CalculationRequest,
  type Solver,
  validateInputs,
} from '../calculation';
import { findNamedCadence, formatInCadence } from '../reading/cadences';
import {
  combineDebts,
  DEBT_SLOTS,
  type DebtQuestion,
  getShareOfIncomePct,
  readDebtQuestion,
} from './debtInputs';
import { createRateVariation } from './growthInputs';
import { markBudgetAmounts } from './priceLimit';

type Solution = Omit<Calculation, 'lessonSlug' | 'facts'> & { payment: number };

const INTEREST_PATTERN = /\b(?:much|monthly|the|total) interest\b|^interest\b|\bcarrying\b.*\bcost/;

export const debtSolver: Solver = {
  slots: DEBT_SLOTS,
  cue: /\bpay|\bowe|debt|loan|card|mortgage|financ|borrow|clear/,
  rewriteNumbers: (numbers, texts) => combineDebts(markBudgetAmounts(numbers, texts)),
  readWording: (text) => ({
    ...(/\b(?:no|zero) interest|interest.free/.test(text) && { aprPct: 0 }),
    ...(/^(?:and |what about )?a year\W*$/.test(text) && { years: 1 }),
    ...(/\bminimums?\b/.test(text) && { years: undefined, payment: undefined }),
  }),
  // "What if I finance it instead?" borrows the earlier goal.
  carryFacts: ({ debtAmount, targetAmount, aprPct }) => ({
    debtAmount: debtAmount ?? targetAmount,
    aprPct,
  }),
  solve: solveDebt,
};

/** Solves for whichever of the payment, the time and the principal was not typed. */
function solveDebt(request: CalculationRequest): Calculation {
  const debt = readDebtQuestion(request);
  const { payment, ...solution } = selectSolution(debt, request);
  const { inputs } = request;
  const lacksEscrow = debt.profile.type === 'mortgage' && !inputs.monthlyEscrow;
  return {
    caveat: lacksEscrow ? 'Property tax and insurance come on top.' : undefined,
    ...solution,
    lessonSlug: debt.profile.lessonSlug,
    facts: {
      ...inputs,
      aprPct: debt.aprPct,
      years: debt.payment === undefined ? (debt.years ?? debt.profile.years) : debt.years,
      payment,
      // "What if I invest it instead?" invests the optional part of the payment.
      monthlyAmount: inputs.extraPayment ?? payment,
    },
  };
}

function selectSolution(debt: DebtQuestion, request: CalculationRequest): Solution {
  const { principal, aprPct, payment, profile } = debt;
  const paysMinimum =
    (payment ?? debt.years) === undefined && /\bmin(?:imums?)?\b/.test(request.texts.join(' '));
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

  const { extraPayment, lumpSumPayment } = request.inputs;
  const { latestInputs } = request;
  // A new term asks for a new payment, which replaces any earlier extra one.
  const isTermChanged =
    latestInputs.years !== undefined &&
    (latestInputs.extraPayment ?? latestInputs.lumpSumPayment) === undefined;
  if ((extraPayment || lumpSumPayment) && !isTermChanged) {
    const requiredPayment = paysMinimum
      ? calculateMinimumPayment(principal, aprPct)
      : calculateLoan(inputs).monthlyPayment;
    return solvePrepayment({ ...inputs, monthly_amount: payment ?? requiredPayment }, request);
  }
  if (paysMinimum) return solveMinimumPayments(inputs);
  return payment === undefined
    ? solvePayment(inputs, debt, request)
    : solvePayoffTime(inputs, request);
}

function describeDebt({ amount, apr_pct }: CalculatorInputs): string {
  return `${formatAmount(amount)} at ${formatExactPct(apr_pct)}`;
}

function solveMinimumPayments(inputs: CalculatorInputs): Solution {
  const { monthCount, totalInterest } = calculateMinimumPaymentPayoff(inputs);
  const payment = Math.ceil(calculateMinimumPayment(inputs.amount, inputs.apr_pct));
  const fixedPayoff = calculateDebtPayoff({ ...inputs, monthly_amount: payment });
  return {
    payment,
    answer: `Minimum payments take about ${formatMonthCount(monthCount)} to clear ${describeDebt(inputs)}.`,
    reason: joinSentences(
      `You would pay ${formatAmount(totalInterest)} in interest, assuming a typical minimum of the interest plus 1% of the balance.`,
      fixedPayoff &&
        fixedPayoff.monthCount < monthCount &&
        `It starts at ${formatAmount(payment)} and then shrinks. Keep paying that amount and you are done in ${formatMonthCount(fixedPayoff.monthCount)}.`,
    ),
    card: createCalculatorCard('debt_payoff', { ...inputs, monthly_amount: payment }),
    variations: [`What if I pay ${formatAmount(payment * 2)} a month?`],
    outcomes: { monthCount, interest: totalInterest },
  };
}

function solvePayment(
  inputs: CalculatorInputs,
  debt: DebtQuestion,
  request: CalculationRequest,
): Solution {
  const { amount, apr_pct, years } = inputs;
  const { latestText } = request;
  const { monthlyEscrow } = request.inputs;
  const { monthlyPayment, totalInterest } = calculateLoan(inputs);
  const cadence = findNamedCadence(latestText) ?? 'monthly';
  const payment = `${formatExactUsd(monthlyPayment)} a month`;
  const common = {
    payment: monthlyPayment,
    card: createCalculatorCard('loan_payment', inputs),
    variations: [
      `What about ${formatYears(years > 1 ? Math.ceil(years / 2) : 2)}?`,
      debt.profile.type === 'mortgage'
        ? 'What if I pay $200 extra a month?'
        : createRateVariation(apr_pct, -1),
    ],
    outcomes: { monthlyAmount: monthlyPayment, interest: totalInterest },
    discardedInputs: ['payment', 'extraPayment', 'lumpSumPayment'] as const,
  };
  if (INTEREST_PATTERN.test(latestText)) {
    const asksForTotal =
      (debt.years !== undefined && !/\binterest.only\b/.test(latestText)) ||
      /\b(?:total|in all|overall)\b/.test(latestText);
    return {
      ...common,
      answer: asksForTotal
        ? `${describeDebt(inputs)} costs ${formatAmount(totalInterest)} in interest over ${formatYears(years)}.`
        : `${describeDebt(inputs)} costs about ${formatInCadence(calculateMonthlyInterest(amount, apr_pct), cadence)} in interest.`,
      reason: `Paying ${payment} clears it in ${formatYears(years)}, for ${formatAmount(amount + totalInterest)} in all.`,
    };
  }
  if (/\b(?:what|how much) (?:income|salary)|need to (?:make|earn)/.test(latestText)) {
    const sharePct = getShareOfIncomePct(debt.profile);
    return {
      ...common,
      answer: `${describeDebt(inputs)} calls for an income of about ${formatInCadence((monthlyPayment * 100) / sharePct, 'yearly')}.`,
      reason: `That keeps its payment of ${payment} to ${formatExactPct(sharePct)} of your pay before tax.`,
    };
  }
  const equivalent =
    cadence === 'monthly' ? '' : `, or about ${formatInCadence(monthlyPayment, cadence)},`;
  return {
    ...common,
    answer: `${describeDebt(inputs)} takes ${payment}${equivalent} to repay in ${formatYears(years)}.`,
    reason: joinSentences(
      `You would pay ${formatAmount(amount + totalInterest)} in all, of which ${formatAmount(totalInterest)} is interest.`,
      debt.downPayment > 0 &&
        `The loan is what is left after ${formatAmount(debt.downPayment)} down.`,
      monthlyEscrow !== undefined &&
        `With the other costs you gave, the bill is ${formatInCadence(monthlyPayment + monthlyEscrow)}.`,
    ),
  };
}

function solvePayoffTime(inputs: CalculatorInputs, { latestText }: CalculationRequest): Solution {
  const { amount, apr_pct, monthly_amount: payment } = inputs;
  const payoff = calculateDebtPayoff(inputs);
  const card = createCalculatorCard('debt_payoff', inputs);
  if (!payoff) {
    const requiredPayment = formatAmount(Math.ceil(calculateLoan(inputs).monthlyPayment));
    return {
      payment,
      answer: `${formatInCadence(payment)} would never clear ${describeDebt(inputs)}.`,
      reason: `Interest alone is ${formatInCadence(calculateMonthlyInterest(amount, apr_pct))}. Paying ${requiredPayment} a month would clear it in ${formatYears(inputs.years)}. If that is out of reach, ask the lender about a lower rate or a hardship plan.`,
      card,
      variations: [`What if I pay ${requiredPayment} a month?`],
    };
  }
  const time = `${formatInCadence(payment)} clears ${describeDebt(inputs)} in ${formatMonthCount(payoff.monthCount)}.`;
  const interest = `You would pay ${formatAmount(payoff.totalInterest)} of interest, and ${formatAmount(amount + payoff.totalInterest)} in all over ${formatCountWithNoun(payoff.monthCount, 'payment')}.`;
  const [answer, reason] = INTEREST_PATTERN.test(latestText) ? [interest, time] : [time, interest];
  return {
    payment,
    answer,
    reason,
    caveat: 'That is with no new charges or fees.',
    card,
    variations: ['What if I pay $100 extra a month?', createRateVariation(apr_pct, -5)],
    outcomes: { monthCount: payoff.monthCount, interest: payoff.totalInterest },
    discardedInputs: ['years'],
  };
}

/** Compares `inputs` with the same debt after an extra monthly payment, a lump sum or both. */
function solvePrepayment(inputs: CalculatorInputs, request: CalculationRequest): Solution {
  const { extraPayment = 0, lumpSumPayment = 0 } = request.inputs;
  const fasterInputs = {
    ...inputs,
    amount: inputs.amount - lumpSumPayment,
    monthly_amount: inputs.monthly_amount + extraPayment,
  };
  const payoff = calculateDebtPayoff(inputs);
  const fasterPayoff = calculateDebtPayoff(fasterInputs);
  if (!payoff || !fasterPayoff) return solvePayoffTime(fasterInputs, request);
  const prepayments = compact([
    extraPayment && formatInCadence(extraPayment),
    lumpSumPayment && `${formatAmount(lumpSumPayment)} now`,
  ]);
  const savedMonthCount = payoff.monthCount - fasterPayoff.monthCount;
  const savings = compact([
    `${formatAmount(payoff.totalInterest - fasterPayoff.totalInterest)} of interest`,
    savedMonthCount && formatMonthCount(savedMonthCount),
  ]);
  return {
    payment: inputs.monthly_amount,
    answer: `An extra ${prepayments.join(' plus ')} saves ${joinList(savings)}.`,
    reason: `${formatInCadence(fasterInputs.monthly_amount)} then clears ${describeDebt(fasterInputs)} in ${formatMonthCount(fasterPayoff.monthCount)}, with ${formatAmount(fasterPayoff.totalInterest)} of interest.`,
    working: `**Every extra dollar goes straight to the balance, which saves ${joinList(savings)}.** Without it you would pay ${formatAmount(payoff.totalInterest)} of interest over ${formatMonthCount(payoff.monthCount)}.`,
    caveat: 'Ask the lender to put the extra toward the balance.',
    card: createCalculatorCard('debt_payoff', fasterInputs),
    variations: [`What if I pay ${formatAmount(extraPayment * 2 || 100)} extra a month?`],
  };
}

function solvePrincipal(inputs: CalculatorInputs, downPayment: number): Solution {
  const amount = calculateLoanPrincipal(inputs);
  const loan = `${formatInCadence(inputs.monthly_amount)} repays a loan of ${describeDebt({ ...inputs, amount })} over ${formatYears(inputs.years)}.`;
  return {
    payment: inputs.monthly_amount,
    ...(downPayment > 0
      ? {
          answer: `With ${formatAmount(downPayment)} down, you could pay a price of ${formatAmount(amount + downPayment)}.`,
          reason: loan,
        }
      : { answer: loan, reason: 'Add your down payment to get the price you could pay.' }),
    caveat: 'Tax, insurance and upkeep come on top, so leave room for them.',
    card: createCalculatorCard('loan_payment', { ...inputs, amount }),
    variations: [createRateVariation(inputs.apr_pct, -1)],
  };
}
