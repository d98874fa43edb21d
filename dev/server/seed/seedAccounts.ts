import type { ProfileInput } from '@keelson/core/api/profile';
import type { Runtime } from '@keelson/server/dependencies';
import { createAuthService } from '@keelson/server/features/auth/service';
import { createProfileService } from '@keelson/server/features/profile/service';

import { createFakeIdentity } from '../../../test/fakes/fakeIdentity';
import type { SeededUserIds } from './seedContext';

/** Creates the account that `identityToken` signs in to with provider `apple`; returns its ID. */
export async function seedAccount(
  runtime: Runtime,
  identityToken: string,
  profile: ProfileInput,
): Promise<string> {
  const auth = createAuthService({ ...runtime, identity: createFakeIdentity() });
  const session = await auth.createSession({ provider: 'apple', identity_token: identityToken });
  await createProfileService(runtime).saveProfile(session.user_id, profile);
  return session.user_id;
}

export async function seedAccounts(runtime: Runtime): Promise<SeededUserIds> {
  return {
    beginner: await seedAccount(runtime, 'beginner', {
      display_name: 'Maya Torres',
      handle: 'maya',
      goals: ['house'],
      horizon_years: 6,
      risk_answers: [2, 2, 2, 2, 2],
    }),
    'mid-career': await seedAccount(runtime, 'mid-career', {
      display_name: 'Daniel Okafor',
      handle: 'daniel',
      goals: ['retirement'],
      horizon_years: 25,
      risk_answers: [3, 4, 3, 3, 3],
    }),
    'near-retiree': await seedAccount(runtime, 'near-retiree', {
      display_name: 'Ruth Lindqvist',
      handle: 'ruth',
      goals: ['retirement', 'income'],
      horizon_years: 4,
      risk_answers: [2, 1, 2, 2, 2],
    }),
  };
}
