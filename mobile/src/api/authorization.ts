import { endSession } from '@/session/sessionLifecycle';
import { getSessionToken } from '@/session/sessionStore';

import { createReplyError } from './apiError';

export function createAuthorizationHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Throws the reply as an ApiError. A 401 ends the session, unless `sentToken` is an older one. */
export function throwReplyError(
  status: number,
  body: unknown,
  sentToken: string | undefined,
): never {
  if (status === 401 && sentToken && sentToken === getSessionToken()) void endSession();
  throw createReplyError(status, body);
}
