import type { PriceFreshness, Quote } from '../api/market';
import { Decimal, type DecimalValue } from '../math/decimal';
import { calculateSplitFactor, isPreSplitPrice, type Split } from './splits';

const PRICE_DECIMAL_PLACES = 8;

type QuotedPrices = PriceFreshness & {
  symbol: string;
  price: DecimalValue;
  prev_close: DecimalValue;
};

export function buildQuote(prices: QuotedPrices): Quote {
  const price = new Decimal(prices.price).toDecimalPlaces(PRICE_DECIMAL_PLACES);
  const previousClose = new Decimal(prices.prev_close).toDecimalPlaces(PRICE_DECIMAL_PLACES);
  const change = price.minus(previousClose);
  return {
    symbol: prices.symbol,
    price: price.toFixed(),
    change: change.toFixed(),
    change_pct: previousClose.isZero() ? 0 : change.div(previousClose).times(100).toNumber(),
    prev_close: previousClose.toFixed(),
    as_of: prices.as_of,
    trading_date: prices.trading_date,
    is_stale: prices.is_stale,
    feed: prices.feed,
  };
}

/** Restates a quote, which is as traded on its `trading_date`, in shares after `executedSplits`. */
export function alignQuoteWithSplits(quote: Quote, executedSplits: readonly Split[]): Quote {
  if (!executedSplits.some(({ execution_date }) => execution_date >= quote.trading_date))
    return quote;
  const laterFactor = calculateSplitFactor(executedSplits, quote.trading_date);
  const sameDayFactor = calculateSplitFactor(
    executedSplits.filter(({ execution_date }) => execution_date === quote.trading_date),
    '',
  );
  const isUnadjusted = isPreSplitPrice(
    Number(quote.prev_close),
    Number(quote.price),
    sameDayFactor.toNumber(),
  );
  return buildQuote({
    ...quote,
    price: new Decimal(quote.price).div(laterFactor),
    prev_close: new Decimal(quote.prev_close)
      .div(laterFactor)
      .div(isUnadjusted ? sameDayFactor : 1),
  });
}
