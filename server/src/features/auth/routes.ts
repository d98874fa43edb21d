import {
  accountDeletionReplySchema,
  nonceReplySchema,
  sessionReplySchema,
  signInRequestSchema,
} from '@keelson/core/api/auth';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

/** Counted per address, which many phones on one carrier can share. */
export const SIGN_IN_REQUESTS_PER_MINUTE = 300;

export function registerAuthRoutes(router: Router, { auth }: Services): void {
  const signInConfig = { isPublic: true, rateLimit: { max: SIGN_IN_REQUESTS_PER_MINUTE } };

  router.post(
    '/auth/nonce',
    { config: signInConfig, schema: { response: { 200: nonceReplySchema } } },
    () => auth.issueNonce(),
  );

  router.post(
    '/auth/session',
    {
      config: signInConfig,
      schema: { body: signInRequestSchema, response: { 200: sessionReplySchema } },
    },
    (request) => auth.createSession(request.body),
  );

  router.delete('/auth/session', async (request, reply) => {
    await auth.revokeSession(request.sessionTokenHash);
    return reply.status(204).send();
  });

  router.delete(
    '/account',
    { schema: { response: { 200: accountDeletionReplySchema } } },
    (request) => auth.deleteAccount(request.userId),
  );
}
