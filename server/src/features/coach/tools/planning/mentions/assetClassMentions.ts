import type { AllocationClass } from '@keelson/core/planning/allocation';

const ASSET_CLASS_PATTERNS: [AllocationClass, RegExp][] = [
  ['international_stocks', /\b(?:international|foreign|overseas|abroad|non.?us)\b/i],
  ['bonds', /\b(?:bonds?|fixed income)\b/i],
  ['cash', /\b(?:cash|(?:treasury |t-?)bills?)\b/i],
  ['us_stocks', /\b(?:us|american|domestic) (?:stocks?|equit)|\btotal (?:stock )?market\b/i],
];

export function findNamedAssetClass(text: string): AllocationClass | undefined {
  return ASSET_CLASS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
