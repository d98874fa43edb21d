import { DAY_MS, MINUTE_MS } from '@keelson/core/math/timeUnits';
import { describe, expect, test } from 'vitest';

import { createHttpUser } from '../cluster/httpClient';
import { UPSTREAM_FAULTS } from '../cluster/upstreamProxy';
import { waitUntil } from '../cluster/waitUntil';
import { askCoach } from '../support/coachClient';
import { setUpFaultScenario } from './faultScenario';
import { ONE_SHARE } from './holdingWriters';

/** Every cached value expires, and the market is open again at the same hour. */
const WEEK_MS = 7 * DAY_MS;
/** Longer than the pause after a 429. */
const RECOVERY_DELAY_MS = 2 * MINUTE_MS;

const scenario = await setUpFaultScenario();
const { market } = scenario.upstreams;
const server = await scenario.startProcess();
const user = await createHttpUser(server.url);
await user.post('/holdings', ONE_SHARE);

async function readPrices() {
  const [portfolios, chart] = await Promise.all([
    user.get('/portfolios'),
    user.get('/tickers/AAPL/chart?range=1Y'),
  ]);
  const [{ price, is_stale }] = portfolios.body[0].holdings;
  return { price, is_stale, has_chart: chart.body.points?.length > 100 };
}

async function waitForFreshPrices() {
  await scenario.advanceTime(RECOVERY_DELAY_MS);
  await waitUntil(async () => {
    const { is_stale, has_chart } = await readPrices();
    return has_chart && !is_stale;
  });
}

async function startFault(fault) {
  market.startFault(fault);
  await scenario.advanceTime(WEEK_MS);
}

describe.each(UPSTREAM_FAULTS)('market data fault %s', (fault) => {
  test('serves the last prices, marked stale, until the fault ends', async () => {
    await waitForFreshPrices();

    await startFault(fault);
    const duringFault = await readPrices();
    market.endFault();
    await waitForFreshPrices();

    expect(duringFault).toEqual({ price: expect.any(String), is_stale: true, has_chart: true });
  });

  test('keeps edits, research and the coach working', async () => {
    await startFault(fault);

    const [answer, ...responses] = await Promise.all([
      askCoach(user, 'What is the price of AAPL?'),
      user.post('/holdings', ONE_SHARE),
      user.get('/search?q=apple'),
      user.get('/tickers/AAPL'),
    ]);

    expect(answer.message.symbols).toEqual(['AAPL']);
    expect(responses.filter(({ status }) => status >= 300)).toEqual([]);
  });
});
