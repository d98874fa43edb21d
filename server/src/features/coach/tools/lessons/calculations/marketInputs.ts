import { calculateTrailingYieldPct } from '@keelson/core/market/dividends';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { round } from 'es-toolkit';

import { getNewYorkDate } from '../../../../../calendar/newYorkTime';
import type { RoutedQuestion } from '../../../understanding/question';
import {
  createMarketSource,
  createPriceSource,
  FUND_FEE_SOURCE,
  loadHoldingsSource,
} from '../../sources';
import type { Source, ToolContext } from '../../tool';
import type { Solver } from './calculation';
import { loadPastReturn, refersToPastReturn } from './pastReturn';
import type { Inputs } from './reading/inputs';
import { dividendIncomeSolver } from './solvers/dividendIncomeSolver';
import { feeDragSolver } from './solvers/feeDragSolver';
import { breakEvenSolver, percentageGainSolver } from './solvers/returnSolvers';

/** Current market figures that a calculation uses. */
export type MarketInputs = {
  inputs: Inputs;
  /** Completes "I assumed …". */
  description: string;
  /** A sentence that follows the assumptions. */
  warning?: string;
  source: Source;
};

const TREASURY_BILL_PATTERN = /\bt[ -]?bills?\b|\btreasur/i;
const PURCHASE_PATTERN = /\b(?:bought|got in)\b.* at \$?\d/i;
const CURRENT_INFLATION_PATTERN = /\b(?:today['’]?s|current|latest) (?:rate of )?inflation/i;

/**
 * Loads the rate that `question` names instead of typing it; null when it names none or none is available.
 * `precedingQuestion` is that of the turn before, unless that turn is a calculation.
 */
export async function loadMarketInputs(
  question: RoutedQuestion,
  precedingQuestion: RoutedQuestion | undefined,
  solver: Solver,
  context: ToolContext,
): Promise<MarketInputs | null> {
  if (CURRENT_INFLATION_PATTERN.test(question.text)) return loadInflationRate(context);
  if (question.rates.length > 0) return null;
  const takesReturn = solver.slots.some(({ name }) => name === 'returnPct');
  if (takesReturn && TREASURY_BILL_PATTERN.test(question.text))
    return loadTreasuryBillYield(context);
  if (takesReturn && precedingQuestion && refersToPastReturn(question.text, precedingQuestion))
    return loadPastReturn(precedingQuestion, context);

  const symbols =
    question.symbols.length > 0 ? question.symbols : (question.previous?.symbols ?? []);
  if (solver === breakEvenSolver && /^\D*\b(?:i|me|my|even)\b\D*$/i.test(question.text))
    return loadHoldingValues(symbols, context);
  const isAboutPurchase =
    [percentageGainSolver, breakEvenSolver].includes(solver) &&
    PURCHASE_PATTERN.test(question.text);
  const purchasedSymbol = symbols[0] ?? precedingQuestion?.symbols[0];
  if (isAboutPurchase && question.amounts.length === 1 && purchasedSymbol)
    return loadPrice(purchasedSymbol, context);
  if (solver === feeDragSolver) return readFundFees(symbols);
  return solver === dividendIncomeSolver && symbols[0]
    ? loadDividendYield(symbols[0], context)
    : null;
}

async function loadHoldingValues(
  symbols: string[],
  context: ToolContext,
): Promise<MarketInputs | null> {
  const holding = context.investor?.portfolio.holdings.find(({ symbol }) =>
    symbols.includes(symbol),
  );
  if (!holding?.value || !holding.gain) return null;
  const endValue = Number(holding.value);
  return {
    inputs: { startValue: endValue - Number(holding.gain), endValue },
    description: `the cost and value of your ${holding.symbol}`,
    source: await loadHoldingsSource(context),
  };
}

async function loadPrice(symbol: string, { market }: ToolContext): Promise<MarketInputs | null> {
  const [quotes, status] = await Promise.all([market.getQuotes([symbol]), market.getStatus()]);
  const quote = quotes.get(symbol);
  if (!quote) return null;
  return {
    inputs: { endValue: Number(quote.price) },
    description: `the latest price I have for ${symbol}`,
    source: createPriceSource(quote, status),
  };
}

function readFundFees(symbols: string[]): MarketInputs | null {
  const [fund, otherFund] = symbols.flatMap((symbol) => findCatalogEtf(symbol) ?? []);
  if (!fund) return null;
  return {
    inputs: { feePct: fund.expenseRatioPct, comparisonFeePct: otherFund?.expenseRatioPct },
    description: otherFund
      ? `the current fees of ${fund.symbol} and ${otherFund.symbol}`
      : `the current fee of ${fund.symbol}`,
    source: FUND_FEE_SOURCE,
  };
}

async function loadDividendYield(
  symbol: string,
  { market, now }: ToolContext,
): Promise<MarketInputs | null> {
  const [quotes, dividendsBySymbol, status] = await Promise.all([
    market.getQuotes([symbol]),
    market.getDividends([symbol]),
    market.getStatus(),
  ]);
  const quote = quotes.get(symbol);
  const dividends = dividendsBySymbol.get(symbol);
  if (!quote || !dividends) return null;
  return {
    inputs: {
      yieldPct: calculateTrailingYieldPct(dividends, quote.price, getNewYorkDate(now)),
      sharePrice: Number(quote.price),
      dividendPerShare: undefined,
    },
    description: `${symbol}'s yield over the past year`,
    source: createMarketSource(`${symbol} price and dividends`, quote.as_of, status),
  };
}

async function loadTreasuryBillYield({ market }: ToolContext): Promise<MarketInputs | null> {
  const [yields, status] = await Promise.all([market.getTreasuryYields(), market.getStatus()]);
  if (!yields?.three_month_pct) return null;
  return {
    inputs: { returnPct: round(yields.three_month_pct, 2) },
    description: 'that the 3-month Treasury yield stays where it is',
    source: createMarketSource('US Treasury yields', yields.date, status),
  };
}

async function loadInflationRate({ market }: ToolContext): Promise<MarketInputs | null> {
  const [readings, status] = await Promise.all([market.getInflation(), market.getStatus()]);
  const reading = readings.at(-1);
  if (!reading) return null;
  return {
    inputs: { inflationPct: round(reading.annual_pct, 1) },
    description: 'that inflation stays at its latest reading',
    source: createMarketSource('US Consumer Price Index', reading.date, status),
  };
}
