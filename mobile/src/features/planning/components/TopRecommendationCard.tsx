import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { useTopRecommendation } from '../hooks/usePlan';
import { openRecommendation } from '../planningRoutes';

export function TopRecommendationCard(): ReactElement {
  return (
    <QueryView
      isCompact
      query={useTopRecommendation()}
      skeleton={<Skeleton height={120} radius={radii.card} />}
    >
      {(recommendation) => (
        <Card hasCoachEdge onPress={() => openRecommendation(recommendation)}>
          <Column gap="xs">
            <Row justify="space-between">
              <Text variant="label" color="coach">
                Your next step
              </Text>
              <Icon name="chevronRight" size={18} />
            </Row>
            <Text variant="subheading">{recommendation.title}</Text>
            <Text variant="bodySmall">{recommendation.body}</Text>
          </Column>
        </Card>
      )}
    </QueryView>
  );
}
