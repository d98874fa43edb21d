import type { Investor, SharedHolding, SharedPortfolio } from '@keelson/core/api/community';

import { stubEndpoint } from './fakeApi';

export function createInvestor(fields: Partial<Investor> = {}): Investor {
  return {
    id: 'ruth-id',
    handle: 'ruth',
    visibility: 'shared',
    follow_status: 'none',
    is_self: false,
    ...fields,
  };
}

function createSharedHolding(symbol: string, weight_pct: number, gain_pct: number): SharedHolding {
  return {
    symbol,
    short_name: `${symbol} Inc`,
    logo_url: null,
    group: 'technology',
    weight_pct,
    gain_pct,
  };
}

export function createSharedPortfolio(fields: Partial<SharedPortfolio> = {}): SharedPortfolio {
  return {
    ...createInvestor({ follow_status: 'accepted' }),
    follower_count: 2,
    total_gain_pct: 12,
    freshness: null,
    holdings: [createSharedHolding('MSFT', 66.7, 23), createSharedHolding('AAPL', 33.3, -7)],
    ...fields,
  };
}

/** Answers `GET /follows` or `GET /followers` with one page for each status. */
export function stubFollowList(endpoint: string, itemsByStatus: Record<string, unknown[]>) {
  stubEndpoint(endpoint, ({ params }: { params: { status: string } }) => {
    const items = itemsByStatus[params.status] ?? [];
    return { items, total_count: items.length, next_cursor: null };
  });
}
