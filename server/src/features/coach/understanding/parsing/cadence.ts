import type { AmountMention } from '../question';

type Cadence = AmountMention['cadence'];

const EACH = '(?:an? |per |each |every |/ ?)';

/** Biweekly comes first, since its phrases contain those of weekly and monthly. */
const CADENCE_PHRASES: [Cadence, string][] = [
  [
    'biweekly',
    `bi-?weekly|fortnightly|every (?:2|other) weeks?|(?:${EACH}|from each )(?:paycheck|payday|fortnight)`,
  ],
  ['daily', `daily|${EACH}day`],
  ['weekly', `weekly|${EACH}(?:week|wk|w)`],
  ['monthly', `monthly|mthly|pm|pcm|${EACH}(?:month|mnth|mth|mon|mo|m)`],
  ['yearly', `yearly|annually|annual|salary|${EACH}(?:year|yr|y|annum)`],
];

// Words that may separate an amount from its cadence: "$200 more into my IRA each month".
const FILLER =
  '(?: (?!(?:and|plus|then|compound\\w*|now|with|at|for|is|pays?|earns?|makes?|gives?|how|what)\\b)[a-z{}]+){0,4}?';

const CADENCE_PATTERNS = CADENCE_PHRASES.map(([cadence, phrase]) => ({
  cadence,
  following: new RegExp(`^\\+?${FILLER} ?(?:${phrase})\\b`),
  preceding: new RegExp(
    `(?<!(?:\\d|much|dollars|bucks|compound(?:ed|ing))k? )\\b(?:${phrase})(?: (?!(?:on|for|to|and)\\b)[a-z]+){0,3}:? $`,
  ),
}));

/** Reads how often an amount recurs from the lower-case text on either side of it. */
export function findCadence(precedingText: string, followingText: string): Cadence {
  const match =
    CADENCE_PATTERNS.find(({ following }) => following.test(followingText)) ??
    CADENCE_PATTERNS.find(({ preceding }) => preceding.test(precedingText));
  return match?.cadence ?? 'once';
}
