const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/services/api/generated', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      // Imports point one way: navigation, features, shared parts, then constants and utils.
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'src', from: ['dev', 'src/testing'] },
            { target: 'src/!(navigation)/**/*', from: 'src/navigation' },
            { target: 'src/!(navigation|features)/**/*', from: 'src/features' },
            { target: ['src/constants', 'src/utils'], from: ['src/components', 'src/hooks', 'src/stores'] },
          ],
        },
      ],
    },
  },
]);
