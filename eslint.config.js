const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A directory of src/ may import only those after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'theme',
  'state',
  'services',
  'db',
  'assistant',
  'tool-catalog',
  'math',
  'engine',
];
const REACT_FREE_LAYERS = LAYERS.slice(LAYERS.indexOf('db'));
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: 'Imports point down the LAYERS list.',
}));

const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features share code through components/ or state/.',
}));

const toolingZones = [
  { target: './src', from: ['./dev', './scripts', './training'] },
  { target: ['./src', './dev', './scripts', './training'], from: './test' },
];

const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; the barrel doubles the bundle.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public', 'android', 'ios', 'training/output']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // detox is installed only in e2e/device, on a machine that has the phone SDKs.
      'import/no-unresolved': ['error', { ignore: ['^detox'] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external']],
          'newlines-between': 'always',
          alphabetize: { order: 'ignore' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconBarrelImport] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...toolingZones] },
      ],
    },
  },
  {
    files: REACT_FREE_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', 'lucide-*', '@shopify/*'] },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-globals': ['error', 'document', 'window', 'fetch', 'XMLHttpRequest'] },
  },
  {
    files: ['src/app/**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'A test file in src/app becomes a route.' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
