const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/.venv/', '**/dist/', 'var/', 'frontend/src/api/schema.d.ts']),
  expoConfig,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' } },
  {
    files: ['**/*.config.js', 'dev/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['frontend/**/*.test.js', 'frontend/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
