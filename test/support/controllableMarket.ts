// SCAFFOLD(market)
import type { Clock } from '@keelson/server/clock';
import type { MarketDataProvider } from '@keelson/server/providers/market-data/marketDataProvider';

export function createControllableMarket(_clock: Clock): MarketDataProvider {
  return {};
}
