import type { Investor } from '@keelson/core/api/community';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme/tokens';

import { useAcceptRequest, useDeclineRequest } from '../hooks/communityMutations';
import { FollowButton } from './FollowButton';
import { InvestorRow } from './InvestorRow';

type RequestRowProps = { investor: Investor; hasDivider: boolean };

export function ReceivedRequestRow({ investor, hasDivider }: RequestRowProps): ReactElement {
  const acceptMutation = useAcceptRequest();
  const declineMutation = useDeclineRequest();
  return (
    <InvestorRow handle={investor.handle} subtitle="Wants to follow" hasDivider={hasDivider}>
      <Row gap="none" style={styles.actions}>
        <Button
          label="Accept"
          accessibilityLabel={`Accept @${investor.handle}`}
          size="small"
          isLoading={acceptMutation.isPending}
          isDisabled={declineMutation.isPending}
          onPress={() => acceptMutation.mutate(investor)}
        />
        <IconButton
          icon="close"
          label={`Decline @${investor.handle}`}
          variant="bare"
          color="textSecondary"
          isDisabled={acceptMutation.isPending || declineMutation.isPending}
          onPress={() => declineMutation.mutate(investor)}
        />
      </Row>
    </InvestorRow>
  );
}

export function SentRequestRow({ investor, hasDivider }: RequestRowProps): ReactElement {
  return (
    <InvestorRow handle={investor.handle} subtitle="Waiting for approval" hasDivider={hasDivider}>
      <FollowButton investor={investor} size="small" />
    </InvestorRow>
  );
}

// Lines the decline icon up with the gutter.
const styles = StyleSheet.create({ actions: { marginRight: -spacing.md } });
