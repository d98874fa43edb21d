import type { Debt, DebtType } from '@keelson/core/api/situation';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { listOpenDebts } from '@keelson/core/planning/fundingNeeds';
import { DEBT_PHRASES } from '@keelson/core/planning/labels';
import { ASSUMED_APR_PCT, HIGH_INTEREST_APR_PCT } from '@keelson/core/planning/thresholds';
import { sumBy } from 'es-toolkit';

import { assumeExampleAmount, type CalculationRequest, InvalidInputError } from '../calculation';
import { formatInCadence } from '../reading/cadences';
import { HOUSEHOLD_PAY_SLOTS, type InputSlot, sumHouseholdPay } from '../reading/inputs';
import type { TypedNumber } from '../reading/typedNumbers';
import { PRICE_LIMIT_PATTERN } from './priceLimit';

type DebtProfile = {
  type: DebtType;
  exampleAmount: number;
  years: number;
  lessonSlug: string;
};

/** What a thread says about a debt. A figure that was not typed and has no default is undefined. */
export type DebtQuestion = {
  profile: DebtProfile;
  /** Undefined when the question asks how much a payment can borrow. */
  principal: number | undefined;
  downPayment: number;
  aprPct: number;
  payment: number | undefined;
  years: number | undefined;
};

const GENERIC_PROFILE: DebtProfile = {
  type: 'other',
  exampleAmount: 10_000,
  years: 5,
  lessonSlug: 'debt-payoff-methods',
};
const MORTGAGE_PROFILE: DebtProfile = {
  type: 'mortgage',
  exampleAmount: 300_000,
  years: 30,
  lessonSlug: 'mortgages',
};

const PROFILES_BY_PATTERN: [RegExp, DebtProfile][] = [
  [/\b(?:mort?gage|house|home|condo)\b/, MORTGAGE_PROFILE],
  [
    /\b(?:car|auto|truck|vehicle)\b/,
    {
      type: 'car_loan',
      exampleAmount: 30_000,
      years: 5,
      lessonSlug: 'car-loans-and-leases',
    },
  ],
  [
    /\b(?:student|college|school)\b/,
    {
      type: 'student_loan',
      exampleAmount: 30_000,
      years: 10,
      lessonSlug: 'student-loans',
    },
  ],
  [
    /\b(?:cards?|cc|visa|amex|minimums?)\b/,
    {
      type: 'credit_card',
      exampleAmount: 5_000,
      years: 3,
      lessonSlug: 'debt-payoff-methods',
    },
  ],
];

/** A loan of no stated type is taken for a mortgage from this amount. */
const MIN_MORTGAGE_AMOUNT = 120_000;

const DOWN_PAYMENT_CUE =
  /# (?:(?:saved )?(?:for|as|to put) )?(?:down|deposit|trade[ -]?in)|\b(?:down ?payment(?: of| is)?|put(?:ting)? down|trade(?:[ -]?in)?(?: of| is)?(?: worth)?) #/;

/** The usual guide is 28% of gross income for housing; this is the part left after tax and insurance. */
const MORTGAGE_SHARE_OF_INCOME_PCT = 22;
const OTHER_LOAN_SHARE_OF_INCOME_PCT = 8;

export const DEBT_AMOUNT_SLOT: InputSlot = {
  name: 'debtAmount',
  unit: 'usd',
  range: [300, Infinity],
  cue: /\b(?:owe|borrow\w*|off|on|carrying|balance(?: of| is)?) #(?<!afford on #)|# (?:loan|mortgage|card|balance|debt|off|left)\b/,
  addendCue: /# on (?:another|other)\b/,
};

export const APR_SLOT: InputSlot = {
  name: 'aprPct',
  unit: 'pct',
  isAdjustable: true,
  range: [0, 36],
  cue: /\b(?:at|(?:rate|apr|interest)(?: [a-z]+){0,2}) #|# (?:rate|apr|interest)/,
};

export const TERM_SLOT: InputSlot = { name: 'years', unit: 'years', range: [1, 30] };

export const DEBT_SLOTS: readonly InputSlot[] = [
  ...HOUSEHOLD_PAY_SLOTS,
  {
    name: 'monthlyEscrow',
    unit: 'usd',
    isMonthly: true,
    cue: /# (?:\w+ )?(?:tax|insurance|hoa)|\b(?:tax(?:es)?|insurance|hoa)(?: \w+)? #/,
    isCueRequired: true,
    isSummed: true,
  },
  {
    name: 'downPayment',
    unit: 'usd',
    range: [300, Infinity],
    cue: DOWN_PAYMENT_CUE,
    isSummed: true,
    isCueRequired: true,
  },
  {
    name: 'downPaymentPct',
    unit: 'pct',
    range: [0, 60],
    cue: DOWN_PAYMENT_CUE,
    isCueRequired: true,
  },
  {
    name: 'lumpSumPayment',
    unit: 'usd',
    cue: /\b(?:lump(?: sum)?(?: of)?|one time|refund(?: of)?|bonus(?: of)?) #|# (?:lump|refund|bonus|once|up ?front|right now|at it)|\b(?:put|throw|use)\w* # toward/,
    isCueRequired: true,
  },
  {
    name: 'extraPayment',
    unit: 'usd',
    isMonthly: true,
    cue: /\b(?:extra|additional|another|add|adding|it by) #|# (?:extra|more)\b/,
    isCueRequired: true,
  },
  // No solution uses other debts. The slot keeps them from being read as this loan's payment.
  {
    name: 'monthlyExpenses',
    unit: 'usd',
    isMonthly: true,
    cue: /# (?:in|of|on) other\b/,
    isCueRequired: true,
  },
  DEBT_AMOUNT_SLOT,
  {
    name: 'payment',
    unit: 'usd',
    isMonthly: true,
    range: [40, 14_999],
    cue: /\b(?:(?<!to )pay|paying|paid|send|payments?(?: of| is| are)|(?<=\d.*)payment|minimum is|throw\w*) #|# (?:payments?\b|toward)/,
  },
  APR_SLOT,
  TERM_SLOT,
];

/** Merges "12k at 18% and 4k at 24%" into one balance at the balance-weighted rate. */
export function combineDebts(numbers: TypedNumber[]): TypedNumber[] {
  const debts = numbers.flatMap((balance, index) => {
    const rate = numbers[index + 1];
    const isBalance = !balance.cadence && !balance.isAlternative && balance.value >= 100;
    return isBalance && rate?.unit === 'pct' && /\bat #/.test(rate.phrase)
      ? [{ balance, rate }]
      : [];
  });
  const [firstDebt] = debts;
  if (!firstDebt || debts.length === 1) return numbers;
  const total = sumBy(debts, ({ balance }) => balance.value);
  return [
    { ...firstDebt.balance, value: total },
    {
      ...firstDebt.rate,
      value: sumBy(debts, ({ balance, rate }) => balance.value * rate.value) / total,
    },
    ...numbers.filter(
      (number) => !debts.some(({ balance, rate }) => number === balance || number === rate),
    ),
  ];
}

export function findDebtProfile({ texts, inputs }: CalculationRequest): DebtProfile {
  const [, namedProfile] =
    PROFILES_BY_PATTERN.find(([pattern]) => pattern.test(texts.join(' '))) ?? [];
  return (
    namedProfile ??
    ((inputs.debtAmount ?? 0) >= MIN_MORTGAGE_AMOUNT ? MORTGAGE_PROFILE : GENERIC_PROFILE)
  );
}

export function readDebtQuestion(request: CalculationRequest): DebtQuestion {
  const { inputs, latestInputs, investor, assumeValue } = request;
  const profile = findDebtProfile(request);
  const hasAmount = inputs.debtAmount !== undefined;
  const payment =
    inputs.payment ?? (hasAmount ? undefined : assumeAffordablePayment(profile, request));
  const isPrincipalUnknown =
    !hasAmount &&
    payment !== undefined &&
    (inputs.payment === undefined ||
      request.texts.some(
        (text) => /\b(?:afford|borrow)\b/.test(text) || PRICE_LIMIT_PATTERN.test(text),
      ));
  const storedDebt =
    investor && !hasAmount && !isPrincipalUnknown
      ? listOpenDebts(investor.situation).find(
          ({ type }) => profile === GENERIC_PROFILE || type === profile.type,
        )
      : undefined;

  const price = isPrincipalUnknown
    ? 0
    : (inputs.debtAmount ?? assumeBalance(storedDebt, profile, request));
  const typedDownPayment =
    latestInputs.downPaymentPct === undefined ? inputs.downPayment : undefined;
  const downPayment = typedDownPayment ?? calculatePercentageOf(inputs.downPaymentPct ?? 0, price);
  if (!isPrincipalUnknown && downPayment + (inputs.lumpSumPayment ?? 0) >= price)
    throw new InvalidInputError('That covers the whole amount, so nothing is left to repay');

  // "And to be done in 2 years?" asks for a new payment, so the earlier one no longer applies.
  const isPaymentSuperseded =
    !isPrincipalUnknown && latestInputs.years !== undefined && latestInputs.payment === undefined;
  return {
    profile,
    principal: isPrincipalUnknown ? undefined : price - downPayment,
    downPayment,
    aprPct:
      inputs.aprPct ??
      storedDebt?.apr_pct ??
      assumeValue(
        ASSUMED_APR_PCT[profile.type],
        `a rate of ${formatExactPct(ASSUMED_APR_PCT[profile.type])}`,
      ),
    payment: isPaymentSuperseded
      ? undefined
      : (payment ?? (storedDebt && assumeStoredPayment(storedDebt, request))),
    years: inputs.years,
  };
}

function assumeBalance(
  storedDebt: Debt | undefined,
  profile: DebtProfile,
  request: CalculationRequest,
): number {
  if (!storedDebt) return assumeExampleAmount(request, profile.exampleAmount);
  const balance = Number(storedDebt.balance);
  return request.assumeValue(
    balance,
    `the ${formatAmount(balance)} on your ${DEBT_PHRASES[storedDebt.type]}`,
    'situation',
  );
}

/** The plan sends the user's whole monthly saving to an expensive debt until it is repaid. */
function assumeStoredPayment({ apr_pct }: Debt, request: CalculationRequest): number | undefined {
  const payment = Number(request.investor?.situation.monthly_contribution ?? 0);
  const asksForPayment =
    request.inputs.years !== undefined ||
    /\b(?:min(?:imums?)?|payment)\b/.test(request.texts.join(' '));
  if (payment === 0 || apr_pct < HIGH_INTEREST_APR_PCT || asksForPayment) return undefined;
  return request.assumeValue(
    payment,
    `that all of your ${formatAmount(payment)} monthly saving goes to it`,
    'situation',
  );
}

export function getShareOfIncomePct({ type }: DebtProfile): number {
  return type === 'mortgage' ? MORTGAGE_SHARE_OF_INCOME_PCT : OTHER_LOAN_SHARE_OF_INCOME_PCT;
}

function assumeAffordablePayment(
  profile: DebtProfile,
  { inputs, assumeValue }: CalculationRequest,
): number | undefined {
  const monthlyPay = sumHouseholdPay(inputs);
  if (monthlyPay === 0) return undefined;
  const sharePct = getShareOfIncomePct(profile);
  return assumeValue(
    calculatePercentageOf(sharePct, monthlyPay),
    `a payment of ${formatExactPct(sharePct)} of your pay (${formatInCadence(monthlyPay, 'yearly')} before tax)`,
  );
}
