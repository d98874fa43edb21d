import type { Investor } from '@keelson/core/api/community';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { INVITE_ACTION } from '@/features/community/communityRoutes';
import { InvestorRow } from '@/features/community/components/InvestorRow';
import { PagedInvestorList } from '@/features/community/components/PagedInvestorList';
import { PrivatePortfolioNotice } from '@/features/community/components/PrivatePortfolioNotice';
import { useRemoveFollower } from '@/features/community/hooks/communityMutations';
import { useFollowers } from '@/features/community/hooks/communityQueries';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

type FollowerRowProps = { investor: Investor; hasDivider: boolean };

export function FollowersScreen(): ReactElement {
  const followersQuery = useFollowers('accepted');
  return (
    <Screen variant="fixed" header={<StackHeader title="Followers" />}>
      <PagedInvestorList
        query={followersQuery}
        RowComponent={FollowerRow}
        header={<PrivatePortfolioNotice />}
        emptyView={
          <EmptyView
            illustration="people"
            title="No followers yet"
            message="Send your link to friends and family so they can follow you."
            action={INVITE_ACTION}
          />
        }
      />
    </Screen>
  );
}

function FollowerRow({ investor, hasDivider }: FollowerRowProps): ReactElement {
  const { handle, follow_status } = investor;
  const [isConfirming, setIsConfirming] = useState(false);
  const isPublic = usePortfolio().data?.visibility === 'public';
  const { mutate, isPending } = useRemoveFollower();

  function removeFollower(): void {
    setIsConfirming(false);
    mutate(investor);
  }

  return (
    <InvestorRow
      handle={handle}
      subtitle={follow_status === 'accepted' ? 'You follow each other' : 'Follows you'}
      hasDivider={hasDivider}
    >
      <Button
        label="Remove"
        accessibilityLabel={`Remove @${handle}`}
        variant="secondary"
        size="small"
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={`Remove @${handle}?`}
        message={
          isPublic
            ? 'Your portfolio is public, so they can still see it and follow again. To stop that, block them from their profile.'
            : 'They aren’t told. To see your portfolio, they would need your approval again.'
        }
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeFollower}
        onCancel={() => setIsConfirming(false)}
      />
    </InvestorRow>
  );
}
