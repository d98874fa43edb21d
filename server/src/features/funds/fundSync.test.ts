import { getPreviousQuarterEnd } from '@keelson/core/funds/quarters';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { buildInformationTable } from '../../../../test/fakes/edgarDocuments';
import { startFakeEdgar } from '../../../../test/fakes/fakeEdgar';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createEdgarAdapter } from '../../providers/filings/edgarAdapter';
import { FilingsAccessError } from '../../providers/filings/filingsProvider';
import { listActiveFunds, upsertFund } from './fundQueries';
import { syncFunds } from './fundSync';

const CIK = '42';
const [Q1, Q2, Q3] = ['2024-03-31', '2024-06-30', '2024-09-30'];
const APPLE = { issuer: 'APPLE INC', cusip: '037833100', value: 9000, shares: 100 };
const VISA = { issuer: 'VISA INC', cusip: '92826C839', value: 5000, shares: 100 };
/** The sample market splits it ten for one during Q2. */
const NVIDIA = { issuer: 'NVIDIA CORP', cusip: '67066G104', value: 90_000, shares: 100 };
const TRUNCATED_TABLE = buildInformationTable([APPLE, VISA]).split('\n')[0];

const edgar = await startFakeEdgar();
afterAll(edgar.stop);
const server = await setUpTestServer({
  createProviders: (runtime) => ({ filings: createEdgarAdapter(edgar.config, runtime) }),
});

async function runSync(market = server.services.market) {
  const events = [];
  const funds = await listActiveFunds(server.database.system);
  await syncFunds(funds, { ...server.dependencies, market }, (event) => events.push(event));
  return events;
}

const addFiling = (period, rows, amendmentType) =>
  edgar.addFiling(CIK, { period, rows, amendmentType });

async function listStoredPositions(period) {
  const rows = await server.queryRows(
    'select * from fund_positions where period = $1 order by rank',
    [period],
  );
  return rows.map(({ symbol, shares, change }) => `${symbol} ${shares} ${change}`);
}

async function listStoredPeriods() {
  const rows = await server.queryRows('select period::text from fund_reports order by period');
  return rows.map((row) => row.period);
}

beforeEach(async () => {
  edgar.resetDocuments();
  await server.queryRows('delete from edgar_rate_limit');
  await server.queryRows('delete from funds');
  await upsertFund(server.database.system, { cik: CIK, name: 'Example Capital' });
});

test('the scheduled job imports the latest eight quarters', async () => {
  const periods = [Q3];
  while (periods.length < 9) periods.unshift(getPreviousQuarterEnd(periods[0]));
  for (const period of periods) addFiling(period, [APPLE]);

  await server.runJob('sync_funds');

  expect(await listStoredPeriods()).toEqual(periods.slice(1));
});

test('a repeated sync fetches only the list of filings and writes nothing', async () => {
  addFiling(Q1, [APPLE, VISA]);
  addFiling(Q2, [{ ...APPLE, shares: 130 }, NVIDIA]);
  await runSync();
  edgar.requests.length = 0;

  expect(await runSync()).toMatchObject([{ status: 'unchanged' }]);
  expect(edgar.requests).toHaveLength(1);
});

test('concurrent syncs store each position once', async () => {
  addFiling(Q1, [APPLE]);

  const events = (await Promise.all([runSync(), runSync()])).flat();

  expect(events.map((event) => event.status)).not.toContain('failed');
  expect(await listStoredPositions(Q1)).toEqual(['AAPL 100 null']);
});

describe('changes', () => {
  test('shares are compared after adjusting for a split', async () => {
    addFiling(Q1, [NVIDIA]);
    addFiling(Q2, [{ ...NVIDIA, shares: 850 }]);

    await runSync();

    expect(await listStoredPositions(Q2)).toEqual(['NVDA 850 reduced']);
  });

  test('a quarter with only a notice marks nothing as sold', async () => {
    addFiling(Q1, [APPLE]);
    edgar.addFiling(CIK, { period: Q2, form: '13F-NT' });
    addFiling(Q3, [VISA]);

    await runSync();

    expect(await listStoredPeriods()).toEqual([Q1, Q3]);
    expect(await listStoredPositions(Q3)).toEqual(['V 100 null']);
  });
});

describe('amendments', () => {
  test('new holdings are added to the original', async () => {
    addFiling(Q1, [APPLE]);
    addFiling(Q1, [APPLE, VISA], 'NEW HOLDINGS');

    await runSync();

    expect(await listStoredPositions(Q1)).toEqual(['AAPL 200 null', 'V 100 null']);
  });

  test('a restatement replaces the original', async () => {
    addFiling(Q1, [APPLE]);
    addFiling(Q1, [VISA], 'RESTATEMENT');

    await runSync();

    expect(await listStoredPositions(Q1)).toEqual(['V 100 null']);
  });

  test('a restatement that drops most positions is logged', async () => {
    addFiling(Q1, [APPLE, VISA, NVIDIA]);
    addFiling(Q1, [VISA], 'RESTATEMENT');

    await runSync();

    expect(server.logLines.join()).toContain('restatement drops most positions');
  });

  test('a late amendment relabels the following quarter', async () => {
    addFiling(Q1, [APPLE]);
    addFiling(Q2, [APPLE, VISA]);
    await runSync();

    addFiling(Q1, [VISA], 'NEW HOLDINGS');
    await runSync();

    expect(await listStoredPositions(Q2)).toEqual(['AAPL 100 same', 'V 100 same']);
  });

  test('new holdings without an original mark nothing as sold', async () => {
    addFiling(Q1, [APPLE]);
    addFiling(Q2, [VISA], 'NEW HOLDINGS');

    await runSync();

    expect(await listStoredPositions(Q2)).toEqual(['V 100 null']);
  });
});

describe('symbols', () => {
  test("an unknown CUSIP has no symbol, even under a listed company's name", async () => {
    addFiling(Q1, [{ ...APPLE, cusip: '000000000' }]);

    await runSync();

    expect(await listStoredPositions(Q1)).toEqual(['null 100 null']);
  });

  test('two CUSIPs of one report that match the same symbol have none', async () => {
    const cusips = ['111111111', '222222222'];
    for (const cusip of cusips) server.marketData.setCusip(cusip, 'AAPL');
    const rows = cusips.map((cusip) => ({ ...APPLE, cusip }));
    addFiling(Q1, rows);

    await runSync();

    expect(await listStoredPositions(Q1)).toEqual(['null 100 null', 'null 100 null']);
  });

  test('a later sync fills in the symbols of an import without market data', async () => {
    addFiling(Q1, [APPLE]);
    await runSync(null);
    expect(await listStoredPositions(Q1)).toEqual(['null 100 null']);

    await runSync();

    expect(await listStoredPositions(Q1)).toEqual(['AAPL 100 null']);
  });

  test('a sync without market data keeps stored symbols and split-adjusted labels', async () => {
    addFiling(Q1, [NVIDIA]);
    addFiling(Q2, [{ ...NVIDIA, shares: 850 }]);
    await runSync();

    await runSync(null);

    expect(await listStoredPositions(Q2)).toEqual(['NVDA 850 reduced']);
  });
});

describe('failures', () => {
  test('a truncated filing is reported as malformed', async () => {
    const { tablePath } = addFiling(Q1, []);
    edgar.setDocument(tablePath, TRUNCATED_TABLE);
    addFiling(Q2, [APPLE]);

    const [failure] = await runSync();

    expect(failure).toMatchObject({
      status: 'failed',
      message: expect.stringContaining(`${tablePath} returned a malformed document`),
    });
  });

  test('a truncated filing leaves only the other periods stored', async () => {
    const { tablePath } = addFiling(Q1, []);
    edgar.setDocument(tablePath, TRUNCATED_TABLE);
    addFiling(Q2, [APPLE]);

    await runSync();

    expect(await listStoredPeriods()).toEqual([Q2]);
  });

  test('a failed filing is imported by the next sync', async () => {
    const { tablePath } = addFiling(Q1, []);
    edgar.setDocument(tablePath, '', 500);
    await runSync();

    edgar.setDocument(tablePath, buildInformationTable([APPLE]));
    await runSync();

    expect(await listStoredPeriods()).toEqual([Q1]);
  });

  test('a truncated restatement leaves the stored quarter as it was', async () => {
    addFiling(Q1, [VISA]);
    await runSync();

    edgar.setDocument(addFiling(Q1, [], 'RESTATEMENT').tablePath, TRUNCATED_TABLE);
    await runSync();

    expect(await listStoredPositions(Q1)).toEqual(['V 100 null']);
  });

  test('new holdings are not stored while their original is unreadable', async () => {
    edgar.setDocument(addFiling(Q1, []).tablePath, TRUNCATED_TABLE);
    addFiling(Q1, [VISA], 'NEW HOLDINGS');

    await runSync();

    expect(await listStoredPeriods()).toEqual([]);
  });

  test('a stored amendment is not lost when it cannot be read again', async () => {
    addFiling(Q1, [APPLE]);
    const { tablePath } = addFiling(Q1, [VISA], 'NEW HOLDINGS');
    await runSync();

    edgar.setDocument(tablePath, '', 500);
    addFiling(Q1, [NVIDIA], 'NEW HOLDINGS');
    await runSync();

    expect(await listStoredPositions(Q1)).toEqual(['AAPL 100 null', 'V 100 null']);
  });

  test("one fund's malformed submissions stop no other fund", async () => {
    await upsertFund(server.database.system, { cik: '7', name: 'Another Fund' });
    edgar.setDocument('/submissions/CIK0000000007.json', '{"filings": {');
    addFiling(Q1, [APPLE]);

    expect(await runSync()).toMatchObject([{ status: 'failed' }, { status: 'stored' }]);
  });

  test('a throttle reply rejects the job, so that it is retried', async () => {
    edgar.setDocument(addFiling(Q1, []).tablePath, '', 429);

    await expect(server.runJob('sync_funds')).rejects.toThrow(FilingsAccessError);
  });
});
