import type {
  Headline,
  InflationReading,
  Instrument,
  InstrumentSummary,
  MarketStatus,
  Quote,
  TreasuryYields,
} from '@keelson/core/api/market';
import type { MarketOverview, SectorChange } from '@keelson/core/api/marketOverview';
import type { ChartRange, PriceChart, Ticker } from '@keelson/core/api/ticker';
import type { Dividend } from '@keelson/core/market/dividends';
import type { Period } from '@keelson/core/market/performance';
import type { PriceHistory } from '@keelson/core/market/priceHistory';
import type { Split } from '@keelson/core/market/splits';
import type { MarketHoliday } from '@keelson/core/market/tradingCalendar';
import type { SplitsBySymbol } from '@keelson/core/portfolio/splitAdjustment';

import { HttpError } from '../../http/httpError';

export type ListedInstrument = InstrumentSummary & {
  /** 1 is the best known. */
  popularity_rank: number;
};

export type Prices = { quotes: ReadonlyMap<string, Quote>; splits: SplitsBySymbol };

export class MarketUnavailableError extends HttpError {
  constructor() {
    super(503, 'market_data_unavailable', "Market data isn't available right now. Try again soon.");
  }
}

/**
 * Public market data. Warm reads come from process memory and are shared, so never change a result.
 * A cold read uses the database and the upstream, so never call these inside a transaction.
 * A map omits the keys that nothing is known about. No method rejects for an outage unless it says so.
 */
export type MarketReader = {
  getStatus: () => Promise<MarketStatus>;
  /** Future closures, for the functions of `core/market/tradingCalendar`. */
  getAnnouncedHolidays: () => Promise<readonly MarketHoliday[]>;
  /** Includes delisted instruments. The first read of a symbol makes one upstream call for it. */
  getInstruments: (symbols: readonly string[]) => Promise<Map<string, Instrument>>;
  /**
   * Maps each typed form (`brk b`, `BRK-B`, `BRKB`) to its active instrument, and omits those that
   * match none. Rejects with `MarketUnavailableError` when an outage leaves that undecided.
   */
  resolveSymbols: (typedSymbols: readonly string[]) => Promise<Map<string, ListedInstrument>>;
  /** Best known first. It is the same array until the list changes, and empty if none has loaded. */
  listActiveInstruments: () => Promise<readonly ListedInstrument[]>;
  /** Prices are always on the same side of a split as `getSplits`. */
  getQuotes: (symbols: readonly string[]) => Promise<Map<string, Quote>>;
  /** `getQuotes` and `getSplits` in one read. */
  getPrices: (symbols: readonly string[]) => Promise<Prices>;
  /** US dollars per unit of each currency, as a decimal string. */
  getUsdRates: (currencies: readonly string[]) => Promise<Map<string, string>>;
  /**
   * Up to five years of completed sessions. Histories with equal dates share one `dates` array.
   * `missTimeoutMs` shortens the wait for those that are not cached.
   */
  getHistories: (
    symbols: readonly string[],
    missTimeoutMs?: number,
  ) => Promise<Map<string, PriceHistory>>;
  /** The past month's closes. It waits only briefly for histories that are not cached. */
  getSparklines: (symbols: readonly string[]) => Promise<Map<string, number[]>>;
  /** Five years, oldest first, with those declared for a future date. Empty for a non-payer. */
  getDividends: (symbols: readonly string[]) => Promise<Map<string, readonly Dividend[]>>;
  /** Executed on or before today in New York, oldest first. Empty when there were none. */
  getSplits: (symbols: readonly string[]) => Promise<Map<string, readonly Split[]>>;
  /** Null means that no instrument has the CUSIP. One whose lookup failed is omitted. */
  findSymbolsByCusip: (cusips: readonly string[]) => Promise<Map<string, string | null>>;
  getTreasuryYields: () => Promise<TreasuryYields | null>;
  /** About a year of daily readings, oldest first. */
  getTreasuryYieldHistory: () => Promise<readonly TreasuryYields[]>;
  /** Up to 13 months, oldest first. */
  getInflation: () => Promise<readonly InflationReading[]>;
  /** Newest first, for the whole market when `symbol` is null. Null when they cannot be loaded. */
  getHeadlines: (symbol: string | null) => Promise<readonly Headline[] | null>;
  getTicker: (instrument: Instrument) => Promise<Ticker>;
  /** Null when there are no prices to draw. */
  getChart: (symbol: string, range: ChartRange) => Promise<PriceChart | null>;
  /** In percent, over `period` or else the latest session. A shorter history gives no figure. */
  getPriceChanges: (
    symbols: readonly string[],
    period: Period | null,
  ) => Promise<Map<string, number>>;
  /** The 11 sectors, largest gain first. */
  getSectorChanges: (period: Period | null) => Promise<SectorChange[]>;
  getOverview: () => Promise<MarketOverview>;
};
