import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { clamp, sortBy, uniq } from 'es-toolkit';

import { convertToMonthly, inferCadence, type RecurringCadence } from './cadences';
import type { InputCadences, InputName, Inputs, InputSlot, Unit } from './inputs';
import type { StatedRole } from './statedRoles';
import type { TypedNumber } from './typedNumbers';

type TypedInputs = { inputs: Inputs; cadences: InputCadences };

type Assignment = TypedInputs & {
  /** How the ambiguous numbers were read. Each completes "I assumed …". */
  interpretations: string[];
};

/** One reading of `number` as the value of `slot`. */
type Candidate = {
  number: TypedNumber;
  slot: InputSlot;
  value: number;
  cadence?: RecurringCadence;
  /** Whether the number was multiplied or divided although the message did not say so. */
  isRescaled: boolean;
};

const DEFAULT_RANGES: Record<Unit, readonly [number, number]> = {
  usd: [100, Infinity],
  pct: [0, 16],
  years: [1, 60],
  months: [1, 24],
  age: [14, 100],
  count: [1, 1e6],
};
const DEFAULT_MONTHLY_RANGE = [20, 40_000] as const;

const SAVING_INPUTS: InputName[] = ['amount', 'monthlyAmount'];

/** The inputs that an amount of each role cannot be. */
const CONFLICTING_INPUTS: Record<StatedRole, InputName[]> = {
  income: [
    ...SAVING_INPUTS,
    'targetAmount',
    'monthlyExpenses',
    'monthlyIncome',
    'debtAmount',
    'payment',
  ],
  spending: [...SAVING_INPUTS, 'debtAmount', 'payment'],
  debt: [...SAVING_INPUTS, 'targetAmount', 'monthlyExpenses'],
  'loan payments': SAVING_INPUTS,
  savings: ['monthlyAmount', 'monthlyExpenses', 'monthlyIncome', 'payment'],
};

/** A rate of this kind never replaces a return or a yield. */
const OTHER_RATE_PATTERN =
  /# (?:tax(?:es)?|raises?)\b|\b(?:cut|down|up|raised?|increas\w+)(?: it)? by #|\b(?:month|week) (?:increasing|rising) #/;

/** A candidate's score is the sum of the weights that apply to it. */
const WEIGHTS = {
  cue: 6,
  /** A slot that requires its cue is the more specific one. */
  requiredCue: 8,
  /** A fee or an inflation rate gives way to the main rate unless its cue matches. */
  missingRateCue: -3,
  inRange: 4,
  inferredUnit: 2.5,
  /** For a value equal to the slot's earlier one. It falls by 1 with each factor of e. */
  proximity: 2,
  rescaled: -1,
  missingCadence: -1,
  changedCadence: -1.5,
  /** Outweighs another slot's cue, so that a required slot is filled first. */
  requiredSlot: 7,
};

/**
 * Assigns each number to the slot that it fits best, highest score first. Equal scores keep the
 * order of `slots`. `earlier` holds the figures of the calculation that the message continues.
 */
export function assignNumbers(
  numbers: readonly TypedNumber[],
  slots: readonly InputSlot[],
  earlier: TypedInputs,
): Assignment {
  const candidates = slots
    .flatMap((slot) => numbers.flatMap((number) => listCandidates(number, slot, earlier)))
    .filter((candidate) => isAdmissible(candidate, earlier.inputs));

  const { inputs, cadences }: TypedInputs = { inputs: {}, cadences: {} };
  const interpretations: string[] = [];
  const assignedNumbers = new Set<TypedNumber>();
  for (const candidate of sortBy(candidates, [(entry) => -scoreCandidate(entry, earlier)])) {
    const { number, slot, value, cadence } = candidate;
    const isFilled = inputs[slot.name] !== undefined;
    if (assignedNumbers.has(number) || (isFilled && !isAddend(candidate))) continue;

    const earlierValue = slot.isSummed && number.isIncrement ? earlier.inputs[slot.name] : 0;
    const baseValue = inputs[slot.name] ?? earlierValue ?? 0;
    inputs[slot.name] = baseValue + value;
    if (cadence) cadences[slot.name] = baseValue === 0 ? cadence : 'monthly';
    assignedNumbers.add(number);
    if (number.interpretation) interpretations.push(number.interpretation);
    if (isFilled && slot.unit === 'usd' && !(slot.isSummed && slot.cue?.test(number.phrase)))
      interpretations.push(`that the ${formatAmount(number.value)} adds to the total`);
  }
  return { inputs, cadences, interpretations };
}

function isAddend(candidate: Candidate): boolean {
  const { number, slot } = candidate;
  if (slot.isSummed) return number.cadence !== undefined || isCued(candidate);
  return matchesAddendCue(candidate);
}

function listCandidates(number: TypedNumber, slot: InputSlot, earlier: TypedInputs): Candidate[] {
  const candidate = { number, slot, value: number.value, isRescaled: false };
  if (number.isUnitStated && number.unit === 'years' && slot.unit === 'months')
    return [{ ...candidate, value: number.value * MONTHS_PER_YEAR }];
  if (number.isUnitStated && number.unit !== slot.unit) return [];
  if (number.cadence && !slot.isMonthly && !slot.ignoresCadence) return [];

  const earlierValue = earlier.inputs[slot.name];
  if (slot.isAdjustable && earlierValue && number.rateChangeSign)
    return [{ ...candidate, value: earlierValue + number.rateChangeSign * number.value }];

  const candidates = [candidate, ...listShorthandCandidates(candidate, earlier.inputs)];
  return slot.isMonthly
    ? candidates.flatMap((entry) => listMonthlyCandidates(entry, earlier.cadences[slot.name]))
    : candidates;
}

/** In a follow-up, "we have 6" can mean $6,000. "For 72" can mean 72 months. */
function listShorthandCandidates(candidate: Candidate, earlierInputs: Inputs): Candidate[] {
  const { number, slot, value } = candidate;
  if (number.isUnitStated || number.unit === 'pct') return [];
  if (slot.unit === 'usd' && value < 1_000 && Object.keys(earlierInputs).length > 0)
    return [{ ...candidate, value: value * 1_000, isRescaled: true }];
  if (slot.unit === 'years' && value >= 2 * MONTHS_PER_YEAR && value % MONTHS_PER_YEAR === 0)
    return [{ ...candidate, value: value / MONTHS_PER_YEAR, isRescaled: true }];
  return [];
}

/** After "$50 a week", a bare "75" can be weekly as well as monthly. */
function listMonthlyCandidates(
  candidate: Candidate,
  earlierCadence: RecurringCadence | undefined,
): Candidate[] {
  const impliedCadence = inferCadence(candidate.value);
  const cadences: RecurringCadence[] = candidate.number.cadence
    ? [candidate.number.cadence]
    : uniq([earlierCadence ?? impliedCadence, impliedCadence]);
  return cadences.map((cadence) => ({
    ...candidate,
    cadence,
    value: convertToMonthly(candidate.value, cadence),
    isRescaled: candidate.isRescaled || (cadence === 'yearly' && !candidate.number.cadence),
  }));
}

function isAdmissible(candidate: Candidate, earlierInputs: Inputs): boolean {
  const { number, slot, isRescaled } = candidate;
  if (number.role && CONFLICTING_INPUTS[number.role].includes(slot.name)) return false;
  const hasEvidence = isCued(candidate) || scoreProximity(candidate, earlierInputs) > 0;
  if (OTHER_RATE_PATTERN.test(number.phrase) && number.unit === 'pct' && !number.rateChangeSign)
    return isCued(candidate);
  const needsEvidence = slot.isCueRequired || (isRescaled && number.unit !== 'years');
  if (needsEvidence && !hasEvidence) return false;
  return number.isUnitStated || isInRange(candidate) || (slot.unit === 'usd' && isCued(candidate));
}

function scoreCandidate(candidate: Candidate, earlier: TypedInputs): number {
  const { number, slot, cadence, isRescaled } = candidate;
  const earlierInputs = earlier.inputs;
  const changesCadence = !number.cadence && cadence !== (earlier.cadences[slot.name] ?? cadence);
  const lacksCadence = slot.isMonthly && !number.cadence && !earlierInputs[slot.name];
  return (
    scoreCue(candidate) +
    (isInRange(candidate) ? WEIGHTS.inRange : 0) +
    (number.isUnitStated || number.unit === slot.unit ? WEIGHTS.inferredUnit : 0) +
    (isRescaled ? WEIGHTS.rescaled : 0) +
    (lacksCadence ? WEIGHTS.missingCadence : 0) +
    (changesCadence ? WEIGHTS.changedCadence : 0) +
    (slot.isRequired && !earlierInputs[slot.name] ? WEIGHTS.requiredSlot : 0) +
    scoreProximity(candidate, earlierInputs)
  );
}

function scoreCue(candidate: Candidate): number {
  const { isCueRequired, unit } = candidate.slot;
  if (isCued(candidate)) return isCueRequired ? WEIGHTS.requiredCue : WEIGHTS.cue;
  return isCueRequired && unit === 'pct' ? WEIGHTS.missingRateCue : 0;
}

function scoreProximity({ slot, value }: Candidate, earlierInputs: Inputs): number {
  const earlierValue = earlierInputs[slot.name];
  if (!earlierValue) return 0;
  const logDistance = Math.abs(Math.log1p(Math.abs(value)) - Math.log1p(Math.abs(earlierValue)));
  return clamp(WEIGHTS.proximity - logDistance, -WEIGHTS.proximity, WEIGHTS.proximity);
}

function isCued(candidate: Candidate): boolean {
  return Boolean(candidate.slot.cue?.test(candidate.number.phrase)) || matchesAddendCue(candidate);
}

function matchesAddendCue({ number, slot }: Candidate): boolean {
  return slot.addendCue?.test(number.phrase) ?? false;
}

function isInRange({ slot, value }: Candidate): boolean {
  const [minimum, maximum] =
    slot.range ?? (slot.isMonthly ? DEFAULT_MONTHLY_RANGE : DEFAULT_RANGES[slot.unit]);
  return minimum <= value && value <= maximum;
}
