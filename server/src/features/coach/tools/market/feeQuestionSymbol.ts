import { difference } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';

const SINGULAR_FEE_PATTERN = /^(?:and |what(?:['’]?s| is) )its (?:expense ratio|fee|cost)\W*$/i;

/** After "VOO vs VTI" and "what about QQQ?", "what is its fee?" asks about QQQ alone. */
export function findFeeQuestionSymbol({
  intent,
  text,
  previous,
}: RoutedQuestion): string | undefined {
  if (intent !== 'comparison' || !previous?.previous || !SINGULAR_FEE_PATTERN.test(text))
    return undefined;
  const earlierSymbols = previous.previous.symbols;
  const addedSymbols = difference(previous.symbols, earlierSymbols);
  return earlierSymbols.length > 1 && addedSymbols.length === 1 ? addedSymbols[0] : undefined;
}
