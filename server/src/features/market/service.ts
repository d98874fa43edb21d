// SCAFFOLD(market)
import type { MarketReader } from './marketReader';

export type { MarketReader };

export type MarketService = MarketReader;

export function createMarketService(_dependencies: object): MarketService {
  return {} as MarketService;
}
