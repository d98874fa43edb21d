import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { findBuildViolations, getBundleDirectory, MAX_BUNDLE_BYTES } from './buildRules';

const IOS_BUNDLE = `${getBundleDirectory('ios')}/index.hbc`;
const ANDROID_BUNDLE = `${getBundleDirectory('android')}/index.hbc`;
const SERVER_BUNDLE = 'server/dist/main.js';

let rootDirectory: string;

function writeBuildFile(path: string, content: string | Buffer) {
  mkdirSync(dirname(join(rootDirectory, path)), { recursive: true });
  writeFileSync(join(rootDirectory, path), content);
}

function writeSourceMap(bundlePath: string, sources: string[]) {
  writeBuildFile(`${bundlePath}.map`, JSON.stringify({ sources }));
}

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'keelson-build-'));
  writeSourceMap(SERVER_BUNDLE, ['../src/main.ts']);
  for (const bundlePath of [IOS_BUNDLE, ANDROID_BUNDLE]) {
    writeBuildFile(bundlePath, Buffer.alloc(1));
    writeSourceMap(bundlePath, ['/mobile/index.ts', '/node_modules/library/dev/index.js']);
  }
  return () => rmSync(rootDirectory, { recursive: true });
});

test('a clean build has no violations', () => {
  expect(findBuildViolations(rootDirectory)).toEqual([]);
});

test.each([
  'dev/testLogins.ts',
  'test/fakes/fakeClock.ts',
  'mobile/jest/fakeApi.ts',
  'node_modules/react-native-web/dist/index.js',
])('%s in an app bundle is reported', (source) => {
  writeSourceMap(ANDROID_BUNDLE, ['/mobile/index.ts', `/${source}`]);
  expect(findBuildViolations(rootDirectory)).toEqual([expect.stringContaining(source)]);
});

test('a fake in the server build is reported', () => {
  writeSourceMap(SERVER_BUNDLE, ['../src/main.ts', '../../test/fakes/fakeIdentity.ts']);
  expect(findBuildViolations(rootDirectory)).toEqual([
    'server/dist contains test/fakes/fakeIdentity.ts',
  ]);
});

test('a bundle without a source map is reported', () => {
  rmSync(join(rootDirectory, `${IOS_BUNDLE}.map`));
  expect(findBuildViolations(rootDirectory)).toEqual([expect.stringContaining('no source map')]);
});

test('a bundle one byte over the limit is reported', () => {
  writeBuildFile(IOS_BUNDLE, Buffer.alloc(MAX_BUNDLE_BYTES + 1));
  expect(findBuildViolations(rootDirectory)).toEqual([expect.stringContaining('7000001 bytes')]);
});
