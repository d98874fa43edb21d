import { calculateSplitFactor } from '@keelson/core/market/splits';
import { getNextTradingDate } from '@keelson/core/market/tradingCalendar';
import { addDays, addMonths } from '@keelson/core/math/calendarDate';
import type { ProviderDividend } from '@keelson/server/providers/market-data/marketDataProvider';

import { hashText } from './noise';
import { getClose } from './priceModel';
import type { SampleInstrument } from './sampleInstruments';

const DECLARATION_LEAD_DAYS = 21;
const PAYMENT_DELAY_DAYS = 6;

export function listSampleDividends(
  instrument: SampleInstrument,
  startDate: string,
  currentDate: string,
): ProviderDividend[] {
  if (instrument.dividendYieldPct === 0) return [];
  const hash = hashText(instrument.profile.symbol);
  const intervalMonths = instrument.paysMonthly ? 1 : 3;
  const monthOffset = instrument.profile.type === 'etf' ? 0 : hash % intervalMonths;
  const endDate = addDays(currentDate, DECLARATION_LEAD_DAYS);

  const dividends: ProviderDividend[] = [];
  for (let month = `${startDate.slice(0, 7)}-01`; month <= endDate; month = addMonths(month, 1)) {
    if (Number(month.slice(5, 7)) % intervalMonths !== monthOffset) continue;
    const exDate = getNextTradingDate(addDays(month, hash % 20));
    if (exDate >= startDate && exDate <= endDate) {
      dividends.push(buildDividend(instrument, exDate, intervalMonths));
    }
  }
  return dividends;
}

function buildDividend(
  { profile, priceModel, dividendYieldPct, splits }: SampleInstrument,
  exDate: string,
  intervalMonths: number,
): ProviderDividend {
  // Following the price's trend rather than the price changes the payment once a year.
  const trendPrice = getClose({ ...priceModel, exposures: [] }, `${exDate.slice(0, 4)}-07-01`);
  const amount = Number((((trendPrice * dividendYieldPct) / 1200) * intervalMonths).toFixed(3));
  return {
    symbol: profile.symbol,
    ex_dividend_date: exDate,
    pay_date: getNextTradingDate(addDays(exDate, PAYMENT_DELAY_DAYS)),
    amount,
    unadjusted_amount: calculateSplitFactor(splits, exDate).times(amount).toNumber(),
    is_special: false,
  };
}
