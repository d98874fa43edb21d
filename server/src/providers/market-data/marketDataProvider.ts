// SCAFFOLD(market)
export type MarketDataProvider = object;
