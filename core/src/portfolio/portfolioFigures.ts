import { compact } from 'es-toolkit';

import type { Instrument, PriceFreshness, Quote } from '../api/market';
import type { Holding, PortfolioFigures, PricedHolding } from '../api/portfolio';
import { combineFreshness } from '../market/freshness';
import { getSectorGroup } from '../market/sectorGroup';
import { Decimal, sumDecimals } from '../math/decimal';
import { findUsdRate, type UsdRates } from './currencies';
import { hasKnownCost, type Lot } from './lots';

export type Pricing = {
  quotes: ReadonlyMap<string, Quote>;
  instruments: ReadonlyMap<string, Instrument>;
  usdRates: UsdRates;
};

type LotFigures = {
  quantity: Decimal;
  value: Decimal;
  gain: Decimal | null;
  gain_pct: number | null;
};

type ValuedHolding = Omit<LotFigures, 'quantity'> & {
  holding: Holding;
  quote: Quote;
  dayChange: Decimal | null;
  /** `value` converted once, since each conversion or comparison of a `Decimal` allocates. */
  valueText: string;
  valueNumber: number;
};

/** In USD. The gain is null when the cost is unknown or its currency has no rate. */
export function calculateLotFigures(lot: Lot, price: string, usdRates: UsdRates): LotFigures {
  const quantity = new Decimal(lot.quantity);
  const value = quantity.times(price);
  const usdRate = findUsdRate(lot.currency, usdRates);
  if (usdRate === undefined || !hasKnownCost(lot))
    return { quantity, value, gain: null, gain_pct: null };
  const localCost = quantity.times(lot.avg_cost);
  const cost = lot.currency === 'USD' ? localCost : localCost.times(usdRate);
  const gain = value.minus(cost);
  return { quantity, value, gain, gain_pct: calculatePct(gain, cost) };
}

export function calculatePortfolioFigures(
  holdings: readonly Holding[],
  pricing: Pricing,
): PortfolioFigures {
  const quotes = compact(holdings.map(({ symbol }) => pricing.quotes.get(symbol)));
  const tradingDate = findLatestTradingDate(quotes);
  const valued = compact(holdings.map((holding) => valueHolding(holding, pricing, tradingDate)));
  const unpriced = holdings.filter(({ symbol }) => !pricing.quotes.has(symbol));
  valued.sort((first, second) => second.valueNumber - first.valueNumber);

  const totalValue = sumDecimals(valued.map(({ value }) => value));
  const dayChange = sumDecimals(valued.flatMap((row) => row.dayChange ?? []));
  const totalValueNumber = totalValue.toNumber();
  return {
    total_value: totalValue.toFixed(),
    day_change: dayChange.toFixed(),
    day_change_pct: calculatePct(dayChange, totalValue.minus(dayChange)),
    day_change_date: tradingDate,
    ...calculateTotalGain(valued, totalValue),
    is_partial: unpriced.length > 0,
    freshness: getFreshness(quotes, pricing),
    holdings: [
      ...valued.map((row) => buildPricedHolding(row.holding, pricing, row, totalValueNumber)),
      ...unpriced.map((holding) => buildPricedHolding(holding, pricing, null, totalValueNumber)),
    ],
  };
}

function findLatestTradingDate(quotes: Quote[]): string | null {
  return quotes.reduce<string | null>(
    (latest, { trading_date }) =>
      latest !== null && latest > trading_date ? latest : trading_date,
    null,
  );
}

function valueHolding(
  holding: Holding,
  { quotes, usdRates }: Pricing,
  tradingDate: string | null,
): ValuedHolding | null {
  const quote = quotes.get(holding.symbol);
  if (!quote) return null;
  const { quantity, value, gain, gain_pct } = calculateLotFigures(holding, quote.price, usdRates);
  // The last move of a halted or delisted symbol is not part of a later session's change.
  const dayChange = quote.trading_date === tradingDate ? quantity.times(quote.change) : null;
  const valueText = value.toFixed();
  const valueNumber = Number(valueText);
  return { holding, quote, value, valueText, valueNumber, gain, gain_pct, dayChange };
}

function calculateTotalGain(
  valued: ValuedHolding[],
  totalValue: Decimal,
): Pick<PortfolioFigures, 'total_gain' | 'total_gain_pct'> {
  const gains = valued.map(({ gain }) => gain).filter((gain) => gain !== null);
  if (gains.length === 0) return { total_gain: null, total_gain_pct: null };
  const gain = sumDecimals(gains);
  const excludedValues = valued.filter((row) => row.gain === null).map(({ value }) => value);
  const cost = totalValue.minus(sumDecimals(excludedValues)).minus(gain);
  return { total_gain: gain.toFixed(), total_gain_pct: calculatePct(gain, cost) };
}

/** A delisted holding has its own badge, so it does not mark the whole portfolio as out of date. */
export function getFreshness(quotes: Quote[], { instruments }: Pricing): PriceFreshness | null {
  const listedQuotes = quotes.filter(({ symbol }) => instruments.get(symbol)?.is_active !== false);
  return combineFreshness(listedQuotes) ?? combineFreshness(quotes);
}

function buildPricedHolding(
  holding: Holding,
  { instruments }: Pricing,
  valued: ValuedHolding | null,
  totalValue: number,
): PricedHolding {
  const { symbol, asset_type } = holding;
  const instrument = instruments.get(symbol);
  return {
    id: holding.id,
    symbol,
    asset_type,
    quantity: holding.quantity,
    avg_cost: holding.avg_cost,
    currency: holding.currency,
    note: holding.note,
    version: holding.version,
    split_notice: holding.split_notice,
    name: instrument?.name ?? symbol,
    short_name: instrument?.short_name ?? symbol,
    logo_url: instrument?.logo_url ?? null,
    group: getSectorGroup(instrument ?? { symbol, type: asset_type, sector: null }),
    price: valued?.quote.price ?? null,
    as_of: valued?.quote.as_of ?? null,
    is_stale: valued !== null && (valued.quote.is_stale || instrument?.is_active === false),
    value: valued?.valueText ?? null,
    weight_pct: valued && (100 * valued.valueNumber) / (totalValue || 1),
    gain: valued?.gain?.toFixed() ?? null,
    gain_pct: valued?.gain_pct ?? null,
    day_change: valued?.dayChange?.toFixed() ?? null,
    day_change_pct: valued?.dayChange ? valued.quote.change_pct : null,
  };
}

/** Divides as floats, since a 40-digit division for each holding would dominate a request. */
function calculatePct(part: Decimal, whole: Decimal): number {
  return whole.isZero() ? 0 : (100 * part.toNumber()) / whole.toNumber();
}
