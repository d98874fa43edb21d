import { HOUSEHOLD_PAY_SLOTS, type Inputs, type InputSlot, SALARY_SLOT } from '../reading/inputs';
import { PARTNER_AMOUNT_PATTERN, SAVINGS_PATTERN } from '../reading/statedRoles';
import { TIME_SLOTS } from '../reading/timeInputs';

export const TARGET_SLOT: InputSlot = {
  name: 'targetAmount',
  unit: 'usd',
  range: [300, Infinity],
  cue: /\b(?:reach\w*|hit|need|want|like|afford|costs?|enough for|until|till?|becomes?|\d\w* be|is it|gets? me|(?<!\b(?:add\w* \S+(?: per| each| every)?|bump|raise|round|up|cut|drop|increase|change)(?: \w+)? )(?:in)?to|(?:to|until i|till i) (?:have|get|save|save up)|(?:goal|target)(?: is| of)?|(?:retire|end up) with) #|# (?:goal|target|by)\b/,
};

export const STARTING_AMOUNT_SLOT: InputSlot = {
  name: 'amount',
  unit: 'usd',
  addendCue: SAVINGS_PATTERN,
  cue: /\b(?:have|got|with|from|start\w*(?: at)?|begin with|invest\w*|put(?: in)?|deposit\w*|initial\w*|saved|lump sum) #(?! (?:\w+ )?payment)|# (?:saved|now|today|invested|up ?front|initial\w*|lump|(?:to |head )?start)/,
};

export const CONTRIBUTION_SLOT: InputSlot = {
  name: 'monthlyAmount',
  unit: 'usd',
  isMonthly: true,
  isSummed: true,
  addendCue: PARTNER_AMOUNT_PATTERN,
  cue: /\b(?:adds?|adding|put(?: in)?|contribut\w+|putting (?:by|away|aside)|saving|long to \S+ at|can (?:do|manage)|monthly(?: (?!for|to|on)\w+){0,2}) #|# (?:match|difference|(?:\w+ )?payment)/,
};

export const INFLATION_SLOT: InputSlot = {
  name: 'inflationPct',
  unit: 'pct',
  cue: /# (?:[a-z]+ )?inflation|inflation(?: rate)?(?: [a-z]+)? #/,
  isCueRequired: true,
};

export const FEE_SLOT: InputSlot = {
  name: 'feePct',
  unit: 'pct',
  range: [0, 3.5],
  cue: /# (?:[a-z]+ )?(?:fee|expense ratio|er\b)|\b(?:fees?|expense ratio|charges?|takes)(?: [a-z]+)? #/,
  isCueRequired: true,
};

export const RETURN_SLOT: InputSlot = {
  name: 'returnPct',
  unit: 'pct',
  isAdjustable: true,
  cue: /# (?:returns?|growth|interest|apy)\b|\b(?:returns?|growth|earn\w*)(?: [a-z]+)? #/,
};

/** The slots that growth, savings targets and doubling times share. */
export const SAVING_SLOTS: readonly InputSlot[] = [
  ...HOUSEHOLD_PAY_SLOTS,
  { ...SALARY_SLOT, cue: /\bsav\w+ \d+% of #/ },
  STARTING_AMOUNT_SLOT,
  CONTRIBUTION_SLOT,
  RETURN_SLOT,
  FEE_SLOT,
  INFLATION_SLOT,
  {
    name: 'contributionPct',
    unit: 'pct',
    // Only a stated percentage: "put 50 in" is an amount.
    range: [0, 0],
    cue: /\b(?:sav(?:e|ing)|invest(?:ing)?|contribut\w+|put(?:ting)?(?: in| away)?|match\w*) #|# (?:of|match)\b/,
    isSummed: true,
    isCueRequired: true,
  },
  ...TIME_SLOTS,
];

const COMPOUNDS_BY_PREFIX = {
  dai: 365,
  week: 52,
  month: 12,
  quarter: 4,
  semi: 2,
  annual: 1,
  year: 1,
};

export function readSavingWording(text: string): Inputs {
  const [, wordAfter, wordBefore] =
    /\bcompound\w* (\S+ly)|(\S+ly|\S*annual) compounding/.exec(text) ?? [];
  const [, compoundsPerYear] =
    Object.entries(COMPOUNDS_BY_PREFIX).find(([prefix]) =>
      (wordAfter ?? wordBefore)?.startsWith(prefix),
    ) ?? [];
  return {
    ...(compoundsPerYear && { compoundsPerYear }),
    ...(/\b(?:no|zero|without(?: any)?) (?:interest|growth|returns?)\b/.test(text) && {
      returnPct: 0,
    }),
    ...(/\b(?:no|without(?: the)?) fees?\b/.test(text) && { feePct: 0 }),
    ...(/\b(?:no(?: more)?|without|stop) (?:add|contribut|deposit)\w*(?!.* after)/.test(text) && {
      monthlyAmount: 0,
    }),
    ...(/\bfrom (?:zero|scratch|nothing)|\b0 (?:to )?start/.test(text) && { amount: 0 }),
    ...(/\bnewborn|\b(?:at|from) birth/.test(text) && { currentAge: 0 }),
    ...(/\bmillionaire\b/.test(text) && { targetAmount: 1_000_000 }),
  };
}
