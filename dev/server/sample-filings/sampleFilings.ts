import { getPreviousQuarterEnd } from '@keelson/core/funds/quarters';
import { addDays } from '@keelson/core/math/calendarDate';
import { getNewYorkDate } from '@keelson/server/calendar/newYorkTime';
import type { Clock } from '@keelson/server/clock';
import { getFilerPageUrl } from '@keelson/server/providers/filings/edgarAdapter';
import type {
  FilingReference,
  FilingsProvider,
} from '@keelson/server/providers/filings/filingsProvider';

import { FUND_PORTFOLIOS } from './fundPortfolios';
import { buildSampleFundamentals } from './sampleFundamentals';
import { buildSampleHoldings } from './sampleHoldings';

const SAMPLE_PERIOD_COUNT = 4;
const FILING_DELAY_DAYS = 44;

/** Generates filings that match the sample market, from the clock's date alone. */
export function createSampleFilings(clock: Clock): FilingsProvider {
  return {
    isSampleData: true,
    fetchFundamentals: async (cik) => buildSampleFundamentals(cik, getNewYorkDate(clock.now())),
    listHoldingsFilings: async (cik, periodCount) =>
      FUND_PORTFOLIOS[cik] ? listReferences(getNewYorkDate(clock.now())).slice(-periodCount) : null,
    async fetchHoldingsFiling(cik, { period }) {
      const portfolio = FUND_PORTFOLIOS[cik];
      if (!portfolio) return null;
      return {
        isAddition: false,
        url: getFilerPageUrl(cik),
        holdings: buildSampleHoldings(cik, portfolio, period),
      };
    },
  };
}

function listReferences(today: string): FilingReference[] {
  const references: FilingReference[] = [];
  while (references.length < SAMPLE_PERIOD_COUNT) {
    const period = getPreviousQuarterEnd(
      references[0]?.period ?? addDays(today, -FILING_DELAY_DAYS),
    );
    const filedOn = addDays(period, FILING_DELAY_DAYS);
    references.unshift({
      accessionNumber: `sample-${period}`,
      period,
      filedOn,
      isAmendment: false,
    });
  }
  return references;
}
