import { removeAccents } from '../../../../text/words';

/** `start` and `end` are character offsets, and `end` is exclusive. */
export type Span = { start: number; end: number };

export type Token = Span & {
  /** As typed, without a possessive ending. */
  text: string;
  /** The token's part of a lookup key; empty for "and". */
  key: string;
  isPossessive: boolean;
};

const TOKEN_PATTERN = /\{[a-z]+\}|([a-z0-9]+(?:&[a-z0-9]+)?(?:'(?!s\b)[a-z]+)?)('s\b)?/gi;

export function splitTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => {
    const [matchedText, word = matchedText, possessiveEnding] = match;
    const key = word.toLowerCase().replace(/[&']/g, '');
    return {
      text: word,
      key: key === 'and' ? '' : key,
      isPossessive: possessiveEnding !== undefined,
      start: match.index,
      end: match.index + matchedText.length,
    };
  });
}

/** "Procter & Gamble" and "procter and gamble" both give `proctergamble`. */
export function createNameKey(name: string): string {
  return removeAccents(name)
    .toLowerCase()
    .replace(/\band\b|[^a-z0-9]/g, '');
}
