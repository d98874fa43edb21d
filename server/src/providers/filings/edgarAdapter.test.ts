import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  buildCoverPage,
  buildDirectoryIndex,
  buildInformationTable,
} from '../../../../test/fakes/edgarDocuments';
import { buildFilingColumns, startFakeEdgar } from '../../../../test/fakes/fakeEdgar';
import { startLocalHttpServer } from '../../../../test/support/localHttpServer';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { readEdgarConfig } from './configure';
import { createEdgarAdapter } from './edgarAdapter';
import { THROTTLE_PAUSE_MS } from './edgarRateLimiter';
import { FilingsAccessError } from './filingsProvider';

const CIK = '42';
const ROW = { cusip: '037833100', value: 5000, shares: 100 };

const server = await setUpTestServer();
const edgar = await startFakeEdgar();
afterAll(edgar.stop);

/** Adapters share nothing but the database, as in separate processes. */
const createAdapter = (overrides = {}) =>
  createEdgarAdapter({ ...edgar.config, ...overrides }, server);
const listRequestedPaths = () => edgar.requests.map(({ url }) => url.pathname);

beforeEach(async () => {
  edgar.resetDocuments();
  await server.queryRows('delete from edgar_rate_limit');
});

describe('access', () => {
  test('a request declares the configured User-Agent', async () => {
    await createAdapter().fetchFundamentals(CIK);

    expect(edgar.requests[0].headers['user-agent']).toBe(edgar.environment.EDGAR_USER_AGENT);
  });

  test('a User-Agent without a contact address is a configuration error', () => {
    expect(() => readEdgarConfig({ EDGAR_USER_AGENT: 'Mozilla/5.0' })).toThrow(
      'EDGAR_USER_AGENT is invalid',
    );
  });

  test('a 404 with an XML body means no data', async () => {
    expect(await createAdapter().fetchFundamentals(CIK)).toBeNull();
  });

  test('a server error rejects', async () => {
    edgar.setCompanyFacts(CIK, 'Service Unavailable', 503);

    await expect(createAdapter().fetchFundamentals(CIK)).rejects.toThrow('returned 503');
  });

  test.each(['{"facts": {"us-gaap"', '{"cik": 42}', '<html></html>'])(
    'the body %s is reported as malformed',
    async (body) => {
      edgar.setCompanyFacts(CIK, body);

      await expect(createAdapter().fetchFundamentals(CIK)).rejects.toThrow(
        'CIK0000000042.json returned a malformed document',
      );
    },
  );

  test('a request that is never answered times out', async () => {
    const silentServer = await startLocalHttpServer(() => {});
    onTestFinished(silentServer.stop);
    const adapter = createAdapter({ dataUrl: silentServer.url, requestTimeoutMs: 20 });

    await expect(adapter.fetchFundamentals(CIK)).rejects.toThrow('timeout');
  });

  test('processes reserve consecutive send times', async () => {
    const [{ startTime }] = await server.queryRows('select clock_timestamp() as "startTime"');

    await Promise.all(
      [1, 2, 3].map(() => createAdapter({ requestIntervalMs: 200 }).fetchFundamentals(CIK)),
    );

    const [{ endTime }] = await server.queryRows('select clock_timestamp() as "endTime"');
    // Two intervals, less the rounding of timers. A slow machine only makes the difference larger.
    expect(endTime - startTime).toBeGreaterThan(390);
  });

  test('a request is refused while the queue is full', async () => {
    await server.queryRows(
      `insert into edgar_rate_limit (next_request_at) values (now() + interval '1 hour')`,
    );

    await expect(createAdapter().fetchFundamentals(CIK)).rejects.toThrow('already queued');
  });

  test.each([403, 429])('status %d pauses the requests of every process', async (status) => {
    edgar.setCompanyFacts(CIK, '<title>SEC.gov | Request Rate Threshold Exceeded</title>', status);
    await expect(createAdapter().fetchFundamentals(CIK)).rejects.toThrow(FilingsAccessError);

    await expect(createAdapter().listHoldingsFilings(CIK, 8)).rejects.toThrow('paused until');
    expect(edgar.requests).toHaveLength(1);
  });

  test('requests resume ten minutes after a throttle reply', async () => {
    edgar.setCompanyFacts(CIK, '', 429);
    await expect(createAdapter().fetchFundamentals(CIK)).rejects.toThrow(FilingsAccessError);

    server.clock.advanceTime(THROTTLE_PAUSE_MS);

    expect(await createAdapter().listHoldingsFilings(CIK, 8)).toBeNull();
  });

  test('a rejected User-Agent names the setting', async () => {
    edgar.setCompanyFacts(CIK, 'Your Request Originates from an Undeclared Automated Tool', 403);

    await expect(createAdapter().fetchFundamentals(CIK)).rejects.toThrow('EDGAR_USER_AGENT');
  });

  test('a CIK override reads the facts of the former CIK', async () => {
    const { cikOverrides } = readEdgarConfig({ ...edgar.environment, EDGAR_CIK_OVERRIDES: '42:7' });

    await createAdapter({ cikOverrides }).fetchFundamentals('0000000042');

    expect(listRequestedPaths()).toEqual(['/api/xbrl/companyfacts/CIK0000000007.json']);
  });
});

describe('submissions', () => {
  const listFilings = (periodCount = 8) => createAdapter().listHoldingsFilings(CIK, periodCount);

  test('a late amendment to an old period is not the latest period', async () => {
    edgar.addFiling(CIK, { period: '2026-03-31' });
    edgar.addFiling(CIK, { period: '2026-06-30' });
    edgar.addFiling(CIK, {
      period: '2026-03-31',
      filedOn: '2026-09-01',
      amendmentType: 'NEW HOLDINGS',
    });

    expect(await listFilings(1)).toMatchObject([{ period: '2026-06-30' }]);
  });

  test('filings of one day are ordered by acceptance time', async () => {
    const later = edgar.addFiling(CIK, {
      period: '2026-03-31',
      acceptedAt: '2026-05-15T21:00:00.000Z',
    });
    edgar.addFiling(CIK, { period: '2026-03-31', acceptedAt: '2026-05-15T14:00:00.000Z' });

    expect((await listFilings()).at(-1).accessionNumber).toBe(later.accessionNumber);
  });

  test('filings without acceptance times are ordered by filing date', async () => {
    const { acceptanceDateTime, ...recent } = buildFilingColumns([
      { accessionNumber: '2', period: '2026-03-31', filedOn: '2026-05-15' },
      { accessionNumber: '1', period: '2026-03-31', filedOn: '2026-05-18' },
    ]);
    const path = `/submissions/CIK${CIK.padStart(10, '0')}.json`;
    edgar.setDocument(path, JSON.stringify({ filings: { recent } }));

    expect(await listFilings()).toMatchObject([{ accessionNumber: '2' }, { accessionNumber: '1' }]);
  });

  test.each([
    ['a notice', { period: '2026-03-31', form: '13F-NT' }],
    ['a text filing from before mid-2013', { period: '2012-12-31' }],
  ])('%s is not listed', async (_name, fixture) => {
    edgar.addFiling(CIK, fixture);

    expect(await listFilings()).toEqual([]);
  });

  test.each([
    [1, 1],
    [2, 2],
  ])('asking for %d periods reads %d submissions pages', async (periodCount, pageCount) => {
    const recent = buildFilingColumns([{ accessionNumber: '2', period: '2026-06-30' }]);
    const older = buildFilingColumns([{ accessionNumber: '1', period: '2019-03-31' }]);
    const filings = { recent, files: [{ name: 'older.json' }] };
    edgar.setDocument(
      '/submissions/CIK0000000042.json',
      JSON.stringify({ name: 'EXAMPLE', filings }),
    );
    edgar.setDocument('/submissions/older.json', JSON.stringify(older));

    expect(await listFilings(periodCount)).toHaveLength(periodCount);
    expect(edgar.requests).toHaveLength(pageCount);
  });
});

describe('a holdings filing', () => {
  async function fetchOnlyFiling() {
    const adapter = createAdapter();
    const filings = await adapter.listHoldingsFilings(CIK, 8);
    return adapter.fetchHoldingsFiling(CIK, filings[0]);
  }

  function setExtraFiles(directory, bodiesByName) {
    edgar.setDocument(
      `${directory}/index.json`,
      buildDirectoryIndex(['primary_doc.xml', ...Object.keys(bodiesByName)]),
    );
    for (const [name, body] of Object.entries(bodiesByName))
      edgar.setDocument(`${directory}/${name}`, body);
  }

  test("it links to the SEC under the filer's CIK and not the agent's", async () => {
    edgar.addFiling(CIK, { period: '2026-03-31', rows: [ROW] });

    expect((await fetchOnlyFiling()).url).toBe(
      'https://www.sec.gov/Archives/edgar/data/42/000095012326000001/0000950123-26-000001-index.html',
    );
  });

  test('its tables are found by root element and concatenated', async () => {
    const { directory } = edgar.addFiling(CIK, { period: '2026-03-31' });
    const table = buildInformationTable([ROW]);
    setExtraFiles(directory, { 'a.xml': table, 'exhibit.xml': '<exhibit/>', 'B.XML': table });

    expect((await fetchOnlyFiling()).holdings).toMatchObject([{ shares: 200 }]);
  });

  test('it is no data when only the cover page is listed', async () => {
    setExtraFiles(edgar.addFiling(CIK, { period: '2026-03-31' }).directory, {});

    expect(await fetchOnlyFiling()).toBeNull();
  });

  test('it is rejected when its table is an error page', async () => {
    edgar.setDocument(
      edgar.addFiling(CIK, { period: '2026-03-31' }).tablePath,
      '<html>Maintenance</html>',
    );

    await expect(fetchOnlyFiling()).rejects.toThrow('informationTable');
  });

  test('a wrong cover page total is logged and the rows prevail', async () => {
    const { coverPagePath } = edgar.addFiling(CIK, { period: '2026-03-31', rows: [ROW] });
    edgar.setDocument(coverPagePath, buildCoverPage(1, 50_000));

    expect((await fetchOnlyFiling()).holdings).toMatchObject([{ value_usd: 5000 }]);
    expect(server.logLines.at(-1)).toContain('"valueTotal":50000');
  });
});
