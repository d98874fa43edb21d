import type { SharedHolding, SharedPortfolio } from '@keelson/core/api/community';
import { getSectorGroup } from '@keelson/core/market/sectorGroup';
import { getFreshness, type Pricing } from '@keelson/core/portfolio/portfolioFigures';
import { uniq } from 'es-toolkit';

import type { Executor } from '../../database/database';
import type { SharedHoldingRow } from '../../database/schema/communityViews';
import type { MarketReader, Prices } from '../market/marketReader';
import {
  listCurrencies,
  listSymbols,
  type PortfolioDependencies,
} from '../portfolio/portfolioStore';
import type { SharedPortfolioRow } from './portfolioQueries';

type MarketData = Pricing & Prices;

/**
 * Reads portfolios from the restricted view, which prices them with the stored market data. Loading
 * that data refreshes whatever has expired, and the view is then read a second time.
 */
export async function readSharedPortfolios(
  { database, market }: PortfolioDependencies,
  viewerId: string,
  selectRows: (executor: Executor) => Promise<SharedPortfolioRow[]>,
): Promise<SharedPortfolio[]> {
  let rows = await database.runAsUser(viewerId, selectRows);
  const holdings = rows.flatMap((row) => row.holdings);
  const marketData = await loadMarketData(market, holdings);
  if (!holdings.every((holding) => isPricedWith(holding, marketData))) {
    rows = await database.runAsUser(viewerId, selectRows);
  }
  return rows.map((row) => buildPortfolio(row, marketData));
}

async function loadMarketData(
  market: MarketReader,
  holdings: SharedHoldingRow[],
): Promise<MarketData> {
  const symbols = uniq(listSymbols(holdings));
  const [{ quotes, splits }, instruments, usdRates] = await Promise.all([
    market.getPrices(symbols),
    market.getInstruments(symbols),
    market.getUsdRates(listCurrencies(holdings)),
  ]);
  return { quotes, splits, instruments, usdRates };
}

function isPricedWith(
  holding: SharedHoldingRow,
  { quotes, splits, usdRates }: MarketData,
): boolean {
  const { symbol, currency } = holding;
  return (
    isSameAmount(holding.price, quotes.get(symbol)?.price) &&
    (currency === 'USD' || isSameAmount(holding.usd_rate, usdRates.get(currency))) &&
    // The stored splits also include those that are only announced.
    holding.split_count >= (splits.get(symbol)?.length ?? 0)
  );
}

function isSameAmount(stored: number | null, current: string | undefined): boolean {
  return stored === (current === undefined ? null : Number(current));
}

function buildPortfolio(
  { can_view, follower_count, total_gain_pct, holdings, ...investor }: SharedPortfolioRow,
  pricing: Pricing,
): SharedPortfolio {
  if (!can_view) {
    return {
      ...investor,
      follower_count: null,
      total_gain_pct: null,
      freshness: null,
      holdings: null,
    };
  }
  const quotes = holdings.flatMap(({ symbol }) => pricing.quotes.get(symbol) ?? []);
  return {
    ...investor,
    follower_count,
    total_gain_pct,
    freshness: getFreshness(quotes, pricing),
    holdings: holdings.map((holding) => buildHolding(holding, pricing)),
  };
}

function buildHolding(
  { symbol, weight_pct, gain_pct }: SharedHoldingRow,
  { instruments }: Pricing,
): SharedHolding {
  const instrument = instruments.get(symbol);
  return {
    symbol,
    short_name: instrument?.short_name ?? symbol,
    logo_url: instrument?.logo_url ?? null,
    group: instrument ? getSectorGroup(instrument) : 'other',
    weight_pct,
    gain_pct,
  };
}
