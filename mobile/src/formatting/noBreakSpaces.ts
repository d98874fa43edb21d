const NO_BREAK_SPACE = '\u00A0';

/**
 * Keeps two phrases on one line inside a longer text. A label that is only the phrase has no
 * leading space, so it can still wrap in a narrow tile.
 */
export function applyNoBreakSpaces(text: string): string {
  return text
    .replaceAll(' S&P 500', ` S&P${NO_BREAK_SPACE}500`)
    .replaceAll(' Try again.', ` Try${NO_BREAK_SPACE}again.`);
}
