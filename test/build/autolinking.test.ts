import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

async function runAutolinking(command: string, project: string, platform: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'],
    {
      cwd: new URL(`../../${project}`, import.meta.url),
    },
  );
  return JSON.parse(stdout);
}

async function listNativeModules(project: string, platform: string) {
  const [expoConfig, reactNativeConfig] = await Promise.all([
    runAutolinking('resolve', project, platform === 'ios' ? 'apple' : platform),
    runAutolinking('react-native-config', project, platform),
  ]);
  return [
    ...expoConfig.modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ].sort();
}

describe.each(['ios', 'android'])('%s', (platform) => {
  let productionModules: string[];

  beforeAll(async () => {
    productionModules = await listNativeModules('mobile', platform);
  });

  test('mobile/ links both Expo modules and React Native modules', () => {
    expect(productionModules).toEqual(
      expect.arrayContaining(['expo-secure-store', 'react-native-svg']),
    );
  });

  test('dev/ links the same native modules as mobile/', async () => {
    expect(await listNativeModules('dev', platform)).toEqual(productionModules);
  });

  test('Google sign-in is linked on Android only', () => {
    expect(productionModules.includes('react-native-nitro-google-signin')).toBe(
      platform === 'android',
    );
  });
});
