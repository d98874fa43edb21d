import type { RecurringCadence } from './cadences';
import { PARTNER_SALARY_PATTERN, SALARY_PATTERN } from './statedRoles';

/** Solvers share these names, so that one calculation can continue from another. */
export type InputName =
  // Saving and investing
  | 'amount'
  | 'monthlyAmount'
  | 'targetAmount'
  | 'returnPct'
  | 'feePct'
  | 'comparisonFeePct'
  | 'inflationPct'
  | 'compoundsPerYear'
  | 'multiple'
  // Time
  | 'years'
  | 'addedYears'
  | 'removedYears'
  | 'contributionYears'
  | 'currentAge'
  | 'endAge'
  // Pay and spending
  | 'monthlySalary'
  | 'monthlyPartnerSalary'
  | 'hourlyPay'
  | 'hourlyRaise'
  | 'weeklyHours'
  | 'contributionPct'
  | 'matchPct'
  | 'matchLimitPct'
  | 'monthlyExpenses'
  | 'coverageMonths'
  // Income from savings
  | 'monthlyIncome'
  | 'monthlyOtherIncome'
  | 'withdrawalPct'
  | 'yieldPct'
  | 'sharePrice'
  | 'dividendPerShare'
  // Debt
  | 'debtAmount'
  | 'aprPct'
  | 'currentAprPct'
  | 'payment'
  | 'extraPayment'
  | 'lumpSumPayment'
  | 'downPayment'
  | 'downPaymentPct'
  | 'monthlyEscrow'
  | 'closingCosts'
  // Gains and percentages
  | 'startValue'
  | 'endValue'
  | 'profit'
  | 'loss'
  | 'gainPct'
  | 'lossPct'
  | 'shareCount'
  | 'part'
  | 'whole'
  | 'sharePct';

export type Inputs = Partial<Record<InputName, number>>;

/** The cadence in which each monthly input was typed. */
export type InputCadences = Partial<Record<InputName, RecurringCadence>>;

export type Unit = 'usd' | 'pct' | 'years' | 'months' | 'age' | 'count';

/** An input of a solver, to which a typed number can be assigned. */
export type InputSlot = {
  name: InputName;
  unit: Unit;
  /** Whether the value is dollars a month. */
  isMonthly?: boolean;
  /** The usual values. A number without a stated unit or a cue must lie within them. */
  range?: readonly [minimum: number, maximum: number];
  /** Matches the number's phrase, in which `#` stands for the number. */
  cue?: RegExp;
  /** Whether the slot's first value must match `cue`. */
  isCueRequired?: boolean;
  /** Whether the calculation has no sensible default for the input. */
  isRequired?: boolean;
  /** Whether several numbers, and increments such as "plus 300", are added together. */
  isSummed?: boolean;
  /** Like `cue`, and a number that matches is added to the slot's other number. */
  addendCue?: RegExp;
  /** Whether "1% lower" changes the earlier rate by that much. */
  isAdjustable?: boolean;
  /** Whether "$3,400 a month" is read as $3,400. */
  ignoresCadence?: boolean;
};

export const SALARY_SLOT: InputSlot = {
  name: 'monthlySalary',
  unit: 'usd',
  isMonthly: true,
  range: [800, 200_000],
  cue: SALARY_PATTERN,
  isCueRequired: true,
};

/** The partner's slot comes first, since "my wife's salary is" matches both cues. */
export const HOUSEHOLD_PAY_SLOTS: readonly InputSlot[] = [
  { ...SALARY_SLOT, name: 'monthlyPartnerSalary', cue: PARTNER_SALARY_PATTERN },
  SALARY_SLOT,
];

/** Dollars a month; 0 when no pay was typed. */
export function sumHouseholdPay({ monthlySalary = 0, monthlyPartnerSalary = 0 }: Inputs): number {
  return monthlySalary + monthlyPartnerSalary;
}
