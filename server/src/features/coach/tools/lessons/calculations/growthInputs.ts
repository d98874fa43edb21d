import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import type { GrowthInputs } from '@keelson/core/calculators/growth';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';

import type { AmountMention } from '../../../understanding/question';
import type { CalculationRequest } from './calculation';
import type { FigureSlot } from './typedFigures';

export const TARGET_SLOT: FigureSlot<'targetAmount'> = {
  name: 'targetAmount',
  kind: 'lump_sum',
  cue: /\b(?:reach\w*|hit|need|want|afford|costs?|enough for|until|till?|becomes?|(?<!\badd\w* \S+(?: per| each| every)?(?: \w+)? )(?:in)?to|(?:to|until i|till i) (?:have|get|save|save up)|(?:goal|target)(?: is| of)?|(?:retire|end up) with) #|# (?:goal|target)/,
};

export const STARTING_AMOUNT_SLOT: FigureSlot<'amount'> = {
  name: 'amount',
  kind: 'lump_sum',
  cue: /\b(?:have|got|with|from|start\w*(?: at)?|invest\w*|put(?: in)?|deposit\w*|initial\w*|saved) #|# (?:saved|now|today|invested|up ?front|initial\w*|lump|to start)/,
};

export const CONTRIBUTION_SLOT: FigureSlot<'monthlyAmount'> = {
  name: 'monthlyAmount',
  kind: 'monthly',
  isSummed: true,
  cue: /\b(?:adds?|adding|put(?: in)?|contribut\w+|monthly(?: \w+){0,2}) #/,
};

export const INFLATION_SLOT: FigureSlot<'inflationPct'> = {
  name: 'inflationPct',
  kind: 'rate',
  cue: /# (?:\w+ )?inflation|inflation(?: rate)?(?: \w+)? #/,
  isCueRequired: true,
};

export const FEE_SLOT: FigureSlot<'feePct'> = {
  name: 'feePct',
  kind: 'rate',
  cue: /# (?:[a-z]+ )?(?:fee|expense ratio)|\b(?:fees?|expense ratio)(?: [a-z]+)? #/,
  isCueRequired: true,
};

export const RETURN_SLOT: FigureSlot<'returnPct'> = {
  name: 'returnPct',
  kind: 'rate',
  cue: /# (?:returns?|growth)\b|\breturns?(?: [a-z]+)? #/,
};

const CADENCE_PHRASES: Partial<Record<AmountMention['cadence'], string>> = {
  daily: 'a day',
  weekly: 'a week',
  biweekly: 'every two weeks',
  yearly: 'a year',
};

const COMPOUNDS_BY_PREFIX = {
  dai: 365,
  week: 52,
  month: 12,
  quarter: 4,
  semi: 2,
  annual: 1,
  year: 1,
};

/** Without a stated frequency, contributions compound monthly and a lump sum yearly. */
export function findCompoundsPerYear(
  { text }: CalculationRequest,
  hasContributions: boolean,
): number {
  const words = [
    ...text.matchAll(/\bcompound\w* (\S+)/g),
    ...text.matchAll(/(\S+ly|\S*annual) compounding/g),
  ];
  const frequency = Object.entries(COMPOUNDS_BY_PREFIX).find(([prefix]) =>
    words.some(([, word]) => word?.startsWith(prefix)),
  );
  // An APY already includes compounding within the year.
  return frequency?.[1] ?? (hasContributions && !/\bapy\b/.test(text) ? MONTHS_PER_YEAR : 1);
}

export function assumeReturnPct({
  questions,
  text,
  isAboutCash,
  assumeValue,
}: CalculationRequest): number {
  if (/\b(?:no|zero|without(?: any)?) (?:interest|growth|returns?)\b/.test(text)) return 0;
  if (isAboutCash) {
    const cashPct = RETURN_ASSUMPTIONS.classes.cash.compoundReturnPct;
    return assumeValue(cashPct, `an interest rate of ${formatExactPct(cashPct)}`);
  }
  const { return_pct } = COMMON_DEFAULT_INPUTS;
  const symbol = questions.at(-1)?.symbols[0];
  const caveat = symbol ? ` (not a forecast for ${symbol})` : '';
  return assumeValue(return_pct, `a ${formatExactPct(return_pct)} yearly return${caveat}`);
}

/** `$10,000 plus $200 a month` */
export function describeContributions({
  amount,
  monthly_amount,
}: Pick<GrowthInputs, 'amount' | 'monthly_amount'>): string {
  const contribution = `${formatAmount(monthly_amount)} a month`;
  if (monthly_amount === 0) return formatAmount(amount);
  return amount === 0 ? contribution : `${formatAmount(amount)} plus ${contribution}`;
}

export function createRateVariation(ratePct: number, changePct: number): string {
  return `What about ${formatExactPct(ratePct + changePct > 0 ? ratePct + changePct : ratePct - changePct)}?`;
}

/** Like `describeContributions`, but in the cadence that was typed: `$10,000 plus $50 a week`. */
export function describeTypedContributions(
  inputs: Pick<GrowthInputs, 'amount' | 'monthly_amount'>,
  { questions }: CalculationRequest,
): string {
  const latestAmounts = questions.findLast(({ amounts }) => amounts.length > 0)?.amounts ?? [];
  const [contribution, ...others] = latestAmounts.filter(({ cadence }) => cadence !== 'once');
  const phrase = contribution && CADENCE_PHRASES[contribution.cadence];
  if (!phrase || others.length > 0 || inputs.monthly_amount === 0)
    return describeContributions(inputs);
  const start = inputs.amount > 0 ? `${formatAmount(inputs.amount)} plus ` : '';
  return `${start}${formatAmount(contribution.value)} ${phrase} (${formatAmount(inputs.monthly_amount)} a month)`;
}
