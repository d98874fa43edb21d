import { HttpError } from '../../http/httpError';
import type { Router } from '../../http/router';
import type { Services } from '../../services';

/** Requires a session on every route without `config.isPublic`, before its body is read. */
export function registerAuthentication(router: Router, { auth }: Services): void {
  router.decorateRequest('userId', '');
  router.decorateRequest('sessionTokenHash', '');

  router.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await auth.findSession(token));
    if (!session) throw new HttpError(401, 'unauthenticated', 'Sign in to continue');
    request.userId = session.user_id;
    request.sessionTokenHash = session.token_hash;
  });
}
