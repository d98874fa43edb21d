import type { Instrument } from '../api/market';
import { findCatalogEtf } from './etfCatalog';
import { SECTOR_LABELS, SECTORS } from './sectors';

export const SECTOR_GROUPS = [...SECTORS, 'broad_funds', 'bonds', 'other_funds', 'other'] as const;
export type SectorGroup = (typeof SECTOR_GROUPS)[number];

export const SECTOR_GROUP_LABELS: Record<SectorGroup, string> = {
  ...SECTOR_LABELS,
  broad_funds: 'Broad funds',
  bonds: 'Bonds',
  other_funds: 'Other funds',
  other: 'Other',
};

/** The slice of the allocation donut that an instrument counts in. */
export function getSectorGroup(
  instrument: Pick<Instrument, 'symbol' | 'type' | 'sector'>,
): SectorGroup {
  if (instrument.type === 'stock') return instrument.sector ?? 'other';
  const etf = findCatalogEtf(instrument.symbol);
  if (!etf) return 'other_funds';
  if (etf.sector) return etf.sector;
  if (etf.assetClass === 'bonds' || etf.assetClass === 'cash') return 'bonds';
  return etf.isBroad ? 'broad_funds' : 'other_funds';
}
