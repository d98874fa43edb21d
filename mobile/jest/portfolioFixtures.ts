import type { Portfolio, PricedHolding } from '@keelson/core/api/portfolio';

import { stubEndpoint } from './fakeApi';

const AS_OF = '2027-01-08T16:40:00.000Z';

/** 9 shares at cost 100 and price 120. */
export function createPricedHolding(fields: Partial<PricedHolding> = {}): PricedHolding {
  const { symbol = 'AAPL' } = fields;
  return {
    id: `id-${symbol}`,
    symbol,
    asset_type: 'stock',
    quantity: '9',
    avg_cost: '100',
    currency: 'USD',
    note: '',
    version: 3,
    split_notice: null,
    name: `${symbol} Inc.`,
    short_name: `${symbol} Inc.`,
    logo_url: null,
    group: 'technology',
    price: '120',
    as_of: AS_OF,
    is_stale: false,
    value: '1080',
    weight_pct: 100,
    gain: '180',
    gain_pct: 20,
    day_change: '14',
    day_change_pct: 4,
    ...fields,
  };
}

export function stubPortfolio(holdings: PricedHolding[], fields: Partial<Portfolio> = {}) {
  const portfolio: Portfolio = {
    id: 'portfolio-1',
    name: 'My portfolio',
    visibility: 'private',
    base_currency: 'USD',
    total_value: '1080',
    day_change: '14',
    day_change_pct: 4,
    day_change_date: '2027-01-08',
    total_gain: '180',
    total_gain_pct: 20,
    is_partial: false,
    freshness: { as_of: AS_OF, trading_date: '2027-01-08', is_stale: false, feed: 'live' },
    holdings,
    ...fields,
  };
  stubEndpoint('GET /portfolios', [portfolio]);
  return portfolio;
}
