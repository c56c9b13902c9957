import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['mobile/**', 'dev/mobile/**', 'test/screens/**'];

function forbidWorkspaces(...names) {
  return {
    regex: `^(@inlay/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    message: 'This import crosses a workspace boundary. See docs/architecture.md.',
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const FORBIDDEN_IN_APP = forbidWorkspaces('server', 'dev', 'test', 'bench');

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test/output/']),
  {
    files: APP_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    extends: [expoConfig],
    rules: {
      // tsc checks imports, and much faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{server,bench}/**/*.ts', 'dev/**/*.ts'],
    ignores: APP_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['core/**/*.ts'], forbidWorkspaces('server', 'mobile', 'dev', 'test', 'bench'), {
    regex: '^(node:|react|expo|kysely|pg$|axios)',
    message: 'core/ holds no I/O, React or SQL.',
  }),
  restrictImports(['server/**/*.ts'], forbidWorkspaces('mobile', 'dev', 'test', 'bench')),
  restrictImports(['mobile/**/*.{ts,tsx}'], FORBIDDEN_IN_APP),
  restrictImports(['mobile/{app,components}/**/*.{ts,tsx}'], FORBIDDEN_IN_APP, {
    regex: '^(axios|@/services/|@/utils/apiClient)',
    allowTypeImports: true,
    message: 'Screens and components reach the server through hooks.',
  }),
);
