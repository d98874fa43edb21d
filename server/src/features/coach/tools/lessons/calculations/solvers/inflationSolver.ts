import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateInflation } from '@keelson/core/calculators/inflation';
import {
  calculateRealReturnPct,
  calculateYearsToMultiply,
} from '@keelson/core/calculators/returns';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { applyChangePct } from '@keelson/core/math/percent';

import { createBarsCard, createCalculatorCard } from '../../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  EXAMPLE_AMOUNT,
  type Solver,
  validateInputs,
} from '../calculation';
import { convertToMonthly, findNamedCadence } from '../reading/cadences';
import { SAVINGS_PATTERN } from '../reading/statedRoles';
import { TIME_SLOTS } from '../reading/timeInputs';
import { createRateVariation } from './growthInputs';
import { CONTRIBUTION_SLOT, INFLATION_SLOT, RETURN_SLOT } from './savingSlots';
import { growthSolver } from './growthSolver';

const DEFAULT_YEARS = 20;
const FUTURE_COST_PATTERN =
  /\b(?:cost|price|need|equival|equals?\b|match|keep up|salary|rent|tuition|spending|today is what)/;

export const inflationSolver: Solver = {
  slots: [
    {
      ...CONTRIBUTION_SLOT,
      cue: /\b(?:invest|sav|add|contribut)\w* #|# at\b/,
      isCueRequired: true,
      range: [20, 10_000],
    },
    { name: 'amount', unit: 'usd', ignoresCadence: true, addendCue: SAVINGS_PATTERN },
    {
      ...INFLATION_SLOT,
      cue: new RegExp(
        `${INFLATION_SLOT.cue?.source}|\\b(?:up|increas\\w+) by #|\\b(?:increasing|rising) #`,
      ),
      isCueRequired: false,
    },
    {
      ...RETURN_SLOT,
      cue: /# (?:returns?|growth|interest|apy|raise|cd)\b|\b(?:returns?|earn\w*|make|raise|invested)(?: [a-z]+)? #/,
    },
    ...TIME_SLOTS,
  ],
  cue: /inflation|today|\breal|buy|worth|prices/,
  carryFacts: ({ endValue, targetAmount, amount, years }) => ({
    amount: endValue ?? targetAmount ?? amount,
    years,
  }),
  solve: solveInflation,
};

function solveInflation(request: CalculationRequest): Calculation {
  const { inputs: typed, assumeValue } = request;
  const { inflation_pct } = COMMON_DEFAULT_INPUTS;
  const inflationPct =
    typed.inflationPct ??
    assumeValue(inflation_pct, `a steady ${formatExactPct(inflation_pct)} inflation`);
  if (typed.returnPct === undefined) return solvePriceChange(inflationPct, request);
  return (typed.amount ?? typed.monthlyAmount ?? typed.years) === undefined
    ? solveRealReturn(typed.returnPct, inflationPct)
    : growthSolver.solve({ ...request, inputs: { ...typed, inflationPct } });
}

function solvePriceChange(inflationPct: number, request: CalculationRequest): Calculation {
  const { inputs: typed, texts, assumeValue } = request;
  const text = texts.join(' ');
  const halvingYears = /\b(?:hal(?:f|ve)(?! a)|double)/.test(text)
    ? calculateYearsToMultiply(2, inflationPct)
    : null;
  const inputs = validateInputs('inflation', {
    amount: typed.amount ?? typed.monthlyAmount ?? assumeExampleAmount(request),
    inflation_pct: inflationPct,
    years: typed.years ?? halvingYears ?? assumeValue(DEFAULT_YEARS, formatYears(DEFAULT_YEARS)),
  });
  const { purchasingPower, futureCost } = calculateInflation(inputs);
  const amount = formatAmount(inputs.amount);
  const period = formatYears(inputs.years);
  const rate = formatExactPct(inflationPct);
  const asksForFutureCost = FUTURE_COST_PATTERN.test(text);
  const targetAmount = asksForFutureCost ? futureCost : inputs.amount;
  const cadence = findNamedCadence(text.replace(/% (?:a|per) year/g, ''));
  const common = {
    card: createCalculatorCard('inflation', inputs),
    lessonSlug: 'inflation',
    variations: [createRateVariation(Math.floor(inflationPct), 2)],
    facts: {
      ...typed,
      inflationPct,
      years: inputs.years,
      targetAmount,
      monthlyIncome: cadence && convertToMonthly(targetAmount, cadence),
    },
  };
  if (isAboutPast(text, request.currentYear)) {
    return {
      ...common,
      answer: `At ${rate} inflation, ${amount} from ${period} ago is like ${formatAmount(futureCost)} today.`,
      reason:
        "This is an estimate from one steady rate, since I don't have the actual price history for those years.",
    };
  }
  const buyingPower = `${amount} will buy what ${formatAmount(purchasingPower)} buys today`;
  const cost = `you will need ${formatAmount(futureCost)} to buy what ${amount} buys today`;
  const [answer, reverse] = asksForFutureCost ? [cost, buyingPower] : [buyingPower, cost];
  return {
    ...common,
    answer: `In ${period}, ${answer}.`,
    reason: `That is with prices rising ${rate} a year. Put the other way, ${reverse}.`,
  };
}

function isAboutPast(text: string, currentYear: number): boolean {
  const [, year] = /\b(?:in|from|since) ((?:19|20)\d\d)\b/.exec(text) ?? [];
  return /\bago\b/.test(text) || Number(year) < currentYear;
}

function solveRealReturn(returnPct: number, inflationPct: number): Calculation {
  validateInputs('compound_growth', { return_pct: returnPct, inflation_pct: inflationPct });
  const realReturnPct = calculateRealReturnPct(returnPct, inflationPct);
  const nominalValue = applyChangePct(EXAMPLE_AMOUNT, returnPct);
  const realValue = applyChangePct(EXAMPLE_AMOUNT, realReturnPct);
  const realReturn = formatExactPct(realReturnPct, 1);
  return {
    answer: `${formatExactPct(returnPct)} with ${formatExactPct(inflationPct)} inflation is a real return of about ${realReturn} a year.`,
    reason: `In a year, ${formatAmount(EXAMPLE_AMOUNT)} becomes ${formatAmount(nominalValue)}, which buys what ${formatAmount(realValue)} buys today.`,
    caveat: 'That is before tax.',
    card: createBarsCard('Return after inflation', realReturn, {
      Today: EXAMPLE_AMOUNT,
      'In a year': nominalValue,
      'What it buys': realValue,
    }),
    lessonSlug: 'inflation',
    variations: ['What about 10 years?'],
    facts: { returnPct, inflationPct },
  };
}
