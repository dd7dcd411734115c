const FEATURE_DIRECTORIES = [
  'activities',
  'auth',
  'courses',
  'cv',
  'dashboard',
  'evidence',
  'evidenceExport',
  'navigation',
  'onboarding',
  'reminders',
  'reports',
  'scan',
  'settings',
].map(name => `./js/${name}`);
const SHARED_DIRECTORIES = ['./js/components', './js/services', './js/strings', './js/theme'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  // The server has its own ESLint configuration.
  ignorePatterns: ['/server/', '/build/', '/js/api/schema.d.ts', '!.*.js'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
  },
  overrides: [
    {
      files: ['index.js', 'js/**/*.js', 'cpd-rules/**/*.js'],
      excludedFiles: ['*.test.js'],
      globals: {TextEncoder: 'readonly'},
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(name => ({name, message: HERMES_MESSAGE})),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
        ],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              {
                target: ['./index.js', './js', './cpd-rules'],
                from: ['./dev', './test', './e2e', './bench', './server'],
              },
              {
                target: ['./js/App.js', './js/api', './js/sync', ...FEATURE_DIRECTORIES, ...SHARED_DIRECTORIES],
                from: './js/native',
              },
              {target: ['./js/api', './js/sync', './js/native', ...SHARED_DIRECTORIES], from: FEATURE_DIRECTORIES},
              {target: ['./js/api', ...SHARED_DIRECTORIES], from: './js/sync'},
              {target: SHARED_DIRECTORIES, from: './js/api'},
            ],
          },
        ],
      },
    },
    {
      files: ['*.test.js', 'test/**/*.js'],
      env: {'jest/globals': true, node: true},
    },
    {
      files: ['*.config.js', '.*.js', 'bench/**/*.js', 'dev/**/*.js', 'e2e/**/*.js', 'scripts/**/*.js'],
      env: {node: true},
    },
    {
      files: ['bench/**/*.js', 'dev/web/**/*.js', 'e2e/**/*.js'],
      env: {browser: true},
    },
  ],
};
