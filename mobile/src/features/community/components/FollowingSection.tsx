import { normalizeHandle, type PortfolioSummary } from '@keelson/core/api/community';
import { combineFreshness } from '@keelson/core/market/freshness';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/fields/SearchField';
import { useDebouncedText } from '@/components/fields/useDebouncedText';
import { Footnote } from '@/components/Footnote';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';
import { FreshnessBadge } from '@/features/market/components/FreshnessBadge';

import { INVITE_ACTION } from '../communityRoutes';
import { useFollowees, useFollowers, type PagedQuery } from '../hooks/communityQueries';
import { DiscoverSection } from './DiscoverSection';
import { InvestorSearchResults } from './InvestorSearchResults';
import { PortfolioCard, PortfolioCardSkeleton } from './PortfolioCard';
import { RequestPreview } from './RequestPreview';

type FollowedPortfoliosProps = {
  portfolios: PortfolioSummary[];
  query: PagedQuery<PortfolioSummary>;
};

/** The longest handle, and its `@`. */
const MAX_SEARCH_LENGTH = 21;

export function FollowingSection(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedText(searchText);
  return (
    <>
      <SearchField
        placeholder="Search by handle"
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        onChangeText={setSearchText}
      />
      {normalizeHandle(searchText) === '' ? (
        <FollowingFeed />
      ) : (
        <InvestorSearchResults searchText={debouncedText} />
      )}
    </>
  );
}

function FollowingFeed(): ReactElement {
  const followeesQuery = useFollowees('accepted');
  const receivedRequests = useFollowers('pending').data;
  const sentRequests = useFollowees('pending').data;
  return (
    <QueryView query={followeesQuery} skeleton={<FeedSkeleton />}>
      {({ items }) => (
        <>
          <RequestPreview list="received" requests={receivedRequests} />
          <FollowedPortfolios portfolios={items} query={followeesQuery} />
          <RequestPreview list="sent" requests={sentRequests} />
          <DiscoverSection />
          <Footnote icon="shield">
            Portfolios show weights and gains only. Nobody sees how much anyone has.
          </Footnote>
        </>
      )}
    </QueryView>
  );
}

function FollowedPortfolios({ portfolios, query }: FollowedPortfoliosProps): ReactElement {
  if (portfolios.length === 0) {
    return (
      <EmptyView
        isCompact
        illustration="people"
        title="See how others invest"
        message="Follow friends, family or a public portfolio, and it shows up here."
        action={INVITE_ACTION}
      />
    );
  }
  const freshness = combineFreshness(portfolios.flatMap((portfolio) => portfolio.freshness ?? []));
  return (
    <>
      <SectionHeading
        title="You follow"
        trailing={<FreshnessBadge freshness={freshness} hasRefreshFailed={query.isError} />}
      />
      {portfolios.map((portfolio) => (
        <PortfolioCard key={portfolio.id} portfolio={portfolio} />
      ))}
      {query.hasNextPage && (
        <Button
          label={query.isFetchNextPageError ? 'That didn’t load. Try again' : 'Show more'}
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function FeedSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={120} height={20} />
      <PortfolioCardSkeleton />
      <PortfolioCardSkeleton />
    </>
  );
}
