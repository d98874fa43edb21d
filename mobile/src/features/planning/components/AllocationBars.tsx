import { formatPct } from '@keelson/core/formatting/numbers';
import { ASSET_CLASS_LABELS } from '@keelson/core/market/etfCategories';
import { ALLOCATION_CLASSES, type Allocation } from '@keelson/core/planning/allocation';
import type { ReactElement } from 'react';

import { AllocationBar } from '@/components/charts/AllocationBar';
import { Legend } from '@/components/charts/Legend';
import { Column } from '@/components/Flex';
import { getChartColor } from '@/theme/tones';

type AllocationBarsProps = {
  /** A row whose `allocation` is null is left out. */
  rows: readonly { label: string; allocation: Allocation | null }[];
  hasLegend?: boolean;
};

export const ALLOCATION_SERIES = ALLOCATION_CLASSES.map((assetClass, index) => ({
  assetClass,
  label: assetClass === 'international_stocks' ? 'International' : ASSET_CLASS_LABELS[assetClass],
  color: getChartColor(index),
}));

export function AllocationBars({ rows, hasLegend = true }: AllocationBarsProps): ReactElement {
  const series = ALLOCATION_SERIES.filter(({ assetClass }) =>
    rows.some(({ allocation }) => allocation?.[assetClass]),
  );
  return (
    <Column gap="sm">
      {rows.map(
        ({ label, allocation }) =>
          allocation && (
            <AllocationBar
              key={label}
              label={label}
              summary={`${label}: ${series.map((item) => `${item.label} ${formatPct(allocation[item.assetClass], 0)}`).join(', ')}`}
              segments={series.map(({ assetClass, color }) => ({
                value: allocation[assetClass],
                color,
              }))}
            />
          ),
      )}
      {hasLegend && <Legend items={series} />}
    </Column>
  );
}
