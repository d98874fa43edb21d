const UNBREAKABLE_PHRASE_PATTERN = /S&P 500|Nasdaq 100|Try again\./g;
const NO_BREAK_SPACE = '\u00A0';

/** Keeps index names and the last sentence of an error message on one line. */
export function applyNoBreakSpaces(text: string): string {
  return text.replace(UNBREAKABLE_PHRASE_PATTERN, (phrase) => phrase.replace(' ', NO_BREAK_SPACE));
}
