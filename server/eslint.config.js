import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const TOOLING_PATTERNS = ['**/dev/*', '**/test/*'];

export default defineConfig([
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'rules/**', 'migrations/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: TOOLING_PATTERNS }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/admin/**', 'src/app.js', 'src/jobs/definitions.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [...TOOLING_PATTERNS, '**/admin/*'] }],
    },
  },
]);
