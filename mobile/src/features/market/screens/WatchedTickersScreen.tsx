import type { WatchItem } from '@keelson/core/api/market';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { combineFreshness } from '@keelson/core/market/freshness';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { SegmentedPills } from '@/components/SegmentedPills';
import { SkeletonRows } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { EmptyWatchlist } from '../components/EmptyWatchlist';
import { FreshnessBadge } from '../components/FreshnessBadge';
import { QuoteRow } from '../components/QuoteRow';
import { WatchButton } from '../components/WatchButton';
import { useWatchlist } from '../hooks/useWatchlist';
import { returnToResearch } from '../marketRoutes';

const SORT_OPTIONS = [
  { value: 'added', label: 'Newest' },
  { value: 'change', label: 'Day gain' },
  { value: 'symbol', label: 'A to Z' },
] as const;
type SortOrder = (typeof SORT_OPTIONS)[number]['value'];

const COMPARATORS: Record<SortOrder, (first: WatchItem, second: WatchItem) => number> = {
  added: (first, second) => Date.parse(second.added_at) - Date.parse(first.added_at),
  change: (first, second) => (second.quote?.change_pct ?? -100) - (first.quote?.change_pct ?? -100),
  symbol: (first, second) => (first.symbol < second.symbol ? -1 : 1),
};

export function WatchedTickersScreen(): ReactElement {
  const watchlistQuery = useWatchlist();
  const [sortOrder, setSortOrder] = useState<SortOrder>('added');

  return (
    <Screen variant="fixed" header={<StackHeader title="Watchlist" />}>
      <QueryView query={watchlistQuery} skeleton={<SkeletonRows rowCount={8} />} hasGutter>
        {(items) =>
          items.length === 0 ? (
            <EmptyWatchlist onSearch={returnToResearch} />
          ) : (
            <ScreenList
              data={[...items].sort(COMPARATORS[sortOrder])}
              keyExtractor={({ symbol }) => symbol}
              onRefresh={watchlistQuery.refetch}
              ListHeaderComponent={
                <Column style={styles.header}>
                  <SegmentedPills
                    label="Sort by"
                    options={SORT_OPTIONS}
                    value={sortOrder}
                    onChange={setSortOrder}
                  />
                  <Row justify="space-between" isWrapping>
                    <Text variant="caption">{`${formatCountWithNoun(items.length, 'ticker')} · Tap a star to remove`}</Text>
                    <FreshnessBadge
                      freshness={combineFreshness(items.flatMap(({ quote }) => quote ?? []))}
                      hasRefreshFailed={watchlistQuery.isError}
                    />
                  </Row>
                </Column>
              }
              renderItem={({ item, index }) => (
                <QuoteRow
                  item={item}
                  hasDivider={index > 0}
                  trailing={<WatchButton symbol={item.symbol} variant="bare" />}
                />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
