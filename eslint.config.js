const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each row may import its own directories and those of earlier rows. */
const LAYERS = [
  ['lib/theme'],
  ['lib/api'],
  ['lib/units', 'lib/dosing', 'lib/stats', 'lib/report'],
  ['lib/platform'],
  ['lib/records'],
  ['lib/sync', 'lib/account', 'lib/sharing'],
  ['lib/alarms'],
  ['lib/patch', 'lib/meter'],
  ['lib/services'],
  ['components'],
  ['app'],
  ['dev', 'e2e', 'bench'],
];
const PORTAL_LAYER_COUNT = 3;
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];

const layerZones = [
  ...LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1).flat() })),
  { target: 'portal', from: LAYERS.slice(PORTAL_LAYER_COUNT).flat() },
  { target: 'index.ts', from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.gen.ts', 'server', 'screenshots', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.strict] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: LAYERS[2].map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    // TypeScript and the bundlers resolve imports; these rules would repeat that slowly.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
]);
