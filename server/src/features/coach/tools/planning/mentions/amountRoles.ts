import { Decimal } from '@keelson/core/math/decimal';

import type {
  AmountMention,
  MentionContext,
  RoutedQuestion,
} from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { listQuestionChain } from '../planningContext';
import { predictAmountRole, type PredictedRole } from './amountRoleModel';

/** What a dollar amount in a message measures. `subject` is the amount that is asked about. */
export type AmountRole = PredictedRole | 'contribution' | 'goal_target' | 'age';

export type ClassifiedAmount = AmountMention & { role: AmountRole };

/** In "I spend 48k", an amount this large with no stated period is yearly rather than monthly. */
export const MIN_IMPLIED_YEARLY_AMOUNT = 20_000;

const PRICE_ROLES: readonly AmountRole[] = ['goal_target', 'irrelevant'];

const AMOUNT_TOPICS: readonly Topic[] = [
  'invest_amount',
  'starter_portfolio',
  'buy_security',
  'raise_cash',
  'affordability',
];
const CURRENCY_PATTERN = /[$€£]|\b(?:dollars?|bucks|usd|euros?|pounds)\b/i;
const MAX_BARE_NUMBER = 100;
const MAX_BARE_RATE_PCT = 40;
const MIN_ABBREVIATED_AMOUNT = 5000;

const ADULT_AGES = { min: 18, max: 90 };

const PAYMENTS_PER_YEAR: Record<AmountMention['cadence'], number> = {
  once: 12,
  daily: 365,
  weekly: 52,
  biweekly: 26,
  monthly: 12,
  yearly: 1,
};

const PHRASE_BOUNDARY = /\b(?:and|but|or|plus|so|what|where|how|when)\b|[,;?]\s/;
const FILLER_WORDS =
  /\b(?:about|around|roughly|like|only|just|maybe|almost|nearly|already|still|currently|also|dollars|bucks|usd|a|an|the|my|our)\b/g;
const LEADING_UNIT = /^(?:per |each |every )?(?:(?:month|mo|year|yr|week)(?:s|ly)?|percent)\b ?/;

/** The first match decides. `#` stands for the amount, and filler words are already removed. */
const ROLE_PATTERNS: [AmountRole, RegExp][] = [
  [
    'irrelevant',
    /\b(?:friend|he|she|they|mom|dad|brother|sister|someone)\b.* (?:has|owes|makes) #/,
  ],
  [
    'irrelevant',
    /\b(?:rent(?: is)?|bought(?: \w+){0,2} at|(?<!put )down|lost|payment is) #|# (?:in )?rent\b/,
  ],
  ['irrelevant', /# (?:figures|minutes|kids|cards|funds|etfs|tickers|holdings|ideas|points)\b/],
  ['subject', /# (?:more|extra|less|spare|bonus|to (?:invest|spare|put|use|play))\b/],
  [
    'contribution',
    /^sav(?:e|ing) #|(?<!\b(?:can|do|could|would|should) )\b(?:i|we|i'?m|i am) (?:can |could )?(?:sav(?:e|ing)|invest(?:ing)?|contribut(?:e|ing)|add(?:ing)?|put(?:ting)? (?:away|aside|in)|set aside) #/,
  ],
  ['subject', /\b(?:do with|invest|investing|put|throw|pay|use|sell|inherited|extra|spare) #/],
  [
    'debt',
    /\bowe(?: \w+){0,2} #|\b(?:debts?|loans?|mortgage|cards?|balance)(?: (?:is|are|of|has|with|at))* #/,
  ],
  [
    'debt',
    /# (?:left |balance )?(?:(?:in|of|on) )?(?:\S*%\S* |apr )*(?:credit |student |car |auto |personal |medical |payday |store )?(?:cards?|cc|debts?|loans?|mortgage)\b/,
  ],
  [
    'income',
    /(?<!\b(?:can|do|could|to) )(?<!\b(?:can|do|could) i )\b(?:make|making|earn|earning|take home|bring home|get paid) #|\b(?:salary|income|pay)(?: (?:is|of)) #|# (?:salary|after tax)/,
  ],
  [
    'expenses',
    /\b(?:spend|spending|expenses|bills|live on|(?<!\b(?:it|that|college|house) )costs)(?: (?:is|are|of))? #|^everything(?: else)? (?:is|comes to) #|# (?:(?:in|of) )?(?:expenses|spending|bills)/,
  ],
  [
    'emergency_savings',
    /\b(?:emergency|rainy day) (?:fund|savings)(?: (?:is|of|has|with))? #|# (?:saved |enough )?(?:(?:in|for|as) )?(?:emergenc|rainy day)/,
  ],
  [
    'investments',
    /# (?:saved )?(?:invested|in (?:\w+ )?(?:401|403|ira|roth|pension|retirement))|\b(?:401 ?\(?k\)?|ira)(?: (?:is|has|of|with)) #|# saved for retirement/,
  ],
  [
    'goal_target',
    /\b(?:need|reach|hit|get to|want|afford|(?:to )?save(?: up)?|(?:goal|target)(?: (?:is|of))?|retire with|(?:it|that|college|house) costs|(?:to|will i) have) #|# (?:down ?payment|deposit|by)\b/,
  ],
  [
    'savings',
    /# (?:saved|(?:sitting )?(?:in )?(?:savings|bank|cash|checking))\b|\b(?:saved|savings(?: (?:is|are|of))?) #/,
  ],
];

const ROLES_BY_SUBJECT: [AmountRole, RegExp][] = [
  ['pension', /\b(?:social security|pension)\b/i],
  ['investments', /\b(?:count|include|know about)\b.*\b(?:401|403|ira|work plan|accounts)/i],
  ['income', /\b(?:my income|salary|i earn)\b/i],
  ['expenses', /\b(?:spend(?:ing)?|expenses)\b/i],
  ['contribution', /\bam i (?:saving|investing|adding)\b/i],
  ['emergency_savings', /\b(?:savings|emergency|cushion)\b/i],
  ['debt', /\b(?:owe|debts?|cards?|loans?|mortgage)\b/i],
];

export function classifyAmounts(question: RoutedQuestion): ClassifiedAmount[] {
  return question.amounts.map((amount) => {
    const role = findRole(amount) ?? guessRole(amount, question);
    // In "can I spend $6,000 on a trip?", the amount is a price rather than a fact about the user.
    const isPrice =
      isAboutSpending(question) &&
      ((question.amounts.length === 1 && role !== 'income') || PRICE_ROLES.includes(role));
    return readBareNumber({ ...amount, role: isPrice ? 'subject' : role }, question);
  });
}

export function isAboutSpending({ topic }: RoutedQuestion): boolean {
  return topic === 'affordability' || topic === 'raise_cash';
}

/** "A 9k card at 24" gives a rate without its percent sign. */
export function isBareRate({ value, cadence, precedingText }: AmountMention): boolean {
  return (
    cadence === 'once' &&
    value < MAX_BARE_RATE_PCT &&
    /\b(?:at|(?:apr|rate) (?:is|was|of))$/.test(precedingText)
  );
}

/** The age in an opening such as "29M, …" or "34F here", where the letter gives the writer's sex. */
export function findLeadingAge(text: string): number | undefined {
  const digits = /^(\d\d) ?[mf](?:,|\.| here)/i.exec(text)?.[1];
  return digits ? Number(digits) : undefined;
}

/** The phrase around a figure, with `#` in its place: "i owe # on card". */
export function getMentionPhrase({ precedingText, followingText }: MentionContext): string {
  const preceding = removeFillerWords(precedingText.split(PHRASE_BOUNDARY).at(-1) ?? '');
  const following = removeFillerWords(followingText.split(PHRASE_BOUNDARY)[0] ?? '');
  return `${preceding} # ${following.replace(LEADING_UNIT, '')}`.trim();
}

/** A single amount is returned as it is. Any other becomes the same amount a month, in cents. */
export function convertToMonthlyAmount({ value, cadence }: AmountMention): Decimal {
  return new Decimal(value).times(PAYMENTS_PER_YEAR[cadence]).div(12).toDecimalPlaces(2);
}

/** For income or spending, where a large amount with no period is a year's. */
export function convertToMonthlyIncome(amount: AmountMention): Decimal {
  const isYearly = amount.cadence === 'once' && amount.value >= MIN_IMPLIED_YEARLY_AMOUNT;
  return convertToMonthlyAmount(isYearly ? { ...amount, cadence: 'yearly' } : amount);
}

/**
 * A small number with no currency is money only where an amount is expected, so "20 minutes" is
 * not $20. After "25k", "what about 15?" means thousands.
 */
function readBareNumber(amount: ClassifiedAmount, question: RoutedQuestion): ClassifiedAmount {
  const { role, cadence, value } = amount;
  const isBareNumber =
    question.intent === 'suggestion' &&
    role !== 'age' &&
    cadence === 'once' &&
    value < MAX_BARE_NUMBER &&
    value > 0 &&
    !CURRENCY_PATTERN.test(question.text);
  if (!isBareNumber) return amount;
  if (role !== 'subject' || isBareRate(amount) || !AMOUNT_TOPICS.includes(question.topic))
    return { ...amount, role: 'irrelevant' };
  const earlierAmount = listQuestionChain(question)
    .flatMap(({ amounts }) => amounts)
    .find((candidate) => candidate.value >= MAX_BARE_NUMBER);
  const meansThousands = Number(earlierAmount?.value) >= MIN_ABBREVIATED_AMOUNT;
  return meansThousands ? { ...amount, value: 1000 * value } : amount;
}

function findRole(amount: AmountMention): AmountRole | undefined {
  const phrase = getMentionPhrase(amount);
  const match = ROLE_PATTERNS.find(
    ([role, pattern]) => isPossibleRole(role, amount) && pattern.test(phrase),
  );
  return match?.[0];
}

/** The role of an amount that no pattern matches, from the trained model or the rest of the message. */
function guessRole(amount: AmountMention, question: RoutedQuestion): AmountRole {
  const { text, amounts } = question;
  const { value, cadence } = amount;
  const phrase = getMentionPhrase(amount);
  if (value === 1e6 * (findLeadingAge(text) ?? NaN) && amounts.length > 1) return 'irrelevant';
  const predictedRole = predictAmountRole(amount);
  if (predictedRole && predictedRole !== 'subject' && isPossibleRole(predictedRole, amount))
    return predictedRole;
  const correctedRole = findCorrectedRole(question);
  if (correctedRole) return correctedRole;
  if (!predictedRole && cadence === 'yearly' && value >= MIN_IMPLIED_YEARLY_AMOUNT) return 'income';
  // "Three cards: 2k at 25%, 4k at 18%"
  if (/# at [\d.]+ ?%/.test(phrase) && /\b(?:owe|debts?|cards?|loans?)\b/i.test(text))
    return 'debt';
  // "I'm a nurse, 41, with 15k saved"
  const isBareNumber = phrase === '#' && cadence === 'once' && !text.includes(`$${value}`);
  const isAdultAge = value >= ADULT_AGES.min && value <= ADULT_AGES.max;
  return isBareNumber && isAdultAge && amounts.length > 1 ? 'age' : 'subject';
}

/** "It's 6,100 now" corrects whichever figure the last question was about. */
function findCorrectedRole({ topic, amounts, previous }: RoutedQuestion): AmountRole | undefined {
  if (
    topic !== 'situation_update' ||
    amounts.length > 1 ||
    !previous ||
    previous.amounts.length > 0
  )
    return undefined;
  return ROLES_BY_SUBJECT.find(([, pattern]) => pattern.test(previous.text))?.[0];
}

function isPossibleRole(role: AmountRole, { cadence }: AmountMention): boolean {
  return cadence === 'once'
    ? role !== 'contribution'
    : role !== 'goal_target' && role !== 'savings';
}

function removeFillerWords(text: string): string {
  return text.replace(/’/g, "'").replace(FILLER_WORDS, '').replace(/\s+/g, ' ').trim();
}
