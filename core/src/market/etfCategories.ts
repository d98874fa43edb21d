export const ASSET_CLASSES = [
  'us_stocks',
  'international_stocks',
  'bonds',
  'cash',
  'other',
] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

export const ASSET_CLASS_LABELS: Record<AssetClass, string> = {
  us_stocks: 'US stocks',
  international_stocks: 'International stocks',
  bonds: 'Bonds',
  cash: 'Cash',
  other: 'Other',
};

type CategoryDefinition = { label: string; assetClass: AssetClass; isBroad: boolean };

function defineBroadCategory(label: string, assetClass: AssetClass): CategoryDefinition {
  return { label, assetClass, isBroad: true };
}

function defineNarrowCategory(label: string, assetClass: AssetClass): CategoryDefinition {
  return { label, assetClass, isBroad: false };
}

/** Each label completes "It holds …". */
export const ETF_CATEGORIES = {
  us_total_market: defineBroadCategory('the whole US stock market', 'us_stocks'),
  us_large: defineBroadCategory('large US companies', 'us_stocks'),
  us_growth: defineBroadCategory('large US growth companies', 'us_stocks'),
  us_value: defineBroadCategory('large US value companies', 'us_stocks'),
  us_mid: defineBroadCategory('mid-sized US companies', 'us_stocks'),
  us_small: defineBroadCategory('small US companies', 'us_stocks'),
  us_dividend: defineBroadCategory('US companies that pay dividends', 'us_stocks'),
  world: defineBroadCategory('stocks from the whole world', 'us_stocks'),
  balanced: defineBroadCategory('a ready-made mix of stocks and bonds', 'us_stocks'),
  international: defineBroadCategory('stocks from outside the US', 'international_stocks'),
  developed_markets: defineBroadCategory(
    'stocks from developed countries outside the US',
    'international_stocks',
  ),
  emerging_markets: defineBroadCategory('stocks from emerging markets', 'international_stocks'),
  us_bonds: defineBroadCategory('US government and company bonds', 'bonds'),
  international_bonds: defineBroadCategory('bonds from outside the US', 'bonds'),
  short_term_bonds: defineBroadCategory('short-term bonds', 'bonds'),
  treasury_bonds: defineBroadCategory('US Treasury bonds', 'bonds'),
  long_term_bonds: defineBroadCategory('long-term US Treasury bonds', 'bonds'),
  inflation_protected_bonds: defineBroadCategory('inflation-protected Treasury bonds', 'bonds'),
  corporate_bonds: defineBroadCategory('bonds of financially strong companies', 'bonds'),
  high_yield_bonds: defineBroadCategory('higher-risk company bonds', 'bonds'),
  municipal_bonds: defineBroadCategory('state and city bonds', 'bonds'),
  treasury_bills: defineBroadCategory('Treasury bills, which are close to cash', 'cash'),
  sector: defineNarrowCategory('companies from one sector', 'us_stocks'),
  thematic: defineNarrowCategory('a few companies picked around one theme', 'us_stocks'),
  covered_call: defineNarrowCategory('US stocks, with options sold for income', 'us_stocks'),
  leveraged: defineNarrowCategory("contracts that multiply an index's daily move", 'us_stocks'),
  single_country: defineNarrowCategory('stocks from one country', 'international_stocks'),
  precious_metal: defineNarrowCategory('a precious metal', 'other'),
  commodity: defineNarrowCategory('contracts on a commodity', 'other'),
  cryptocurrency: defineNarrowCategory('a cryptocurrency', 'other'),
};
export type EtfCategory = keyof typeof ETF_CATEGORIES;
