import type { SecuritySummary } from '../api/coach-cards/planningCards';
import type { SymbolActivity } from '../api/funds';
import type { Instrument } from '../api/market';
import type { Valuation } from '../api/valuation';
import { formatExactPct, formatPct, formatUsd } from '../formatting/numbers';
import { describeActivity } from '../funds/labels';
import { type CatalogEtf, findCatalogEtf } from '../market/etfCatalog';
import { ETF_CATEGORIES } from '../market/etfCategories';
import { type Sector, SECTOR_LABELS } from '../market/sectors';
import { summarizeFinancials } from '../valuation/financialTrends';
import { isLowCost } from './fundSelection';
import type { Investor } from './investor';

const MAX_POINT_COUNT = 4;
const STRONG_REVENUE_GROWTH_PCT = 5;
const STRONG_NET_MARGIN_PCT = 15;
export const NOTABLE_YIELD_PCT = 2;
export const SECTOR_CONCENTRATION_PCT = 20;
const DEEP_DRAWDOWN_PCT = 15;

/** What is known about one stock or fund. A figure is null when its data is missing. */
export type SecurityEvidence = {
  instrument: Pick<Instrument, 'symbol' | 'short_name' | 'type' | 'logo_url' | 'sector'>;
  price: string | null;
  valuation: Valuation | null;
  activity: SymbolActivity | null;
  dividendYieldPct: number | null;
  volatilityPct: number | null;
  /** Positive, over up to five years. */
  maxDrawdownPct: number | null;
};

export type Point = { isFavorable: boolean; text: string };

export function summarizeSecurity(
  evidence: SecurityEvidence,
  points: readonly Point[],
  maxPointCount = MAX_POINT_COUNT,
): SecuritySummary {
  const selectTexts = (isFavorable: boolean): string[] =>
    points
      .filter((point) => point.isFavorable === isFavorable)
      .slice(0, maxPointCount)
      .map((point) => point.text);
  const { symbol, short_name, logo_url } = evidence.instrument;
  return {
    symbol,
    name: short_name,
    logo_url,
    price: evidence.price,
    points_for: selectTexts(true),
    points_against: selectTexts(false),
  };
}

/** The points for and against owning a security, the weightiest first. */
export function listSecurityPoints(investor: Investor, evidence: SecurityEvidence): Point[] {
  const { symbol, type, sector } = evidence.instrument;
  const etf = findCatalogEtf(symbol);
  const points =
    type === 'etf'
      ? [assessBreadth(etf), etf && assessFee(etf), etf && assessFundOverlap(investor, etf)]
      : [assessValuation(evidence.valuation), assessFundActivity(evidence.activity)];
  return [
    ...points,
    sector && assessSectorOverlap(investor, sector),
    ...assessFinancials(evidence.valuation),
    assessYield(evidence.dividendYieldPct),
    assessDrawdown(evidence.maxDrawdownPct),
  ].flatMap((point) => point ?? []);
}

/** The weight of the stocks and sector funds in `sector`. Broad funds are not looked through. */
export function getSectorWeightPct({ portfolio }: Investor, sector: Sector): number {
  return portfolio.holdings
    .filter((holding) => holding.group === sector)
    .reduce((total, holding) => total + (holding.weight_pct ?? 0), 0);
}

function assessBreadth(etf: CatalogEtf | undefined): Point {
  if (!etf) return { isFavorable: false, text: 'We don’t know what it holds or what it charges' };
  return { isFavorable: etf.isBroad, text: `It holds ${ETF_CATEGORIES[etf.category].label}` };
}

function assessFee(etf: CatalogEtf): Point {
  const yearlyFee = formatUsd(100 * etf.expenseRatioPct, 0);
  return {
    isFavorable: isLowCost(etf),
    text: `Its fee is about ${formatExactPct(etf.expenseRatioPct)}, or ${yearlyFee} a year on $10,000`,
  };
}

function assessFundOverlap({ portfolio }: Investor, etf: CatalogEtf): Point | null {
  const similarHolding = portfolio.holdings.find(
    ({ symbol }) =>
      symbol !== etf.symbol && findCatalogEtf(symbol)?.overlapGroup === etf.overlapGroup,
  );
  if (!etf.overlapGroup || !similarHolding) return null;
  return { isFavorable: false, text: `Your ${similarHolding.symbol} holds nearly the same things` };
}

function assessValuation(valuation: Valuation | null): Point {
  const estimate = `our ${formatUsd(valuation?.intrinsic_value ?? null, 0)} value estimate`;
  switch (valuation?.label) {
    case 'undervalued':
      return { isFavorable: true, text: `Priced below ${estimate}` };
    case 'fair':
      return { isFavorable: true, text: `Priced close to ${estimate}` };
    case 'overvalued':
      return { isFavorable: false, text: `Priced above ${estimate}` };
    default:
      return {
        isFavorable: false,
        text: 'We have no estimate of its value to check the price against',
      };
  }
}

function assessFundActivity(activity: SymbolActivity | null): Point | null {
  if (!activity) return null;
  const isFavorable = activity.holder_count > 0 && activity.buyer_count >= activity.seller_count;
  return { isFavorable, text: describeActivity(activity) };
}

function assessSectorOverlap(investor: Investor, sector: Sector): Point | null {
  const weightPct = getSectorWeightPct(investor, sector);
  const label = SECTOR_LABELS[sector];
  if (weightPct >= SECTOR_CONCENTRATION_PCT) {
    return {
      isFavorable: false,
      text: `${label} is already ${formatPct(weightPct, 0)} of your money`,
    };
  }
  const ownsStocks = investor.portfolio.holdings.some((holding) => holding.asset_type === 'stock');
  if (weightPct > 0 || !ownsStocks) return null;
  return { isFavorable: true, text: `You own no stock in ${label.toLowerCase()} yet` };
}

function assessFinancials(valuation: Valuation | null): Point[] {
  const summary = summarizeFinancials(valuation?.financials ?? []);
  const growthPct = summary.revenue_growth_pct ?? 0;
  const marginPct = summary.net_margin_pct ?? 0;
  const points: Point[] = [];
  if (growthPct >= STRONG_REVENUE_GROWTH_PCT) {
    points.push({ isFavorable: true, text: `Sales have grown ${formatPct(growthPct, 0)} a year` });
  }
  if (growthPct < 0) {
    points.push({ isFavorable: false, text: `Sales have shrunk ${formatPct(-growthPct)} a year` });
  }
  if (marginPct >= STRONG_NET_MARGIN_PCT) {
    points.push({
      isFavorable: true,
      text: `It keeps ${formatPct(marginPct, 0)} of sales as profit`,
    });
  }
  if (marginPct < 0) points.push({ isFavorable: false, text: 'It lost money last year' });
  return points;
}

function assessYield(yieldPct: number | null): Point | null {
  if (yieldPct === null || yieldPct < NOTABLE_YIELD_PCT) return null;
  return { isFavorable: true, text: `It paid out ${formatPct(yieldPct)} over the past year` };
}

function assessDrawdown(maxDrawdownPct: number | null): Point | null {
  if (maxDrawdownPct === null || maxDrawdownPct < DEEP_DRAWDOWN_PCT) return null;
  return {
    isFavorable: false,
    text: `Its worst fall in recent years was ${formatPct(maxDrawdownPct, 0)}`,
  };
}
