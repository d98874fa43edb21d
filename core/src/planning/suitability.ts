import { findCatalogEtf } from '../market/etfCatalog';
import { Decimal } from '../math/decimal';
import { type AllocationClass, calculateCurrentAllocation } from './allocation';
import { type FundingNeed, listFundingNeeds } from './fundingNeeds';
import type { Investor, InvestorHolding } from './investor';
import { type MoneyRequest, NO_NEW_MONEY, planMoney, planRebalancing } from './moneyPlan';
import { calculateSizeLimit, listOversizedHoldings } from './positionLimits';
import { createSale, type Sale } from './sales';
import { DRIFT_THRESHOLD_PCT } from './thresholds';

export type PurchaseSuitability =
  | { verdict: 'unsuitable'; reason: 'leverage' | 'over_limit' | 'short_horizon' }
  | { verdict: 'unsuitable'; reason: 'funding_need'; need: FundingNeed }
  | {
      verdict: 'unsuitable';
      reason: 'overweight_class';
      assetClass: AllocationClass;
      currentPct: number;
      targetPct: number;
    }
  /** `maxAmount` is 0 when there is no portfolio and no amount to take the limit of. */
  | { verdict: 'limited'; reason: 'size_limit'; maxAmount: Decimal }
  | { verdict: 'suitable'; reason: 'fits_target'; assetClass: AllocationClass; targetPct: number };

export type SaleSuitability =
  | { verdict: 'reduce'; reason: 'over_limit' | 'short_horizon' | 'overweight_class'; sale: Sale }
  | { verdict: 'hold' };

/** Whether buying `symbol` fits the investor. The first rule that applies decides. */
export function assessPurchase(
  investor: Investor,
  symbol: string,
  request: MoneyRequest = NO_NEW_MONEY,
): PurchaseSuitability {
  const { holdings } = investor.portfolio;
  const etf = findCatalogEtf(symbol);
  const heldValue = new Decimal(holdings.find((holding) => holding.symbol === symbol)?.value ?? 0);
  const maxAmount = calculateSizeLimit(investor, request.amount).minus(heldValue).floor();
  const need = listFundingNeeds(investor.situation).find(({ amount }) => amount.gt(0));
  const { target } = planMoney(investor, request);

  const verdict = 'unsuitable';
  if (etf?.category === 'leveraged') return { verdict, reason: 'leverage' };
  if (!etf?.isBroad && heldValue.gt(0) && maxAmount.lte(0))
    return { verdict, reason: 'over_limit' };
  if (need) return { verdict, reason: 'funding_need', need };
  if (target.cash === 100 && etf?.assetClass !== 'cash')
    return { verdict, reason: 'short_horizon' };
  if (!etf?.isBroad || etf.assetClass === 'other') {
    return { verdict: 'limited', reason: 'size_limit', maxAmount };
  }

  const { assetClass } = etf;
  const targetPct = target[assetClass];
  const currentPct = calculateCurrentAllocation(holdings).allocation?.[assetClass] ?? 0;
  return currentPct - targetPct >= DRIFT_THRESHOLD_PCT || targetPct === 0
    ? { verdict, reason: 'overweight_class', assetClass, currentPct, targetPct }
    : { verdict: 'suitable', reason: 'fits_target', assetClass, targetPct };
}

/** Whether the plan calls for selling some of `holding`. A price move alone never does. */
export function assessSale(investor: Investor, holding: InvestorHolding): SaleSuitability {
  const verdict = 'reduce';
  const value = new Decimal(holding.value ?? 0);
  const { sales, target } = planRebalancing(investor, NO_NEW_MONEY);
  if (target.cash === 100 && value.gt(0) && findCatalogEtf(holding.symbol)?.assetClass !== 'cash') {
    return { verdict, reason: 'short_horizon', sale: createSale(holding, value) };
  }
  if (listOversizedHoldings(investor).includes(holding)) {
    const excess = value.minus(calculateSizeLimit(investor)).ceil();
    return { verdict, reason: 'over_limit', sale: createSale(holding, excess) };
  }
  const sale = sales.find((candidate) => candidate.holding === holding);
  return sale ? { verdict, reason: 'overweight_class', sale } : { verdict: 'hold' };
}
