import js from '@eslint/js';
import vitest from '@vitest/eslint-plugin';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: {ecmaVersion: 'latest', globals: globals.node},
    plugins: {import: importPlugin},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': ['error', {zones: [{target: '.', from: ['../dev', '../js', '../test']}]}],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', {patterns: ['**/test/**']}],
    },
  },
  {files: ['**/*.test.js'], ...vitest.configs.recommended},
];
