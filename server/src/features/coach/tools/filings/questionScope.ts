import type { ParsedQuestion, RoutedQuestion } from '../../understanding/question';
import type { Turn } from '../tool';

export const PORTFOLIO_ACCESS_OFFER =
  'Turn it on and I’ll go through them, or name a company and I’ll look at that one.';

export function isAboutOwnHoldings({ text }: ParsedQuestion): boolean {
  return /\b(my|mine|i (own|hold|have)|(as|with|like) me|as i do)\b/i.test(text);
}

/** The question's symbols. In a follow-up without any, "it" is the stock that led the last card. */
export function resolveSymbols(
  { symbols, previous, text }: RoutedQuestion,
  history: readonly Turn[],
): string[] {
  if (symbols.length > 0 || !previous || !/\b(its?|that)\b/i.test(text)) return symbols;
  const card = history.at(-1)?.cards[0];
  const subject = card?.type === 'fund_positions' ? card.positions[0] : card;
  return subject && 'symbol' in subject && subject.symbol ? [subject.symbol] : [];
}
