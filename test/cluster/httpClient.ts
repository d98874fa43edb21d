import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { DEFAULT_PROFILE } from '../support/testClient';

/** Below Fastify's 72 s, so that no request races the server's closing of an idle connection. */
const IDLE_TIMEOUT_MS = 60_000;

const agent = new Agent({ keepAlive: true, timeout: IDLE_TIMEOUT_MS });

export type HttpClient = ReturnType<typeof createHttpClient>;

/** A string `payload` is sent as CSV, and any other as JSON. */
export function createHttpClient(baseUrl: string, token = '') {
  /** Resolves when the response headers arrive. */
  async function openResponse(method: string, path: string, payload?: unknown) {
    const isCsv = typeof payload === 'string';
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload !== undefined && { 'content-type': isCsv ? 'text/csv' : 'application/json' }),
    };
    const outgoing = request(baseUrl + path, { method, headers, agent });
    // After the headers, the response stream reports a broken connection too.
    outgoing.on('error', () => {}).end(isCsv ? payload : JSON.stringify(payload));
    const [response] = await once(outgoing, 'response');
    return response as IncomingMessage;
  }

  const bindMethod = (method: string) => async (path: string, payload?: unknown) => {
    const response = await openResponse(method, path, payload);
    const body = await text(response);
    const isJson = response.headers['content-type']?.includes('json');
    return { status: response.statusCode, body: isJson ? JSON.parse(body) : body };
  };

  return {
    token,
    openResponse,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
}

/** Signs a new user in and finishes onboarding. */
export async function createHttpUser(baseUrl: string, authorizationCode?: string) {
  const session = await createHttpClient(baseUrl).post('/auth/session', {
    provider: 'apple',
    identity_token: randomUUID(),
    authorization_code: authorizationCode,
  });
  const client = createHttpClient(baseUrl, session.body.token);
  const profile = await client.put('/profile', DEFAULT_PROFILE);
  if (profile.status !== 200) {
    throw new Error(`onboarding returned ${JSON.stringify([session.body, profile.body])}`);
  }
  return { ...client, id: session.body.user_id as string };
}
