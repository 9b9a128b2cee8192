const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

/** Directories of `src/`, top layer first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'queries', 'stores', 'themes', 'i18n'],
  ['database', 'services'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, previousLayerIndex) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, previousLayerIndex + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports point down the layers. See docs/architecture.md.',
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Navigate to another feature, or move the shared code down a layer.',
}));

const entryZones = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './tests', './bench'],
    message: 'The production bundle contains no development code.',
  },
  {
    target: [
      './src/*.*',
      './src/!(services)/**',
      './src/services/*.*',
      './src/services/!(device)/**',
    ],
    from: ['./src/services/device', './modules'],
    message: 'Only the entry points import device implementations.',
  },
];

const BARREL_MODULES = ['@hugeicons/core-free-icons', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: `Metro bundles the whole barrel. Import ${name}/<export>.`,
}));

const UNTHEMED_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Button', 'Alert', 'Modal'],
  message: 'Use the themed, accessible component in @/components.',
};

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'dist', 'output', '**/.expo', 'dev/public']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev,@tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryZones] },
      ],
      'no-restricted-imports': ['error', { paths: BARREL_MODULES }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'src/ is written for the phone.',
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/{features,navigation}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [...BARREL_MODULES, UNTHEMED_PRIMITIVES] }],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|kysely)', message: 'domain/ has no React and no I/O.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'tests/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
]);
