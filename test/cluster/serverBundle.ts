import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { BUNDLE_OPTIONS } from '../../server/bundleOptions';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');
/** Git ignores it, and a module in it resolves the same packages as one in server/dist. */
const CACHE_DIRECTORY = path.join(SERVER_DIRECTORY, 'node_modules/.cache');

export type ServerBundle = { filePath: string; remove: () => Promise<void> };

/** Bundles `entryPath` with the options of the production build. */
export async function buildServerBundle(entryPath: string): Promise<ServerBundle> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'keelson-'));
  const filePath = path.join(outputDirectory, 'main.mjs');
  await build({
    ...BUNDLE_OPTIONS,
    entryPoints: [entryPath],
    outfile: filePath,
    // The server finds its content and migrations relative to server/dist.
    define: { 'import.meta.dirname': JSON.stringify(path.join(SERVER_DIRECTORY, 'dist')) },
  });
  return { filePath, remove: () => rm(outputDirectory, { recursive: true }) };
}
