import type { Investor } from '@keelson/core/api/community';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';

import { useCancelRequest, useFollow, useUnfollow } from '../hooks/communityMutations';

type FollowButtonProps = { investor: Investor; size?: 'regular' | 'small' };

/** Follows, cancels the request or unfollows, whichever comes next. */
export function FollowButton(props: FollowButtonProps): ReactElement {
  const ActionButton = ACTION_BUTTONS[props.investor.follow_status];
  return <ActionButton {...props} />;
}

function StartFollowButton({ investor, size }: FollowButtonProps): ReactElement {
  const { mutate, isPending } = useFollow();
  const action = investor.visibility === 'public' ? 'Follow' : 'Ask to follow';
  return (
    <Button
      label={size === 'small' ? 'Follow' : action}
      accessibilityLabel={`${action} @${investor.handle}`}
      icon={size === 'small' ? undefined : 'personAdd'}
      size={size}
      isLoading={isPending}
      onPress={() => mutate(investor)}
    />
  );
}

function CancelRequestButton({ investor, size }: FollowButtonProps): ReactElement {
  const { mutate, isPending } = useCancelRequest();
  return (
    <Button
      label={size === 'small' ? 'Cancel' : 'Cancel request'}
      accessibilityLabel={`Cancel request to @${investor.handle}`}
      variant="secondary"
      size={size}
      isLoading={isPending}
      onPress={() => mutate(investor)}
    />
  );
}

/** Asks first when following again would need the owner's approval. */
function UnfollowButton({ investor, size }: FollowButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useUnfollow();

  function unfollowInvestor(): void {
    setIsConfirming(false);
    mutate(investor);
  }

  return (
    <>
      <Button
        label="Unfollow"
        accessibilityLabel={`Unfollow @${investor.handle}`}
        variant="secondary"
        size={size}
        isLoading={isPending}
        onPress={investor.visibility === 'public' ? unfollowInvestor : () => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={`Unfollow @${investor.handle}?`}
        message="To see this portfolio again, you’ll need their approval."
        confirmLabel="Unfollow"
        isDestructive
        onConfirm={unfollowInvestor}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const ACTION_BUTTONS = {
  none: StartFollowButton,
  pending: CancelRequestButton,
  accepted: UnfollowButton,
};
