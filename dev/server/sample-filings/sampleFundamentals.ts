import type { FinancialYear } from '@keelson/core/api/valuation';
import { addDays } from '@keelson/core/math/calendarDate';
import {
  addFreeCashFlow,
  FISCAL_YEAR_COUNT,
  type Fundamentals,
} from '@keelson/core/valuation/fundamentals';
import { getFilerPageUrl } from '@keelson/server/providers/filings/edgarAdapter';
import { range } from 'es-toolkit';

import { hashText } from '../sample-market/noise';
import { getClose } from '../sample-market/priceModel';
import { SAMPLE_INSTRUMENTS } from '../sample-market/sampleInstruments';
import { COMPANY_FIGURES, type CompanyFigures, REPORTING_CURRENCIES } from './companyFigures';

const FIGURES_YEAR_END = '2025-12-31';
const ANNUAL_REPORT_DELAY_DAYS = 55;
const SYMBOLS_WITHOUT_SHARE_COUNT = ['BRK.B'];
const SYMBOLS_WITH_NEGATIVE_FIRST_YEAR = ['CRDO', 'RDDT', 'SNOW', 'UBER'];

/** A number from −1 to 1 that depends only on `key`. */
export function sampleVariation(key: string): number {
  return (hashText(key) % 2001) / 1000 - 1;
}

export function buildSampleFundamentals(cik: string, today: string): Fundamentals | null {
  const instrument = [...SAMPLE_INSTRUMENTS.values()].find(({ profile }) => profile.cik === cik);
  const figures = instrument && COMPANY_FIGURES[instrument.profile.symbol];
  if (!figures) return null;
  const { symbol, total_share_count } = instrument.profile;

  const latestYear = Number(addDays(today, -ANNUAL_REPORT_DELAY_DAYS).slice(0, 4)) - 1;
  const yearEnd = `${latestYear}-12-31`;
  // Following the sample price keeps the multiples plausible in any year.
  const scale =
    getClose(instrument.priceModel, yearEnd) / getClose(instrument.priceModel, FIGURES_YEAR_END);
  const shareCount = {
    shares: String(total_share_count),
    as_of: addDays(yearEnd, ANNUAL_REPORT_DELAY_DAYS),
    split_adjusted_through: today,
  };
  return {
    currency: REPORTING_CURRENCIES[symbol] ?? 'USD',
    financials: range(1 - FISCAL_YEAR_COUNT, 1).map((yearOffset) =>
      buildFinancialYear(symbol, figures, { latestYear, yearOffset, scale }),
    ),
    share_count: SYMBOLS_WITHOUT_SHARE_COUNT.includes(symbol) ? null : shareCount,
    filings_url: getFilerPageUrl(cik),
  };
}

function buildFinancialYear(
  symbol: string,
  [revenue, netIncome, freeCashFlow, capex, growthPct]: CompanyFigures,
  { latestYear, yearOffset, scale }: { latestYear: number; yearOffset: number; scale: number },
): FinancialYear {
  const fiscal_year = latestYear + yearOffset;
  const trend = scale * (1 + growthPct / 100) ** yearOffset;
  const getAmount = (billions: number, maxVariation: number): number => {
    const variation = maxVariation * sampleVariation(`${symbol} ${billions} ${fiscal_year}`);
    return Math.round(1000 * billions * trend * (1 + variation)) * 1e6;
  };

  const isNegativeFirstYear =
    yearOffset === 1 - FISCAL_YEAR_COUNT && SYMBOLS_WITH_NEGATIVE_FIRST_YEAR.includes(symbol);
  const cashFlow = getAmount(freeCashFlow ?? netIncome, 0.06) * (isNegativeFirstYear ? -0.5 : 1);
  const capexAmount = getAmount(capex ?? 0, 0.1);
  return addFreeCashFlow({
    period_end: `${fiscal_year}-12-31`,
    fiscal_year,
    revenue: String(getAmount(revenue, 0.02)),
    net_income: String(getAmount(netIncome, 0.08)),
    op_cash_flow: String(cashFlow + capexAmount),
    capex: capex === null ? null : String(capexAmount),
  });
}
