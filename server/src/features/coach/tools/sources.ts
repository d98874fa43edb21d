import type { MarketStatus, PriceFreshness } from '@keelson/core/api/market';
import { ETF_CATALOG_DATE } from '@keelson/core/market/etfRows';

import type { Source, ToolContext } from './tool';

const FEED_TITLES = {
  live: 'Market prices',
  delayed: 'Market prices, delayed 15 minutes',
  end_of_day: 'End-of-day market prices',
};

export function createPriceSource(freshness: PriceFreshness, status: MarketStatus): Source {
  return createMarketSource(FEED_TITLES[freshness.feed], freshness.as_of, status);
}

export function createMarketSource(
  title: string,
  asOf: string,
  { is_sample_data }: MarketStatus,
): Source {
  return { title: markSampleData(title, is_sample_data), as_of: asOf, url: null };
}

export function markSampleData(title: string, isSampleData: boolean): string {
  return isSampleData ? `${title} (sample data)` : title;
}

export function markFilingOrigin(title: string, isSampleData: boolean): string {
  return `${title} (${isSampleData ? 'sample data' : 'SEC'})`;
}

export const PROFILE_SOURCE: Source = {
  title: 'Your profile and financial situation',
  as_of: null,
  url: null,
};

export async function loadHoldingsSource({ investor, market }: ToolContext): Promise<Source> {
  const { is_sample_data } = await market.getStatus();
  return {
    title: is_sample_data ? 'Your holdings, at sample prices' : 'Your holdings',
    as_of: investor?.portfolio.freshness?.as_of ?? null,
    url: null,
  };
}

export const FUND_FEE_SOURCE: Source = {
  title: 'Approximate fund fees',
  as_of: ETF_CATALOG_DATE,
  url: null,
};
