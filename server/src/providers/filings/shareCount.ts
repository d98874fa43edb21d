import { Decimal } from '@keelson/core/math/decimal';
import type { ShareCount } from '@keelson/core/valuation/fundamentals';
import { sortBy, sum, uniq } from 'es-toolkit';

import { type Fact, type FactReader, isFromPeriodicReport } from './xbrlFacts';

const COVER_PAGE_TAG = 'dei:EntityCommonStockSharesOutstanding';
const BALANCE_SHEET_TAG = 'us-gaap:CommonStockSharesOutstanding';
const WEIGHTED_AVERAGE_TAG = 'us-gaap:WeightedAverageNumberOfDilutedSharesOutstanding';

/** A count below this fraction of the weighted average is a placeholder or a single class. */
const MIN_FRACTION_OF_WEIGHTED_AVERAGE = 0.5;

/** Returns the most direct plausible count that is dated on or after `fiscalYearEnd`. */
export function selectShareCount(readFacts: FactReader, fiscalYearEnd: string): ShareCount | null {
  const readCurrentFacts = (tag: string): Fact[] =>
    sortBy(
      readFacts(tag).filter(
        (fact) => isFromPeriodicReport(fact) && fact.val > 0 && fact.end >= fiscalYearEnd,
      ),
      ['end', 'filed', 'start'],
    );
  const weightedAverage = readStatementCount(readCurrentFacts(WEIGHTED_AVERAGE_TAG));
  const minimumShares = MIN_FRACTION_OF_WEIGHTED_AVERAGE * Number(weightedAverage?.shares ?? 0);
  const candidates = [
    readCoverPageCount(readCurrentFacts(COVER_PAGE_TAG)),
    readStatementCount(readCurrentFacts(BALANCE_SHEET_TAG)),
    weightedAverage,
  ];
  return candidates.find((count) => count && Number(count.shares) >= minimumShares) ?? null;
}

/** Different counts on one cover page are different classes. */
function readCoverPageCount(facts: Fact[]): ShareCount | null {
  const latest = facts.at(-1);
  if (!latest) return null;
  const classFacts = facts.filter((fact) => fact.accn === latest.accn && fact.end === latest.end);
  const shares = new Decimal(sum(uniq(classFacts.map((fact) => fact.val)))).toFixed();
  return { shares, as_of: latest.end, split_adjusted_through: latest.end };
}

/** Statements are restated for any split up to the day they are issued. */
function readStatementCount(facts: Fact[]): ShareCount | null {
  const latest = facts.at(-1);
  if (!latest) return null;
  const shares = new Decimal(latest.val).toFixed();
  return { shares, as_of: latest.end, split_adjusted_through: latest.filed };
}
