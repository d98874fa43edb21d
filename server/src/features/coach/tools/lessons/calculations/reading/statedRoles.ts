/** What the words beside an amount say that it is, whichever calculation is asked for. */
export type StatedRole = 'income' | 'spending' | 'debt' | 'loan payments' | 'savings';

const PARTNER = '(?:wife|husband|partner|spouse|girlfriend|boyfriend|fiancee?|she|he)';

const PAY_PATTERN =
  /(?:^|(?<!\b(?:will|would|do|can|could|did) )\b(?:i|we) (?:each |both )?)(?:make|earn|net|clear|gross|get paid|bring in) #(?! (?:\w+ )?(?:dividends|interest|from|off))|\b(?:(?:salary|(?:take|bring)[ -]home(?: pay)?)(?: is| of)?|(?:income|pay|paycheck) is|job pays|(?:i'?m|we're) making) #|# (?:salary|take[ -]home)\b/;
/** Also matches the wordings that can mean investment income, and so state no role. */
export const SALARY_PATTERN = new RegExp(
  `${PAY_PATTERN.source}|\\b(?:making|earning|income(?: of)?|afford on) #|# (?:income|paycheck)\\b`,
);
export const PARTNER_SALARY_PATTERN = new RegExp(
  `\\b${PARTNER}(?: makes| earns| (?:brings|takes) home|'?s (?:salary|income|pay) is) #`,
);
/** "My wife puts in 200" and "my wife's are 2,000" repeat the kind of the amount before them. */
export const PARTNER_AMOUNT_PATTERN = new RegExp(
  `\\b${PARTNER}(?:'?s (?:is|are)| gets| adds| saves| invests| spends| contributes| puts(?: in)?) #`,
);
export const SAVINGS_PATTERN = new RegExp(
  `^(?:(?:i|we) )?(?:have |got )?# (?:in|of) (?:her |his )?(?:401|403|ira|roth|hsa|brokerage|savings|checking|cash|stocks|bonds|crypto|another)|^# (?:bonus|inheritance)$|\\b(?:401k|403b|ira|roth|brokerage) (?:is|has) #|\\b${PARTNER} has #(?! (?:\\w+ ){0,2}(?:debt|loan|card))`,
);

const MORTGAGE_PATTERN = /\bmortgage(?: is| of)? #|# mortgage/;

/** The first match decides. Income that the question asks to receive is not the user's pay. */
const ROLE_PATTERNS: [StatedRole, RegExp][] = [
  ['income', PARTNER_SALARY_PATTERN],
  ['income', PAY_PATTERN],
  [
    'spending',
    /(?<!months? of )\b(?:rent|bills|expenses|spend|groceries|daycare)(?: is| are| of)? #|# (?:in |of |for |on )?(?:rent|bills|expenses|daycare)\b/,
  ],
  ['loan payments', /\b(?:car|loan|mortgage) payment(?: is| of)? #/],
  ['debt', /\bowes? #|# (?:in|of) (?:\w+ ){0,2}(?:debt|loans)\b(?! payment)/],
  ['savings', SAVINGS_PATTERN],
];

export function findStatedRole(phrase: string, isRecurring: boolean): StatedRole | undefined {
  const [role] = ROLE_PATTERNS.find(([, pattern]) => pattern.test(phrase)) ?? [];
  if (isRecurring && (role === 'debt' || MORTGAGE_PATTERN.test(phrase))) return 'loan payments';
  // "500 a month in my Roth" is a contribution, and "I can spend 400 a month" is a budget.
  const isPlanned = (role === 'savings' && isRecurring) || /\b(?:can|to) spend #/.test(phrase);
  return isPlanned ? undefined : role;
}
