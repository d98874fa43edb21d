import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { getPreviousTradingDate, listTradingDates } from '@keelson/core/market/tradingCalendar';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { getNewYorkDate } from '@keelson/server/calendar/newYorkTime';
import {
  getLastClosedSession,
  getLatestSession,
  getSession,
  type TradingSession,
} from '@keelson/server/calendar/tradingSessions';
import type { Clock } from '@keelson/server/clock';
import {
  INTRADAY_INTERVAL_MINUTES,
  type IntradayPrice,
  type MarketDataProvider,
  type ProviderQuote,
} from '@keelson/server/providers/market-data/marketDataProvider';

import { getClose, getIntradayPrice, type PriceModel } from './priceModel';
import { listSampleDividends } from './sampleDividends';
import { getSampleUsdRate, listSampleInflation, listSampleTreasuryYields } from './sampleEconomy';
import { listSampleHeadlines, listSampleMarketHeadlines } from './sampleHeadlines';
import { SAMPLE_INSTRUMENTS, type SampleInstrument } from './sampleInstruments';

const DAILY_TURNOVER = 0.005;
const DEFAULT_SHARE_COUNT = 2e8;

// Every symbol's history asks for the same range.
const tradingDatesByRange = new Map<string, string[]>();

/** A market computed from the date alone: it needs no network and keeps no state. */
export function createSampleMarket(
  clock: Clock,
  instruments: ReadonlyMap<string, SampleInstrument> = SAMPLE_INSTRUMENTS,
): MarketDataProvider {
  const listAll = (): SampleInstrument[] => [...instruments.values()];
  const listKnown = (symbols: string[]): SampleInstrument[] =>
    symbols.flatMap((symbol) => instruments.get(symbol) ?? []);
  const getLastCloseDate = (): string => getLastClosedSession(clock.now()).date;

  return {
    isSampleData: true,
    fetchListings: async () => listAll().map(({ profile }) => profile),
    searchListings: async (query) =>
      listAll()
        .map(({ profile }) => profile)
        .filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase())),
    fetchDollarVolumes: async () =>
      new Map(
        listAll().map((instrument) => [instrument.profile.symbol, getDollarVolume(instrument)]),
      ),
    fetchProfile: async (symbol) => instruments.get(symbol)?.profile ?? null,
    fetchSymbolByCusip: async (cusip) =>
      listAll().find((instrument) => instrument.cusip === cusip)?.profile.symbol ?? null,
    fetchLogo: async () => null,
    fetchQuotes: async (symbols) => buildQuotes(listKnown(symbols), clock.now()),
    fetchMovers: async () => buildQuotes(listAll(), clock.now()),

    async fetchDailyCloses(symbol, startDate, endDate) {
      const lastCloseDate = getLastCloseDate();
      const dates = getTradingDates(startDate, endDate < lastCloseDate ? endDate : lastCloseDate);
      return listKnown([symbol]).flatMap(({ priceModel }) =>
        dates.map((date) => ({ date, close: getClose(priceModel, date) })),
      );
    },

    fetchIntradayPrices: async (symbol, startDate, endDate) =>
      listKnown([symbol]).flatMap(({ priceModel }) =>
        getTradingDates(startDate, endDate).flatMap((date) =>
          listSessionPrices(priceModel, getSession(date), clock.now()),
        ),
      ),
    fetchUsdRate: async (currency) => getSampleUsdRate(currency, getLastCloseDate()),
    fetchSplits: async (symbols, startDate) =>
      listKnown(symbols)
        .flatMap(({ profile, splits }) =>
          splits.map((split) => ({ ...split, symbol: profile.symbol })),
        )
        .filter(({ execution_date }) => execution_date >= startDate),
    fetchDividends: async (symbols, startDate) =>
      listKnown(symbols).flatMap((instrument) =>
        listSampleDividends(instrument, startDate, getNewYorkDate(clock.now())),
      ),
    fetchIsMarketOpen: async () => clock.now() < getLatestSession(clock.now()).closesAt,
    fetchHolidays: async () => [],

    async fetchHeadlines(symbol) {
      const listHeadlines = symbol === null ? listSampleMarketHeadlines : listSampleHeadlines;
      const instrument = instruments.get(symbol ?? MARKET_SYMBOL);
      return instrument ? listHeadlines(instrument, clock.now()) : [];
    },

    fetchTreasuryYields: async () => listSampleTreasuryYields(getLastCloseDate()),
    fetchInflation: async () => listSampleInflation(getNewYorkDate(clock.now())),
  };
}

function buildQuotes(instruments: SampleInstrument[], now: Date): ProviderQuote[] {
  const session = getLatestSession(now);
  const previousDate = getPreviousTradingDate(session.date);
  const asOf = now < session.closesAt ? now : session.closesAt;
  return instruments.map((instrument) => ({
    symbol: instrument.profile.symbol,
    price: getIntradayPrice(instrument.priceModel, session, asOf.getTime()),
    prev_close: getClose(instrument.priceModel, previousDate),
    dollar_volume: getDollarVolume(instrument),
    as_of: asOf.toISOString(),
    trading_date: session.date,
    feed: 'live',
  }));
}

function listSessionPrices(model: PriceModel, session: TradingSession, now: Date): IntradayPrice[] {
  const intervalMs = INTRADAY_INTERVAL_MINUTES * MINUTE_MS;
  const endMs = Math.min(session.closesAt.getTime(), now.getTime());
  const prices: IntradayPrice[] = [];
  for (let timeMs = session.opensAt.getTime() + intervalMs; timeMs <= endMs; timeMs += intervalMs) {
    prices.push({ timeMs, price: getIntradayPrice(model, session, timeMs) });
  }
  return prices;
}

function getDollarVolume({ profile, priceModel }: SampleInstrument): number {
  return (
    (profile.total_share_count ?? DEFAULT_SHARE_COUNT) * priceModel.anchorPrice * DAILY_TURNOVER
  );
}

function getTradingDates(startDate: string, endDate: string): string[] {
  const key = `${startDate} ${endDate}`;
  const dates = tradingDatesByRange.get(key) ?? listTradingDates(startDate, endDate);
  tradingDatesByRange.set(key, dates);
  return dates;
}
