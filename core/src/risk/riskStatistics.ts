import {
  sampleCorrelation,
  sampleCovariance,
  sampleStandardDeviation,
  sampleVariance,
} from 'simple-statistics';

/** Returns and results are fractions: 0.2 is 20%. Paired series cover the same days. */

export const TRADING_DAYS_PER_YEAR = 252;

/** About three months. Statistics over fewer daily returns are reported as unknown. */
export const MIN_RETURN_COUNT = 60;

export function calculateDailyReturns(prices: ArrayLike<number>): number[] {
  const dailyReturns = new Array<number>(Math.max(prices.length - 1, 0));
  for (let index = 0; index < dailyReturns.length; index++) {
    dailyReturns[index] = (prices[index + 1] ?? NaN) / (prices[index] ?? NaN) - 1;
  }
  return dailyReturns;
}

/** The growth of 1, with one more value than `dailyReturns`. */
export function compoundReturns(dailyReturns: readonly number[]): number[] {
  let value = 1;
  return [value, ...dailyReturns.map((dailyReturn) => (value *= 1 + dailyReturn))];
}

/** The annualized sample standard deviation. */
export function calculateVolatility(dailyReturns: readonly number[]): number {
  return sampleStandardDeviation(dailyReturns) * Math.sqrt(TRADING_DAYS_PER_YEAR);
}

/** Null when the benchmark never moves. */
export function calculateBeta(
  dailyReturns: readonly number[],
  benchmarkReturns: readonly number[],
): number | null {
  return getFiniteOrNull(
    sampleCovariance(dailyReturns, benchmarkReturns) / sampleVariance(benchmarkReturns),
  );
}

/** Pearson's coefficient; null when either series never moves. */
export function calculateCorrelation(
  firstReturns: readonly number[],
  secondReturns: readonly number[],
): number | null {
  return getFiniteOrNull(sampleCorrelation(firstReturns, secondReturns));
}

/** The largest decline from a running peak, from −1 to 0. */
export function calculateMaxDrawdown(dailyReturns: readonly number[]): number {
  let peak = 1;
  let maxDrawdown = 0;
  for (const value of compoundReturns(dailyReturns)) {
    peak = Math.max(peak, value);
    maxDrawdown = Math.min(maxDrawdown, value / peak - 1);
  }
  return maxDrawdown;
}

export type WeightedReturns = { weight: number; dailyReturns: readonly number[] };

/** Daily returns at constant weights, which are scaled to add up to 1. */
export function calculatePortfolioReturns(components: readonly WeightedReturns[]): number[] {
  const totalWeight = components.reduce((total, { weight }) => total + weight, 0);
  const portfolioReturns = new Array<number>(components[0]?.dailyReturns.length ?? 0).fill(0);
  for (const { weight, dailyReturns } of components) {
    const share = weight / totalWeight;
    for (let index = 0; index < portfolioReturns.length; index++) {
      portfolioReturns[index] =
        (portfolioReturns[index] ?? 0) + share * (dailyReturns[index] ?? NaN);
    }
  }
  return portfolioReturns;
}

function getFiniteOrNull(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}
