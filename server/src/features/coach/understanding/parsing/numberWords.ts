const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const VALUE_BY_WORD = new Map([
  ...SMALL_NUMBERS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
]);

export const MULTIPLIER_BY_SUFFIX = new Map(
  Object.entries({
    hundred: 100,
    thousand: 1e3,
    grand: 1e3,
    k: 1e3,
    million: 1e6,
    mill: 1e6,
    mil: 1e6,
    mm: 1e6,
    m: 1e6,
    billion: 1e9,
    bn: 1e9,
  }),
);

const SCALE = '(?:hundred|thousand|grand|million|mill?|billion)';
const DIGIT_WORD = `(?:${[...VALUE_BY_WORD.keys()].join('|')})`;
const NUMBER_PHRASE_PATTERN = new RegExp(
  `\\b(?:${DIGIT_WORD}|(?<![\\d.] ?)(?:a )?${SCALE})\\b(?:(?:[ -]|(?<=hundred) and )(?:${DIGIT_WORD}|${SCALE})\\b)*`,
  'g',
);
const UNIT_PATTERN = /^ (?:and a half|percent|dollar|buck|year|yr|month|week|decade|share)/;

const FRACTION_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/\b(?:a|one) year and a half\b/g, '1.5 years'],
  [/\b(?:a )?half (?:a |of a )?(?=mil|year)/g, '0.5 '],
  [/\b(?:a )?quarter (?:of a )?(?=mil)/g, '0.25 '],
  [/\b(?:a )?couple (?:of )?(?=hundred|thousand|grand|mil|years|months|weeks|decades)/g, '2 '],
  [/\b(?:a )?few (?=hundred|thousand|grand|mil|years|months|weeks|days|decades)/g, '3 '],
  [/\b(in|for|over|within|after|than) an? (?=(?:year|month|week|decade)\b)/g, '$1 1 '],
  [/\ban? (?=(?:year|month|week|decade) (?:ago|from now))/g, '1 '],
];

/** Rewrites numbers in lower-case `text` as digits: "five hundred bucks" gives "500 bucks". */
export function convertNumberWords(text: string): string {
  return FRACTION_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .replace(NUMBER_PHRASE_PATTERN, (phrase, offset: number, source: string) => {
      // Without a unit, "one" is usually a pronoun: "which one is better".
      const isPronoun =
        phrase === 'one' && !UNIT_PATTERN.test(source.slice(offset + phrase.length));
      return isPronoun || phrase === 'grand'
        ? phrase
        : String(sumNumberWords(phrase.split(/[ -]/)));
    })
    .replace(/\b(\d+) and a half\b/g, '$1.5')
    .replace(/\b(\d+) point (\d+)\b/g, '$1.$2');
}

function sumNumberWords(words: string[]): number {
  let total = 0;
  let groupValue = 0;
  for (const word of words) {
    const multiplier = MULTIPLIER_BY_SUFFIX.get(word);
    if (multiplier === undefined) {
      groupValue += VALUE_BY_WORD.get(word) ?? 0;
    } else if (multiplier === 100) {
      groupValue = (groupValue || 1) * multiplier;
    } else {
      total += (groupValue || 1) * multiplier;
      groupValue = 0;
    }
  }
  return total + groupValue;
}
