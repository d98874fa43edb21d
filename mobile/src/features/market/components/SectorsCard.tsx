import {
  SECTOR_PERIODS,
  type MarketOverview,
  type SectorPeriod,
} from '@keelson/core/api/marketOverview';
import { SECTORS } from '@keelson/core/market/sectors';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { SegmentedPills } from '@/components/SegmentedPills';
import { Skeleton } from '@/components/Skeleton';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { radii, sizes } from '@/theme/tokens';

import { SectorTiles } from './SectorTiles';

type SectorsCardProps = Pick<MarketOverview, 'sectors'>;

const PERIOD_OPTIONS = SECTOR_PERIODS.map((value) => ({ value, label: value }));

export function SectorsCard({ sectors }: SectorsCardProps): ReactElement {
  const [period, setPeriod] = useState<SectorPeriod>('1D');
  return (
    <Card
      title="Sectors"
      trailing={
        <SegmentedPills
          label="Sector period"
          variant="inline"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <SectorTiles sectors={sectors[period]} />
      <Text variant="caption">
        Tap a <Term name="Sector">sector</Term> to see the fund that tracks it.
      </Text>
    </Card>
  );
}

export function SectorsSkeleton(): ReactElement {
  return (
    <Card title="Sectors">
      <TileGrid columnCount={3}>
        {SECTORS.map((sector) => (
          <Skeleton key={sector} height={sizes.control} radius={radii.tile} />
        ))}
      </TileGrid>
    </Card>
  );
}
