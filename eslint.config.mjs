import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const featureNames = readdirSync('src/components').filter((name) => name !== 'common');
const featureDirectories = featureNames.map((name) => `src/components/${name}`);

const importZones = [
  { target: ['src', 'index.js'], from: 'dev', message: 'Shipped code imports nothing from dev/.' },
  {
    target: ['src/components/common', 'src/hooks', 'src/services', 'src/theme', 'src/utils'],
    from: featureDirectories,
    message: 'Shared code imports no feature.',
  },
  ...featureDirectories.map((directory) => ({
    target: ['src/navigation', ...featureDirectories.filter((other) => other !== directory)],
    from: directory,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', '.cache', '**/generated', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // A test loads a library only after it has installed that library's native modules.
    files: ['**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'Intl'],
    },
  }
);
