import type { FundPosition, TrackedFund } from '@keelson/core/api/funds';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { countChanges } from '@keelson/core/funds/positionChanges';
import { sumHoldingValues } from '@keelson/core/funds/reportedHoldings';
import { isEqual, uniq } from 'es-toolkit';

import type { Providers, Runtime } from '../../dependencies';
import { type FilingReference, FilingsAccessError } from '../../providers/filings/filingsProvider';
import type { MarketReader } from '../market/marketReader';
import {
  type ImportContext,
  importPeriod,
  type PeriodHoldings,
  type SyncEvent,
} from './periodImport';
import { buildPeriodPositions, hasSplitData, lookUpSecurities } from './positionBuilder';
import { listPositions, listReports, replaceReport } from './reportQueries';

export const IMPORTED_PERIOD_COUNT = 8;

export type SyncDependencies = Runtime &
  Pick<Providers, 'filings'> & {
    /** Without it, new positions have no symbol until a later sync. */
    market: MarketReader | null;
  };

type SyncContext = SyncDependencies & ImportContext;

type LoadedPeriod = PeriodHoldings & { storedPositions: FundPosition[]; hasNewFiling: boolean };

/**
 * Imports the new filings of `funds`, and updates the symbols and changes of stored ones. A failure
 * is reported to `onProgress` and stops nothing else; only a `FilingsAccessError` rejects.
 */
export async function syncFunds(
  funds: TrackedFund[],
  dependencies: SyncDependencies,
  onProgress: (event: SyncEvent) => void,
): Promise<void> {
  for (const fund of funds) {
    const reportProgress: ImportContext['reportProgress'] = (status, message) =>
      onProgress({ fund, status, message });
    try {
      await syncFund({ ...dependencies, fund, reportProgress });
    } catch (error) {
      if (error instanceof FilingsAccessError) throw error;
      reportProgress('failed', (error as Error).message);
    }
  }
}

async function syncFund(context: SyncContext): Promise<void> {
  const { fund, filings, market, reportProgress } = context;
  const references = await filings.listHoldingsFilings(fund.cik, IMPORTED_PERIOD_COUNT);
  if (!references?.length) return reportProgress('skipped', 'no 13F holdings reports');

  const periods = await loadPeriods(references, context);
  const cusips = uniq(
    periods.toReversed().flatMap(({ holdings }) => holdings.map(({ cusip }) => cusip)),
  );
  const knownPositions = periods.flatMap((period) => period.storedPositions);
  const lookup = await lookUpSecurities(cusips, knownPositions, market);

  const outdatedPeriods = periods
    .map((period) => ({ ...period, positions: buildPeriodPositions(period, periods, lookup) }))
    .filter(
      ({ hasNewFiling, positions, storedPositions }) =>
        hasNewFiling ||
        (hasSplitData(storedPositions, lookup) && !isEqual(positions, storedPositions)),
    );
  for (const period of outdatedPeriods) await storePeriod(period, period.positions, context);
  if (outdatedPeriods.length === 0) reportProgress('unchanged', 'nothing new to store');
}

/** Every period that is listed or stored, oldest first. */
async function loadPeriods(
  references: FilingReference[],
  context: SyncContext,
): Promise<LoadedPeriod[]> {
  const { system } = context.database;
  const storedReports = await listReports(system, [context.fund.id]);
  const periodEnds = uniq([...references, ...storedReports].map(({ period }) => period)).sort();

  const periods: LoadedPeriod[] = [];
  for (const periodEnd of periodEnds) {
    const storedReport = storedReports.find(({ period }) => period === periodEnd);
    const storedPositions = storedReport ? await listPositions(system, storedReport) : [];
    const periodReferences = references.filter(({ period }) => period === periodEnd);
    const imported = await importPeriod(periodReferences, storedReport, context);
    if (imported) {
      periods.push({ ...imported, storedPositions, hasNewFiling: true });
    } else if (storedReport) {
      const holdings = storedPositions.filter((position) => position.change !== 'sold');
      periods.push({ source: storedReport, holdings, storedPositions, hasNewFiling: false });
    }
  }
  return periods;
}

async function storePeriod(
  { source, holdings }: PeriodHoldings,
  positions: FundPosition[],
  { database, reportProgress }: SyncContext,
): Promise<void> {
  const hasChanges = positions.some((position) => position.change !== null);
  const report = {
    ...source,
    total_value_usd: sumHoldingValues(holdings),
    position_count: holdings.length,
    change_counts: hasChanges ? countChanges(positions) : null,
  };
  await database.runAsSystem((executor) => replaceReport(executor, report, positions));
  reportProgress('stored', `${source.period}: ${formatCountWithNoun(holdings.length, 'position')}`);
}
