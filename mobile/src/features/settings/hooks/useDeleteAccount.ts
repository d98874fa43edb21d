import type { AccountDeletionReply } from '@keelson/core/api/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteJson } from '@/api/apiClient';
import { showToast } from '@/components/toast';
import { endSession } from '@/session/sessionLifecycle';

export function useDeleteAccount(): UseMutationResult<AccountDeletionReply, Error, void> {
  return useMutation({
    mutationFn: () => deleteJson<AccountDeletionReply>('/account'),
    async onSuccess({ needs_manual_revocation }) {
      await endSession();
      showToast(
        needs_manual_revocation
          ? 'Account deleted. Also remove Keelson under Sign in with Apple in your iPhone’s Settings.'
          : 'Account deleted',
      );
    },
  });
}
