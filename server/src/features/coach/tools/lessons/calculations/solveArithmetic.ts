import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateGrowth } from '@keelson/core/calculators/growth';
import { calculateRealReturnPct } from '@keelson/core/calculators/returns';
import {
  formatDecimal,
  formatExactPct,
  formatExactUsd,
  formatQuantity,
} from '@keelson/core/formatting/numbers';
import { applyChangePct, calculatePercentageOf } from '@keelson/core/math/percent';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { sumBy } from 'es-toolkit';

import { createBarsCard } from '../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  EXAMPLE_AMOUNT,
  findTypedYears,
  InvalidInputError,
  validateInputs,
} from './calculation';
import {
  assumeReturnPct,
  createRateVariation,
  RETURN_SLOT,
  STARTING_AMOUNT_SLOT,
} from './growthInputs';
import { assignFigures, type FigureSlot, SALARY_SLOT } from './typedFigures';

const MATCH_SLOTS = [
  { name: 'limitPct', kind: 'rate', cue: /\b(?:up to|first|max\w*) #/ },
  {
    name: 'contributionPct',
    kind: 'rate',
    cue: /\bi (?:contribute|put(?: in)?|save) #/,
    isCueRequired: true,
  },
  { name: 'matchPct', kind: 'rate' },
] as const satisfies readonly FigureSlot[];

const PRICE_TO_EARNINGS_SLOTS = [
  {
    name: 'earnings',
    kind: 'lump_sum',
    cue: /\b(?:eps|earn\w*)(?: [a-z]+){0,3} #|# (?:eps|earnings)(?! (?:is |of )?\$?\d)/,
    isCueRequired: true,
  },
  { name: 'price', kind: 'lump_sum' },
] as const satisfies readonly FigureSlot[];

/** Captures the share count and the price of "10 shares at $100" or "10 more at 80". */
const PURCHASE_PATTERN = /(\d+(?:\.\d+)?)(?: [a-z]+){0,4}? ?(?:at|@) ?\$?(\d+(?:\.\d+)?)/g;

export function solvePercentageOf(request: CalculationRequest): Calculation {
  const { questions } = request;
  const ratePct = questions.findLast(({ rates }) => rates.length > 0)?.rates[0]?.valuePct;
  if (ratePct === undefined)
    throw new InvalidInputError('Tell me the rate too, as in “15% of $2,400”');
  const whole =
    questions.flatMap(({ amounts }) => amounts).at(-1)?.value ?? assumeExampleAmount(request);
  const part = calculatePercentageOf(ratePct, whole);
  const title = `${formatExactPct(ratePct)} of ${formatExactUsd(whole)}`;
  return {
    answer: `${title} is ${formatExactUsd(part)}.`,
    reason: `Adding it gives ${formatExactUsd(whole + part)}, and taking it off leaves ${formatExactUsd(whole - part)}.`,
    card: createBarsCard(title, formatExactUsd(part), {
      [formatExactPct(ratePct)]: part,
      'The whole': whole,
    }),
    lessonSlug: 'measuring-returns',
    variations: [createRateVariation(ratePct, 5)],
  };
}

export function solveRealReturn(returnPct: number, inflationPct: number): Calculation {
  validateInputs('compound_growth', { return_pct: returnPct, inflation_pct: inflationPct });
  const realReturnPct = calculateRealReturnPct(returnPct, inflationPct);
  const nominalValue = applyChangePct(EXAMPLE_AMOUNT, returnPct);
  const realValue = applyChangePct(EXAMPLE_AMOUNT, realReturnPct);
  const realReturn = formatExactPct(realReturnPct, 1);
  return {
    answer: `${formatExactPct(returnPct)} with ${formatExactPct(inflationPct)} inflation is a real return of about ${realReturn} a year.`,
    reason: `In a year, ${formatAmount(EXAMPLE_AMOUNT)} becomes ${formatAmount(nominalValue)}, which buys what ${formatAmount(realValue)} buys today. That is before tax.`,
    card: createBarsCard('Return after inflation', realReturn, {
      Today: EXAMPLE_AMOUNT,
      'In a year': nominalValue,
      'What it buys': realValue,
    }),
    lessonSlug: 'inflation',
    variations: ['What about 10 years?'],
  };
}

export function solveSimpleInterest(request: CalculationRequest): Calculation {
  const typed = assignFigures(request.questions, [STARTING_AMOUNT_SLOT, RETURN_SLOT]);
  const inputs = validateInputs('compound_growth', {
    amount: typed.amount ?? assumeExampleAmount(request),
    monthly_amount: 0,
    return_pct: typed.returnPct ?? assumeReturnPct(request),
    years: findTypedYears(request) ?? request.assumeValue(1, formatYears(1)),
    compounds_per_year: 1,
  });
  const interest = calculatePercentageOf(inputs.return_pct, inputs.amount) * inputs.years;
  const { growthAmount } = calculateGrowth(inputs);
  return {
    answer: `Simple interest on ${formatAmount(inputs.amount)} at ${formatExactPct(inputs.return_pct)} is ${formatAmount(interest)} over ${formatYears(inputs.years)}.`,
    reason: `It is worked out on the starting amount only. Compounded yearly, the interest would be ${formatAmount(growthAmount)}.`,
    card: createBarsCard('Interest', formatAmount(interest), {
      Simple: interest,
      Compound: growthAmount,
    }),
    lessonSlug: 'compound-interest',
    variations: [createRateVariation(inputs.return_pct, 2)],
  };
}

export function solveAverageCost({ text }: CalculationRequest): Calculation {
  const purchases = [...text.replace(/(?<=\d),(?=\d{3})/g, '').matchAll(PURCHASE_PATTERN)].map(
    ([, shareCount, price]) => ({ shareCount: Number(shareCount), price: Number(price) }),
  );
  const totalShareCount = sumBy(purchases, ({ shareCount }) => shareCount);
  if (purchases.length < 2 || totalShareCount === 0) {
    throw new InvalidInputError('Tell me each purchase, as in “10 shares at $100 and 5 at $80”');
  }
  const totalCost = sumBy(purchases, ({ shareCount, price }) => shareCount * price);
  const averageCost = totalCost / totalShareCount;
  return {
    answer: `Your average cost is ${formatExactUsd(averageCost)} a share.`,
    reason: `You paid ${formatExactUsd(totalCost)} for ${formatQuantity(totalShareCount)} shares. Above that price you have a gain, and below it a loss.`,
    card: createBarsCard('Cost per share', formatExactUsd(averageCost), {
      ...Object.fromEntries(purchases.map(({ price }, index) => [`Purchase ${index + 1}`, price])),
      Average: averageCost,
    }),
    lessonSlug: 'cost-basis',
    isParsedFromText: true,
    variations: [],
  };
}

export function solveEmployerMatch(request: CalculationRequest): Calculation {
  const { questions, assumeValue } = request;
  const typed = assignFigures(questions, [...MATCH_SLOTS, { ...SALARY_SLOT, cue: /#/ }]);
  if (typed.monthlySalary === undefined || typed.limitPct === undefined) {
    throw new InvalidInputError(
      'Tell me your pay and the match, as in “I make $70,000 and they match 50% up to 6%”',
    );
  }
  const matchedPayPct = Math.min(typed.contributionPct ?? typed.limitPct, typed.limitPct);
  const contribution = calculatePercentageOf(matchedPayPct, typed.monthlySalary * MONTHS_PER_YEAR);
  const match = calculatePercentageOf(
    typed.matchPct ?? assumeValue(100, 'a dollar-for-dollar match'),
    contribution,
  );
  return {
    answer: `Your employer adds ${formatAmount(match)} a year.`,
    reason: `To get it, you put in ${formatExactPct(matchedPayPct)} of your pay, or ${formatAmount(contribution)}. Anything above ${formatExactPct(typed.limitPct)} is not matched.`,
    card: createBarsCard('Employer match', `${formatAmount(match)} a year`, {
      You: contribution,
      'Your employer': match,
    }),
    lessonSlug: 'employer-match',
    variations: [],
  };
}

export function solvePriceToEarnings({ questions }: CalculationRequest): Calculation {
  const { price, earnings } = assignFigures(questions, PRICE_TO_EARNINGS_SLOTS);
  if (!price || !earnings) {
    throw new InvalidInputError(
      'Tell me the price and the earnings per share, as in “price $150, EPS $6”',
    );
  }
  const ratio = formatDecimal(price / earnings, 1);
  return {
    answer: `That is a P/E ratio of ${ratio}.`,
    reason: `It is the ${formatExactUsd(price)} price divided by ${formatExactUsd(earnings)} of yearly profit per share. The higher it is, the more growth the price counts on.`,
    card: createBarsCard('P/E ratio', ratio, { Price: price, 'Profit a share': earnings }),
    lessonSlug: 'price-to-earnings',
    variations: [],
  };
}
