import { formatDecimal, formatWeightPct } from '@keelson/core/formatting/numbers';
import { SECTOR_LABELS, SECTORS, SHORT_SECTOR_LABELS } from '@keelson/core/market/sectors';
import type { SectorSlice } from '@keelson/core/portfolio/sectorSlices';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { DonutChart } from '@/components/charts/DonutChart';
import { Column, Row } from '@/components/Flex';
import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/theme/tokens';
import { getChartColor } from '@/theme/tones';

type AllocationCardProps = {
  slices: SectorSlice[];
  holdingCount: number;
  selectedLabel: string | undefined;
  onSelect: (sliceLabel: string | undefined) => void;
  /** Shown under the donut. */
  children?: ReactNode;
};

export function AllocationCard({
  slices,
  holdingCount,
  selectedLabel,
  onSelect,
  children,
}: AllocationCardProps): ReactElement {
  const donutSlices = slices.map(({ label, weight_pct }, index) => ({
    label,
    shortLabel: getShortLabel(label),
    value: weight_pct,
    valueText: formatWeightPct(weight_pct, 0),
    color: getChartColor(index),
  }));
  const descriptions = donutSlices.map(({ label, valueText }) => `${label} ${valueText}`);
  return (
    <Card>
      <DonutChart
        summary={`Allocation by sector: ${descriptions.join(', ')}`}
        slices={donutSlices}
        centerValue={formatDecimal(holdingCount)}
        centerLabel={holdingCount === 1 ? 'holding' : 'holdings'}
        selectedLabel={selectedLabel}
        onSelect={(index) => onSelect(index === null ? undefined : slices[index]?.label)}
      />
      {children}
    </Card>
  );
}

function getShortLabel(sliceLabel: string): string {
  const sector = SECTORS.find((candidate) => SECTOR_LABELS[candidate] === sliceLabel);
  return sector ? SHORT_SECTOR_LABELS[sector] : sliceLabel;
}

export function AllocationSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="xl">
        <Skeleton width={120} height={120} radius={radii.pill} />
        <Column flex={1} gap="lg">
          {(['100%', '85%', '95%', '70%', '80%'] as const).map((width) => (
            <Skeleton key={width} width={width} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
