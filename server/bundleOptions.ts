import type { BuildOptions } from 'esbuild';

import packageManifest from './package.json' with { type: 'json' };

export const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The workspace's own packages are TypeScript source, so only they are bundled.
  external: Object.keys(packageManifest.dependencies).filter(
    (name) => !name.startsWith('@keelson/'),
  ),
};
