import { DAY_MS } from '@keelson/core/math/timeUnits';
import { THROTTLE_PAUSE_MS } from '@keelson/server/providers/filings/edgarRateLimiter';
import { beforeEach, describe, expect, test } from 'vitest';

import { createHttpUser } from '../cluster/httpClient';
import { UPSTREAM_FAULTS } from '../cluster/upstreamProxy';
import { waitUntil } from '../cluster/waitUntil';
import { setUpFaultScenario } from './faultScenario';

const FUND_CIK = '1067983';
const UNVALUED_SYMBOLS = ['MSFT', 'NVDA', 'AMZN', 'KO', 'WMT', 'NFLX', 'TSLA', 'AVGO'];

const scenario = await setUpFaultScenario();
const { filings } = scenario.upstreams;
scenario.edgar.addFiling(FUND_CIK, {
  period: '2026-09-30',
  rows: [{ cusip: '037833100', value: 2_500_000, shares: 10_000 }],
});
const user = await createHttpUser((await scenario.startProcess()).url);
await waitForFundSync();
await scenario.queryRows('delete from funds where cik <> $1', [FUND_CIK]);

/** Waits for the job's first attempt, and removes the job so that no retry reaches a later test. */
async function waitForFundSync() {
  const syncJobs = `graphile_worker.jobs where task_identifier = 'sync_funds'`;
  await waitUntil(async () => {
    await scenario.queryRows(
      `select graphile_worker.complete_jobs(array(select id from ${syncJobs} and attempts > 0))`,
    );
    return (await scenario.queryRows(`select from ${syncJobs}`)).length === 0;
  });
}

beforeEach(() => scenario.advanceTime(THROTTLE_PAUSE_MS));

describe.each(UPSTREAM_FAULTS)('filings fault %s', (fault) => {
  test("serves the previous day's valuation", async () => {
    const { intrinsic_value } = (await user.get('/tickers/AAPL/valuation')).body;

    filings.startFault(fault);
    await scenario.advanceTime(DAY_MS);

    const response = await user.get('/tickers/AAPL/valuation');
    expect(response).toMatchObject({ status: 200, body: { intrinsic_value, reason: null } });
  });

  test('replies with 503 for a stock without a stored valuation until the fault ends', async () => {
    const path = `/tickers/${UNVALUED_SYMBOLS[UPSTREAM_FAULTS.indexOf(fault)]}/valuation`;
    filings.startFault(fault);

    const [duringFault] = await Promise.all([
      user.get(path),
      waitUntil(() => filings.getFaultedRequestCount() > 0).then(filings.endFault),
    ]);
    await scenario.advanceTime(THROTTLE_PAUSE_MS);

    expect(duringFault.status).toBe(503);
    expect(await user.get(path)).toMatchObject({ status: 200, body: { reason: null } });
  });

  test("keeps a fund's positions through a sync", async () => {
    filings.startFault(fault);

    await scenario.queryRows(`select graphile_worker.add_job('sync_funds')`);
    await waitUntil(() => filings.getFaultedRequestCount() > 0);
    filings.endFault();
    await waitForFundSync();

    const [fund] = (await user.get('/funds')).body;
    const { positions } = (await user.get(`/funds/${fund.id}/positions`)).body;
    expect(positions).toMatchObject([{ symbol: 'AAPL', shares: 10_000 }]);
  });
});
