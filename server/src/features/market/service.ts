// SCAFFOLD(market)
/** The part of the service that takes no user ID; the coach's tools receive only this. */
export type MarketReader = object;

export type MarketService = MarketReader;

export function createMarketService(_dependencies: object): MarketService {
  return {};
}
