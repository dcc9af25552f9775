const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, highest layer first. A layer imports only from those after it. */
const LAYERS = [
  'app',
  'features',
  'navigation',
  'components',
  'providers',
  'theme',
  'stores',
  'services',
  'storage',
  'protocol',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports run ${LAYERS.join(' → ')}.`,
}));

const boundaryZones = [
  {
    target: ['./src', './server', './index.ts'],
    from: ['./dev', './test'],
    message: 'Product code does not import dev/ or test/.',
  },
  { target: './src', from: './server', message: 'The app does not import the server.' },
  {
    target: './server',
    from: './src',
    except: ['./protocol', './domain'],
    message: 'The server imports only protocol and domain from src/.',
  },
  {
    target: [
      './src/*.*',
      './src/!(services)/**/*',
      './src/services/*.*',
      './src/services/!(device)/**/*',
    ],
    from: './src/services/device',
    message: 'Only entry points construct device adapters.',
  },
];

const UI_PACKAGES = '^(react|@react-native|@?expo)';
const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      // The type checker covers these, and each parses every imported module again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'type'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{src,server,dev}/**/*.{ts,tsx}', 'index.ts'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // The type of a zod schema is inferred from its declaration.
    files: ['src/**/validation/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'DisplayNames',
          'ListFormat',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        ...['formatToParts', 'formatRange', 'toSorted'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: [
      'src/{domain,protocol,storage}/**',
      'src/services/{api,files,sync}/**',
      'src/features/*/repositories/**',
    ],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: UI_PACKAGES, message: 'This layer must run in plain Node.' }] },
      ],
    },
  },
]);
