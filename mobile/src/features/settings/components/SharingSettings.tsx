import { formatDecimal } from '@keelson/core/formatting/numbers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { openFollowRequests, openInvite } from '@/features/community/communityRoutes';
import { useFollowers } from '@/features/community/hooks/communityQueries';
import { usePendingRequestCount } from '@/features/community/hooks/usePendingRequestCount';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

import { NotificationSwitch } from './NotificationSwitch';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function SharingSettings(): ReactElement {
  const visibility = usePortfolio().data?.visibility;
  const followers = useFollowers('accepted').data;
  const requestCount = usePendingRequestCount();
  return (
    <SettingsGroup title="Sharing">
      <SettingsRow
        isFirst
        icon="link"
        title="Invite link"
        subtitle={visibility && `Your portfolio is ${visibility}`}
        onPress={openInvite}
      />
      <SettingsRow
        icon="people"
        title="Followers"
        badge={followers && <Text variant="bodySmall">{formatDecimal(followers.totalCount)}</Text>}
        onPress={() => router.push('/settings/followers')}
      />
      <SettingsRow
        icon="personAdd"
        title="Follow requests"
        badge={requestCount > 0 && <Badge tone="primary" label={formatDecimal(requestCount)} />}
        onPress={openFollowRequests}
      />
      <SettingsRow icon="block" title="Blocked" onPress={() => router.push('/settings/blocked')} />
      <NotificationSwitch />
    </SettingsGroup>
  );
}
