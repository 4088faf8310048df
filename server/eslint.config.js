import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

function restrictImports(...groups) {
  const patterns = ['**/dev/**', '**/test/**', '**/src/**', ...groups];
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescriptEslint.configs.strict,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['{src,dev,bench,scripts}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }], ...restrictImports() },
  },
  { files: ['src/**/*.service.ts'], rules: restrictImports('**/*.routes.js') },
  { files: ['src/**/*.policy.ts'], rules: restrictImports('**/*.routes.js', '**/*.service.js') },
  { files: ['src/{database,http}/**/*.ts'], rules: restrictImports('**/modules/**') },
);
