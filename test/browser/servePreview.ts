import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import {
  DEV_PROJECT_DIRECTORY,
  EXPO_CLI_PATH,
  OFFLINE_EXPO_ENVIRONMENT,
} from '../../dev/server/expoCli';

/** Playwright's global setup. Its workers inherit PREVIEW_URL. */
export default async function servePreview() {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}

/** Exports and serves the browser preview, unless PREVIEW_URL names one that is running. */
export async function startPreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    },
  );
  const server = createServer(
    sirv(join(DEV_PROJECT_DIRECTORY, 'dist'), { single: true, ignores: false }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => void server.close() };
}
