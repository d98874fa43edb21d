import type {
  FilingCoverage,
  FundSummary,
  SymbolActivity,
  TrackedFund,
} from '@keelson/core/api/funds';
import { getPreviousQuarterEnd } from '@keelson/core/funds/quarters';
import { groupBy, orderBy, uniqBy } from 'es-toolkit';

import type { Executor } from '../../database/database';
import { listActiveFunds } from './fundQueries';
import {
  listReports,
  listSymbolActivity,
  listTopPositions,
  type StoredReport,
} from './reportQueries';

export const TOP_POSITION_COUNT = 5;

/** What every read needs to know about the active funds. It changes only with an import. */
export type FundDirectory = {
  funds: TrackedFund[];
  /** Largest first. */
  summaries: FundSummary[];
  /** Newest first. */
  reportsByFundId: Record<string, StoredReport[]>;
  /** The latest report of each fund that still files. */
  currentReports: StoredReport[];
  coverage: FilingCoverage;
  activityBySymbol: Map<string, SymbolActivity>;
};

export async function loadFundDirectory(executor: Executor): Promise<FundDirectory> {
  const funds = await listActiveFunds(executor);
  const reports = await listReports(
    executor,
    funds.map((fund) => fund.id),
  );
  const latestReports = uniqBy(reports, (report) => report.fund_id);
  const period = reports[0]?.period ?? null;
  // Funds file over 45 days, so one that is a quarter behind is still current.
  const currentReports = latestReports.filter(
    (report) => period !== null && report.period >= getPreviousQuarterEnd(period),
  );
  const [topPositions, activity] = await Promise.all([
    listTopPositions(executor, latestReports, TOP_POSITION_COUNT),
    listSymbolActivity(executor, currentReports),
  ]);

  const summaries = funds.map((fund) => {
    const report = latestReports.find(({ fund_id }) => fund_id === fund.id) ?? null;
    const rows = topPositions.filter(({ fund_id }) => fund_id === fund.id);
    const top_positions = rows.map((row) => row.position);
    return { ...fund, report, top_positions, is_sample: report?.is_sample ?? false };
  });
  return {
    funds,
    summaries: orderBy(summaries, [(summary) => summary.report?.total_value_usd ?? 0], ['desc']),
    reportsByFundId: groupBy(reports, (report) => report.fund_id),
    currentReports,
    coverage: {
      period,
      fund_count: currentReports.length,
      is_sample: currentReports.some((report) => report.is_sample),
    },
    activityBySymbol: new Map(activity.map((entry) => [entry.symbol, entry])),
  };
}
