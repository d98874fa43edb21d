import type { TargetFund } from '../api/coach-cards/planningCards';
import { findCatalogEtf } from '../market/etfCatalog';
import { Decimal, sumDecimals } from '../math/decimal';
import {
  type Allocation,
  ALLOCATION_CLASSES,
  applyAllocation,
  type ClassValues,
  mapClasses,
} from './allocation';
import { sumAmounts } from './fundingNeeds';
import { type FundChoice, type FundRole, selectFund } from './fundSelection';
import type { InvestorHolding } from './investor';
import { FUND_ROLE_LABELS } from './labels';

/** A smaller purchase is not worth an order of its own, so it joins the largest one. */
const MIN_PURCHASE_AMOUNT = 10;
const DIVIDEND_SHARE_OF_US_STOCKS = 0.5;

export type Purchase = FundChoice & { amount: Decimal };

type PurchaseRequest = {
  amount: Decimal;
  target: Allocation;
  /** The values that the purchases add to. */
  classValues: ClassValues;
  holdings: readonly InvestorHolding[];
  preferredSymbol?: string;
  hasIncomeGoal: boolean;
};

/** Largest first. The amounts are whole dollars, except that the largest makes the sum exact. */
export function planPurchases(request: PurchaseRequest): Purchase[] {
  const [largest, ...others] = splitAmongRoles(request).sort((first, second) =>
    second.amount.comparedTo(first.amount),
  );
  if (!largest || request.amount.lte(0)) return [];
  const { preferredSymbol, holdings } = request;
  const preferredFunds = preferredSymbol ? [{ symbol: preferredSymbol }, ...holdings] : holdings;
  const roundedOthers = others
    .map(({ role, amount }) => ({ role, amount: amount.round() }))
    .filter(({ amount }) => amount.gte(MIN_PURCHASE_AMOUNT));
  return [
    { role: largest.role, amount: request.amount.minus(sumAmounts(roundedOthers)) },
    ...roundedOthers,
  ].map(({ role, amount }) => ({ ...selectFund(role, preferredFunds), amount }));
}

/** The funds that make up `target`, largest first. */
export function listTargetFunds(
  target: Allocation,
  holdings: readonly InvestorHolding[],
  hasIncomeGoal: boolean,
): TargetFund[] {
  const dividendPct = hasIncomeGoal ? target.us_stocks * DIVIDEND_SHARE_OF_US_STOCKS : 0;
  const weights = {
    ...target,
    us_stocks: target.us_stocks - dividendPct,
    dividend_stocks: dividendPct,
  };
  return (['dividend_stocks', ...ALLOCATION_CLASSES] as const)
    .filter((role) => weights[role] > 0)
    .sort((first, second) => weights[second] - weights[first])
    .map((role) => {
      const { fund } = selectFund(role, holdings);
      return {
        symbol: fund.symbol,
        label: FUND_ROLE_LABELS[role],
        weight_pct: weights[role],
        expense_ratio_pct: fund.expenseRatioPct,
      };
    });
}

function splitAmongRoles(request: PurchaseRequest): { role: FundRole; amount: Decimal }[] {
  const { amount, target, classValues, holdings, hasIncomeGoal } = request;
  const total = sumDecimals(Object.values(classValues)).plus(amount);
  const targetValues = applyAllocation(target, total);
  const classAmounts = fillShortfalls(
    mapClasses((assetClass) => targetValues[assetClass].minus(classValues[assetClass])),
    amount,
  );
  const dividendShortfall = targetValues.us_stocks
    .times(hasIncomeGoal ? DIVIDEND_SHARE_OF_US_STOCKS : 0)
    .minus(Decimal.min(sumDividendFunds(holdings), classValues.us_stocks));
  const dividendAmount = dividendShortfall.clamp(0, classAmounts.us_stocks);
  const amounts = { ...classAmounts, us_stocks: classAmounts.us_stocks.minus(dividendAmount) };
  return [
    { role: 'dividend_stocks', amount: dividendAmount },
    ...ALLOCATION_CLASSES.map((role) => ({ role, amount: amounts[role] })),
  ];
}

/** Sends each dollar of `amount` to the largest remaining shortfall, so the largest ones level. */
export function fillShortfalls(shortfalls: ClassValues, amount: Decimal): ClassValues {
  const descending = Object.values(shortfalls).sort((first, second) => second.comparedTo(first));
  // Sharing `amount` among the n largest leaves each at one level; the right n gives the highest.
  const remainingShortfall = Decimal.max(
    ...descending.map((_, index) =>
      sumDecimals(descending.slice(0, index + 1))
        .minus(amount)
        .div(index + 1),
    ),
  );
  return mapClasses((assetClass) =>
    Decimal.max(shortfalls[assetClass].minus(remainingShortfall), 0),
  );
}

function sumDividendFunds(holdings: readonly InvestorHolding[]): Decimal {
  return sumDecimals(
    holdings
      .filter((holding) => findCatalogEtf(holding.symbol)?.category === 'us_dividend')
      .map((holding) => holding.value ?? 0),
  );
}
