import {
  type MarketOverview,
  SECTOR_PERIODS,
  type SectorPeriod,
} from '@keelson/core/api/marketOverview';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { SegmentedPills } from '@/components/SegmentedPills';
import { Term } from '@/components/Term';

import { SectorTiles } from './SectorTiles';

type SectorsCardProps = Pick<MarketOverview, 'sectors'>;

const PERIOD_OPTIONS = SECTOR_PERIODS.map((value) => ({ value, label: value }));

export function SectorsCard({ sectors }: SectorsCardProps): ReactElement {
  const [period, setPeriod] = useState<SectorPeriod>('1D');
  return (
    <Card
      title={<Term name="Sector">Sectors</Term>}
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
    </Card>
  );
}
