import type { Contribution } from '../api/coach-cards/marketCards';
import { Decimal, sumDecimals } from '../math/decimal';
import type { Performance } from './performance';

export type PortfolioImpact = {
  total: Decimal;
  /** Largest effect first, whether a gain or a loss. */
  contributions: Contribution[];
};

/** What holding `quantity` shares throughout a period gained from price alone. */
export function calculatePriceGain(
  quantity: string,
  { startPrice, endPrice }: Performance,
): string {
  return new Decimal(endPrice).minus(startPrice).times(quantity).toFixed();
}

export function rankContributions(contributions: readonly Contribution[]): PortfolioImpact {
  return {
    total: sumDecimals(contributions.map(({ amount }) => amount)),
    contributions: contributions
      .filter(({ amount }) => Number(amount) !== 0)
      .sort((first, second) => Math.abs(Number(second.amount)) - Math.abs(Number(first.amount))),
  };
}
