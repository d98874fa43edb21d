import { sumBy } from 'es-toolkit';

import type { Runtime } from '../../dependencies';
import { parseCompanyFacts } from './companyFacts';
import { createDocumentFetcher, type EdgarClientConfig } from './edgarClient';
import { createEdgarRateLimiter } from './edgarRateLimiter';
import type { FilingsProvider } from './filingsProvider';
import {
  convertToHoldings,
  COVER_PAGE_FILE_NAME,
  type CoverPage,
  parseCoverPage,
  parseInformationTable,
  parseTableFileNames,
  type TableRow,
} from './form13f';
import {
  countOriginalPeriods,
  parseFilerName,
  parseOlderSubmissions,
  parseSubmissions,
  selectLatestPeriods,
} from './submissions';

/** Links for users always point here, whichever address the server reads from. */
export const SEC_WEBSITE_URL = 'https://www.sec.gov';

export type EdgarConfig = EdgarClientConfig & {
  dataUrl: string;
  wwwUrl: string;
  requestIntervalMs: number;
  /** From the CIK of a new holding company to the CIK that has its annual reports. */
  cikOverrides: ReadonlyMap<number, number>;
};

export type EdgarAdapter = FilingsProvider & {
  /** Null when no filer has this `cik`. */
  fetchFilerName: (cik: string) => Promise<string | null>;
};

export function createEdgarAdapter(config: EdgarConfig, runtime: Runtime): EdgarAdapter {
  const rateLimiter = createEdgarRateLimiter(config.requestIntervalMs, runtime);
  const fetchDocument = createDocumentFetcher(config, rateLimiter);
  const getSubmissionsUrl = (cik: string): string =>
    `${config.dataUrl}/submissions/CIK${padCik(cik)}.json`;

  /** Null when the filing has no information table, or when one of its files is missing. */
  async function fetchTableRows(directoryUrl: string): Promise<TableRow[] | null> {
    const fileNames = await fetchDocument(`${directoryUrl}/index.json`, parseTableFileNames);
    if (!fileNames?.length) return null;
    const tables: TableRow[][] = [];
    for (const fileName of fileNames) {
      const url = `${directoryUrl}/${encodeURIComponent(fileName)}`;
      const table = await fetchDocument(url, parseInformationTable);
      if (!table) return null;
      tables.push(table);
    }
    const rows = tables.flat();
    if (rows.length === 0) throw new Error(`no XML file in ${directoryUrl} is an informationTable`);
    return rows;
  }

  /** Cover pages often have wrong totals, so the rows prevail. */
  function logCoverPageMismatch(url: string, coverPage: CoverPage, rows: TableRow[]): void {
    const table = { rowCount: rows.length, valueTotal: sumBy(rows, (row) => row.value) };
    if (coverPage.rowCount === table.rowCount && coverPage.valueTotal === table.valueTotal) return;
    runtime.logger.warn({ url, coverPage, table }, '13F cover page totals differ from the table');
  }

  return {
    isSampleData: false,

    async fetchFundamentals(cik) {
      const paddedCik = padCik(config.cikOverrides.get(Number(cik)) ?? cik);
      const url = `${config.dataUrl}/api/xbrl/companyfacts/CIK${paddedCik}.json`;
      const facts = await fetchDocument(url, parseCompanyFacts);
      return facts && { ...facts, filings_url: getFilerPageUrl(paddedCik) };
    },

    fetchFilerName: (cik) => fetchDocument(getSubmissionsUrl(cik), parseFilerName),

    async listHoldingsFilings(cik, periodCount) {
      const submissions = await fetchDocument(getSubmissionsUrl(cik), parseSubmissions);
      if (!submissions) return null;
      const { rows, olderPageNames } = submissions;
      for (const pageName of olderPageNames) {
        if (countOriginalPeriods(rows) >= periodCount) break;
        const pageUrl = `${config.dataUrl}/submissions/${encodeURIComponent(pageName)}`;
        rows.push(...((await fetchDocument(pageUrl, parseOlderSubmissions)) ?? []));
      }
      return selectLatestPeriods(rows, periodCount);
    },

    async fetchHoldingsFiling(cik, { accessionNumber, filedOn }) {
      // The path takes the filer's CIK: the accession number often starts with an agent's.
      const path = `/Archives/edgar/data/${Number(cik)}/${accessionNumber.replaceAll('-', '')}`;
      const rows = await fetchTableRows(`${config.wwwUrl}${path}`);
      if (!rows) return null;
      const coverPageUrl = `${config.wwwUrl}${path}/${COVER_PAGE_FILE_NAME}`;
      const coverPage = await fetchDocument(coverPageUrl, parseCoverPage);
      if (!coverPage) return null;

      const url = `${SEC_WEBSITE_URL}${path}/${accessionNumber}-index.html`;
      logCoverPageMismatch(url, coverPage, rows);
      return { isAddition: coverPage.isAddition, holdings: convertToHoldings(rows, filedOn), url };
    },
  };
}

export function getFilerPageUrl(cik: string): string {
  return `${SEC_WEBSITE_URL}/edgar/browse/?CIK=${cik}`;
}

function padCik(cik: string | number): string {
  return String(cik).padStart(10, '0');
}
