import type { OptionalSentence } from '@keelson/core/formatting/text';
import { type CatalogEtf, findCatalogEtf } from '@keelson/core/market/etfCatalog';
import type { EtfCategory } from '@keelson/core/market/etfCategories';
import { intersection } from 'es-toolkit';

import { type ComparisonFacts, describeContents } from './comparisonFacts';
import { formatLead } from './marketWording';

const US_SEGMENTS: EtfCategory[] = [
  'us_large',
  'us_growth',
  'us_value',
  'us_mid',
  'us_small',
  'us_dividend',
  'sector',
];

/** The categories whose holdings, by value, are mostly also in a fund of the key's category. */
const CONTAINED_CATEGORIES: Partial<Record<EtfCategory, EtfCategory[]>> = {
  world: [
    'us_total_market',
    ...US_SEGMENTS,
    'international',
    'developed_markets',
    'emerging_markets',
  ],
  us_total_market: US_SEGMENTS,
  us_large: ['us_growth', 'us_value', 'us_dividend', 'sector'],
  international: ['developed_markets', 'emerging_markets'],
};

/** Says how much two funds hold in common. Null unless `facts` has exactly two catalog funds. */
export function describeOverlap(facts: ComparisonFacts): OptionalSentence[] | null {
  const [first, second] = facts.securities.map(({ symbol }) => findCatalogEtf(symbol));
  if (!first || !second || facts.securities.length > 2) return null;
  const verdict = findOverlapVerdict(first, second);
  if (!verdict) {
    return [
      formatLead('I don’t have their lists of holdings, so I can’t measure the overlap'),
      describeContents(facts),
    ];
  }
  return [
    formatLead(verdict),
    describeContents(facts),
    'I go by what each fund tracks, since I don’t have their lists of holdings.',
  ];
}

function findOverlapVerdict(first: CatalogEtf, second: CatalogEtf): string | null {
  const sharedClasses = intersection(
    Object.keys(first.assetClassWeights),
    Object.keys(second.assetClassWeights),
  );
  if (sharedClasses.length === 0)
    return 'They barely overlap, so each adds something the other lacks';
  return describeContainment(first, second) ?? describeContainment(second, first);
}

/** A fund without an overlap group, such as one of 30 stocks, does not span its category. */
function describeContainment(outer: CatalogEtf, inner: CatalogEtf): string | null {
  return outer.overlapGroup && CONTAINED_CATEGORIES[outer.category]?.includes(inner.category)
    ? `They overlap a lot: ${outer.symbol} already holds most of what is in ${inner.symbol}`
    : null;
}
