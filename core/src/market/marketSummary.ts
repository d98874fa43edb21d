import type { TreasuryYields } from '../api/market';
import type { MoveSize, SectorChange } from '../api/marketOverview';
import { SECTOR_LABELS } from './sectors';

const FLAT_MARKET_PCT = 0.1;

export const FED_INFLATION_TARGET_PCT = 2;

export const MOVE_SIZE_LABELS: Record<MoveSize['level'], string> = {
  quiet: 'small',
  ordinary: 'ordinary',
  large: 'large',
  extreme: 'very large',
};

const YIELD_MATURITIES = [
  { field: 'three_month_pct', monthCount: 3, label: '3-month' },
  { field: 'one_year_pct', monthCount: 12, label: '1-year' },
  { field: 'two_year_pct', monthCount: 24, label: '2-year' },
  { field: 'five_year_pct', monthCount: 60, label: '5-year' },
  { field: 'ten_year_pct', monthCount: 120, label: '10-year' },
  { field: 'thirty_year_pct', monthCount: 360, label: '30-year' },
] as const;

export type YieldPoint = (typeof YIELD_MATURITIES)[number] & { yieldPct: number };

/** The maturities that have a reading, shortest first. */
export function listYieldPoints(yields: TreasuryYields): YieldPoint[] {
  return YIELD_MATURITIES.flatMap((maturity) => {
    const yieldPct = yields[maturity.field];
    return yieldPct === null ? [] : { ...maturity, yieldPct };
  });
}

/** "Stocks are up today, led by technology". `sectors` are ordered largest gain first. */
export function summarizeMarket(
  marketChangePct: number,
  sectors: readonly SectorChange[],
  period: { label: string; isOver: boolean },
): string {
  if (Math.abs(marketChangePct) < FLAT_MARKET_PCT) {
    return `Stocks ${period.isOver ? 'were' : 'are'} about flat ${period.label}`;
  }
  const isUp = marketChangePct > 0;
  const [pastVerb, presentVerb] = isUp ? ['rose', 'are up'] : ['fell', 'are down'];
  const summary = `Stocks ${period.isOver ? pastVerb : presentVerb} ${period.label}`;
  const leader = sectors
    .filter(({ change_pct }) => (change_pct ?? 0) * marketChangePct > 0)
    .at(isUp ? 0 : -1);
  if (!leader) return summary;
  const sectorName = SECTOR_LABELS[leader.sector].toLowerCase();
  return `${summary}, ${isUp ? `led by ${sectorName}` : `with ${sectorName} hit hardest`}`;
}
