// SCAFFOLD(market)
import type { Environment } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import type { MarketDataProvider } from './marketDataProvider';

export function configureMarketData(
  _environment: Environment,
  _runtime: Runtime,
): MarketDataProvider {
  return {};
}
