import type { Dividend } from '../market/dividends';
import {
  findCloseOnOrBefore,
  findDateIndex,
  findDateIndexes,
  type PriceHistory,
} from '../market/priceHistory';
import { getPreviousTradingDate, listTradingDates } from '../market/tradingCalendar';
import { addDays } from '../math/calendarDate';
import { Decimal } from '../math/decimal';
import { getHeldQuantity, type Positions, restatePositions } from './positions';
import { advanceSnapshot, revalueSnapshot, type Snapshot } from './snapshot';
import type { SplitsBySymbol } from './splitAdjustment';

// Closes are floats, and a sum of them is exact to about this many digits.
const CLOSING_VALUE_DIGITS = 14;

export type Histories = ReadonlyMap<string, Pick<PriceHistory, 'dates' | 'closes'>>;

export type ClosingPrices = {
  histories: Histories;
  dividends: ReadonlyMap<string, readonly Dividend[]>;
  splits: SplitsBySymbol;
};

/**
 * Sets `snapshot` to closing prices and fills in the trading days up to, but not including,
 * `nextDate`. Every edit writes a snapshot, so the positions were the same on all those days.
 */
export function closeSnapshot(
  snapshot: Snapshot,
  nextDate: string,
  { histories, dividends, splits }: ClosingPrices,
): Snapshot[] {
  const positions = restatePositions(snapshot.positions ?? [], splits);
  const missedDates = listTradingDates(addDays(snapshot.date, 1), addDays(nextDate, -1));
  const dates = [snapshot.date, ...missedDates];
  const values = calculateClosingValues(positions, dates, histories);
  const incomes = calculateDividendIncomes(positions, dates, nextDate, dividends);

  return dates.map((date, index) => {
    const value = new Decimal(values[index] ?? 0).toSignificantDigits(CLOSING_VALUE_DIGITS);
    return {
      date,
      ...revalueSnapshot(snapshot, value),
      net_flow: date === snapshot.date ? snapshot.net_flow : '0',
      dividend_income: incomes.get(index)?.toFixed() ?? '0',
      positions: null,
    };
  });
}

/** Prices the pending shares of `snapshot` at its day's closes. Those without a close stay pending. */
export function pricePendingShares(
  snapshot: Snapshot,
  { histories, splits }: Pick<ClosingPrices, 'histories' | 'splits'>,
): Snapshot {
  const positions = restatePositions(snapshot.positions ?? [], splits);
  const tradingDate = getPreviousTradingDate(addDays(snapshot.date, 1));
  const quotes = new Map(
    positions.map(({ symbol, price }) => {
      const close = findFinalClose(histories, symbol, tradingDate);
      return [symbol, { price: new Decimal(close ?? price).toFixed(), is_stale: !close }];
    }),
  );
  const holdings = positions.map((position) => ({
    ...position,
    quantity: getHeldQuantity(position),
  }));
  return advanceSnapshot(snapshot, holdings, snapshot.date, { quotes, splits });
}

/** Undefined while the history of `symbol` ends before `tradingDate`. */
export function findFinalClose(
  histories: Histories,
  symbol: string,
  tradingDate: string,
): number | undefined {
  const history = histories.get(symbol);
  if (!history || (history.dates.at(-1) ?? '') < tradingDate) return undefined;
  return findCloseOnOrBefore(history, tradingDate) ?? history.closes[0];
}

/** The value of `positions` on the ascending `dates`. One with no history keeps its own price. */
export function calculateClosingValues(
  positions: Positions,
  dates: readonly string[],
  histories: Histories,
): number[] {
  // Most histories share one `dates` array, so the date search runs once for all of them.
  const indexesByDates = new Map<readonly string[], number[]>();
  const findIndexes = (historyDates: readonly string[]): number[] => {
    const indexes =
      indexesByDates.get(historyDates) ??
      findDateIndexes(historyDates, dates).map((index) => Math.max(index, 0));
    indexesByDates.set(historyDates, indexes);
    return indexes;
  };

  const values = dates.map(() => 0);
  for (const position of positions) {
    const history = histories.get(position.symbol);
    const quantity = Number(position.quantity);
    const ownPrice = Number(position.price);
    findIndexes(history?.dates ?? dates).forEach((closeIndex, index) => {
      values[index] = (values[index] ?? 0) + quantity * (history?.closes[closeIndex] ?? ownPrice);
    });
  }
  return values;
}

/** Income by the index of the last of `dates` before each ex-dividend date. */
function calculateDividendIncomes(
  positions: Positions,
  dates: readonly string[],
  nextDate: string,
  dividends: ClosingPrices['dividends'],
): Map<number, Decimal> {
  const [firstDate = nextDate] = dates;
  const incomes = new Map<number, Decimal>();
  for (const { symbol, quantity } of positions) {
    for (const { ex_dividend_date, amount } of dividends.get(symbol) ?? []) {
      if (ex_dividend_date <= firstDate || ex_dividend_date > nextDate) continue;
      const index = findDateIndex(dates, addDays(ex_dividend_date, -1));
      incomes.set(index, new Decimal(quantity).times(amount).plus(incomes.get(index) ?? 0));
    }
  }
  return incomes;
}
