import * as z from 'zod';

import { type Environment, parseSettings } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import { createHttpMarketData } from './httpMarketData';
import type { MarketDataProvider } from './marketDataProvider';

const REQUEST_TIMEOUT_MS = 10_000;

const marketDataSettingsSchema = z.object({
  MARKET_DATA_URL: z.url({
    protocol: /^https?$/,
    error: 'the base address of a market-data server (see docs/market-data.md)',
  }),
  /** Optional, since a self-hosted server may need none. */
  MARKET_DATA_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'the API key, without spaces')
    .optional(),
});

export function configureMarketData(
  environment: Environment,
  { clock }: Pick<Runtime, 'clock'>,
): MarketDataProvider {
  const { MARKET_DATA_URL, MARKET_DATA_KEY } = parseSettings(marketDataSettingsSchema, environment);
  return createHttpMarketData(
    { baseUrl: MARKET_DATA_URL, apiKey: MARKET_DATA_KEY, timeoutMs: REQUEST_TIMEOUT_MS },
    clock,
  );
}
