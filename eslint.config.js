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
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'jest', property: 'useRealTimers', message: 'See testing/testLifecycle.js.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name=/^to(Be|BeNull|Equal|HaveLength)$/][object.arguments.0.callee.object.name='screen']",
          message:
            "On failure this matcher prints React's fiber tree, which hangs Jest. Use toBeOnTheScreen, or compare `.length`.",
        },
      ],
    },
  },
]);
