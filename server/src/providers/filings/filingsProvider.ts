import type { HoldingsFiling } from '@keelson/core/funds/reportedHoldings';
import type { Fundamentals } from '@keelson/core/valuation/fundamentals';

/** A 13F holdings report or an amendment to one. */
export type FilingReference = {
  accessionNumber: string;
  period: string;
  filedOn: string;
  isAmendment: boolean;
};

export type FetchedFiling = HoldingsFiling & { url: string | null };

/** The provider refuses requests, so a caller with more to fetch should stop. */
export class FilingsAccessError extends Error {}

/** Each method returns null when the provider has no such data, and rejects on any other failure. */
export type FilingsProvider = {
  isSampleData: boolean;
  fetchFundamentals: (cik: string) => Promise<Fundamentals | null>;
  /** Those of the latest `periodCount` periods, however old: by period, then by acceptance time. */
  listHoldingsFilings: (cik: string, periodCount: number) => Promise<FilingReference[] | null>;
  fetchHoldingsFiling: (cik: string, reference: FilingReference) => Promise<FetchedFiling | null>;
};
