import { joinList } from '../formatting/text';

const MAX_NAMED_SYMBOL_COUNT = 4;

/** `A, B and C`, or `A, B, C and 7 more`. */
export function joinSymbols(symbols: readonly string[]): string {
  if (symbols.length <= MAX_NAMED_SYMBOL_COUNT) return joinList(symbols);
  const namedSymbols = symbols.slice(0, MAX_NAMED_SYMBOL_COUNT - 1);
  return joinList([...namedSymbols, `${symbols.length - namedSymbols.length} more`]);
}

/** `This leaves out A and B: no price.`, or nothing when there are no `symbols`. */
export function describeExclusion(symbols: readonly string[], reason: string): string {
  return symbols.length === 0 ? '' : `This leaves out ${joinSymbols(symbols)}: ${reason}.`;
}
