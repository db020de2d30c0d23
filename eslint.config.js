const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  // The server has its own configuration.
  globalIgnores(['server', 'dist', 'ios', 'android', '**/.expo', 'services/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['dev/**', 'tests/**', 'e2e/**', 'scripts/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/*', '**/tests/*'] }] },
  },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['e2e/**', 'scripts/**', 'config/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
]);
