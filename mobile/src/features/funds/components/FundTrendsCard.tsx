import { formatQuarter } from '@keelson/core/funds/labels';
import type { Ranking } from '@keelson/core/funds/rankings';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { SegmentedPills } from '@/components/SegmentedPills';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { useFundTrends } from '../hooks/fundQueries';
import { ActivityRanking } from './ActivityRanking';

const ROW_COUNT = 5;

const RANKING_OPTIONS = [
  { value: 'most_held', label: 'Most held' },
  { value: 'most_bought', label: 'Bought' },
  { value: 'most_sold', label: 'Sold' },
] as const;

export function FundTrendsCard(): ReactElement {
  const trendsQuery = useFundTrends();
  const [ranking, setRanking] = useState<Ranking>('most_held');
  return (
    <QueryView query={trendsQuery} skeleton={<FundTrendsSkeleton />} isCompact>
      {(trends) =>
        trends.period !== null && (
          <Card
            title="Across all funds"
            trailing={<Text variant="caption">{formatQuarter(trends.period)}</Text>}
          >
            <SegmentedPills
              label="Ranking"
              variant="bare"
              options={RANKING_OPTIONS}
              value={ranking}
              onChange={setRanking}
            />
            {trends[ranking].length > 0 ? (
              <ActivityRanking ranking={ranking} entries={trends[ranking].slice(0, ROW_COUNT)} />
            ) : (
              <Text variant="bodySmall" align="center">
                The latest filings have nothing to rank here.
              </Text>
            )}
          </Card>
        )
      }
    </QueryView>
  );
}

export function FundTrendsSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={140} height={20} />
      <Skeleton height={36} radius={radii.pill} />
      <SkeletonRows rowCount={4} />
    </Card>
  );
}
