import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  calculateBeta,
  calculateCorrelation,
  calculateDailyReturns,
  calculateMaxDrawdown,
  calculatePortfolioReturns,
  calculateVolatility,
  compoundReturns,
} from '@keelson/core/risk/riskStatistics';
import Papa from 'papaparse';

import type { Score } from './score';

/** Half a unit in the fourth decimal. */
const TOLERANCE = 0.00005;

type PriceRow = Record<string, string>;
type Statistics = Record<string, number>;
type ExpectedWindow = {
  first_price_date: string;
  last_price_date: string;
  symbols: Record<string, Statistics>;
  correlations: { symbols: [string, string]; correlation: number }[];
  portfolios: Record<string, Statistics & { weights: Record<string, number> }>;
};
type Comparison = { label: string; actual: number | null; expected: number };

export async function evaluateRiskStatistics(dataDirectory: string): Promise<Score[]> {
  const readPriceFile = (fileName: string) =>
    readFile(path.join(dataDirectory, 'prices', fileName), 'utf8');
  const { data: priceRows } = Papa.parse<PriceRow>(
    await readPriceFile('daily-adjusted-close.csv'),
    { header: true, skipEmptyLines: true },
  );
  const { benchmark, windows } = JSON.parse(await readPriceFile('expected-risk-statistics.json'));

  const comparisons = (windows as ExpectedWindow[]).flatMap((window) =>
    compareWindow(window, priceRows, benchmark),
  );
  const failures = comparisons
    .filter(({ actual, expected }) => !(Math.abs((actual ?? NaN) - expected) < TOLERANCE))
    .map(({ label, actual, expected }) => `${label}: expected ${expected}, received ${actual}`);
  return [
    {
      name: 'statistics equal to four decimals',
      caseCount: comparisons.length,
      failures,
      requiredRatio: 1,
    },
  ];
}

function compareWindow(
  window: ExpectedWindow,
  priceRows: PriceRow[],
  benchmark: string,
): Comparison[] {
  const rows = priceRows.filter(
    ({ date }) => date >= window.first_price_date && date <= window.last_price_date,
  );
  const getReturns = (symbol: string) =>
    calculateDailyReturns(rows.map((row) => Number(row[symbol])));
  const benchmarkReturns = getReturns(benchmark);

  const compareSeries = (name: string, returns: number[], expected: Statistics) =>
    Object.entries({
      total_return: (compoundReturns(returns).at(-1) ?? NaN) - 1,
      annualized_volatility: calculateVolatility(returns),
      beta: calculateBeta(returns, benchmarkReturns),
      correlation_with_benchmark: calculateCorrelation(returns, benchmarkReturns),
      max_drawdown: calculateMaxDrawdown(returns),
    }).map(([field, actual]) => ({
      label: `${name} ${field} from ${window.first_price_date}`,
      actual,
      expected: expected[field],
    }));

  return [
    ...Object.entries(window.symbols).flatMap(([symbol, expected]) =>
      compareSeries(symbol, getReturns(symbol), expected),
    ),
    ...Object.entries(window.portfolios).flatMap(([name, expected]) => {
      const components = Object.entries(expected.weights).map(([symbol, weight]) => ({
        weight,
        dailyReturns: getReturns(symbol),
      }));
      return compareSeries(name, calculatePortfolioReturns(components), expected);
    }),
    ...window.correlations.map(({ symbols, correlation }) => ({
      label: `${symbols.join('/')} correlation from ${window.first_price_date}`,
      actual: calculateCorrelation(getReturns(symbols[0]), getReturns(symbols[1])),
      expected: correlation,
    })),
  ];
}
