const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const productionFiles = ['index.ts', 'App.tsx', 'app.config.ts', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.{test,spec}.{ts,tsx}'];

/** For each directory in src/, the directories that it must not import. */
const forbiddenImports = {
  navigation: ['adapters', 'services'],
  screens: ['adapters', 'navigation', 'services'],
  components: ['adapters', 'navigation', 'screens', 'services'],
  hooks: ['adapters', 'navigation', 'screens'],
  context: ['adapters', 'navigation', 'screens', 'components'],
  services: ['adapters', 'navigation', 'screens', 'components', 'hooks', 'context'],
  adapters: ['navigation', 'screens', 'hooks', 'context', 'services'],
  utils: ['adapters', 'navigation', 'screens', 'components', 'hooks', 'context', 'services'],
};

const layerZones = Object.entries(forbiddenImports).map(([layer, directories]) => ({
  target: `./src/${layer}`,
  from: directories.map((directory) => `./src/${directory}`),
  message: 'Imports run one way: screens → hooks → services. Adapters are injected.',
}));

const developmentZone = {
  target: ['./index.ts', './App.tsx', './app.config.ts', './src'],
  from: ['./dev', './e2e', './server'],
  message: 'Production code must build without dev/, e2e/ and server/.',
};

module.exports = defineConfig([
  globalIgnores(['server', 'src/types/api', '**/dist', '**/.expo', 'playwright-report']),
  expoConfig,
  {
    rules: {
      // tsc performs these checks, and they are slow: they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: productionFiles,
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, developmentZone] },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
