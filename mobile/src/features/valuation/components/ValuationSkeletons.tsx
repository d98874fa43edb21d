import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { Skeleton } from '@/components/Skeleton';
import { TileGrid } from '@/components/TileGrid';

const BAR_HEIGHTS = [70, 84, 96, 108, 120];

export function GaugeCardSkeleton(): ReactElement {
  return (
    <Card>
      <Row justify="space-between">
        <Skeleton width={96} height={20} />
        <Skeleton width={88} height={20} />
      </Row>
      <Skeleton width="45%" height={32} />
      <Skeleton height={10} />
      <TileGrid>
        <Skeleton height={56} />
        <Skeleton height={56} />
      </TileGrid>
      <Skeleton />
      <Skeleton width="60%" />
    </Card>
  );
}

export function BarChartCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={120} height={20} />
      <Row justify="space-between" align="flex-end">
        {BAR_HEIGHTS.map((height) => (
          <Skeleton key={height} width="15%" height={height} />
        ))}
      </Row>
      {BAR_HEIGHTS.map((height) => (
        <Skeleton key={height} height={20} />
      ))}
    </Card>
  );
}
