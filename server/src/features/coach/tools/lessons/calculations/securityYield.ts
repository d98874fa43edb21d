import { calculateTrailingYieldPct } from '@keelson/core/market/dividends';

import { getNewYorkDate } from '../../../../../calendar/newYorkTime';
import type { RoutedQuestion } from '../../../understanding/question';
import { createMarketSource } from '../../sources';
import type { Source, ToolContext } from '../../tool';

export type SecurityYield = { symbol: string; yieldPct: number; source: Source };

/** The yield of the security in "what would $10,000 of SCHD pay?"; null when it is not needed or known. */
export async function loadSecurityYield(
  { topic, symbols, rates }: RoutedQuestion,
  { market, now }: ToolContext,
): Promise<SecurityYield | null> {
  const [symbol] = symbols;
  if (topic !== 'dividend_income' || !symbol || rates.length > 0) return null;
  const [quotes, dividendsBySymbol, status] = await Promise.all([
    market.getQuotes([symbol]),
    market.getDividends([symbol]),
    market.getStatus(),
  ]);
  const quote = quotes.get(symbol);
  const dividends = dividendsBySymbol.get(symbol);
  if (!quote || !dividends) return null;
  return {
    symbol,
    yieldPct: calculateTrailingYieldPct(dividends, quote.price, getNewYorkDate(now)),
    source: createMarketSource(`${symbol} price and dividends`, quote.as_of, status),
  };
}
