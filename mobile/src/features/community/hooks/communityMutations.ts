import type { FollowReply, InvestorIdentity, ReportInput } from '@keelson/core/api/community';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteJson, postJson, putJson } from '@/api/apiClient';
import { playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';

import { refreshCommunity } from './communityQueries';

type InvestorMutation<Reply = unknown> = UseMutationResult<Reply, Error, InvestorIdentity>;

export function useFollow(): InvestorMutation<FollowReply> {
  return useInvestorMutation(
    ({ handle }) => postJson<FollowReply>('/follows', { handle }),
    (handle, { status }) =>
      status === 'accepted' ? `You follow @${handle}` : `Request sent to @${handle}`,
  );
}

export function useUnfollow(): InvestorMutation {
  return useInvestorMutation(deleteFollow, (handle) => `You no longer follow @${handle}`);
}

export function useCancelRequest(): InvestorMutation {
  return useInvestorMutation(deleteFollow, () => 'Request cancelled');
}

export function useAcceptRequest(): InvestorMutation {
  return useInvestorMutation(
    ({ id }) => putJson(`/followers/${id}`, { status: 'accepted' }),
    (handle) => `@${handle} now follows you`,
  );
}

export function useDeclineRequest(): InvestorMutation {
  return useInvestorMutation(deleteFollower, () => 'Request declined');
}

export function useRemoveFollower(): InvestorMutation {
  return useInvestorMutation(deleteFollower, (handle) => `@${handle} removed`);
}

export function useUnblock(): InvestorMutation {
  return useInvestorMutation(
    ({ id }) => deleteJson(`/blocks/${id}`),
    (handle) => `@${handle} unblocked`,
  );
}

/** It does not wait for the refresh, so that the caller leaves before the profile turns into a 404. */
export function useBlock(): InvestorMutation {
  return useMutation({
    mutationFn: ({ id }) => putJson(`/blocks/${id}`),
    onSuccess(_reply, { handle }) {
      confirmAction(`@${handle} blocked`);
      void refreshCommunity();
    },
  });
}

export function useReport(): UseMutationResult<unknown, Error, ReportInput> {
  return useMutation({
    mutationFn: (report) => postJson('/reports', report),
    onSuccess: () => confirmAction('Report sent. Thank you.'),
  });
}

/** Stays pending until the lists are refreshed, so that a button never shows its old state. */
function useInvestorMutation<Reply>(
  sendRequest: (investor: InvestorIdentity) => Promise<Reply>,
  describeResult: (handle: string, reply: Reply) => string,
): InvestorMutation<Reply> {
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (reply, { handle }) => confirmAction(describeResult(handle, reply)),
    onSettled: refreshCommunity,
  });
}

function confirmAction(message: string): void {
  playSuccessHaptic();
  showToast(message);
}

function deleteFollow({ id }: InvestorIdentity): Promise<unknown> {
  return deleteJson(`/follows/${id}`);
}

function deleteFollower({ id }: InvestorIdentity): Promise<unknown> {
  return deleteJson(`/followers/${id}`);
}
