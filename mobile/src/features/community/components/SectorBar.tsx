import type { PortfolioSummary } from '@keelson/core/api/community';
import { REMAINDER_LABEL } from '@keelson/core/community/portfolioSummary';
import { formatWeightPct } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { AllocationBar } from '@/components/charts/AllocationBar';
import { Legend } from '@/components/charts/Legend';
import { Column } from '@/components/Flex';
import { chartColors } from '@/theme/tokens';
import { getChartColor } from '@/theme/tones';

type SectorBarProps = {
  allocation: PortfolioSummary['allocation'];
  /** How many of the largest slices the legend names; by default, all. */
  legendItemCount?: number;
};

export function SectorBar({ allocation, legendItemCount }: SectorBarProps): ReactElement {
  const segments = allocation.map(({ label, weight_pct }, index) => ({
    label: `${label} ${formatWeightPct(weight_pct, 0)}`,
    value: weight_pct,
    color: getChartColor(label === REMAINDER_LABEL ? chartColors.length : index),
  }));
  return (
    <Column gap="sm">
      <AllocationBar
        summary={`Allocation: ${segments.map(({ label }) => label).join(', ')}`}
        segments={segments}
      />
      <Legend items={segments.slice(0, legendItemCount)} />
    </Column>
  );
}
