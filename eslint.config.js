const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import the layers after it, and never one before it.
const LAYERS = ['app', 'components', 'hooks', 'navigation', 'utils', 'redux', 'db', 'services', 'locales', 'domain'];
const PRODUCTION_PATHS = [...LAYERS, 'modules', 'index.ts', 'createApp.tsx'];
const PRODUCTION_FILES = [`{${LAYERS.join(',')},modules}/**/*.{ts,tsx}`, 'index.ts', 'createApp.tsx'];

const SHARED_COMPONENT_DIRECTORIES = ['capture', 'common', 'ui'];
const componentZones = readdirSync(`${__dirname}/components`).map((directoryName) => ({
  target: `components/${directoryName}`,
  from: 'components',
  except: directoryName === 'ui' ? ['ui'] : [...new Set([directoryName, ...SHARED_COMPONENT_DIRECTORIES])],
  message: 'Move a component that several screens use to components/common.',
}));

const importZones = [
  ...componentZones,
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: PRODUCTION_PATHS, from: ['dev', 'test', 'e2e', 'bench'] },
  {
    target: ['app', 'components', 'hooks', 'navigation', 'utils', 'redux', 'db', 'createApp.tsx'],
    from: ['services/device', 'modules'],
    message: 'Only an entry imports the device services.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const directNormalization = { property: 'normalize', message: 'Use normalizeUnicode: NFKC is incomplete on iOS.' };
const missingHermesSyntax = ['Literal[regex.flags=/v/]', 'Property[key.name=/^(notation|signDisplay)$/]'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'dev/public', 'ios', 'android'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__', 'window', 'globalThis'],
      'no-restricted-imports': ['error', 'expo/fetch'],
      'no-restricted-properties': ['error', ...missingHermesProperties, directNormalization],
      'no-restricted-syntax': [
        'error',
        ...missingHermesSyntax.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  { files: ['domain/text.ts'], rules: { 'no-restricted-properties': ['error', ...missingHermesProperties] } },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|@?expo\\b|@reduxjs)' }] }] },
  },
]);
