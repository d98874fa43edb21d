import { formatDecimal, formatQuantity } from './numbers';

/** `A, B and C` */
export function joinList(items: readonly string[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** `1 holding`, `2,000 holdings` */
export function formatCountWithNoun(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export type OptionalSentence = string | false | null | undefined;

/** Joins the parts that are text, so that a sentence can be written as `condition && 'text'`. */
export function joinSentences(...sentences: OptionalSentence[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** `1 share`, `0.5 shares` */
export function formatShareCount(quantity: string): string {
  return `${formatQuantity(quantity)} ${Number(quantity) === 1 ? 'share' : 'shares'}`;
}
