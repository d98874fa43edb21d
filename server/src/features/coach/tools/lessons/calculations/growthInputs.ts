import { COMMON_DEFAULT_INPUTS } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatRate } from '@keelson/core/calculators/calculatorFormatting';
import { type GrowthInputs, MONTHS_PER_YEAR } from '@keelson/core/calculators/growth';

import type { CalculationRequest } from './calculation';
import type { FigureSlot } from './typedFigures';

export const TARGET_SLOT: FigureSlot<'targetAmount'> = {
  name: 'targetAmount',
  kind: 'lump_sum',
  cue: /\b(?:reach\w*|hit|need|want|afford|becomes?|(?:in)?to|(?:to|until i|till i) (?:have|get|save|save up)|(?:goal|target)(?: is| of)?|(?:retire|end up) with) #|# (?:goal|target)/,
};

export const STARTING_AMOUNT_SLOT: FigureSlot<'amount'> = {
  name: 'amount',
  kind: 'lump_sum',
  cue: /\b(?:have|got|with|from|start\w*(?: at)?|invest\w*|put(?: in)?|deposit\w*|initial\w*|saved) #|# (?:saved|now|today|invested|up ?front|initial\w*|lump|to start)/,
};

export const CONTRIBUTION_SLOT: FigureSlot<'monthlyAmount'> = {
  name: 'monthlyAmount',
  kind: 'monthly',
  cue: /\b(?:add|adding|contribut\w+|monthly(?: \w+){0,2}) #/,
};

export const INFLATION_SLOT: FigureSlot<'inflationPct'> = {
  name: 'inflationPct',
  kind: 'rate',
  cue: /# (?:\w+ )?inflation|inflation(?: rate)?(?: \w+)? #/,
  isCueRequired: true,
};

export const RETURN_SLOT: FigureSlot<'returnPct'> = { name: 'returnPct', kind: 'rate' };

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

export function assumeReturnPct({ assumeValue }: CalculationRequest): number {
  const { return_pct } = COMMON_DEFAULT_INPUTS;
  return assumeValue(return_pct, `a ${formatRate(return_pct)} yearly return`);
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
  return `What about ${formatRate(ratePct + changePct > 0 ? ratePct + changePct : ratePct - changePct)}?`;
}

/** Says so when a weekly or yearly contribution was converted to a monthly one. */
export function describeConversion({ questions }: CalculationRequest): string | null {
  const contribution = questions
    .flatMap(({ amounts }) => amounts)
    .findLast(({ cadence }) => cadence !== 'once');
  if (!contribution || contribution.cadence === 'monthly') return null;
  return `I turned your ${contribution.cadence} ${formatAmount(contribution.value)} into a monthly amount.`;
}
