const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const wall = (target, ...from) => ({ target, from });

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const reactAndExpo = ['react', 'react-*', '@react-*', 'expo', 'expo-*'];

// TypeScript's libraries declare these, but Hermes or Node 20 lacks them.
const unsupportedGlobals = [
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'window',
];
const unsupportedProperties = [
  { property: 'toReversed' },
  { property: 'toSorted' },
  { property: 'toSpliced' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '.data', 'test-results']),
  expo,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // These parse every imported package to find what TypeScript already reports.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            wall('./domain', './documents', './src', './server', './dev', './test'),
            wall('./documents', './src', './server', './dev', './test'),
            wall('./src', './server', './dev', './test'),
            wall('./server', './src', './dev', './test'),
            wall(['./index.ts', './index.web.ts'], './server', './dev', './test'),
            wall(
              ['./src/screens', './src/components'],
              './src/services',
              './src/device/native',
              './src/device/browser',
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**', 'domain/**', 'documents/**'],
    ignores: ['src/device/browser/**', '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...unsupportedGlobals],
      'no-restricted-properties': ['error', ...unsupportedProperties],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  forbid(
    ['domain/**', 'documents/**'],
    [...reactAndExpo, 'node:*'],
    'Rules and templates are pure: no React and no I/O.',
  ),
  forbid(
    ['src/sync/**', 'src/services/**'],
    reactAndExpo,
    'This layer also runs without a screen.',
  ),
  forbid(
    ['src/screens/**', 'src/components/**'],
    ['axios', 'idb', '@react-native-async-storage/*', 'expo-file-system', 'expo-secure-store'],
    'Screens reach the network and storage through hooks.',
  ),
]);
