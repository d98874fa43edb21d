import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { estimateIntrinsicValue } from '@keelson/core/valuation/intrinsicValue';
import { upsertFund } from '@keelson/server/features/funds/fundQueries';
import { syncFunds } from '@keelson/server/features/funds/fundSync';
import { listPositions, listReports } from '@keelson/server/features/funds/reportQueries';
import { createEdgarAdapter } from '@keelson/server/providers/filings/edgarAdapter';
import { groupBy, mapValues, omit } from 'es-toolkit';

import { type FakeEdgar, startFakeEdgar } from '../fakes/fakeEdgar';
import { startTestServer, type TestServer } from '../support/testServer';
import type { Score } from './score';

/** Expected values per share have four decimals. */
const TOLERANCE = 1e-4;
const COMMON_STOCK = { type: 'stock', is_depositary_receipt: false, is_preferred: false } as const;

type EvalContext = { directory: string; server: TestServer; edgar: FakeEdgar; filings: object };

/** Serves each recorded document to the real adapter, and imports each 13F into PostgreSQL. */
export async function evaluateEdgar(dataDirectory: string): Promise<Score[]> {
  const directory = path.join(dataDirectory, 'edgar');
  const expected = JSON.parse(await readFile(path.join(directory, 'expected.json'), 'utf8'));
  const edgar = await startFakeEdgar();
  const server = await startTestServer({
    createProviders: (runtime) => ({ filings: createEdgarAdapter(edgar.config, runtime) }),
  });
  const context = { directory, server, edgar, filings: expected.filings_13f };

  async function scoreCases(name: string, cases: object, checkCase): Promise<Score> {
    const failures = [];
    for (const [caseName, expectedCase] of Object.entries(cases)) {
      const differences = await checkCase(context, expectedCase, caseName).catch((error) => [
        error.message,
      ]);
      if (differences.length > 0) failures.push(`${caseName}: ${differences.join('; ')}`);
    }
    return { name, caseCount: Object.keys(cases).length, failures, requiredRatio: 1 };
  }

  try {
    return [
      await scoreCases('fundamentals and valuation', expected.companyfacts, checkCompany),
      await scoreCases('13F filings', expected.filings_13f, checkFiling),
      await scoreCases('13F amendments', expected.amended_periods, checkAmendment),
      await scoreCases('13F quarterly changes', expected.quarter_pairs, checkQuarterPair),
    ];
  } finally {
    await server.stop();
    await edgar.stop();
  }
}

async function checkCompany({ directory, server, edgar }: EvalContext, company, fileName: string) {
  const cik = String(company.cik);
  edgar.setCompanyFacts(cik, await readDocument(directory, fileName));
  const fundamentals = await server.dependencies.filings.fetchFundamentals(cik);
  const estimate = estimateIntrinsicValue({ ...COMMON_STOCK, cik }, fundamentals, []);

  const { valuation, shares_outstanding } = company;
  const expectedValue =
    valuation.intrinsic_value_per_share ?? valuation.value_with_zero_growth ?? null;
  return listDifferences(
    { ...fundamentals, ...estimate },
    {
      currency: company.currency,
      // A null `fiscal_year` marks a year that no filing labels.
      financials: company.fiscal_years.map((year) =>
        omit(year, ['tags', 'accession_numbers', ...(year.fiscal_year ? [] : ['fiscal_year'])]),
      ),
      share_count: shares_outstanding && {
        shares: shares_outstanding.value,
        as_of: shares_outstanding.as_of,
      },
      intrinsic_value: expectedValue,
      inputs: expectedValue && { growth_rate: valuation.growth_rate ?? 0 },
      reason: expectedValue ? null : valuation.reason,
    },
  );
}

async function checkFiling(context: EvalContext, filing, filingName: string) {
  const report = await importFilings(context, [filingName]);
  return listDifferences(report, filing.information_table_file && selectReportFigures(filing));
}

async function checkAmendment(context: EvalContext, period) {
  const report = await importFilings(context, [period.original, period.amendment]);
  return listDifferences(report, selectReportFigures(period));
}

async function checkQuarterPair(context: EvalContext, pair) {
  const report = await importFilings(context, [pair.previous, pair.current]);
  return listDifferences(report, { change_counts: pair.counts, cusips: pair.cusips });
}

function selectReportFigures({ position_count, total_value_usd, top_5 }) {
  return { position_count, total_value_usd, top_5 };
}

/** Syncs a fund that has only these filings, and returns its latest stored report. */
async function importFilings(
  { directory, server, edgar, filings }: EvalContext,
  filingNames: string[],
) {
  const { system } = server.database;
  const cik = String(filings[filingNames[0]].cik);
  edgar.resetDocuments();
  await server.queryRows('delete from funds');
  for (const name of filingNames) {
    const { period, form, filing_date, signature_date, information_table_file } = filings[name];
    const paths = edgar.addFiling(cik, { period, form, filedOn: filing_date ?? signature_date });
    edgar.setDocument(
      paths.coverPagePath,
      await readDocument(directory, `${name}/primary_doc.xml`),
    );
    if (information_table_file) {
      edgar.setDocument(
        paths.tablePath,
        await readDocument(directory, `${name}/${information_table_file}`),
      );
    }
  }

  const fund = await upsertFund(system, { cik, name: 'Evaluated fund' });
  const events = [];
  await syncFunds([fund], { ...server.dependencies, market: null }, (event) => events.push(event));
  const failure = events.find((event) => event.status === 'failed');
  if (failure) throw new Error(failure.message);

  const [report] = await listReports(system, [fund.id]);
  if (!report) return null;
  const positions = await listPositions(system, report);
  const cusips = mapValues(
    groupBy(positions, (position) => position.change),
    (group) => group.map((position) => position.cusip).sort(),
  );
  return { ...report, top_5: positions.slice(0, 5), cusips };
}

async function readDocument(directory: string, fileName: string): Promise<Buffer> {
  const content = await readFile(path.join(directory, fileName));
  return fileName.endsWith('.gz') ? gunzipSync(content) : content;
}

/** Compares only the fields that `expected` has. */
function listDifferences(actual, expected, fieldPath = 'result'): string[] {
  if (actual && expected && typeof expected === 'object') {
    const keys = [...Object.keys(expected), ...(Array.isArray(expected) ? ['length'] : [])];
    return keys.flatMap((key) =>
      listDifferences(actual[key], expected[key], `${fieldPath}.${key}`),
    );
  }
  const isCloseNumber =
    typeof expected === 'number' &&
    actual !== null &&
    Math.abs(Number(actual) - expected) <= TOLERANCE;
  if (actual === expected || isCloseNumber) return [];
  return [`${fieldPath} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}
