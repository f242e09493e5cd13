import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { boundaries } from './eslint.boundaries.mjs';

const tests = ['**/*.test.{ts,tsx}', 'apps/server/test/**', 'apps/mobile/tests/**', 'e2e/**'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'data/',
    'test-results/',
    'playwright-report/',
    'apps/mobile/{android,ios}/',
    'apps/mobile/expo-env.d.ts',
  ]),
  {
    files: ['apps/mobile/**/*.{ts,tsx,js,mjs}'],
    extends: [expo],
    rules: {
      // These resolve and parse every import, mostly to repeat what the type checker reports.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty-pattern': 'error',
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    // Metro bundles pictures through require(), and its tools load their settings as CommonJS.
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp|ttf)$'] }],
    },
  },
  {
    files: ['apps/mobile/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  boundaries,
);
