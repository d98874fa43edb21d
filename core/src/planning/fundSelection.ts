import { type CatalogEtf, ETF_CATALOG, findCatalogEtf } from '../market/etfCatalog';
import { type Allocation, type AllocationClass, calculateDrift, mapClasses } from './allocation';

/** A held fund is preferred to the default one only if its fee is at most this. */
const MAX_LOW_EXPENSE_RATIO_PCT = 0.15;

/** What a suggested fund is for. Dividend stocks are a part of US stocks. */
export type FundRole = AllocationClass | 'dividend_stocks';

export type FundChoice = { role: FundRole; fund: CatalogEtf; alternative: CatalogEtf };

const ROLE_FUNDS: Record<FundRole, { defaultSymbol: string; overlapGroups: string[] }> = {
  us_stocks: { defaultSymbol: 'VTI', overlapGroups: ['us_total_market', 'us_large'] },
  dividend_stocks: { defaultSymbol: 'SCHD', overlapGroups: ['high_dividend', 'dividend_growth'] },
  international_stocks: { defaultSymbol: 'VXUS', overlapGroups: ['international', 'developed'] },
  bonds: { defaultSymbol: 'BND', overlapGroups: ['us_bonds'] },
  cash: { defaultSymbol: 'SGOV', overlapGroups: ['treasury_bills'] },
};

const SINGLE_FUND_SYMBOLS = ['VT', 'AOA', 'AOR', 'SGOV'];
const MAX_SINGLE_FUND_DRIFT_PCT = 15;

/** The first low-cost fund of `preferredFunds` that fills `role`, or else the role's default. */
export function selectFund(
  role: FundRole,
  preferredFunds: readonly { symbol: string }[],
): FundChoice {
  const { defaultSymbol, overlapGroups } = ROLE_FUNDS[role];
  const fund = [...preferredFunds.map(({ symbol }) => symbol), defaultSymbol]
    .map(findCatalogEtf)
    .find((etf) => etf && isLowCost(etf) && overlapGroups.includes(etf.overlapGroup ?? ''));
  const alternative = ETF_CATALOG.find(
    (etf) =>
      etf.overlapGroup === fund?.overlapGroup && etf.issuer !== fund.issuer && isLowCost(etf),
  );
  if (!fund || !alternative) {
    throw new Error(`the ETF catalog lacks low-cost funds from two issuers for role "${role}"`);
  }
  return { role, fund, alternative };
}

/** The one fund that is closest to `target`; undefined when none is close in every class. */
export function selectSingleFund(target: Allocation): CatalogEtf | undefined {
  const calculateDriftPct = ({ assetClassWeights }: CatalogEtf): number =>
    calculateDrift(
      mapClasses((assetClass) => 100 * (assetClassWeights[assetClass] ?? 0)),
      target,
    ).maxDriftPct;
  return SINGLE_FUND_SYMBOLS.flatMap((symbol) => findCatalogEtf(symbol) ?? [])
    .sort((first, second) => calculateDriftPct(first) - calculateDriftPct(second))
    .find((etf) => calculateDriftPct(etf) <= MAX_SINGLE_FUND_DRIFT_PCT);
}

export function isLowCost(etf: CatalogEtf): boolean {
  return etf.expenseRatioPct <= MAX_LOW_EXPENSE_RATIO_PCT;
}
