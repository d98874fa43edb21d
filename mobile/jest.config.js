/* global __dirname */

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'toastify-react-native',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/jest/mockNativeModules.ts', '<rootDir>/jest/resetApp.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro bundles this source. In the CommonJS build, Babel does not recognize the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file compiles React Native.
  testTimeout: 120_000,
};
