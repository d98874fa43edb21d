import type { SecuritySummary } from '../api/coach-cards/planningCards';
import type { RiskBand } from '../api/profile';
import type { Investor } from './investor';
import {
  getSectorWeightPct,
  SECTOR_CONCENTRATION_PCT,
  listSecurityPoints,
  NOTABLE_YIELD_PCT,
  type Point,
  type SecurityEvidence,
  summarizeSecurity,
} from './securityPoints';

const IDEA_COUNT = 3;
const MAX_POINT_COUNT = 3;
/** More than one, so that the valuation label alone never makes a candidate. */
const MIN_FAVORABLE_POINT_COUNT = 2;
const MAX_VOLATILITY_PCT: Record<RiskBand, number> = {
  conservative: 25,
  balanced: 35,
  aggressive: 60,
};

const COMPANY_RISK: Point = {
  isFavorable: false,
  text: 'Any one company can fall and not recover',
};

/** A stock that the investor does not hold, in a sector that is not already heavy. */
export function diversifiesPortfolio(
  investor: Investor,
  { symbol, type, sector }: SecurityEvidence['instrument'],
): boolean {
  return (
    type === 'stock' &&
    sector !== null &&
    getSectorWeightPct(investor, sector) < SECTOR_CONCENTRATION_PCT &&
    !investor.portfolio.holdings.some((holding) => holding.symbol === symbol)
  );
}

/** The best of `candidates` whose volatility suits the risk band, at most one from each sector. */
export function selectStockIdeas(
  investor: Investor,
  candidates: readonly SecurityEvidence[],
): SecuritySummary[] {
  const maxVolatilityPct = MAX_VOLATILITY_PCT[investor.profile.risk_band];
  return candidates
    .filter((evidence) => diversifiesPortfolio(investor, evidence.instrument))
    .filter(({ volatilityPct }) => volatilityPct !== null && volatilityPct <= maxVolatilityPct)
    .map((evidence) => {
      const points = listSecurityPoints(investor, evidence);
      return { evidence, points, score: calculateScore(investor, evidence, points) };
    })
    .filter(({ points }) => countFavorablePoints(points) >= MIN_FAVORABLE_POINT_COUNT)
    .sort((first, second) => second.score - first.score)
    .filter(
      ({ evidence }, index, ranked) =>
        ranked.findIndex(
          (idea) => idea.evidence.instrument.sector === evidence.instrument.sector,
        ) === index,
    )
    .slice(0, IDEA_COUNT)
    .map(({ evidence, points }) => {
      const hasRisk = points.some((point) => !point.isFavorable);
      return summarizeSecurity(
        evidence,
        hasRisk ? points : [...points, COMPANY_RISK],
        MAX_POINT_COUNT,
      );
    });
}

/** Points for, less points against. A dividend counts three times toward an income goal. */
function calculateScore(investor: Investor, evidence: SecurityEvidence, points: Point[]): number {
  const favorableCount = countFavorablePoints(points);
  const servesIncomeGoal =
    investor.profile.goals.includes('income') &&
    (evidence.dividendYieldPct ?? 0) >= NOTABLE_YIELD_PCT;
  return favorableCount - (points.length - favorableCount) + (servesIncomeGoal ? 2 : 0);
}

function countFavorablePoints(points: readonly Point[]): number {
  return points.filter((point) => point.isFavorable).length;
}
