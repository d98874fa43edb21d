import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';

export const MAX_BUNDLE_BYTES = 7_000_000;

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|bench|mobile\/jest)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

/** Describes each way in which the production builds under `rootDirectory` break the rules. */
export function findBuildViolations(rootDirectory: string) {
  return [
    ...findSourceViolations(rootDirectory, 'server/dist', 'server/src/main.ts'),
    ...PLATFORMS.flatMap((platform) =>
      findSourceViolations(rootDirectory, getBundleDirectory(platform), 'mobile/index.ts'),
    ),
    ...measureBundles(rootDirectory)
      .filter(({ byteCount }) => byteCount === 0 || byteCount > MAX_BUNDLE_BYTES)
      .map(
        ({ platform, byteCount }) =>
          `the ${platform} Hermes bundle has ${byteCount} bytes, expected 1 to ${MAX_BUNDLE_BYTES}`,
      ),
  ];
}

export function measureBundles(rootDirectory: string) {
  return PLATFORMS.map((platform) => {
    const paths = listFiles(join(rootDirectory, getBundleDirectory(platform)), '.hbc');
    return { platform, byteCount: paths.reduce((total, path) => total + statSync(path).size, 0) };
  });
}

export function getBundleDirectory(platform: string) {
  return `mobile/dist/_expo/static/js/${platform}`;
}

function findSourceViolations(rootDirectory: string, outputDirectory: string, entryPath: string) {
  const sources = listFiles(join(rootDirectory, outputDirectory), '.map').flatMap((mapPath) =>
    readSources(rootDirectory, mapPath),
  );
  // Without this, a missing map or a change in its path format would pass as a clean build.
  if (!sources.includes(entryPath))
    return [`no source map in ${outputDirectory} lists ${entryPath}`];
  return sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `${outputDirectory} contains ${source}`);
}

/** Metro writes paths from the workspace root with a leading slash; esbuild, relative to the map. */
function readSources(rootDirectory: string, mapPath: string) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) =>
    source.startsWith('/')
      ? source.slice(1)
      : relative(rootDirectory, resolve(dirname(mapPath), source)),
  );
}

function listFiles(directory: string, extension: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => join(directory, name));
}
