import * as z from 'zod';

import type { Providers, Runtime } from '../../dependencies';
import type { Job } from '../../jobs/jobQueue';
import { deleteExpiredCredentials } from './queries';

export const REVOKE_TOKEN_JOB = 'revoke_apple_token';

const revocationPayloadSchema = z.object({ encrypted_refresh_token: z.string() });

export function createAuthJobs({
  database,
  clock,
  identity,
}: Runtime & Pick<Providers, 'identity'>): Job[] {
  return [
    {
      name: REVOKE_TOKEN_JOB,
      run: (payload) =>
        identity.revokeRefreshToken(revocationPayloadSchema.parse(payload).encrypted_refresh_token),
    },
    {
      name: 'delete_expired_credentials',
      schedule: '17 * * * *',
      run: () => deleteExpiredCredentials(database.system, clock.now()),
    },
  ];
}
