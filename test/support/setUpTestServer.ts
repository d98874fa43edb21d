import { afterAll } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts one server for a test file: `const server = await setUpTestServer();` at its top level. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}
