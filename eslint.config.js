const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['benchmarks/**', 'tests/**', '**/*.test.{ts,tsx}'];

/** Imports point one way: app → features → shared → domain ← functions. */
const FORBIDDEN_IMPORTS = {
  domain: ['app', 'features', 'shared', 'functions'],
  shared: ['app', 'features', 'functions'],
  features: ['app', 'functions'],
  app: ['functions'],
  functions: ['app', 'features', 'shared'],
  'index.ts': ['functions'],
  'registerApp.tsx': ['functions'],
};

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target,
  from: [...directories, 'dev', 'tests', 'benchmarks'],
}));

module.exports = defineConfig([
  globalIgnores(['.output', '**/.expo', '**/lib', '**/*-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
]);
