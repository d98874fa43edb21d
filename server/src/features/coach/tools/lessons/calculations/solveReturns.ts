import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import {
  calculateAnnualizedReturnPct,
  calculateBreakEvenGainPct,
} from '@keelson/core/calculators/returns';
import {
  formatExactPct,
  formatExactUsd,
  formatQuantity,
  formatSignedPct,
} from '@keelson/core/formatting/numbers';
import { applyChangePct, calculateChangePct } from '@keelson/core/math/percent';

import type { RateMention } from '../../../understanding/question';
import { getMentionPhrase } from '../../planning/mentions/amountRoles';
import { createBarsCard } from '../lessonReferences';
import {
  assumeExampleAmount,
  type Calculation,
  type CalculationRequest,
  EXAMPLE_AMOUNT,
  findTypedYears,
  InvalidInputError,
} from './calculation';
import { assignFigures, type FigureSlot } from './typedFigures';

const VALUE_SLOTS = [
  {
    name: 'profit',
    kind: 'lump_sum',
    cue: /\b(?:made|gained|earned|up|profit of) #|# (?:profit|gain)\b/,
    isCueRequired: true,
  },
  {
    name: 'loss',
    kind: 'lump_sum',
    cue: /\b(?:lost|down|loss of) #|# loss\b/,
    isCueRequired: true,
  },
  {
    name: 'startValue',
    kind: 'lump_sum',
    cue: /\b(?:from|paid|cost|invested|put in|was|(?:bought|buy|got in|started)(?: [a-z]+){0,3}) #/,
  },
  {
    name: 'endValue',
    kind: 'lump_sum',
    cue: /\b(?:(?:in)?to|worth|(?:sold|sell|now)(?: [a-z']+){0,2}) #|# (?:now|today)$/,
  },
] as const satisfies readonly FigureSlot[];

const LOSS_PATTERN =
  /\b(?:down|los[est]+|losing|fall\w*|fell|drop\w*|declin\w+|crash\w*)(?: by| of| another)? #|# (?:loss|drop|fall|decline|crash|down|off)\b/;
const EXAMPLE_LOSS_PCT = 20;

export function solvePercentageGain(request: CalculationRequest): Calculation {
  const typed = assignFigures(request.questions, VALUE_SLOTS);
  const changesPct = listLatestRates(request).map(getSignedChangePct);
  const startValue = typed.startValue ?? (changesPct.length > 0 ? assumeExampleAmount(request) : 0);
  const typedChange = typed.profit ?? (typed.loss === undefined ? undefined : -typed.loss);
  const typedEndValue =
    typed.endValue ?? (typedChange === undefined ? undefined : startValue + typedChange);
  if (startValue <= 0 || (typedEndValue === undefined && changesPct.length === 0)) {
    throw new InvalidInputError(
      'Tell me a starting value above $0 and an ending one, as in “bought at $42, sold at $57”',
    );
  }
  const endValue = Math.max(typedEndValue ?? changesPct.reduce(applyChangePct, startValue), 0);
  return {
    ...describeChange(startValue, endValue, request),
    card: createBarsCard(
      endValue < startValue ? 'Loss' : 'Gain',
      formatSignedPct(calculateChangePct(startValue, endValue)),
      { Start: startValue, End: endValue },
    ),
    lessonSlug: 'measuring-returns',
    variations: [
      `What if it goes to ${formatAmount(Math.ceil(Math.max(startValue, endValue) * 1.25))}?`,
    ],
  };
}

function describeChange(
  startValue: number,
  endValue: number,
  request: CalculationRequest,
): Pick<Calculation, 'answer' | 'reason'> {
  const direction = endValue < startValue ? 'loss' : 'gain';
  const difference = Math.abs(endValue - startValue);
  const change = `a ${direction} of ${formatExactPct(Math.abs(calculateChangePct(startValue, endValue)), 1)}`;
  const span = `${formatExactUsd(startValue)} to ${formatExactUsd(endValue)}`;
  const years = findTypedYears(request) ?? 0;
  if (years > 1) {
    return {
      answer: `${span} in ${formatYears(years)} is ${formatExactPct(calculateAnnualizedReturnPct(startValue, endValue, years), 1)} a year, and ${change} in all.`,
      reason:
        'The yearly figure is the compound annual growth rate, or CAGR: the one steady rate that would give the same result. Use it to compare investments held for different lengths of time.',
    };
  }
  const shareCount = request.questions.flatMap(({ shareCounts }) => shareCounts).at(-1);
  const total = shareCount
    ? `, or ${formatAmount(difference * shareCount)} on ${formatQuantity(shareCount)} shares`
    : '';
  return {
    answer: `${span} is ${change}${total}.`,
    reason: `That is the ${formatExactUsd(difference)} ${direction} divided by the ${formatExactUsd(startValue)} you started with. It leaves out dividends, fees and tax.`,
  };
}

export function solveBreakEven(request: CalculationRequest): Calculation {
  const {
    startValue = EXAMPLE_AMOUNT,
    endValue,
    loss,
  } = assignFigures(request.questions, VALUE_SLOTS);
  if (startValue <= 0) throw new InvalidInputError('Enter a starting value above $0');
  const [rate] = listLatestRates(request);
  const typedEndValue = endValue ?? (loss === undefined ? undefined : startValue - loss);
  const impliedLossPct =
    typedEndValue === undefined ? undefined : -calculateChangePct(startValue, typedEndValue);
  const lossPct =
    (rate ? Math.abs(rate.valuePct) : impliedLossPct) ??
    request.assumeValue(EXAMPLE_LOSS_PCT, `a ${EXAMPLE_LOSS_PCT}% fall as an example`);
  if (lossPct <= 0) return solvePercentageGain(request);

  const gainPct = calculateBreakEvenGainPct(lossPct);
  const remainingValue = Math.max(applyChangePct(startValue, -lossPct), 0);
  return {
    answer:
      gainPct === null
        ? 'No gain can make up for a total loss.'
        : `After a fall of ${formatExactPct(lossPct, 1)}, you need a gain of ${formatExactPct(gainPct, 1)} to break even.`,
    reason: `${formatAmount(startValue)} falls to ${formatAmount(remainingValue)}, and the ${formatAmount(startValue - remainingValue)} has to be earned back from that smaller base. That is why deep losses hurt more than equal gains help.`,
    card: createBarsCard('Gain to break even', formatSignedPct(gainPct), {
      'Before the fall': startValue,
      'After the fall': remainingValue,
    }),
    lessonSlug: 'volatility-and-drawdown',
    variations: [`What about ${lossPct === 50 ? 75 : 50}%?`],
  };
}

function listLatestRates({ questions }: CalculationRequest): RateMention[] {
  return questions.findLast(({ rates }) => rates.length > 0)?.rates ?? [];
}

function getSignedChangePct(rate: RateMention): number {
  return LOSS_PATTERN.test(getMentionPhrase(rate)) ? -Math.abs(rate.valuePct) : rate.valuePct;
}
