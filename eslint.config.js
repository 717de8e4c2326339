const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores([
    '**/.cache/',
    '**/.expo/',
    '**/dist/',
    'android/',
    'assets/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/shared/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    // Otherwise `import/no-cycle` parses every imported package.
    settings: { 'import/ignore': ['node_modules'] },
    linterOptions: { noInlineConfig: true },
    rules: { 'max-lines': ['error', 300], eqeqeq: ['error', 'smart'] },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // TypeScript checks the same, and these rules parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // `build:map` writes these files, so a fresh clone does not have them.
      'import/no-unresolved': ['error', { ignore: ['/assets/map/'] }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './e2e', './server', './test'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Use getNow() or useNow(), which apply the server clock offset.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Inject a device service from dev/ instead of branching on the web platform.',
        },
        {
          selector: "CallExpression[callee.property.name='toSorted']",
          message: 'Hermes has no Array.prototype.toSorted; sort a copy.',
        },
      ],
    },
  },
]);
