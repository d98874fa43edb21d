import { deburr } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';

export const PAIR_SEPARATOR = '_';

/** Terms whose punctuation or spacing varies, each rewritten as one word. */
const COMPOUND_TERMS: [pattern: RegExp, replacement: string][] = [
  [/\b(83|401|403|457)[ -]?\(?([kb])s?\b\)?s?/g, '$1$2'],
  [/\bs ?(?:&|and|n) ?p(?: ?500)?\b|\bsp 500\b/g, 'sp500'],
  [/\bp[/&]([ebls])\b/g, 'p$1'],
  [/\b([wk])-(\d)/g, '$1$2'],
  [/\b(8|10|13)-([fkq])\b/g, '$1$2'],
  [/\b([it])[- ](bill|bond|note)(s?)\b/g, '$1$2$3'],
  [/\b(co|de|non|pre|re)-(?=[a-z])/g, '$1'],
  // "heyyy", "thanksss"
  [/(?<=[a-z])([a-z])\1{2,}\b/g, '$1'],
];

/** Contractions without their apostrophe, chat abbreviations and British spellings. */
const STANDARD_FORMS = new Map(
  `whats=what is, hows=how is, wheres=where is, whys=why is, whens=when is, whos=who is,
  thats=that is, theres=there is, im=i am, ive=i have, youre=you are, theyre=they are, dont=do not,
  doesnt=does not, didnt=did not, isnt=is not, arent=are not, wasnt=was not, cant=can not,
  cannot=can not, wont=will not, wouldnt=would not, shouldnt=should not, couldnt=could not,
  havent=have not, hasnt=has not, wanna=want to, gonna=going to, gimme=give me, idk=i do not know,
  u=you, ur=your, r=are, y=why, wat=what, wut=what, wht=what, wats=what is, hw=how, shud=should,
  shld=should, pls=please, plz=please, rn=right now, abt=about, bout=about, tho=though, rly=really,
  ppl=people, b4=before, 2day=today, tmrw=tomorrow, bc=because, cuz=because, diff=difference,
  btwn=between, vs=versus, acct=account, mkt=market, yr=year, yrs=years, avg=average,
  cc=credit card, cheque=check, cheques=checks, chequing=checking, adviser=advisor,
  advisers=advisors, analyse=analyze, realised=realized, unrealised=unrealized, indices=indexes`
    .split(/,\s+/)
    .map((entry) => {
      const [form = '', standardForm = ''] = entry.split('=');
      return [form, standardForm.split(' ')];
    }),
);

/** Irregular forms, and words that the Porter stemmer would merge with an unrelated one. */
const STEM_EXCEPTIONS = new Map(
  Object.entries({
    bought: 'bui',
    sold: 'sell',
    paid: 'pai',
    lost: 'lose',
    fell: 'fall',
    grew: 'grow',
    spent: 'spend',
    held: 'hold',
    accounting: 'accounting',
    annualized: 'annualized',
    bearing: 'bearing',
    checking: 'checking',
    holdings: 'holdings',
    earnings: 'earnings',
    employer: 'employer',
    employers: 'employer',
    expensive: 'expensive',
    financed: 'financing',
    financing: 'financing',
    futures: 'futures',
    international: 'international',
    marginal: 'marginal',
    marketing: 'marketing',
    news: 'news',
    us: 'usa',
    item: 'items',
    items: 'items',
    physical: 'physical',
    preferred: 'preferred',
    priced: 'priced',
    valued: 'valued',
    profitable: 'profitable',
    securities: 'securities',
    servicer: 'servicer',
    shorting: 'shorting',
    shorts: 'shorting',
    rating: 'rating',
    ratings: 'rating',
    timing: 'timing',
    shorted: 'shorting',
    diversification: 'diversifi',
    taxation: 'tax',
    utilization: 'utilization',
  }),
);

const stemCache = new LRUCache<string, string>({ max: 12_000 });

/** Returns the lower-case words of `text` in standard form. A `{placeholder}` stays one word. */
export function splitWords(text: string): string[] {
  const normalizedText = COMPOUND_TERMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    removeAccents(text)
      .toLowerCase()
      .replace(/(?<=\})'s|['’]/g, ''),
  );
  const words: string[] = [];
  for (const word of normalizedText.match(/\{[a-z]+\}|[a-z0-9]+/g) ?? []) {
    const standardForm = STANDARD_FORMS.get(word);
    if (standardForm) words.push(...standardForm);
    else words.push(word);
  }
  return words;
}

export function stemWord(word: string): string {
  const cachedStem = stemCache.peek(word);
  if (cachedStem !== undefined) return cachedStem;
  const stem = STEM_EXCEPTIONS.get(word) ?? stemmer(word);
  stemCache.set(word, stem);
  return stem;
}

export function removeAccents(text: string): string {
  return text.replace(/[À-ž]/g, deburr);
}

export function countOccurrences(words: Iterable<string>): Map<string, number> {
  const countByWord = new Map<string, number>();
  for (const word of words) countByWord.set(word, (countByWord.get(word) ?? 0) + 1);
  return countByWord;
}

/** `['roth', 'ira', 'limit']` gives `['roth_ira', 'ira_limit']`. */
export function listAdjacentPairs(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${PAIR_SEPARATOR}${word}`);
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => /\w/.test(word)).length;
}
