import type { Investor } from '@keelson/core/api/community';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { goBack } from '@/navigation/goBack';
import { sizes } from '@/theme/tokens';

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
      {investor.follow_status === 'accepted' && (
        <Row align="stretch" style={styles.followButton}>
          <FollowButton investor={investor} size="small" />
        </Row>
      )}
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

const styles = StyleSheet.create({
  // As tall as the icon buttons beside it.
  followButton: { minHeight: sizes.touchTarget },
});
