import type { Investor } from '@keelson/core/api/community';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { goBack } from '@/navigation/goBack';

import { openReport } from '../communityRoutes';
import { useBlock } from '../hooks/communityMutations';
import { FollowButton } from './FollowButton';

type InvestorActionsProps = { investor: Investor };

/** The Unfollow, Report and Block buttons of a header. */
export function InvestorActions({ investor }: InvestorActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const blockMutation = useBlock();

  function leaveProfile(): void {
    setIsConfirming(false);
    goBack();
  }

  return (
    <>
      {investor.follow_status === 'accepted' && <FollowButton investor={investor} size="small" />}
      <IconButton
        icon="flag"
        color="textSecondary"
        label={`Report @${investor.handle}`}
        onPress={() => openReport(investor)}
      />
      <IconButton
        icon="block"
        color="textSecondary"
        label={`Block @${investor.handle}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={`Block @${investor.handle}?`}
        message="You won’t be able to find, follow or see each other. They aren’t told, and you can unblock them in Settings."
        confirmLabel="Block"
        isDestructive
        isLoading={blockMutation.isPending}
        onConfirm={() => blockMutation.mutate(investor, { onSuccess: leaveProfile })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
