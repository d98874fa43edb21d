import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Skeleton } from '@/components/Skeleton';
import { radii, sizes } from '@/theme/tokens';

type SituationSectionSkeletonProps = { fieldCount: number };

export function SituationSectionSkeleton({
  fieldCount,
}: SituationSectionSkeletonProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.control} />
        <Column flex={1} gap="sm">
          <Skeleton width="30%" />
          <Skeleton width="55%" height={10} />
        </Column>
      </Row>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="40%" />
          <Skeleton height={sizes.control} radius={radii.control} />
        </Column>
      ))}
    </Card>
  );
}
