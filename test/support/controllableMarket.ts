import type { Headline } from '@keelson/core/api/market';
import { calculateSplitFactor, type Split } from '@keelson/core/market/splits';
import { getNewYorkDate } from '@keelson/server/calendar/newYorkTime';
import type { Clock } from '@keelson/server/clock';
import type {
  InstrumentProfile,
  MarketDataProvider,
  ProviderQuote,
} from '@keelson/server/providers/market-data/marketDataProvider';
import { mapValues, sortBy } from 'es-toolkit';

import { createExposures } from '../../dev/server/sample-market/priceModel';
import {
  BLANK_PROFILE,
  SAMPLE_INSTRUMENTS,
} from '../../dev/server/sample-market/sampleInstruments';
import { createSampleMarket } from '../../dev/server/sample-market/sampleMarket';

type ProviderMethods = Omit<MarketDataProvider, 'isSampleData'>;
type MethodName = keyof ProviderMethods;
type ValuesByDate = Record<string, number>;

type QuoteOverride = Partial<Omit<ProviderQuote, 'price' | 'prev_close'>> & {
  price: number | string;
  /** Defaults to `price`. */
  prev_close?: number | string;
};

type NewInstrument = Partial<InstrumentProfile> & {
  symbol: string;
  /** The level around which its generated prices move. `setQuote` sets an exact one. */
  price?: number;
  cusip?: string;
};

/**
 * The sample market, with whatever a test overrides. The server caches what it has read, so change
 * a symbol before its first read or advance the clock: 30 minutes for a quote or a split, a day for
 * the rest.
 */
export function createControllableMarket(clock: Clock) {
  const overrides = createOverrides();
  const { instruments } = overrides;
  const { methods, ...outageControls } = addOutageControls(applyOverrides(clock, overrides));

  function addInstrument({ price = 100, cusip, ...profile }: NewInstrument) {
    instruments.set(profile.symbol, {
      profile: { ...BLANK_PROFILE, name: `${profile.symbol} Inc.`, ...profile },
      cusip: cusip ?? null,
      priceModel: {
        anchorPrice: price,
        pastGrowthPct: 7,
        exposures: createExposures({ market: 16, [profile.symbol]: 22 }),
      },
      dividendYieldPct: 0,
      paysMonthly: false,
      splits: [],
    });
  }

  return {
    ...methods,
    ...outageControls,
    /** Assign false to see the labels of a real feed. */
    isSampleData: true,
    addInstrument,
    addInstruments: (newInstruments: NewInstrument[]) => newInstruments.forEach(addInstrument),
    delist: (symbol: string) => void instruments.delete(symbol),
    /** Null leaves the symbol without a quote. An unknown symbol is added as a stock. */
    setQuote(symbol: string, quote: QuoteOverride | null) {
      if (!instruments.has(symbol)) addInstrument({ symbol, price: Number(quote?.price ?? 100) });
      overrides.quotes.set(symbol, quote);
    },
    /** Replaces the symbol's whole history. */
    setCloses: (symbol: string, closes: ValuesByDate) => void overrides.closes.set(symbol, closes),
    /** Replaces the symbol's dividends with these amounts by ex-dividend date. */
    setDividends: (symbol: string, amounts: ValuesByDate) =>
      void overrides.dividends.set(symbol, amounts),
    setUsdRate: (currency: string, rate: number | string | null) =>
      void overrides.usdRates.set(currency, rate === null ? null : String(rate)),
    setCusip: (cusip: string, symbol: string | null) => void overrides.cusips.set(cusip, symbol),
    setHeadlines: (symbol: string | null, headlines: Headline[]) =>
      void overrides.headlines.set(symbol, headlines),
    /** Generated prices follow the split once it has executed. Those that a test has set do not. */
    addSplit: (symbol: string, split: Split) =>
      void overrides.splits.set(symbol, [...(overrides.splits.get(symbol) ?? []), split]),
  };
}

function createOverrides() {
  return {
    instruments: new Map(SAMPLE_INSTRUMENTS),
    quotes: new Map<string, QuoteOverride | null>(),
    closes: new Map<string, ValuesByDate>(),
    dividends: new Map<string, ValuesByDate>(),
    splits: new Map<string, Split[]>(),
    usdRates: new Map<string, string | null>(),
    cusips: new Map<string, string | null>(),
    headlines: new Map<string | null, Headline[]>(),
  };
}

function applyOverrides(
  clock: Clock,
  overrides: ReturnType<typeof createOverrides>,
): ProviderMethods {
  const { isSampleData, ...sample } = createSampleMarket(clock, overrides.instruments);
  const getSplitFactor = (symbol: string, date = getNewYorkDate(clock.now())) =>
    calculateSplitFactor(overrides.splits.get(symbol) ?? [], '', date).toNumber();

  function overrideQuote(quote: ProviderQuote): ProviderQuote[] {
    const override = overrides.quotes.get(quote.symbol);
    if (override === null) return [];
    if (override) {
      const { price, prev_close = price } = override;
      return [{ ...quote, ...override, price: Number(price), prev_close: Number(prev_close) }];
    }
    const factor = getSplitFactor(quote.symbol, quote.trading_date);
    return [{ ...quote, price: quote.price / factor, prev_close: quote.prev_close / factor }];
  }

  return {
    ...sample,
    fetchQuotes: async (symbols) => (await sample.fetchQuotes(symbols)).flatMap(overrideQuote),
    fetchMovers: async () => (await sample.fetchMovers()).flatMap(overrideQuote),
    async fetchDailyCloses(symbol, startDate, endDate) {
      const closes = overrides.closes.get(symbol);
      if (closes) {
        const rows = Object.entries(closes).map(([date, close]) => ({ date, close }));
        return sortBy(rows, ['date']).filter(({ date }) => date >= startDate && date <= endDate);
      }
      const factor = getSplitFactor(symbol);
      const rows = await sample.fetchDailyCloses(symbol, startDate, endDate);
      return rows.map(({ date, close }) => ({ date, close: close / factor }));
    },
    async fetchIntradayPrices(symbol, startDate, endDate) {
      const factor = getSplitFactor(symbol);
      const rows = await sample.fetchIntradayPrices(symbol, startDate, endDate);
      return rows.map(({ timeMs, price }) => ({ timeMs, price: price / factor }));
    },
    fetchSplits: async (symbols, startDate) => [
      ...(await sample.fetchSplits(symbols, startDate)),
      ...symbols.flatMap((symbol) =>
        (overrides.splits.get(symbol) ?? []).map((split) => ({ ...split, symbol })),
      ),
    ],
    fetchDividends: async (symbols, startDate) => [
      ...((await sample.fetchDividends(
        symbols.filter((symbol) => !overrides.dividends.has(symbol)),
        startDate,
      )) ?? []),
      ...symbols.flatMap((symbol) =>
        Object.entries(overrides.dividends.get(symbol) ?? {}).map(([date, amount]) => ({
          symbol,
          ex_dividend_date: date,
          pay_date: null,
          amount,
          unadjusted_amount: amount,
          is_special: false,
        })),
      ),
    ],
    async fetchUsdRate(currency) {
      const rate = overrides.usdRates.get(currency);
      return rate === undefined ? sample.fetchUsdRate(currency) : rate;
    },
    async fetchSymbolByCusip(cusip) {
      const symbol = overrides.cusips.get(cusip);
      return symbol === undefined ? sample.fetchSymbolByCusip(cusip) : symbol;
    },
    fetchHeadlines: async (symbol) =>
      overrides.headlines.get(symbol) ?? sample.fetchHeadlines(symbol),
  };
}

/** `fail`, `hang` and `getCallCount` apply to the named methods, or to all when none is named. */
function addOutageControls(provider: ProviderMethods) {
  const callCounts = new Map<MethodName, number>();
  const outages = new Map<MethodName, 'failing' | 'hanging'>();
  const hangingCalls: (() => void)[] = [];
  const selectNames = (names: MethodName[]) =>
    names.length > 0 ? names : (Object.keys(provider) as MethodName[]);

  const methods = mapValues(provider, (method, name) => async (...parameters: unknown[]) => {
    callCounts.set(name, (callCounts.get(name) ?? 0) + 1);
    if (outages.get(name) === 'failing') throw new Error(`${name} failed: simulated outage`);
    if (outages.get(name) === 'hanging')
      await new Promise<void>((resolve) => hangingCalls.push(resolve));
    return Reflect.apply(method, provider, parameters);
  }) as ProviderMethods;

  return {
    methods,
    fail: (...names: MethodName[]) =>
      selectNames(names).forEach((name) => outages.set(name, 'failing')),
    /** Calls wait until `recover`. */
    hang: (...names: MethodName[]) =>
      selectNames(names).forEach((name) => outages.set(name, 'hanging')),
    recover() {
      outages.clear();
      hangingCalls.splice(0).forEach((resumeCall) => resumeCall());
    },
    getCallCount: (...names: MethodName[]) =>
      selectNames(names).reduce((total, name) => total + (callCounts.get(name) ?? 0), 0),
  };
}
