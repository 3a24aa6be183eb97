const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const forbid = (group, message) => ({ group, message });
const layers = (...names) => names.flatMap((name) => [`**/${name}`, `**/${name}/**`]);

const DEV_CODE = forbid(
  ['../**/dev/**', './dev/**', '../**/test/**'],
  'The app never imports development code.',
);
const ALL_LOCALES = {
  regex: '^(date-fns/locale|@expo/vector-icons)$',
  message: 'Import one locale or icon set by its own path.',
};
const FIREBASE = {
  regex: '^firebase(/|$)',
  message: 'Only services/ and config/ import Firebase.',
};
const PLATFORM = {
  regex: '^(react|expo|@react|i18next|zustand)',
  message: 'Pure modules import no React, store or device API.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, ALL_LOCALES, ...patterns] }],
    },
  };
}

const forbidLayers = (...names) =>
  forbid(
    layers(...names),
    'Imports point from screens to components and hooks, to stores and services, to utils and constants.',
  );

module.exports = defineConfig([
  globalIgnores(['build/', 'dev/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'no-console': ['error', { allow: ['warn'] }],
      'import/no-named-as-default-member': 'off',
      curly: 'error',
      'prefer-const': 'error',
    },
  },
  restrictImports(['App.js', 'index.js', 'src/**'], FIREBASE),
  restrictImports(['src/components/**', 'src/hooks/**'], FIREBASE, forbidLayers('screens')),
  restrictImports(
    ['src/services/**', 'src/config/**'],
    forbidLayers('screens', 'components', 'hooks'),
  ),
  restrictImports(
    ['src/stores/**', 'src/i18n/**'],
    FIREBASE,
    forbidLayers('screens', 'components', 'hooks', 'services'),
  ),
  restrictImports(
    ['src/utils/**', 'src/constants/**', 'functions/src/domain/**'],
    FIREBASE,
    PLATFORM,
    forbidLayers('screens', 'components', 'hooks', 'services', 'stores', 'i18n'),
  ),
  {
    files: ['*.config.js', 'functions/**', 'dev/**', 'e2e/**', 'benchmarks/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/scripts/**', 'benchmarks/**'], rules: { 'no-console': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
]);
