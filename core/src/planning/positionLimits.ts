import { findCatalogEtf } from '../market/etfCatalog';
import { Decimal } from '../math/decimal';
import type { Investor, InvestorHolding } from './investor';
import { SINGLE_STOCK_LIMIT_PCT } from './thresholds';

/** Stocks and narrow funds have a size limit. Broad funds and unclassified ETFs have none. */
export function hasSizeLimit(holding: Pick<InvestorHolding, 'symbol' | 'asset_type'>): boolean {
  return holding.asset_type === 'stock' || findCatalogEtf(holding.symbol)?.isBroad === false;
}

/** The size limit in dollars, for the portfolio plus `newMoney`. */
export function calculateSizeLimit({ profile, portfolio }: Investor, newMoney?: Decimal): Decimal {
  const total = new Decimal(portfolio.total_value).plus(newMoney ?? 0);
  return total.times(SINGLE_STOCK_LIMIT_PCT[profile.risk_band]).div(100);
}

/** Largest first. */
export function listOversizedHoldings({ profile, portfolio }: Investor): InvestorHolding[] {
  const limitPct = SINGLE_STOCK_LIMIT_PCT[profile.risk_band];
  return portfolio.holdings.filter(
    (holding) => (holding.weight_pct ?? 0) > limitPct && hasSizeLimit(holding),
  );
}
