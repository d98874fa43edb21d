import type { NonceReply, SessionReply } from '@keelson/core/api/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { postJson } from '@/api/apiClient';
import { NO_ERROR_TOAST } from '@/api/queryClient';
import type { CredentialRequest } from '@/services/appServices';
import { startSession } from '@/session/sessionLifecycle';

export function useSignIn(): UseMutationResult<void, Error, CredentialRequest> {
  return useMutation({ mutationFn: createSession, ...NO_ERROR_TOAST });
}

async function createSession(requestCredential: CredentialRequest): Promise<void> {
  const { nonce } = await postJson<NonceReply>('/auth/nonce');
  const credential = await requestCredential(nonce);
  if (!credential) return;
  const reply = await postJson<SessionReply>('/auth/session', { ...credential, nonce });
  await startSession({ token: reply.token, userId: reply.user_id, isOnboarded: !reply.isNew });
}
