import type { ReportedHolding } from '@keelson/core/funds/reportedHoldings';
import { upsertFund } from '@keelson/server/features/funds/fundQueries';
import { syncFunds } from '@keelson/server/features/funds/fundSync';

import { SAMPLE_INSTRUMENTS } from '../../dev/server/sample-market/sampleInstruments';
import type { TestServer } from './testServer';

export const BERKSHIRE_CIK = '1067983';
export const BAUPOST_CIK = '1061768';

const SHARE_PRICE = 100;

let importedFundCount = 0;

/** Holdings of sample stocks, each share at $100. */
export function createReportedHoldings(sharesBySymbol: Record<string, number>): ReportedHolding[] {
  return Object.entries(sharesBySymbol).map(([symbol, shares]) => {
    const { profile, cusip } = SAMPLE_INSTRUMENTS.get(symbol);
    return { issuer: profile.name.toUpperCase(), cusip, shares, value_usd: shares * SHARE_PRICE };
  });
}

/** Holdings whose CUSIPs have no symbol, from the largest, "ISSUER 1", down. */
export function createUnmappedHoldings(holdingCount: number): ReportedHolding[] {
  return Array.from({ length: holdingCount }, (_, index) => ({
    issuer: `ISSUER ${index + 1}`,
    cusip: `X${String(index).padStart(8, '0')}`,
    shares: holdingCount - index,
    value_usd: (holdingCount - index) * SHARE_PRICE,
  }));
}

/** Tracks a new fund and imports one filing per key of `holdingsByPeriod`, oldest first. */
export async function importTestFund(
  server: TestServer,
  holdingsByPeriod: Record<string, ReportedHolding[]>,
  { name = 'Example Capital', manager = 'Ada Example', market = server.services.market } = {},
) {
  importedFundCount += 1;
  const fund = await upsertFund(server.database.system, {
    cik: String(importedFundCount),
    name,
    manager,
  });
  server.filings.setFundHoldings(fund.cik, holdingsByPeriod);
  await syncFunds([fund], { ...server.dependencies, market }, ({ status, message }) => {
    if (status === 'failed') throw new Error(message);
  });
  return fund;
}
