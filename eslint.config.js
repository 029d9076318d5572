import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { HERMES_GAPS } from './apps/mobile/scripts/hermes-gaps.cjs';

const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';
const CONTRACT = 'packages/contract/src';
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'apps/server/src/{test,system-tests}/**'];

const otherPagesInsides = {
  group: ['@/pages/*/*', '../../*'],
  message: 'Routes reach a page through its index.ts. Reach shared code through the @/ alias.',
};
const ownServices = {
  group: ['**/services/*'],
  message: 'Views and components get their data from a hook in business/.',
};
const serverTexts = {
  regex: '(texts|^[.]+)/[a-z]{2}/server',
  message: "The app must not carry the server's texts. A text that both show belongs in shared/.",
};

const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colours live in theme/.',
};

const WORD = '/[a-z]{2}/i';
const SENTENCE = '/^ *(?!Bearer )[A-Z][a-z’]*[,:]? ([a-z]|$)|[a-z]{2} [a-z]+[.?!…]$/';
const SHOWN = '/^(alt|hint|lead|legend|message|placeholder)$|([lL]abel|[tT]itle|accessibilityHint)$/';
// What only operators and programmers read: errors, the log, the API's description and SQL.
const NOT_FOR_USERS = [
  'NewExpression[callee.name=/Error$/] *',
  'CallExpression[callee.property.name=/^(debug|info|warn|error|describe|meta)$/] *',
  'CallExpression[callee.name=progress] *',
  'Property[key.name=summary] > *',
  'TaggedTemplateExpression *',
];
const OPERATORS_CODE = [
  `${SERVER}/{cli,backup,schema,platform/database}/**`,
  `${SERVER}/platform/{*settings,texts-file}.ts`,
];
const SAMPLES = [`${SERVER}/demo/**`, `${CONTRACT}/**/sample-*`];
const strayTexts = [
  `JSXText[value=${WORD}]`,
  `JSXAttribute[name.name=${SHOWN}] > Literal[value=${WORD}]`,
  'JSXExpressionContainer :not(BinaryExpression) > Literal[value=/^[A-Z][a-z]+$/]',
  `Property[key.name=${SHOWN}] > Literal.value[value=/^[A-Z][a-z]+$/]`,
  `:matches(Literal[value=${SENTENCE}], TemplateElement[value.raw=${SENTENCE}]):not(${NOT_FOR_USERS})`,
].map((selector) => ({ selector, message: 'What users read lives in packages/contract/src/texts.' }));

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
    files: [`${APP}/**`, `${CONTRACT}/**`],
    ignores: [`${CONTRACT}/texts/{languages,*/server,*/all}.ts`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [serverTexts] }] },
  },
  {
    files: [`${APP}/**`, `${CONTRACT}/**`],
    ignores: [...TESTS, '**/*.web.*', `${CONTRACT}/texts/languages.ts`],
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_GAPS.map((gap) => ({ ...gap, message: "The phones' engine, Hermes, lacks it." })),
      ],
    },
  },
  {
    files: [`${APP}/theme/**`, `${SERVER}/**`, `${CONTRACT}/**`],
    ignores: [...TESTS, ...OPERATORS_CODE, ...SAMPLES, `${CONTRACT}/texts/**`],
    rules: { 'no-restricted-syntax': ['error', ...strayTexts] },
  },
  {
    files: [`${APP}/**`],
    ignores: [`${APP}/theme/**`, ...TESTS],
    rules: { 'no-restricted-syntax': ['error', colourLiteral, ...strayTexts] },
  },
);
