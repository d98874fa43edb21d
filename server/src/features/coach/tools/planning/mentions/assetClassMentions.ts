import type { AllocationClass } from '@keelson/core/planning/allocation';

import type { RoutedQuestion } from '../../../understanding/question';

const ASSET_CLASS_PATTERNS: [AllocationClass, RegExp][] = [
  ['international_stocks', /\b(?:international|foreign|overseas|abroad|non.?us)\b/i],
  ['bonds', /\b(?:bonds?|fixed income)\b/i],
  ['cash', /\b(?:cash|(?:treasury |t-?)bills?)\b/i],
  ['us_stocks', /\b(?:us|american|domestic) (?:stocks?|equit)|\btotal (?:stock )?market\b/i],
];

export function findNamedAssetClass(text: string): AllocationClass | undefined {
  return ASSET_CLASS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** In "do I have bonds?", then "which one should I buy?", the class carries over. */
export function findDiscussedAssetClass({
  text,
  previous,
}: RoutedQuestion): AllocationClass | undefined {
  const refersBack =
    previous &&
    /\b(?:some|them|they|which(?: one)?$|which one|of (?:it|that))\b|^should i\W*$/i.test(text);
  return findNamedAssetClass(text) ?? (refersBack ? findDiscussedAssetClass(previous) : undefined);
}
