import type { BuildOptions } from 'esbuild';

import packageManifest from './package.json' with { type: 'json' };

/**
 * These have many modules that the server never calls, and Node keeps each one in memory.
 * The type provider is listed so that it shares the bundled copy of zod.
 */
const TREE_SHAKEN_PACKAGES = [
  'drizzle-orm',
  'es-toolkit',
  'fast-xml-parser',
  'fastify-type-provider-zod',
  'jose',
  'obscenity',
  'p-queue',
  'zod',
];

export const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // V8 keeps the source text in memory. Names stay as they are, for stack traces.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  // A bundled CommonJS module needs `require` to load Node's built-in modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  // The workspace's own packages are TypeScript source, so they are bundled too.
  external: Object.keys(packageManifest.dependencies).filter(
    (name) => !name.startsWith('@keelson/') && !TREE_SHAKEN_PACKAGES.includes(name),
  ),
};
