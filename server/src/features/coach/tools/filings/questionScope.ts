import type { ParsedQuestion } from '../../understanding/question';

export const PORTFOLIO_ACCESS_OFFER =
  'Turn it on and I’ll go through them, or name a company and I’ll look at that one.';

export function isAboutOwnHoldings({ text }: ParsedQuestion): boolean {
  return /\b(my|mine|i (own|hold|have)|(as|with|like) me|as i do)\b/i.test(text);
}
