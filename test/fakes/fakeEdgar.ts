import { addDays } from '@keelson/core/math/calendarDate';
import { readEdgarConfig } from '@keelson/server/providers/filings/configure';
import { sumBy } from 'es-toolkit';

import { startLocalHttpServer } from '../support/localHttpServer';
import {
  buildCoverPage,
  buildDirectoryIndex,
  buildInformationTable,
  type TableRowFixture,
} from './edgarDocuments';

const NOT_FOUND_REPLY = { status: 404, body: '<Error><Code>NoSuchKey</Code></Error>' };
const FILING_AGENT_CIK = '0000950123';

type FilingFixture = {
  period: string;
  rows?: TableRowFixture[];
  amendmentType?: 'RESTATEMENT' | 'NEW HOLDINGS';
  form?: string;
  filedOn?: string;
  acceptedAt?: string;
};

export type FakeEdgar = Awaited<ReturnType<typeof startFakeEdgar>>;

/** The parallel arrays of a submissions reply, newest first. */
export function buildFilingColumns(filings: (FilingFixture & { accessionNumber: string })[]) {
  const rows: Record<string, string>[] = filings
    .toReversed()
    .map(({ period, filedOn = addDays(period, 45), ...filing }) => ({
      accessionNumber: filing.accessionNumber,
      form: filing.form ?? (filing.amendmentType ? '13F-HR/A' : '13F-HR'),
      filingDate: filedOn,
      reportDate: period,
      acceptanceDateTime: filing.acceptedAt ?? `${filedOn}T20:00:00.000Z`,
      primaryDocument: 'xslForm13F_X02/primary_doc.xml',
    }));
  return Object.fromEntries(
    Object.keys(rows[0] ?? {}).map((key) => [key, rows.map((row) => row[key])]),
  );
}

/** A loopback server with EDGAR's paths. It answers 404 for every document that was not set. */
export async function startFakeEdgar() {
  const replies = new Map<string, { status: number; body: string | Buffer }>();
  const filingsByCik = new Map();
  const server = await startLocalHttpServer(({ url }, response) => {
    const { status, body } = replies.get(url.pathname) ?? NOT_FOUND_REPLY;
    response.writeHead(status).end(body);
  });
  const environment = {
    EDGAR_USER_AGENT: 'Keelson tests ops@keelson.example',
    EDGAR_DATA_URL: server.url,
    EDGAR_WWW_URL: server.url,
  };

  function setDocument(path: string, body: string | Buffer, status = 200) {
    replies.set(path, { status, body });
  }

  /** Lists a 13F in the filer's submissions and serves its three documents. */
  function addFiling(cik: string, fixture: FilingFixture) {
    const filings = filingsByCik.get(cik) ?? [];
    const accessionNumber = `${FILING_AGENT_CIK}-26-${String(filings.length + 1).padStart(6, '0')}`;
    filingsByCik.set(cik, [...filings, { ...fixture, accessionNumber }]);
    const recent = buildFilingColumns(filingsByCik.get(cik));
    setDocument(
      `/submissions/CIK${cik.padStart(10, '0')}.json`,
      JSON.stringify({ name: 'EXAMPLE CAPITAL', filings: { recent, files: [] } }),
    );

    const { rows = [], amendmentType } = fixture;
    const directory = `/Archives/edgar/data/${cik}/${accessionNumber.replaceAll('-', '')}`;
    const tablePath = `${directory}/53405.xml`;
    const coverPagePath = `${directory}/primary_doc.xml`;
    const valueTotal = sumBy(rows, (row) => Number(row.value));
    setDocument(
      `${directory}/index.json`,
      buildDirectoryIndex(['index.html', '53405.xml', 'primary_doc.xml']),
    );
    setDocument(tablePath, buildInformationTable(rows));
    setDocument(coverPagePath, buildCoverPage(rows.length, valueTotal, amendmentType));
    return { accessionNumber, directory, tablePath, coverPagePath };
  }

  return {
    ...server,
    environment,
    config: { ...readEdgarConfig(environment), requestIntervalMs: 1 },
    setDocument,
    addFiling,
    setCompanyFacts: (cik: string, body: string | Buffer, status?: number) =>
      setDocument(`/api/xbrl/companyfacts/CIK${cik.padStart(10, '0')}.json`, body, status),
    resetDocuments() {
      replies.clear();
      filingsByCik.clear();
      server.requests.length = 0;
    },
  };
}
