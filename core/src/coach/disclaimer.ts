export const DISCLAIMER = 'Educational information, not individual financial advice';

/** Returns what the server appends to an answer's `text`. */
export function getDisclaimerSuffix(text: string): string {
  return text === '' ? DISCLAIMER : `\n\n${DISCLAIMER}`;
}

/** Returns an answer's `content` without the disclaimer at its end. */
export function removeDisclaimer(content: string): string {
  return content.endsWith(DISCLAIMER) ? content.slice(0, -DISCLAIMER.length).trimEnd() : content;
}
