import { WATCH_PREVIEW_COUNT } from '@keelson/core/api/market';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/Skeleton';

import { useWatchlist } from '../hooks/useWatchlist';
import { EmptyWatchlist } from './EmptyWatchlist';
import { QuoteList } from './QuoteList';

type WatchlistPreviewProps = { badge: ReactNode; onSearch: () => void };

export function WatchlistPreview({ badge, onSearch }: WatchlistPreviewProps): ReactElement {
  const watchlistQuery = useWatchlist();
  const itemCount = watchlistQuery.data?.length ?? 0;
  const action = {
    label: itemCount > WATCH_PREVIEW_COUNT ? `See all ${itemCount}` : 'Edit',
    onPress: (): void => router.push('/watchlist'),
  };

  return (
    <Column gap="sm">
      <SectionHeading
        title="Watchlist"
        trailing={badge}
        action={itemCount > 0 ? action : undefined}
      />
      <QueryView query={watchlistQuery} skeleton={<SkeletonRows rowCount={3} />} isCompact>
        {(items) =>
          items.length > 0 ? (
            <QuoteList items={items.slice(0, WATCH_PREVIEW_COUNT)} />
          ) : (
            <Card>
              <EmptyWatchlist onSearch={onSearch} isCompact />
            </Card>
          )
        }
      </QueryView>
    </Column>
  );
}
