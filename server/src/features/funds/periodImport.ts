import type { TrackedFund } from '@keelson/core/api/funds';
import { applyAmendments, type ReportedHolding } from '@keelson/core/funds/reportedHoldings';

import type { Providers, Runtime } from '../../dependencies';
import {
  type FetchedFiling,
  type FilingReference,
  FilingsAccessError,
} from '../../providers/filings/filingsProvider';
import type { StoredReport } from './reportQueries';

/** A restatement that keeps less than this fraction of the positions may be a partial one. */
const MIN_EXPECTED_RESTATED_FRACTION = 0.5;

export type SyncEvent = {
  fund: TrackedFund;
  status: 'stored' | 'unchanged' | 'skipped' | 'failed';
  message: string;
};

export type ImportContext = Pick<Runtime, 'logger'> &
  Pick<Providers, 'filings'> & {
    fund: TrackedFund;
    reportProgress: (status: SyncEvent['status'], message: string) => void;
  };

export type PeriodHoldings = {
  source: Omit<StoredReport, 'total_value_usd' | 'position_count' | 'change_counts'>;
  holdings: ReportedHolding[];
};

type ReadFiling = FilingReference & FetchedFiling;

/**
 * Fetches and combines the filings of one period. Returns null when `storedReport` should stay:
 * nothing is new, or the filings that can be read would give an incomplete result.
 */
export async function importPeriod(
  references: FilingReference[],
  storedReport: StoredReport | undefined,
  context: ImportContext,
): Promise<PeriodHoldings | null> {
  const isStored = ({ accessionNumber }: FilingReference): boolean =>
    storedReport?.accession_numbers.includes(accessionNumber) ?? false;
  if (references.every(isStored)) return null;

  const filings = await fetchReadableFilings(references, context);
  const hasLostFiling = filings.filter(isStored).length < references.filter(isStored).length;
  if (hasLostFiling || filings.every(isStored)) return null;

  const fullReports = filings.filter((filing) => !filing.isAddition);
  const hasOnlyAmendments = references.every((reference) => reference.isAmendment);
  const baseFiling = fullReports.at(-1) ?? (hasOnlyAmendments ? filings[0] : undefined);
  if (!baseFiling) return null;

  logPartialRestatement(fullReports, context);
  return {
    source: {
      fund_id: context.fund.id,
      period: baseFiling.period,
      filed_on: baseFiling.filedOn,
      filing_url: baseFiling.url,
      accession_numbers: filings.map((filing) => filing.accessionNumber),
      is_complete: !baseFiling.isAddition,
      is_sample: context.filings.isSampleData,
    },
    holdings: applyAmendments(filings),
  };
}

async function fetchReadableFilings(
  references: FilingReference[],
  { filings, fund, reportProgress }: ImportContext,
): Promise<ReadFiling[]> {
  const readFilings: ReadFiling[] = [];
  for (const reference of references) {
    const label = `${reference.period} ${reference.accessionNumber}`;
    try {
      const filing = await filings.fetchHoldingsFiling(fund.cik, reference);
      if (filing) readFilings.push({ ...reference, ...filing });
      else reportProgress('skipped', `${label}: no information table`);
    } catch (error) {
      if (error instanceof FilingsAccessError) throw error;
      reportProgress('failed', `${label}: ${(error as Error).message}`);
    }
  }
  return readFilings;
}

function logPartialRestatement(fullReports: ReadFiling[], { logger }: ImportContext): void {
  const [replaced, restatement] = fullReports.slice(-2);
  if (!replaced || !restatement) return;
  const counts = { before: replaced.holdings.length, after: restatement.holdings.length };
  if (counts.after >= MIN_EXPECTED_RESTATED_FRACTION * counts.before) return;
  logger.warn(
    { ...counts, accessionNumber: restatement.accessionNumber },
    '13F restatement drops most positions',
  );
}
