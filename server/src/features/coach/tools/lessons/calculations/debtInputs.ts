import type { Debt, DebtType } from '@keelson/core/api/situation';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { listOpenDebts } from '@keelson/core/planning/fundingNeeds';
import { DEBT_PHRASES } from '@keelson/core/planning/labels';
import { ASSUMED_APR_PCT, HIGH_INTEREST_APR_PCT } from '@keelson/core/planning/thresholds';
import { sum, sumBy } from 'es-toolkit';

import { assumeExampleAmount, type CalculationRequest, findTypedYears } from './calculation';
import { assignFigures, type FigureSlot, SALARY_SLOT } from './typedFigures';

type DebtProfile = {
  type: DebtType;
  exampleAmount: number;
  years: number;
  lessonSlug: string;
};

/** What a question says about a debt. A figure that was not typed and has no default is undefined. */
export type DebtQuestion = {
  profile: DebtProfile;
  /** Undefined when the question asks how much a payment can borrow. */
  principal: number | undefined;
  downPayment: number;
  aprPct: number;
  payment: number | undefined;
  extraPayment: number;
  years: number | undefined;
};

const GENERIC_PROFILE: DebtProfile = {
  type: 'other',
  exampleAmount: 10_000,
  years: 5,
  lessonSlug: 'debt-payoff-methods',
};

const PROFILES_BY_PATTERN: [RegExp, DebtProfile][] = [
  [
    /\b(?:mort?gage|house|home|condo)\b/,
    { type: 'mortgage', exampleAmount: 300_000, years: 30, lessonSlug: 'mortgages' },
  ],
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

const DOWN_PAYMENT_CUE =
  /# (?:down|deposit|trade[ -]?in)|\b(?:down ?payment(?: of| is)?|put(?:ting)? down|trade[ -]?in(?: of| is)?) #/;

/** The usual guide is 28% of gross income for housing; this is the part left after tax and insurance. */
const MORTGAGE_SHARE_OF_INCOME_PCT = 22;
const OTHER_LOAN_SHARE_OF_INCOME_PCT = 8;

const DEBT_SLOTS = [
  SALARY_SLOT,
  // Keeps an escrow amount from being read as the loan payment.
  {
    name: 'escrow',
    kind: 'monthly',
    cue: /# (?:\w+ )?(?:tax|insurance|hoa)|\b(?:tax(?:es)?|insurance|hoa)(?: \w+)? #/,
    isCueRequired: true,
    isSummed: true,
  },
  { name: 'downPayment', kind: 'lump_sum', cue: DOWN_PAYMENT_CUE, isCueRequired: true },
  { name: 'downPaymentPct', kind: 'rate', cue: DOWN_PAYMENT_CUE, isCueRequired: true },
  {
    name: 'extraPayment',
    kind: 'monthly',
    cue: /\b(?:extra|additional|another|add|adding) #|# (?:extra|more)\b/,
    isCueRequired: true,
  },
  {
    name: 'amount',
    kind: 'lump_sum',
    cue: /\b(?:owe|borrow\w*|off|balance(?: of| is)?) #|# (?:loan|mortgage|balance|debt|off)\b/,
  },
  {
    name: 'payment',
    kind: 'monthly',
    cue: /\b(?:(?<!to )pay|paying|paid|payments?(?: of| is| are)|(?<=\d.*)payment|throw\w*) #|# payments?\b/,
  },
  {
    name: 'aprPct',
    kind: 'rate',
    cue: /\b(?:at|(?:rate|apr|interest)(?: [a-z]+){0,2}) #|# (?:rate|apr|interest)/,
  },
] as const satisfies readonly FigureSlot[];

export function readDebtQuestion(request: CalculationRequest): DebtQuestion {
  const { text, investor, assumeValue } = request;
  const typed = { ...assignFigures(request.questions, DEBT_SLOTS), ...combineDebts(request) };
  const profile =
    PROFILES_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1] ?? GENERIC_PROFILE;
  const payment =
    typed.payment ??
    (typed.amount === undefined && typed.monthlySalary
      ? assumeAffordablePayment(typed.monthlySalary, profile, request)
      : undefined);
  const isPrincipalUnknown =
    typed.amount === undefined &&
    payment !== undefined &&
    /\b(?:afford|borrow|how much (?:house|home|car))\b/.test(text);
  const storedDebt =
    investor && typed.amount === undefined && !isPrincipalUnknown
      ? listOpenDebts(investor.situation).find(
          ({ type }) => profile === GENERIC_PROFILE || type === profile.type,
        )
      : undefined;

  const assumeAmount = (): number =>
    storedDebt
      ? assumeValue(
          Number(storedDebt.balance),
          `the ${formatAmount(Number(storedDebt.balance))} on your ${DEBT_PHRASES[storedDebt.type]}`,
          'situation',
        )
      : assumeExampleAmount(request, profile.exampleAmount);
  const price = isPrincipalUnknown ? 0 : (typed.amount ?? assumeAmount());
  const downPayment = typed.downPayment ?? (price * (typed.downPaymentPct ?? 0)) / 100;
  return {
    profile,
    principal: isPrincipalUnknown ? undefined : price - downPayment,
    downPayment,
    aprPct:
      typed.aprPct ??
      storedDebt?.apr_pct ??
      assumeValue(
        ASSUMED_APR_PCT[profile.type],
        `a rate of ${formatExactPct(ASSUMED_APR_PCT[profile.type])}`,
      ),
    payment: isPaymentSuperseded(request)
      ? undefined
      : (payment ?? (storedDebt && assumeStoredPayment(storedDebt, request))),
    extraPayment: typed.extraPayment ?? 0,
    years: findTypedYears(request),
  };
}

/** The plan sends the user's whole monthly saving to an expensive debt until it is repaid. */
function assumeStoredPayment({ apr_pct }: Debt, request: CalculationRequest): number | undefined {
  const payment = Number(request.investor?.situation.monthly_contribution ?? 0);
  const asksForPayment =
    findTypedYears(request) !== undefined || /\b(?:min(?:imums?)?|payment)\b/.test(request.text);
  if (payment === 0 || apr_pct < HIGH_INTEREST_APR_PCT || asksForPayment) return undefined;
  return request.assumeValue(
    payment,
    `that all of your ${formatAmount(payment)} monthly saving goes to it`,
    'situation',
  );
}

function assumeAffordablePayment(
  monthlySalary: number,
  { type }: DebtProfile,
  { assumeValue }: CalculationRequest,
): number {
  const sharePct =
    type === 'mortgage' ? MORTGAGE_SHARE_OF_INCOME_PCT : OTHER_LOAN_SHARE_OF_INCOME_PCT;
  return assumeValue(
    calculatePercentageOf(sharePct, monthlySalary),
    `a payment of ${formatExactPct(sharePct)} of your pay before tax`,
  );
}

/** "And to be done in 2 years?" asks for a new payment, so the earlier one no longer applies. */
function isPaymentSuperseded({ questions }: CalculationRequest): boolean {
  const paymentIndex = questions.findLastIndex(({ amounts }) => amounts.length > 0);
  const durationIndex = questions.findLastIndex(({ durations }) => durations.length > 0);
  return durationIndex > paymentIndex && assignFigures(questions, DEBT_SLOTS).amount !== undefined;
}

/** Treats "12k at 18% and 4k at 24%" as one debt at the balance-weighted rate. */
function combineDebts({
  questions,
  assumeValue,
}: CalculationRequest): { amount: number; aprPct: number } | null {
  const {
    rates = [],
    amounts = [],
    text = '',
  } = questions.findLast((question) => question.rates.length > 0) ?? {};
  const balances = amounts.filter(({ cadence }) => cadence === 'once').slice(0, rates.length);
  const amount = sumBy(balances, ({ value }) => value);
  if (rates.length < 2 || balances.length < rates.length || amount === 0 || /\bdown\b/i.test(text))
    return null;
  const aprPct =
    sum(balances.map(({ value }, index) => value * (rates[index]?.valuePct ?? 0))) / amount;
  return { amount, aprPct: assumeValue(aprPct, 'one combined debt at the average rate') };
}
