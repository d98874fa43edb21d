import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import type { SectorChange } from '@keelson/core/api/marketOverview';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import { findBenchmark, MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { type Sector, SECTOR_LABELS } from '@keelson/core/market/sectors';

import { listFigures } from '../figures';
import type { Figure } from '../tool';
import type { AnswerPeriod } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';

const SECOND_INDEX_SYMBOL = 'QQQ';

export type BriefCard = MarketCardOf<'market_brief'>;
export type RankedSector = { sector: Sector; name: string; changePct: number };

export async function loadBriefCard(
  { market }: MarketRequest,
  index: Subject,
  { period, label }: AnswerPeriod,
): Promise<BriefCard> {
  const symbols = [
    MARKET_SYMBOL,
    index.symbol === MARKET_SYMBOL ? SECOND_INDEX_SYMBOL : index.symbol,
  ];
  const [changePcts, sectors, yields] = await Promise.all([
    market.getPriceChanges(symbols, period),
    market.getSectorChanges(period),
    period ? null : market.getTreasuryYields(),
  ]);
  return {
    type: 'market_brief',
    title: 'Market brief',
    period_label: period && label,
    freshness: index.quote,
    indexes: [...changePcts].map(([symbol, change_pct]) => ({
      symbol,
      label: findBenchmark(symbol)?.label ?? symbol,
      change_pct,
    })),
    ten_year_yield_pct: yields?.ten_year_pct ?? null,
    sectors,
    contributions: [],
  };
}

export function rankSectors(sectors: SectorChange[]): RankedSector[] {
  return sectors.flatMap(({ sector, change_pct }) =>
    change_pct === null
      ? []
      : { sector, name: SECTOR_LABELS[sector].toLowerCase(), changePct: change_pct },
  );
}

export function formatSector({ name, changePct }: RankedSector): string {
  return `${name} (${formatSignedPct(changePct)})`;
}

export function listCardFigures(
  { indexes, sectors, ten_year_yield_pct }: BriefCard,
  periodLabel: string,
): Figure[] {
  return listFigures('market', 'pct', {
    ...Object.fromEntries(
      indexes.map(({ label, change_pct }) => [`${label} ${periodLabel}`, change_pct]),
    ),
    ...Object.fromEntries(
      sectors.map(({ sector, change_pct }) => [
        `${SECTOR_LABELS[sector]} ${periodLabel}`,
        change_pct,
      ]),
    ),
    '10-year Treasury yield': ten_year_yield_pct,
  });
}
