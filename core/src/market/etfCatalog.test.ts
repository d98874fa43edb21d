import { expect, test } from 'vitest';

import { ETF_CATALOG, findCatalogEtf } from './etfCatalog';
import { getSectorGroup } from './sectorGroup';
import { SECTOR_ETF_SYMBOLS, SECTORS } from './sectors';

test('the catalog lists each symbol once', () => {
  expect(new Set(ETF_CATALOG.map(({ symbol }) => symbol)).size).toBe(ETF_CATALOG.length);
});

test("every fund's asset class weights sum to 1", () => {
  for (const { symbol, assetClassWeights } of ETF_CATALOG) {
    expect(
      Object.values(assetClassWeights).reduce((total, weight) => total + weight),
      symbol,
    ).toBeCloseTo(1);
  }
});

test('each sector stands on a fund of that sector', () => {
  expect(SECTORS.map((sector) => findCatalogEtf(SECTOR_ETF_SYMBOLS[sector])?.sector)).toEqual(
    SECTORS,
  );
});

test.each([
  ['AAPL', 'stock', 'technology', 'technology'],
  ['NEWCO', 'stock', null, 'other'],
  ['XLE', 'etf', null, 'energy'],
  ['VT', 'etf', null, 'broad_funds'],
  ['BND', 'etf', null, 'bonds'],
  ['SGOV', 'etf', null, 'bonds'],
  ['GLD', 'etf', null, 'other_funds'],
  ['UNKNOWN', 'etf', 'financials', 'other_funds'],
])('%s (%s, sector %s) counts in %s', (symbol, type, sector, expectedGroup) => {
  expect(getSectorGroup({ symbol, type, sector })).toBe(expectedGroup);
});
