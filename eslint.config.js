const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

// A layer imports only the layers after it. `src/core` imports none of the others.
const LAYERS = [
  ['app'],
  ['src/shell'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/database'],
  ['src/platform'],
  ['src/core'],
];
const SHIPPED_FILES = ['index.ts', 'app/**', 'src/**', 'modules/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: app, shell, screens, components, hooks, services, database, platform, core.',
}));

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', '**/.expo/', '**/dist/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    // tsc checks these faster and more exactly.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // Bundled data is loaded with require() on first use, so that it does not delay launch.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png)$'] }],
    },
  },
  {
    files: SHIPPED_FILES.map((pattern) => pattern.replace('**', '**/*.{ts,tsx}')),
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['zod', '@hookform/resolvers/zod'].map((name) => ({
          name,
          message:
            'Use zod/v3 and the standard-schema resolver. Zod 4 adds 0.6 MB of bytecode, with all its locales.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        { name: 'URL', message: 'The global URL does no IDNA on Hermes. Use src/core/url.' },
        { name: 'fetch', message: 'Use the injected fetch through src/services/http.' },
        { name: 'Buffer', message: 'Hermes has no Buffer.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: SHIPPED_FILES, from: ['dev', 'test', 'scripts'], message: 'This code does not ship.' },
            {
              target: ['src/screens', 'src/components'],
              from: ['src/database'],
              message: 'Screens reach the database through hooks and services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*', 'node:*'] },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
