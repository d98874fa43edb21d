import { deleteJson } from '@/api/apiClient';
import { createAuthorizationHeaders } from '@/api/authorization';

import { endSession } from './sessionLifecycle';
import { getSessionToken } from './sessionStore';

/** Ends the session on the phone at once, then revokes its token on the server. */
export async function signOut(): Promise<void> {
  const headers = createAuthorizationHeaders(getSessionToken());
  await endSession();
  // Sign-out also works offline: the erased token then expires on the server unused.
  await deleteJson('/auth/session', { headers }).catch(() => undefined);
}
