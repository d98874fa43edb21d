import { WATCH_PREVIEW_COUNT } from '@keelson/core/api/market';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';

import { useWatchlist } from '../hooks/useWatchlist';
import { QuoteList } from './QuoteList';

type WatchlistPreviewProps = { badge: ReactNode; onSearch: () => void };
type EmptyWatchlistProps = { onSearch: () => void; isCompact?: boolean };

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

export function EmptyWatchlist({ onSearch, isCompact }: EmptyWatchlistProps): ReactElement {
  return (
    <EmptyView
      illustration="watchlist"
      title="Nothing on your watchlist"
      message="Tap the star on any stock or ETF to follow its price here."
      action={{ label: 'Find a stock', icon: 'search', variant: 'secondary', onPress: onSearch }}
      isCompact={isCompact}
    />
  );
}
