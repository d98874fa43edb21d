import { hash, randomBytes } from 'node:crypto';

import type {
  AccountDeletionReply,
  NonceReply,
  SessionReply,
  SignInRequest,
} from '@keelson/core/api/auth';
import { HOUR_MS, MINUTE_MS } from '@keelson/core/math/timeUnits';

import type { Providers, Runtime } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { enqueueJob } from '../../jobs/jobQueue';
import { InvalidIdentityTokenError } from '../../providers/identity/identityProvider';
import { REVOKE_TOKEN_JOB } from './jobs';
import * as queries from './queries';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;
/** `last_used_at` is written at most this often, so that a read request stays a read. */
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

export type AuthService = {
  issueNonce: () => Promise<NonceReply>;
  createSession: (request: SignInRequest) => Promise<SessionReply>;
  findSession: (token: string) => Promise<queries.SessionRow | undefined>;
  revokeSession: (tokenHash: string) => Promise<void>;
  deleteAccount: (userId: string) => Promise<AccountDeletionReply>;
};

export function createAuthService({
  database,
  clock,
  logger,
  identity,
}: Runtime & Pick<Providers, 'identity'>): AuthService {
  async function verifySubject(request: SignInRequest): Promise<string> {
    try {
      const { subject, nonce } = await identity.verifyToken(request);
      if (nonce !== null && !(await queries.consumeNonce(database.system, nonce, clock.now()))) {
        throw new InvalidIdentityTokenError('nonce is unknown, used or expired');
      }
      return subject;
    } catch (error) {
      logger.warn({ err: error, provider: request.provider }, 'sign-in failed');
      throw error instanceof InvalidIdentityTokenError
        ? new HttpError(
            401,
            'invalid_identity_token',
            'We couldn’t confirm that sign-in, try again',
          )
        : new HttpError(503, 'sign_in_unavailable', "Can't reach sign-in, try again");
    }
  }

  // The refresh token serves only account deletion, so a failed exchange does not block sign-in.
  async function fetchRefreshToken(
    request: SignInRequest,
    subject: string,
  ): Promise<string | null> {
    if (request.provider !== 'apple' || !request.authorization_code) return null;
    try {
      return await identity.exchangeAuthorizationCode(request.authorization_code, subject);
    } catch (error) {
      logger.warn({ err: error }, 'authorization_code exchange failed');
      return null;
    }
  }

  return {
    async issueNonce() {
      const nonce = randomBytes(32).toString('hex');
      await queries.insertNonce(
        database.system,
        nonce,
        new Date(clock.now().getTime() + NONCE_LIFETIME_MS),
      );
      return { nonce };
    },

    async createSession(request) {
      const subject = await verifySubject(request);
      const encryptedRefreshToken = await fetchRefreshToken(request, subject);
      const token = randomBytes(32).toString('base64url');
      return database.runAsSystem(async (executor) => {
        const user = await queries.upsertUser(executor, {
          auth_subject: `${request.provider}:${subject}`,
          encrypted_refresh_token: encryptedRefreshToken,
          created_at: clock.now(),
        });
        if (user.suspended_at)
          throw new HttpError(403, 'account_suspended', 'This account is suspended');
        await queries.insertSession(executor, {
          token_hash: hashToken(token),
          user_id: user.id,
          last_used_at: clock.now(),
        });
        return { token, user_id: user.id, isNew: user.handle === null };
      });
    },

    async findSession(token) {
      const now = clock.now();
      const session = await queries.findActiveSession(database.system, hashToken(token), now);
      if (session && now.getTime() - session.last_used_at.getTime() > SESSION_RENEWAL_INTERVAL_MS) {
        await queries.renewSession(database.system, session.token_hash, now);
      }
      return session;
    },

    revokeSession: (tokenHash) => queries.deleteSession(database.system, tokenHash),

    deleteAccount: (userId) =>
      database.runAsSystem(async (executor) => {
        const user = await queries.deleteUser(executor, userId);
        if (!user?.encrypted_refresh_token) {
          return { needs_manual_revocation: user?.auth_subject.startsWith('apple:') ?? false };
        }
        await enqueueJob(executor, {
          name: REVOKE_TOKEN_JOB,
          payload: { encrypted_refresh_token: user.encrypted_refresh_token },
        });
        return { needs_manual_revocation: false };
      }),
  };
}

function hashToken(token: string): string {
  return hash('sha256', token);
}
