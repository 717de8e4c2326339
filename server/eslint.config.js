import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importCycleRule } from './dev/import-cycle-rule.js';

const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: 'Import from date-fns/<function>. The index loads 250 modules at each start.',
  allowTypeImports: true,
};

/** Forbids imports from the named directories, so that dependencies point one way. */
function forbidImports(files, directories) {
  const regex = `^(\\.\\./)+(${directories.join('|')})/`;
  const message = `${files} must not import from: ${directories.join(', ')}.`;
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_INDEX], patterns: [{ regex, message }] },
      ],
    },
  };
}

const tooling = ['dev', 'test', 'bench'];
const application = [...tooling, 'admin', 'modules', 'http'];

export default defineConfig(
  { ignores: ['dist', '.cache', '**/node_modules'] },
  eslint.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { local: { rules: { 'no-import-cycle': importCycleRule } } },
    rules: {
      'local/no-import-cycle': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Fastify treats an async hook or handler differently from a callback one.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    // Typed arrays are indexed within their bounds by construction.
    files: ['src/{routing,region}/**', 'dev/demo-region/**', 'bench/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['**/*.test.*', 'test/**', 'bench/peers/**', '*.config.*', 'dev/*.js'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['**/assets/**/*.js'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.browser },
  },
  forbidImports('src/**', tooling),
  forbidImports('src/modules/**', [...tooling, 'admin']),
  forbidImports('src/{gateways,realtime,region,db}/**', application),
  forbidImports('src/routing/**', [...application, 'gateways', 'realtime', 'region', 'db']),
);
