import { MAX_CALCULATOR_YEARS } from '@keelson/core/api/calculators';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateAnnualizedReturnPct,
  calculateYearsToMultiply,
} from '@keelson/core/calculators/returns';
import { formatDecimal, formatExactPct } from '@keelson/core/formatting/numbers';
import { clamp, pick, round } from 'es-toolkit';

import { createCalculatorCard } from '../../lessonReferences';
import {
  type Calculation,
  type CalculationRequest,
  EXAMPLE_AMOUNT,
  InvalidInputError,
  type Solver,
  validateInputs,
} from '../calculation';
import type { Inputs } from '../reading/inputs';
import { assumeReturnPct, createRateVariation } from './growthInputs';
import { RETURN_SLOT, SAVING_SLOTS, TARGET_SLOT } from './savingSlots';
import { savingsTargetSolver } from './savingsTargetSolver';

const MULTIPLE_VERBS: Record<number, string> = { 2: 'double', 3: 'triple', 4: 'quadruple' };

export const doublingTimeSolver: Solver = {
  slots: [
    { ...RETURN_SLOT, range: [0, 40] },
    { ...TARGET_SLOT, isCueRequired: true },
    ...SAVING_SLOTS.filter(({ unit }) => unit !== 'pct'),
  ],
  cue: /doubl|tripl|quadrupl|twice|\b\d+x\b|\b72\b|how long at/,
  readWording: readMultiple,
  carryFacts: (facts) => ({
    ...pick(facts, ['amount']),
    returnPct: facts.returnPct || (facts.inflationPct ?? facts.aprPct),
  }),
  solve: solveDoublingTime,
};

/** The last multiple that `text` names, as a verb or as in "10x". */
function readMultiple(text: string): Inputs {
  const [stem, digits] =
    [...text.matchAll(/doubl|tripl|quadrupl|\b([2-9]|[1-9]\d+)x\b/g)].at(-1) ?? [];
  if (!stem) return {};
  const [multiple] = Object.entries(MULTIPLE_VERBS).find(([, verb]) => verb.startsWith(stem)) ?? [
    digits,
  ];
  return { multiple: Number(multiple), targetAmount: undefined };
}

function solveDoublingTime(request: CalculationRequest): Calculation {
  const { inputs: typed, latestInputs } = request;
  const { amount = EXAMPLE_AMOUNT, multiple = 2 } = typed;
  if (typed.targetAmount ?? typed.monthlyAmount) {
    const targetAmount = typed.targetAmount ?? amount * multiple;
    return savingsTargetSolver.solve({ ...request, inputs: { ...typed, amount, targetAmount } });
  }

  const typedYears = latestInputs.returnPct === undefined ? typed.years : undefined;
  const returnPct = typedYears
    ? calculateAnnualizedReturnPct(1, multiple, typedYears)
    : (typed.returnPct ?? assumeReturnPct(request));
  const verb = MULTIPLE_VERBS[multiple] ?? `grow ${multiple} times over`;
  const rate = formatExactPct(returnPct, typedYears ? 1 : 3);
  const years = calculateYearsToMultiply(multiple, returnPct);
  if (years === null) throw new InvalidInputError(`At ${rate}, money would never ${verb}`);

  const inputs = validateInputs('compound_growth', {
    amount,
    monthly_amount: 0,
    return_pct: returnPct,
    years: clamp(Math.round(years), 1, MAX_CALCULATOR_YEARS),
    compounds_per_year: 1,
  });
  return {
    answer: typedYears
      ? `You need about ${rate} a year for your money to ${verb} in ${formatYears(typedYears)}.`
      : `At ${rate} a year, money takes about ${formatDecimal(years, 1)} years to ${verb}.`,
    reason: `That turns ${formatAmount(amount)} into ${formatAmount(amount * multiple)} with nothing added.`,
    caveat: 'This is at one steady rate, before tax and inflation.',
    working: `**I compounded ${rate} once a year, which takes ${formatDecimal(years, 1)} years to ${verb}.** As a shortcut, 72 divided by the rate gives the years for each doubling: about ${formatDecimal(72 / returnPct, 1)}.`,
    card: createCalculatorCard('compound_growth', inputs),
    lessonSlug: 'compound-interest',
    variations: [createRateVariation(Math.round(returnPct), 3)],
    facts: { ...typed, returnPct: round(returnPct, 2), years: typedYears },
    discardedInputs: [typedYears ? 'returnPct' : 'years'],
  };
}
