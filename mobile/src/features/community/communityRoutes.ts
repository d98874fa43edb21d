import type { InvestorIdentity } from '@keelson/core/api/community';
import { router } from 'expo-router';

export const INVITE_ACTION = {
  label: 'Invite a friend',
  icon: 'personAdd',
  variant: 'secondary',
  onPress: openInvite,
} as const;

export function openInvestor(handle: string): void {
  router.push(`/users/${handle}`);
}

export function openReport({ id, handle }: InvestorIdentity): void {
  router.push({ pathname: '/report', params: { user_id: id, handle } });
}

export function openFollowRequests(list: 'received' | 'sent' = 'received'): void {
  router.navigate({ pathname: '/follow-requests', params: { list } });
}

export function openInvite(): void {
  router.push('/settings/invite');
}

export function returnToCommunity(): void {
  router.dismissTo('/community');
}
