import type { PricedHolding } from '../api/portfolio';
import { SECTOR_GROUP_LABELS, type SectorGroup } from '../market/sectorGroup';

export type SectorSlice = { label: string; groups: SectorGroup[]; weight_pct: number };

/** Largest first. Past `maxSliceCount`, the smallest groups share the last slice. */
export function calculateSectorSlices(
  holdings: readonly Pick<PricedHolding, 'group' | 'weight_pct'>[],
  maxSliceCount: number,
): SectorSlice[] {
  const weights = new Map<SectorGroup, number>();
  for (const { group, weight_pct } of holdings) {
    if (weight_pct !== null) weights.set(group, (weights.get(group) ?? 0) + weight_pct);
  }
  const slices = [...weights]
    .map(([group, weight_pct]) => ({
      label: SECTOR_GROUP_LABELS[group],
      groups: [group],
      weight_pct,
    }))
    .sort((first, second) => second.weight_pct - first.weight_pct);
  if (slices.length <= maxSliceCount) return slices;

  const smallest = slices.splice(maxSliceCount - 1);
  return [
    ...slices,
    {
      label: `${smallest.length} more`,
      groups: smallest.flatMap(({ groups }) => groups),
      weight_pct: smallest.reduce((total, { weight_pct }) => total + weight_pct, 0),
    },
  ];
}
