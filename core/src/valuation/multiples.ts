import type { FinancialYear, Multiples } from '../api/valuation';
import { Decimal } from '../math/decimal';

export function calculateMultiples(
  year: FinancialYear,
  sharesOut: string,
  price: string,
): Multiples {
  const marketCap = new Decimal(price).times(sharesOut);
  const calculateRatio = (amount: string | null): number | null =>
    amount !== null && Number(amount) > 0 ? marketCap.div(amount).toNumber() : null;
  return {
    market_cap: marketCap.toFixed(0),
    earnings_per_share:
      year.net_income === null ? null : new Decimal(year.net_income).div(sharesOut).toFixed(4),
    price_to_earnings: calculateRatio(year.net_income),
    price_to_sales: calculateRatio(year.revenue),
    price_to_free_cash_flow: calculateRatio(year.free_cash_flow),
  };
}
