import { configureMarketData } from '@keelson/server/providers/market-data/configure';
import { afterAll } from 'vitest';

import { createSampleMarket } from '../../dev/server/sample-market/sampleMarket';
import { startMarketServer } from '../cluster/sampleMarketServer';
import { createFakeClock } from '../fakes/fakeClock';
import { setUpTestServer } from '../support/setUpTestServer';

const FUND_CIK = '1067983';

/** A server in the test's own process, with the real market-data adapter and one imported fund. */
export async function setUpInProcessServer() {
  const market = await startMarketServer(createSampleMarket(createFakeClock()));
  afterAll(market.stop);
  const server = await setUpTestServer({
    createProviders: (runtime) => ({
      marketData: configureMarketData({ MARKET_DATA_URL: market.url }, runtime),
    }),
  });
  await server.queryRows('delete from funds where cik <> $1', [FUND_CIK]);
  await server.runJob('sync_funds');
  return server;
}
