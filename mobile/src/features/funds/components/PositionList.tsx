import type { FundPositionsPage, PositionFilter } from '@keelson/core/api/funds';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { refetchActiveQueries } from '@/api/queryClient';
import { QueryFallback } from '@/components/QueryFallback';
import { QueryView } from '@/components/QueryView';
import { ScreenList } from '@/components/ScreenList';
import { SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';

import { useLaterPositionsPages } from '../hooks/positionQueries';
import { PositionRow } from './PositionRow';

type PositionListProps = {
  selection: { fundId: string; period: string; filter: PositionFilter | undefined };
  firstPageQuery: UseQueryResult<FundPositionsPage>;
  header: ReactElement;
};

/** In screen heights: the next page is on its way well before the last row shows. */
const PREFETCH_DISTANCE = 4;

export function PositionList({
  selection,
  firstPageQuery,
  header,
}: PositionListProps): ReactElement {
  const { data, error, fetchStatus, fetchNextPage } = useLaterPositionsPages(selection);
  const pages = firstPageQuery.data ? [firstPageQuery.data, ...(data?.pages ?? [])] : [];
  const hasNextPage = Boolean(pages.at(-1)?.next_page);
  const commonSymbols = new Set<string | null>(pages[0]?.common_symbols);
  const loadNextPage = (): Promise<unknown> => fetchNextPage({ cancelRefetch: false });

  return (
    <ScreenList
      data={pages.flatMap((page) => page.positions)}
      keyExtractor={(position) => position.cusip}
      renderItem={({ item, index }) => (
        <PositionRow
          position={item}
          isHeldByUser={commonSymbols.has(item.symbol)}
          hasDivider={index > 0}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={firstPageQuery} skeleton={<SkeletonRows />}>
          {() => <EmptyView isCompact illustration="document" title="No positions here" />}
        </QueryView>
      }
      ListFooterComponent={
        hasNextPage ? (
          <QueryFallback
            query={{ error, fetchStatus, refetch: loadNextPage }}
            skeleton={<SkeletonRows rowCount={2} />}
            isCompact
          />
        ) : null
      }
      onEndReached={hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      onRefresh={refetchActiveQueries}
    />
  );
}
