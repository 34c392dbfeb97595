const { readdirSync } = require('node:fs');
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

/** A feature imports only from the rows above its own. */
const FEATURE_LAYERS = [
  ['users', 'photos', 'places', 'about'],
  ['auth', 'safety'],
  ['posts'],
  ['progress'],
  ['composer', 'comments', 'history', 'ranking', 'notifications', 'payments', 'moderation'],
  ['ideas', 'areas', 'events'],
  ['timeline', 'postDetail', 'profile', 'settings'],
  ['shell'],
];

const featureZones = readdirSync(`${__dirname}/features`).map((feature) => {
  const layerIndex = FEATURE_LAYERS.findIndex((layer) => layer.includes(feature));
  const lowerLayers = FEATURE_LAYERS.filter((_layer, index) => index < layerIndex);
  return {
    target: `features/${feature}`,
    from: 'features',
    except: [feature, ...lowerLayers.flat()],
  };
});

module.exports = defineConfig([
  globalIgnores(['**/.output', '**/.expo', '**/lib', '**/*-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...importZones, ...featureZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-i18next',
          importNames: ['useTranslation'],
          message: 'Import it from @/shared/i18n/useTranslation, which mounts faster.',
        },
      ],
    },
  },
  {
    // The rule traverses the whole import graph again for each file that no other file imports.
    // Such a file cannot be in a cycle.
    files: ['**/*.{test,benchmark}.{ts,tsx}', 'app/**', 'dev/screenshots/scenarios/*'],
    rules: { 'import/no-cycle': 'off' },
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
  {
    files: ['functions/src/**/*.ts'],
    // Account deletion replaces documents whole, because unknown fields may be personal.
    ignores: ['functions/src/accountDeletion/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name="transaction"][callee.property.name="set"][arguments.length=2]',
          message: 'transaction.set erases unknown fields. Use saveChanges or transaction.create.',
        },
      ],
    },
  },
]);
