import type { Instrument } from '@keelson/core/api/market';
import { calculateTickerStatistics } from '@keelson/core/market/priceStatistics';

import { NotFoundError } from '../../http/httpError';
import { getCanonicalSymbol } from './instruments/instrumentDirectory';
import type { InstrumentReader } from './instruments/instrumentReader';
import type { MarketReader } from './marketReader';
import type { CorporateActions } from './prices/corporateActions';
import type { HistoryReader } from './prices/historyReader';
import type { QuoteReader } from './prices/quoteReader';

/** The price matters most, so it is not held back long for the statistics. */
const STATISTICS_MISS_TIMEOUT_MS = 750;

export type TickerReader = Pick<MarketReader, 'getTicker'> & {
  /** Takes any typed form, and finds a delisted instrument too. Rejects with 404 or 503. */
  getInstrument: (typedSymbol: string) => Promise<Instrument>;
};

type Readers = Pick<MarketReader, 'getStatus'> &
  CorporateActions &
  HistoryReader &
  InstrumentReader &
  QuoteReader;

export function createTickerReader(readers: Readers): TickerReader {
  return {
    async getInstrument(typedSymbol) {
      const listed = (await readers.resolveSymbols([typedSymbol])).get(typedSymbol);
      const symbol = listed?.symbol ?? getCanonicalSymbol(typedSymbol);
      const instrument = (await readers.getInstruments([symbol])).get(symbol);
      if (!instrument)
        throw new NotFoundError(`No US stock or ETF has the ticker ${symbol}`, 'unknown_symbol');
      return instrument;
    },

    async getTicker(instrument) {
      const { symbol } = instrument;
      const [status, quotes, histories, dividends] = await Promise.all([
        readers.getStatus(),
        readers.getQuotes([symbol]),
        readers.getHistories([symbol], STATISTICS_MISS_TIMEOUT_MS),
        readers.getDividends([symbol], STATISTICS_MISS_TIMEOUT_MS),
      ]);
      const quote = quotes.get(symbol);
      const data = {
        instrument,
        quote,
        history: histories.get(symbol),
        dividends: dividends.get(symbol),
      };
      return {
        ...instrument,
        quote: quote ?? null,
        statistics: calculateTickerStatistics(data, status.current_date),
      };
    },
  };
}
