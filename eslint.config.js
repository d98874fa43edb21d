import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/jest/**'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

/** Forbids source under `files` from importing the top-level `directories` or the `modules`. */
function restrictImports(files, directories, modules = []) {
  const directoryPattern = {
    regex: `^(@keelson/|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    message: 'See the import rules in docs/architecture.md.',
  };
  const modulePatterns = modules.map((regex) => ({ ...directoryPattern, regex }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [directoryPattern, ...modulePatterns] }],
    },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'screenshots/', 'test-results/']),
  {
    files: ['mobile/**', 'dev/**'],
    ignores: ['dev/server/**'],
    extends: [expoConfig],
    // tsc checks these, with the path aliases that the import plugin does not resolve.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(
    ['core/**'],
    ['server', 'mobile', ...TOOLING_DIRECTORIES],
    ['^node:', '^react', '^expo'],
  ),
  restrictImports(['server/**'], ['mobile', ...TOOLING_DIRECTORIES]),
  restrictImports(['mobile/**'], ['server', ...TOOLING_DIRECTORIES]),
  restrictImports(
    ['mobile/src/components/**'],
    ['server', ...TOOLING_DIRECTORIES],
    ['^(@/|(\\.\\./)+)features/'],
  ),
  {
    files: ['core/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'RelativeTimeFormat', 'ListFormat', 'PluralRules'].map(
          (property) => ({ property, message: 'Hermes lacks it on at least one platform.' }),
        ),
      ],
    },
  },
]);
