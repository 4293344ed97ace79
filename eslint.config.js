const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const { HERMES_RULES } = require('./lint/hermes');
const { APP_FILES, LAYER_CONFIGS } = require('./lint/layers');
const workletsPlugin = require('./lint/worklets');

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'bench/output',
    'dev/public',
    'model',
    'test-results',
  ]),
  expoConfig,
  {
    // These rules parse every imported package, and the type checker reports the same mistakes.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // A `jest.mock` factory cannot name an import.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  LAYER_CONFIGS,
  {
    files: APP_FILES,
    plugins: { worklets: workletsPlugin },
    rules: {
      ...HERMES_RULES,
      'no-console': 'error',
      'worklets/call-only-worklets': 'error',
      'worklets/stateless-file': 'error',
      'worklets/task-is-worklet': 'error',
      'worklets/valid-closure': 'error',
    },
  },
  {
    // A worklet copies its imports when it is defined, so an import cycle leaves one undefined.
    files: ['{core,render}/**/*.ts'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }] },
  },
  {
    files: ['render/**/*.ts'],
    rules: { 'worklets/require-file-directive': 'error' },
  },
]);
