import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateAnnualizedReturnPct,
  calculateBreakEvenGainPct,
  calculateYearsToMultiply,
} from '@keelson/core/calculators/returns';
import {
  formatDecimal,
  formatExactPct,
  formatExactUsd,
  formatQuantity,
  formatSignedPct,
} from '@keelson/core/formatting/numbers';
import { applyChangePct, calculateChangePct } from '@keelson/core/math/percent';
import { compact, pick, round } from 'es-toolkit';

import { createBarsCard } from '../../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  EXAMPLE_AMOUNT,
  InvalidInputError,
  type Solver,
} from '../calculation';
import { derivePricesPerShare } from '../reading/derivedAmounts';
import type { Inputs, InputSlot } from '../reading/inputs';
import { assumeReturnPct } from './growthInputs';

const CHANGE_SLOTS: readonly InputSlot[] = [
  {
    name: 'profit',
    unit: 'usd',
    cue: /\b(?:made|gained|earned|up|profit of) #|# (?:profit|gain)\b/,
    isCueRequired: true,
  },
  { name: 'loss', unit: 'usd', cue: /\b(?:lost|down|loss of) #|# loss\b/, isCueRequired: true },
  {
    name: 'startValue',
    unit: 'usd',
    range: [0, Infinity],
    ignoresCadence: true,
    addendCue: /\badded(?: another)? #/,
    cue: /\b(?:from|paid|cost|invested|put in|was|on|(?:bought|buy|got in|started)(?: \S+){0,5}? at|bought(?: [a-z]+){0,3}) #/,
  },
  {
    name: 'endValue',
    unit: 'usd',
    range: [0, Infinity],
    ignoresCadence: true,
    cue: /\b(?:(?:in)?to|worth|became|it'?s(?: at)?|out at|stock (?:is )?at|(?:sold|sell|now)(?: [a-z']+){0,2}) #|# (?:now|today)$/,
  },
  { name: 'shareCount', unit: 'count', cue: /# shares/, isCueRequired: true },
  { name: 'years', unit: 'years', range: [0, 0] },
];

const LOSS_SLOT: InputSlot = {
  name: 'lossPct',
  unit: 'pct',
  range: [0, 99],
  cue: /\b(?:down|off|minus|less|los[est]+|losing|fall\w*|fell|sank|drop\w*|declin\w+|crash\w*)(?: by| of| another)? #|# (?:loss|drop|dip|slide|fall|decline|crash|down(?! to)|off)\b/,
};

const FRACTION_PCTS: [RegExp, number][] = [
  [/\b(?:half|halve[sd])\b/, 50],
  [/\btwo thirds\b/, 200 / 3],
  [/\ba third\b/, 100 / 3],
  [/\ba quarter\b/, 25],
];
const EXAMPLE_LOSS_PCT = 20;
const MIN_ANNUALIZED_YEARS = 1 / 12;

export const percentageGainSolver: Solver = {
  slots: [
    ...CHANGE_SLOTS,
    { ...LOSS_SLOT, isCueRequired: true },
    {
      name: 'gainPct',
      unit: 'pct',
      range: [0, 0],
      cue: /# raise|\b(?:up|raised?|increas\w+) by #/,
    },
    { name: 'amount', unit: 'usd', cue: /# in it\b/, isCueRequired: true },
    {
      name: 'dividendPerShare',
      unit: 'usd',
      range: [0, Infinity],
      cue: /# (?:\w+ )?dividend/,
      isCueRequired: true,
    },
  ],
  cue: /gain|loss|lose|lost|profit|percent|return|\bup\b|\bdown\b|cagr/,
  rewriteNumbers: derivePricesPerShare,
  carryFacts: carryValues,
  solve: solvePercentageGain,
};

export const breakEvenSolver: Solver = {
  slots: [
    LOSS_SLOT,
    ...CHANGE_SLOTS,
    {
      name: 'returnPct',
      unit: 'pct',
      cue: /(?:^|\b(?:years|long|take|that) )at #|# returns?\b/,
      isCueRequired: true,
    },
    {
      name: 'gainPct',
      unit: 'pct',
      range: [0, 0],
      cue: /\b(?:rises?|rose|gains?|gained|up) #/,
      isCueRequired: true,
    },
  ],
  cue: /even|recover|back|make (?:it )?up|recoup|need/,
  readWording(text) {
    const [, lossPct] = FRACTION_PCTS.find(([pattern]) => pattern.test(text)) ?? [];
    return lossPct ? { lossPct } : {};
  },
  carryFacts: carryValues,
  solve: solveBreakEven,
};

function carryValues(facts: Inputs): Inputs {
  return facts.startValue === undefined
    ? {}
    : pick(facts, ['startValue', 'endValue', 'shareCount']);
}

/** The end value that the latest message states in any form, or else that the thread does. */
function findEndValue(
  startValue: number,
  { inputs, latestInputs }: CalculationRequest,
): number | undefined {
  return readEndValue(startValue, latestInputs) ?? readEndValue(startValue, inputs);
}

function readEndValue(
  startValue: number,
  { endValue, profit, loss, gainPct, lossPct }: Inputs,
): number | undefined {
  if (endValue !== undefined) return endValue;
  if ((profit ?? loss) !== undefined) return Math.max(startValue + (profit ?? 0) - (loss ?? 0), 0);
  if ((gainPct ?? lossPct) === undefined) return undefined;
  return Math.max([gainPct ?? 0, -Math.abs(lossPct ?? 0)].reduce(applyChangePct, startValue), 0);
}

function solvePercentageGain(request: CalculationRequest): Calculation {
  const { gainPct, lossPct, dividendPerShare = 0, shareCount, amount, years } = request.inputs;
  const hasRate = (gainPct ?? lossPct) !== undefined;
  const startValue =
    request.inputs.startValue ?? amount ?? (hasRate ? assumeExampleAmount(request) : 0);
  const endPrice = findEndValue(startValue, request);
  if (startValue <= 0 || endPrice === undefined) {
    throw new InvalidInputError(
      'Tell me a starting value above $0 and an ending one, as in “bought at $42, sold at $57”',
    );
  }
  const endValue = endPrice + dividendPerShare;
  const changePct = calculateChangePct(startValue, endValue);
  const direction = endValue < startValue ? 'loss' : 'gain';
  const difference = Math.abs(endValue - startValue);
  const change = `a ${direction} of ${formatExactPct(Math.abs(changePct), 1)}`;
  const span = `${formatExactUsd(startValue)} to ${formatExactUsd(endValue)}${dividendPerShare ? ' with the dividend' : ''}`;
  const total = describeTotalChange(difference, startValue, request.inputs);
  const yearlyPct =
    years && years >= MIN_ANNUALIZED_YEARS && years !== 1
      ? calculateAnnualizedReturnPct(startValue, endValue, years)
      : undefined;
  return {
    answer:
      years && yearlyPct !== undefined
        ? `${span} in ${formatYears(years)} is ${formatExactPct(yearlyPct, 1)} a year, and ${change} in all${total}.`
        : `${span} is ${change}${total}.`,
    reason:
      yearlyPct === undefined
        ? `That is the ${formatExactUsd(difference)} ${direction} divided by the ${formatExactUsd(startValue)} you started with.`
        : 'The yearly figure is the one steady rate that would give the same result, known as the CAGR.',
    working:
      yearlyPct === undefined
        ? undefined
        : `**Each year’s change builds on the last, so I solved for one steady rate.** At ${formatExactPct(yearlyPct, 1)}, ${formatExactUsd(startValue)} is ${formatExactUsd(applyChangePct(startValue, yearlyPct))} after one year and ${formatExactUsd(endValue)} at the end.`,
    caveat: `It leaves out ${dividendPerShare ? '' : 'dividends, '}fees and tax.`,
    card: createBarsCard(endValue < startValue ? 'Loss' : 'Gain', formatSignedPct(changePct), {
      Start: startValue,
      End: endValue,
    }),
    lessonSlug: 'measuring-returns',
    variations: [
      `What if it goes to ${formatAmount(Math.ceil(Math.max(startValue, endValue) * 1.25))}?`,
    ],
    facts: {
      startValue,
      endValue,
      shareCount,
      gainPct,
      lossPct,
      returnPct: yearlyPct && round(yearlyPct, 1),
    },
  };
}

/** The change in a whole position, given the change in one share. */
function describeTotalChange(
  difference: number,
  startValue: number,
  { shareCount, amount }: Inputs,
): string {
  if (shareCount)
    return `, or ${formatAmount(difference * shareCount)} on ${formatQuantity(shareCount)} shares`;
  return amount
    ? `, or ${formatAmount((difference * amount) / startValue)} on ${formatAmount(amount)}`
    : '';
}

function solveBreakEven(request: CalculationRequest): Calculation {
  const { startValue = EXAMPLE_AMOUNT, returnPct } = request.inputs;
  if (startValue <= 0) throw new InvalidInputError('Enter a starting value above $0');
  if (request.latestInputs.gainPct !== undefined)
    return { ...solvePercentageGain(request), discardedInputs: ['gainPct'] };
  const endValue =
    findEndValue(startValue, request) ??
    applyChangePct(
      startValue,
      -request.assumeValue(EXAMPLE_LOSS_PCT, `a ${EXAMPLE_LOSS_PCT}% fall as an example`),
    );
  if (endValue >= startValue) return solvePercentageGain(request);

  const lossPct = -calculateChangePct(startValue, endValue);
  const gainPct = calculateBreakEvenGainPct(lossPct);
  if (gainPct === null) throw new InvalidInputError('No gain can make up for a total loss');
  const [answer = '', ...details] = compact([
    describeRecoveryTime(startValue / endValue, request),
    `After a fall of ${formatExactPct(lossPct, 1)}, you need a gain of ${formatExactPct(gainPct, 1)} to break even.`,
    `${formatAmount(startValue)} falls to ${formatAmount(endValue)}, which leaves ${formatAmount(startValue - endValue)} to earn back.`,
  ]);
  return {
    answer,
    reason: details.join(' '),
    working: `**The gain is measured from the smaller amount that is left.** A ${formatExactPct(lossPct, 1)} rise takes ${formatAmount(endValue)} only to ${formatAmount(applyChangePct(endValue, lossPct))}. Reaching ${formatAmount(startValue)} takes ${formatAmount(startValue - endValue)}, which is ${formatExactPct(gainPct, 1)} of ${formatAmount(endValue)}.`,
    card: createBarsCard('Gain to break even', formatSignedPct(gainPct), {
      'Before the fall': startValue,
      'After the fall': endValue,
    }),
    lessonSlug: 'volatility-and-drawdown',
    variations: [`What about ${Math.round(lossPct) === 50 ? 75 : 50}%?`],
    facts: { lossPct, returnPct, ...(request.inputs.startValue && { startValue, endValue }) },
  };
}

/** The time that a typed return needs to multiply a value by `multiple`, or the reverse. */
function describeRecoveryTime(multiple: number, request: CalculationRequest): string | null {
  const { years, lossPct } = request.latestInputs;
  const asksForTime = /\bhow (?:long|many years)\b/.test(request.latestText);
  const returnPct =
    request.latestInputs.returnPct ??
    (asksForTime ? (request.inputs.returnPct ?? assumeReturnPct(request)) : 0);
  // In "down 8% in a week", the time is that of the fall.
  if (years && lossPct === undefined) {
    return `Getting back in ${formatYears(years)} takes ${formatExactPct(calculateAnnualizedReturnPct(1, multiple, years), 1)} a year.`;
  }
  const recoveryYears = calculateYearsToMultiply(multiple, returnPct);
  return recoveryYears === null
    ? null
    : `At ${formatExactPct(returnPct)} a year, getting back takes about ${formatDecimal(recoveryYears, 1)} years.`;
}
