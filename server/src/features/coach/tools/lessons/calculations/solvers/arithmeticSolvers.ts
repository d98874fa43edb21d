import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import {
  formatDecimal,
  formatExactPct,
  formatExactUsd,
  formatQuantity,
} from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { sumBy } from 'es-toolkit';

import { createBarsCard } from '../../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
  type Solver,
} from '../calculation';
import { findNamedCadence, formatInCadence } from '../reading/cadences';
import { SALARY_SLOT } from '../reading/inputs';
import { createRateVariation } from './growthInputs';

/** Captures the share count and the price of "10 shares at $100" or "10 more at 80". */
const PURCHASE_PATTERN = /(\d+(?:\.\d+)?)(?: [a-z]+){0,4}? ?(?:at|@) ?\$?(\d+(?:\.\d+)?)/g;

const ANY_AMOUNT = { unit: 'usd', range: [0, Infinity], ignoresCadence: true } as const;

export const percentageSolver: Solver = {
  slots: [
    { ...ANY_AMOUNT, name: 'whole', cue: /\b(?:of|on|off|make|earn|(?:income|salary) is) #/ },
    { name: 'sharePct', unit: 'pct', range: [0, 100], cue: /# (?:tax|raise)/ },
    { ...ANY_AMOUNT, name: 'part', cue: /(?<!of )# (?:is|out of)\b|\bis #/, isCueRequired: true },
  ],
  cue: /(?:%|percent) (?:of|off) (?:my |our |an? |the )?\$?\d(?!.*\b(?:years|yrs)\b)|\b(?:tax|tip|commission|load|transfer fee)\b.* on (?:\$?\d|th(?:e|at) (?:profit|gain))|\bwhat percent(?:age)? of\b|\b(?:make|earn) .*\bwhat percent(?:age)? is\b|\d out of \$?\d/,
  carryFacts: ({ startValue, endValue, shareCount = 1 }) =>
    startValue && endValue ? { whole: (endValue - startValue) * shareCount } : {},
  solve: solvePercentage,
};

export const averageCostSolver: Solver = {
  slots: [],
  cue: /\b(?:average|avg|cost basis)\b.*\d.* at \$?\d|\d.* at \$?\d.*\b(?:average|avg|cost basis)\b/,
  solve: solveAverageCost,
};

export const employerMatchSolver: Solver = {
  slots: [
    { name: 'matchLimitPct', unit: 'pct', cue: /\b(?:to|first|max\w*) #/ },
    {
      name: 'contributionPct',
      unit: 'pct',
      cue: /\bi (?:contribute|put(?: in)?|save) #/,
      isCueRequired: true,
    },
    { name: 'matchPct', unit: 'pct', range: [20, 200] },
    { ...SALARY_SLOT, cue: new RegExp(`${SALARY_SLOT.cue?.source}|\\b(?:on|of) #`) },
  ],
  cue: /^(?!.*\b(?:years|yrs|inflation|plus)\b)(?=.*(?:%|percent)).*(?:\bmatch|% up to \d)/,
  solve: solveEmployerMatch,
};

export const priceToEarningsSolver: Solver = {
  slots: [
    {
      ...ANY_AMOUNT,
      name: 'profit',
      cue: /\b(?:eps|earn\w*)(?: [a-z]+){0,3} #|# (?:eps|earnings)(?! (?:is |of )?\$?\d)/,
      isCueRequired: true,
    },
    { ...ANY_AMOUNT, name: 'sharePrice' },
  ],
  cue: /\bp\/?e\b/,
  solve: solvePriceToEarnings,
};

function solvePercentage(request: CalculationRequest): Calculation {
  const { inputs, latestInputs, latestText } = request;
  const whole = inputs.whole ?? assumeExampleAmount(request);
  const typedPart = latestInputs.sharePct === undefined ? inputs.part : undefined;
  const sharePct = typedPart === undefined ? inputs.sharePct : (typedPart * 100) / whole;
  if (sharePct === undefined || whole <= 0)
    throw new InvalidInputError('Tell me a percentage and an amount, as in “15% of $2,400”');

  const part = calculatePercentageOf(sharePct, whole);
  const share = formatExactPct(sharePct, typedPart === undefined ? 3 : 1);
  const title = `${share} of ${formatExactUsd(whole)}`;
  // A cadence without a new figure splits a yearly result: "and per month?".
  const cadence = Object.keys(latestInputs).length === 0 && findNamedCadence(latestText);
  const periodicPart = cadence
    ? `, or ${formatInCadence(part / MONTHS_PER_YEAR, cadence)} over a year`
    : '';
  return {
    answer:
      typedPart === undefined
        ? `${title} is ${formatExactUsd(part)}${periodicPart}.`
        : `${formatExactUsd(part)} is ${title}.`,
    reason:
      typedPart === undefined
        ? `Adding it gives ${formatExactUsd(whole + part)}, and taking it off leaves ${formatExactUsd(whole - part)}.`
        : `The rest is ${formatExactUsd(whole - part)}.`,
    card: createBarsCard(title, formatExactUsd(part), { [share]: part, 'The whole': whole }),
    lessonSlug: 'measuring-returns',
    variations: [createRateVariation(Math.round(sharePct), 5)],
    facts: { whole, sharePct, part: typedPart, amount: part, targetAmount: part },
    discardedInputs: [typedPart === undefined ? 'part' : 'sharePct'],
  };
}

function solveAverageCost({ texts }: CalculationRequest): Calculation {
  const text = texts.join('. ').replace(/(?<=\d),(?=\d{3})/g, '');
  const purchases = [...text.matchAll(PURCHASE_PATTERN)].map(([, shareCount, price]) => ({
    shareCount: Number(shareCount),
    price: Number(price),
  }));
  const totalShareCount = sumBy(purchases, ({ shareCount }) => shareCount);
  if (purchases.length < 2 || totalShareCount === 0) {
    throw new InvalidInputError('Tell me each purchase, as in “10 shares at $100 and 5 at $80”');
  }
  const totalCost = sumBy(purchases, ({ shareCount, price }) => shareCount * price);
  const averageCost = totalCost / totalShareCount;
  return {
    answer: `Your average cost is ${formatExactUsd(averageCost)} a share.`,
    reason: `You paid ${formatExactUsd(totalCost)} for ${formatQuantity(totalShareCount)} shares.`,
    caveat: 'Above that price you have a gain, and below it a loss.',
    card: createBarsCard('Cost per share', formatExactUsd(averageCost), {
      ...Object.fromEntries(purchases.map(({ price }, index) => [`Purchase ${index + 1}`, price])),
      Average: averageCost,
    }),
    lessonSlug: 'cost-basis',
    variations: [],
    facts: { startValue: averageCost, shareCount: totalShareCount },
  };
}

function solveEmployerMatch({ inputs, assumeValue }: CalculationRequest): Calculation {
  const { monthlySalary, matchLimitPct, contributionPct = Infinity } = inputs;
  if (monthlySalary === undefined || matchLimitPct === undefined) {
    throw new InvalidInputError(
      'Tell me your pay and the match, as in “I make $70,000 and they match 50% up to 6%”',
    );
  }
  const matchedPayPct = Math.min(contributionPct, matchLimitPct);
  const contribution = calculatePercentageOf(matchedPayPct, monthlySalary * MONTHS_PER_YEAR);
  const match = calculatePercentageOf(
    inputs.matchPct ?? assumeValue(100, 'a dollar-for-dollar match'),
    contribution,
  );
  return {
    answer: `Your employer adds ${formatAmount(match)} a year.`,
    reason: `To get it, you put in ${formatExactPct(matchedPayPct)} of your pay, or ${formatAmount(contribution)}.`,
    caveat: `Anything above ${formatExactPct(matchLimitPct)} is not matched.`,
    card: createBarsCard('Employer match', `${formatAmount(match)} a year`, {
      You: contribution,
      'Your employer': match,
    }),
    lessonSlug: 'employer-match',
    variations: [],
    facts: { ...inputs, monthlyAmount: match / MONTHS_PER_YEAR },
  };
}

function solvePriceToEarnings({ inputs }: CalculationRequest): Calculation {
  const { sharePrice, profit } = inputs;
  if (!sharePrice || !profit) {
    throw new InvalidInputError(
      'Tell me the price and the earnings per share, as in “price $150, EPS $6”',
    );
  }
  const ratio = formatDecimal(sharePrice / profit, 1);
  return {
    answer: `That is a P/E ratio of ${ratio}.`,
    reason: `It is the ${formatExactUsd(sharePrice)} price divided by ${formatExactUsd(profit)} of yearly profit per share.`,
    caveat: 'The higher it is, the more growth the price counts on.',
    card: createBarsCard('P/E ratio', ratio, { Price: sharePrice, 'Profit a share': profit }),
    lessonSlug: 'price-to-earnings',
    variations: [],
    facts: inputs,
  };
}
