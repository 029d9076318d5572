import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'apps/server/src/{test,system-tests}/**'];

const otherPagesInsides = {
  group: ['@/pages/*/*', '../../*'],
  message: 'Reach another page through its index.ts, and shared code through the @/ alias.',
};
const ownServices = {
  group: ['**/services/*'],
  message: 'Views and components get their data from a hook in business/.',
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'data',
    'demo-data',
    'test-results',
    'playwright-report',
    '**/expo-env.d.ts',
  ]),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and knows about types and platform twins.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    ignores: ['apps/server/assets/**'],
    languageOptions: { globals: globals.node },
  },
  // The server renders with Preact, which takes HTML's own attribute names.
  { files: ['apps/server/**'], rules: { 'react/no-unknown-property': 'off' } },
  // Playwright's fixtures take a callback named `use`, which is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // Metro and Jest load assets and mocks through `require`.
  { files: ['apps/mobile/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: [`${APP}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [otherPagesInsides] }] },
  },
  {
    files: [`${APP}/pages/*/{view,components}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [otherPagesInsides, ownServices] }] },
  },
  {
    files: [`${APP}/**`],
    ignores: [`${APP}/theme/**`, ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Colours live in theme/.',
        },
      ],
    },
  },
);
