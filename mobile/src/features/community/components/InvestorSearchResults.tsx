import type { Investor } from '@keelson/core/api/community';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { QueryView } from '@/components/QueryView';
import { SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';

import { INVITE_ACTION } from '../communityRoutes';
import { useInvestorSearch } from '../hooks/communityQueries';
import { describeAudience } from '../investorText';
import { FollowButton } from './FollowButton';
import { InvestorRow } from './InvestorRow';

type InvestorSearchResultsProps = { searchText: string };
type ResultListProps = { investors: Investor[] };

export function InvestorSearchResults({ searchText }: InvestorSearchResultsProps): ReactElement {
  const searchQuery = useInvestorSearch(searchText);
  return (
    <QueryView query={searchQuery} skeleton={<SkeletonRows rowCount={3} />} isCompact>
      {(investors) => <ResultList investors={investors} />}
    </QueryView>
  );
}

function ResultList({ investors }: ResultListProps): ReactElement {
  if (investors.length === 0) {
    return (
      <EmptyView
        isCompact
        illustration="search"
        title="No match"
        message="No handle starts with that. Check the spelling, or send them your link."
        action={INVITE_ACTION}
      />
    );
  }
  return (
    <View>
      {investors.map((investor, index) => (
        <InvestorRow
          key={investor.id}
          handle={investor.handle}
          subtitle={
            investor.follow_status === 'pending'
              ? 'Waiting for approval'
              : describeAudience(investor)
          }
          hasDivider={index > 0}
        >
          {investor.is_self ? (
            <Badge label="You" />
          ) : (
            <FollowButton investor={investor} size="small" />
          )}
        </InvestorRow>
      ))}
    </View>
  );
}
