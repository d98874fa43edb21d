import { build } from 'esbuild';

import { BUNDLE_OPTIONS } from './bundleOptions';

await build({ ...BUNDLE_OPTIONS, entryPoints: ['src/main.ts'], outdir: 'dist' });
