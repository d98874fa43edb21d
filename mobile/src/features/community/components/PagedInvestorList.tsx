import type { Investor } from '@keelson/core/api/community';
import type { ComponentType, ReactElement } from 'react';

import { QueryView } from '@/components/QueryView';
import { ScreenList } from '@/components/ScreenList';
import { SkeletonRows } from '@/components/Skeleton';
import { ErrorView } from '@/components/StatusViews';

import type { PagedQuery } from '../hooks/communityQueries';

type PagedInvestorListProps = {
  query: PagedQuery<Investor>;
  RowComponent: ComponentType<{ investor: Investor; hasDivider: boolean }>;
  header?: ReactElement;
  emptyView: ReactElement;
};

/** Fills a `fixed` Screen, and loads the next page as its end comes into view. */
export function PagedInvestorList({
  query,
  RowComponent,
  header,
  emptyView,
}: PagedInvestorListProps): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const footer = query.isFetchNextPageError ? (
    <ErrorView isCompact error={query.error} onRetry={loadNextPage} />
  ) : (
    <SkeletonRows rowCount={1} />
  );

  return (
    <QueryView query={query} skeleton={<SkeletonRows />} hasGutter>
      {({ items }) =>
        items.length === 0 ? (
          emptyView
        ) : (
          <ScreenList
            data={items}
            keyExtractor={({ id }) => id}
            // The key stops a recycled row from inheriting another investor's pending action.
            renderItem={({ item, index }) => (
              <RowComponent key={item.id} investor={item} hasDivider={index > 0} />
            )}
            ListHeaderComponent={header}
            ListFooterComponent={query.hasNextPage ? footer : null}
            onEndReached={loadNextPage}
            onRefresh={query.refetch}
          />
        )
      }
    </QueryView>
  );
}
