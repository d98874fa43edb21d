import type { ReportedHolding } from '@keelson/core/funds/reportedHoldings';
import { addDays } from '@keelson/core/math/calendarDate';
import { addFreeCashFlow, type Fundamentals } from '@keelson/core/valuation/fundamentals';
import type { Clock } from '@keelson/server/clock';
import type { FilingsProvider } from '@keelson/server/providers/filings/filingsProvider';

import { createSampleFilings } from '../../dev/server/sample-filings/sampleFilings';
import { SAMPLE_INSTRUMENTS } from '../../dev/server/sample-market/sampleInstruments';

const LATEST_FISCAL_YEAR = 2025;
const SHARE_COUNT_DATE = '2026-10-20';

/** The sample filings, with overrides and outages. */
export function createControllableFilings(clock: Clock) {
  const sample = createSampleFilings(clock);
  const fundamentalsByCik = new Map<string, Fundamentals>();
  const holdingsByCik = new Map<string, Record<string, ReportedHolding[]>>();
  let isFailing = false;
  let callCount = 0;

  function recordCall() {
    callCount += 1;
    if (isFailing) throw new Error('simulated filings outage');
  }

  const provider: FilingsProvider = {
    isSampleData: true,
    async fetchFundamentals(cik) {
      recordCall();
      return fundamentalsByCik.get(cik) ?? sample.fetchFundamentals(cik);
    },
    async listHoldingsFilings(cik, periodCount) {
      recordCall();
      const holdingsByPeriod = holdingsByCik.get(cik);
      if (!holdingsByPeriod) return sample.listHoldingsFilings(cik, periodCount);
      return Object.keys(holdingsByPeriod).map((period) => ({
        accessionNumber: `override-${period}`,
        period,
        filedOn: addDays(period, 45),
        isAmendment: false,
      }));
    },
    async fetchHoldingsFiling(cik, reference) {
      recordCall();
      const holdings = holdingsByCik.get(cik)?.[reference.period];
      if (!holdings) return sample.fetchHoldingsFiling(cik, reference);
      return { isAddition: false, holdings, url: `https://filings.example/${reference.period}` };
    },
  };

  return {
    ...provider,
    /** Gives a sample stock these free cash flows, oldest first and ending in 2025. */
    setFreeCashFlows(symbol: string, cashFlows: number[], shareCount = 10) {
      const financials = cashFlows.map((cashFlow, index) => {
        const fiscal_year = LATEST_FISCAL_YEAR + 1 - cashFlows.length + index;
        const figures = {
          revenue: '1000',
          net_income: '80',
          op_cash_flow: String(cashFlow),
          capex: '0',
        };
        return addFreeCashFlow({ ...figures, fiscal_year, period_end: `${fiscal_year}-12-31` });
      });
      const cik = SAMPLE_INSTRUMENTS.get(symbol)?.profile.cik;
      if (!cik) throw new Error(`symbol ${symbol} is not a sample instrument with a CIK`);
      fundamentalsByCik.set(cik, {
        currency: 'USD',
        financials,
        share_count: {
          shares: String(shareCount),
          as_of: SHARE_COUNT_DATE,
          split_adjusted_through: SHARE_COUNT_DATE,
        },
        filings_url: null,
      });
    },
    /** Replaces a fund's filings with one per key of `holdingsByPeriod`, oldest first. */
    setFundHoldings(cik: string, holdingsByPeriod: Record<string, ReportedHolding[]>) {
      holdingsByCik.set(cik, holdingsByPeriod);
    },
    startOutage() {
      isFailing = true;
    },
    endOutage() {
      isFailing = false;
    },
    getCallCount: () => callCount,
  };
}
