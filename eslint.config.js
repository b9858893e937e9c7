import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_IMPORTS = {
  regex: '^@crosslane/(dev|preview|e2e|bench)|/dev/',
  message: 'Product code must not import development code.',
};
const NODE_IMPORTS = {
  regex: '^(node:|@crosslane/(node-adapters|server))',
  message: 'Code that runs on phones must not import Node modules.',
};
const UI_IMPORTS = { regex: '^(react|expo|@expo|@react)', message: 'core must not import React or Expo modules.' };
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', 'dev/.data/']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'vitest.config.ts'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // An adapter with a synchronous implementation is async so that its exceptions become rejections.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['**/*.test.{ts,tsx}'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['{mobile,dev/preview}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{mobile,dev/preview}/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['{node-adapters,cli,server}/**'], [DEV_IMPORTS]),
  restrictImports(['mobile/index.tsx', 'mobile/{src,modules}/**/*.{ts,tsx}'], [DEV_IMPORTS, NODE_IMPORTS]),
  restrictImports(['core/**'], [DEV_IMPORTS, NODE_IMPORTS, UI_IMPORTS]),
);
