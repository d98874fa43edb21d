import type { SharedPortfolio } from '@keelson/core/api/community';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Column, Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { useIsNarrow } from '@/components/useIsNarrow';
import { AllocationSkeleton } from '@/features/portfolio/components/holdings/AllocationCard';
import { radii } from '@/theme/tokens';

import { returnToCommunity } from '../communityRoutes';
import { FollowButton } from '../components/FollowButton';
import { InvestorActions } from '../components/InvestorActions';
import { HEADLINE_AVATAR_SIZE, InvestorHeadline } from '../components/InvestorHeadline';
import { SharedHoldingList } from '../components/SharedHoldingList';
import { useSharedPortfolio } from '../hooks/communityQueries';
import { describeLockedState } from '../investorText';

type PortfolioContentProps = { portfolio: SharedPortfolio | null; hasRefreshFailed: boolean };

export function SharedPortfolioScreen(): ReactElement {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  const portfolioQuery = useSharedPortfolio(handle);
  const isNarrow = useIsNarrow();
  const otherInvestor = portfolioQuery.data?.is_self ? null : portfolioQuery.data;
  const hasHeadline = portfolioQuery.isLoading || Boolean(portfolioQuery.data);

  return (
    <Screen
      variant={portfolioQuery.data?.holdings?.length ? 'fixed' : 'scroll'}
      header={
        <StackHeader
          title={hasHeadline ? undefined : `@${handle}`}
          scrolledTitle={isNarrow ? undefined : `@${handle}`}
          actions={otherInvestor && <InvestorActions investor={otherInvestor} />}
        />
      }
      footer={
        otherInvestor &&
        otherInvestor.follow_status !== 'accepted' && <FollowButton investor={otherInvestor} />
      }
      onRefresh={portfolioQuery.refetch}
    >
      <QueryView query={portfolioQuery} skeleton={<PortfolioSkeleton />}>
        {(portfolio) => (
          <PortfolioContent portfolio={portfolio} hasRefreshFailed={portfolioQuery.isError} />
        )}
      </QueryView>
    </Screen>
  );
}

function PortfolioContent({ portfolio, hasRefreshFailed }: PortfolioContentProps): ReactElement {
  if (!portfolio) {
    return (
      <EmptyView
        illustration="search"
        title="We can’t find this investor"
        message="They may have changed their handle, or they may have left Keelson."
        action={{ label: 'Find investors', variant: 'secondary', onPress: returnToCommunity }}
      />
    );
  }
  const { holdings } = portfolio;
  if (holdings?.length) {
    return (
      <SharedHoldingList
        portfolio={portfolio}
        holdings={holdings}
        hasRefreshFailed={hasRefreshFailed}
      />
    );
  }
  return (
    <>
      <InvestorHeadline portfolio={portfolio} />
      {holdings === null ? (
        <EmptyView illustration="locked" {...describeLockedState(portfolio)} />
      ) : (
        <EmptyView
          illustration="chart"
          title="No holdings yet"
          message="Weights and gains appear here as soon as they add their first holding."
        />
      )}
    </>
  );
}

function PortfolioSkeleton(): ReactElement {
  return (
    <>
      <Row gap="md">
        <Skeleton width={HEADLINE_AVATAR_SIZE} height={HEADLINE_AVATAR_SIZE} radius={radii.pill} />
        <Column flex={1} gap="sm">
          <Skeleton width="60%" height={22} />
          <Skeleton width="40%" />
        </Column>
      </Row>
      <Skeleton width={130} height={56} radius={radii.tile} />
      <AllocationSkeleton />
      <SkeletonRows rowCount={4} />
    </>
  );
}
