import {
  formatAmount,
  formatMonthCount,
  formatYears,
} from '@keelson/core/calculators/calculatorFormatting';
import { calculateLoan } from '@keelson/core/calculators/debt';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';

import { createCalculatorCard } from '../../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
  type Solver,
  validateInputs,
} from '../calculation';
import { formatInCadence } from '../reading/cadences';
import { APR_SLOT, DEBT_AMOUNT_SLOT, findDebtProfile, TERM_SLOT } from './debtInputs';
import { createRateVariation } from './growthInputs';

export const refinanceSolver: Solver = {
  slots: [
    {
      name: 'closingCosts',
      unit: 'usd',
      cue: /\b(?:costs?|fees?)(?: [a-z]+)? #|# (?:[a-z]+ )?(?:closing|costs?|fees?)/,
      isCueRequired: true,
    },
    DEBT_AMOUNT_SLOT,
    { ...APR_SLOT, cue: /\b(?:to|refi\w* at|get|offered) #/ },
    { ...APR_SLOT, name: 'currentAprPct', cue: /\b(?:from|now|current\w*) #|\d\w* (?:\w+ )?at #/ },
    TERM_SLOT,
  ],
  cue: /\brefi/,
  solve: solveRefinance,
};

function solveRefinance(request: CalculationRequest): Calculation {
  const { debtAmount, aprPct, currentAprPct, closingCosts, years } = request.inputs;
  if (aprPct === undefined || currentAprPct === undefined)
    throw new InvalidInputError('Tell me both rates, as in “refinance $300,000 from 7% to 6%”');
  const profile = findDebtProfile(request);
  const inputs = validateInputs('loan_payment', {
    amount: debtAmount ?? assumeExampleAmount(request, profile.exampleAmount),
    apr_pct: aprPct,
    years:
      years ??
      request.assumeValue(profile.years, `${formatYears(profile.years)} left on both loans`),
  });
  const payment = calculateLoan(inputs).monthlyPayment;
  const currentPayment = calculateLoan(
    validateInputs('loan_payment', { ...inputs, apr_pct: currentAprPct }),
  ).monthlyPayment;
  const monthlySaving = currentPayment - payment;
  const result = `Refinancing ${formatAmount(inputs.amount)} from ${formatExactPct(currentAprPct)} to ${formatExactPct(aprPct)} ${monthlySaving < 0 ? 'adds' : 'saves'} ${formatInCadence(Math.abs(monthlySaving))}.`;
  return {
    answer: joinSentences(
      result,
      closingCosts !== undefined &&
        monthlySaving > 0 &&
        `That repays ${formatAmount(closingCosts)} of costs in ${formatMonthCount(Math.ceil(closingCosts / monthlySaving))}.`,
    ),
    reason: `The payment goes from ${formatAmount(currentPayment)} to ${formatAmount(payment)}.`,
    caveat: 'It pays off only if you keep the loan until the savings cover the closing costs.',
    card: createCalculatorCard('loan_payment', inputs),
    lessonSlug: 'refinancing-and-consolidation',
    variations: [createRateVariation(aprPct, -0.5)],
    facts: { debtAmount: inputs.amount, aprPct, closingCosts, years: inputs.years },
  };
}
