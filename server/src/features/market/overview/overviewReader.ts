import type { BenchmarkQuote, SectorChange } from '@keelson/core/api/marketOverview';
import {
  ASSET_BENCHMARKS,
  type Benchmark,
  INDEX_BENCHMARKS,
  MARKET_SYMBOL,
} from '@keelson/core/market/benchmarks';
import { combineFreshness } from '@keelson/core/market/freshness';
import { getRangePeriod, measurePerformance } from '@keelson/core/market/performance';
import { measureDistanceFromHigh, measureMoveSize } from '@keelson/core/market/priceStatistics';
import { SECTOR_ETF_SYMBOLS, SECTOR_SYMBOLS, SECTORS } from '@keelson/core/market/sectors';

import type { MarketReader } from '../marketReader';
import type { ChartReader } from '../prices/chartReader';
import type { HistoryReader } from '../prices/historyReader';
import type { QuoteReader } from '../prices/quoteReader';
import type { EconomyReader } from './economyReader';
import type { MoverReader } from './moverReader';

const HISTORY_MISS_TIMEOUT_MS = 3000;
const OVERVIEW_SYMBOLS = [
  ...[...INDEX_BENCHMARKS, ...ASSET_BENCHMARKS].map(({ symbol }) => symbol),
  ...SECTOR_SYMBOLS,
];

type Readers = Pick<MarketReader, 'getStatus'> &
  ChartReader &
  EconomyReader &
  HistoryReader &
  MoverReader &
  QuoteReader;

export type OverviewReader = Pick<
  MarketReader,
  'getOverview' | 'getPriceChanges' | 'getSectorChanges'
> & {
  getIndexQuotes: () => Promise<BenchmarkQuote[]>;
};

export function createOverviewReader(readers: Readers): OverviewReader {
  async function getBenchmarkQuotes(benchmarks: readonly Benchmark[]): Promise<BenchmarkQuote[]> {
    const quotes = await readers.getQuotes(benchmarks.map(({ symbol }) => symbol));
    const sparklines = await readers.getSessionSparklines([...quotes.keys()]);
    return benchmarks.map(({ symbol, label }) => ({
      symbol,
      label,
      quote: quotes.get(symbol) ?? null,
      sparkline: sparklines.get(symbol) ?? [],
    }));
  }

  const getPriceChanges: MarketReader['getPriceChanges'] = async (symbols, period) => {
    const [quotes, histories] = await Promise.all([
      readers.getQuotes(symbols),
      readers.getHistories(period ? symbols : [], HISTORY_MISS_TIMEOUT_MS),
    ]);
    const changePcts = new Map<string, number>();
    for (const [symbol, quote] of quotes) {
      const performance = period && measurePerformance(histories.get(symbol), quote, period);
      if (!period) changePcts.set(symbol, quote.change_pct);
      else if (performance?.coversPeriod) changePcts.set(symbol, performance.priceChangePct);
    }
    return changePcts;
  };

  const getSectorChanges: MarketReader['getSectorChanges'] = async (period) => {
    const changePcts = await getPriceChanges(SECTOR_SYMBOLS, period);
    return SECTORS.map((sector): SectorChange => ({
      sector,
      change_pct: changePcts.get(SECTOR_ETF_SYMBOLS[sector]) ?? null,
    })).sort((first, second) => (second.change_pct ?? -100) - (first.change_pct ?? -100));
  };

  return {
    getPriceChanges,
    getSectorChanges,
    getIndexQuotes: () => getBenchmarkQuotes(INDEX_BENCHMARKS),

    async getOverview() {
      const { current_date } = await readers.getStatus();
      // Requested first, so that the reads after it share one upstream call.
      const [quotes, indexes, assets, day, week, month, movers, yields, inflation, histories] =
        await Promise.all([
          readers.getQuotes(OVERVIEW_SYMBOLS),
          getBenchmarkQuotes(INDEX_BENCHMARKS),
          getBenchmarkQuotes(ASSET_BENCHMARKS),
          getSectorChanges(null),
          getSectorChanges(getRangePeriod('1W', current_date)),
          getSectorChanges(getRangePeriod('1M', current_date)),
          readers.getMovers(),
          readers.getTreasuryYields(),
          readers.getInflation(),
          readers.getHistories([MARKET_SYMBOL], HISTORY_MISS_TIMEOUT_MS),
        ]);
      const quote = quotes.get(MARKET_SYMBOL);
      const history = histories.get(MARKET_SYMBOL);
      return {
        freshness: combineFreshness(quotes.values()),
        indexes,
        assets,
        sectors: { '1D': day, '1W': week, '1M': month },
        ...movers,
        yields,
        inflation: [...inflation],
        distance_from_high: quote && history ? measureDistanceFromHigh(history, quote) : null,
        move_size: quote && history ? measureMoveSize(history, quote.change_pct) : null,
      };
    },
  };
}
