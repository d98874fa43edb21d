import type {
  Headline,
  InflationReading,
  Instrument,
  PriceFreshness,
  TreasuryYields,
} from '@keelson/core/api/market';
import type { Dividend } from '@keelson/core/market/dividends';
import type { Split } from '@keelson/core/market/splits';
import type { MarketHoliday } from '@keelson/core/market/tradingCalendar';

export type Listing = Pick<
  Instrument,
  'symbol' | 'name' | 'type' | 'exchange' | 'cik' | 'is_depositary_receipt' | 'is_preferred'
>;

export type InstrumentProfile = Omit<Instrument, 'short_name' | 'logo_url' | 'has_profile'> & {
  /** What `fetchLogo` takes. */
  logo_path: string | null;
};

/** Prices as traded on `trading_date`. On the day of a split, `prev_close` may be unadjusted. */
export type ProviderQuote = Omit<PriceFreshness, 'is_stale'> & {
  symbol: string;
  price: number;
  prev_close: number;
  dollar_volume: number;
};

export type DailyClose = { date: string; close: number };

/** `timeMs` is the end of the interval that closed at `price`. */
export type IntradayPrice = { timeMs: number; price: number };

export type ProviderSplit = Split & { symbol: string };

/** Both amounts are null for a payment in a currency that has no exchange rate. */
export type ProviderDividend = Omit<Dividend, 'amount'> & {
  symbol: string;
  amount: Dividend['amount'] | null;
  /** Per share as it was on the ex-dividend date. */
  unadjusted_amount: number | null;
};

export type Logo = { content_type: string; base64: string };

export const INTRADAY_INTERVAL_MINUTES = 5;

/**
 * An outage rejects. What the upstream does not know or does not offer is null or an empty list.
 * Date ranges are inclusive, and series are oldest first.
 */
export type MarketDataProvider = {
  isSampleData: boolean;
  /** Every active US stock and ETF. */
  fetchListings: () => Promise<Listing[]>;
  searchListings: (query: string) => Promise<Listing[]>;
  /** Dollars traded in the last session, by symbol. */
  fetchDollarVolumes: () => Promise<Map<string, number>>;
  fetchProfile: (symbol: string) => Promise<InstrumentProfile | null>;
  fetchSymbolByCusip: (cusip: string) => Promise<string | null>;
  fetchLogo: (logoPath: string) => Promise<Logo | null>;
  fetchQuotes: (symbols: string[]) => Promise<ProviderQuote[]>;
  /** Candidates for the day's largest moves, which may include penny stocks and splits. */
  fetchMovers: () => Promise<ProviderQuote[]>;
  /** Adjusted for splits. */
  fetchDailyCloses: (symbol: string, startDate: string, endDate: string) => Promise<DailyClose[]>;
  /** Adjusted for splits. It may include extended hours. */
  fetchIntradayPrices: (
    symbol: string,
    startDate: string,
    endDate: string,
  ) => Promise<IntradayPrice[]>;
  /** US dollars per unit, as a decimal string. */
  fetchUsdRate: (currency: string) => Promise<string | null>;
  /** Includes those announced for a future date. */
  fetchSplits: (symbols: string[], startDate: string) => Promise<ProviderSplit[]>;
  /** Includes those declared for a future date. Null when not offered: an empty list means none paid. */
  fetchDividends: (symbols: string[], startDate: string) => Promise<ProviderDividend[] | null>;
  fetchIsMarketOpen: () => Promise<boolean | null>;
  fetchHolidays: () => Promise<MarketHoliday[]>;
  /** Newest first, for the whole market when `symbol` is null. */
  fetchHeadlines: (symbol: string | null) => Promise<Headline[]>;
  /** About a year of daily readings. */
  fetchTreasuryYields: () => Promise<TreasuryYields[]>;
  /** Up to 13 monthly readings. */
  fetchInflation: () => Promise<InflationReading[]>;
};
