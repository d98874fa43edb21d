import { randomUUID } from 'node:crypto';

import type { SessionReply } from '@keelson/core/api/auth';
import type { Profile, ProfileInput } from '@keelson/core/api/profile';
import type { Router } from '@keelson/server/http/router';
import type { InjectOptions } from 'fastify';

/** A balanced investor, 25 years from retirement. */
export const DEFAULT_PROFILE: ProfileInput = {
  display_name: 'Test Investor',
  goals: ['retirement'],
  horizon_years: 25,
  risk_answers: [3, 3, 3, 3, 3],
};

export type TestClient = ReturnType<typeof createTestClient>;
export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Calls the API in process. `body` is the parsed JSON of the reply, or else its text. */
export function createTestClient(router: Router, token?: string) {
  const bindMethod =
    (method: InjectOptions['method']) =>
    async (url: string, payload?: InjectOptions['payload'], headers?: Record<string, string>) => {
      const authorization = token ? { authorization: `Bearer ${token}` } : {};
      const response = await router.inject({
        method,
        url,
        payload,
        headers: { ...authorization, ...headers },
      });
      const isJson = String(response.headers['content-type']).includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.body,
      };
    };
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
}

/** Signs in without onboarding. The same `identityToken` reaches the same account. */
export async function signInTestUser(router: Router, identityToken: string = randomUUID()) {
  const response = await createTestClient(router).post('/auth/session', {
    provider: 'apple',
    identity_token: identityToken,
  });
  if (response.status !== 200)
    throw new Error(`POST /auth/session returned ${JSON.stringify(response.body)}`);
  const { token, user_id, isNew } = response.body as SessionReply;
  return { ...createTestClient(router, token), id: user_id, token, identityToken, isNew };
}

/** Signs a new user in and finishes onboarding. */
export async function createTestUser(router: Router, profile: Partial<ProfileInput> = {}) {
  const user = await signInTestUser(router);
  const response = await user.put('/profile', { ...DEFAULT_PROFILE, ...profile });
  if (response.status !== 200)
    throw new Error(`PUT /profile returned ${JSON.stringify(response.body)}`);
  return { ...user, handle: (response.body as Profile).handle };
}
