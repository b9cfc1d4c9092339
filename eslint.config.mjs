import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const devImports = {
  regex: '(^|/)(dev|e2e|bench|testing)(/|$)',
  message: 'Production code must not import development or test code.',
};
const serverImports = {
  regex: '(^|/)functions(/|$)|^firebase-(admin|functions)',
  message: 'The app shares code with the server only through @paraphe/schema.',
};
const appImports = {
  regex: '^(\\.\\./)+(src/|App$)|^react',
  message: 'The server shares code with the app only through @paraphe/schema.',
};
const nativeAdapterImports = {
  regex: '^\\.(.*/)?native(/|$)',
  message: 'Only entry points import src/services/native/.',
};
const nativeLibraryImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-community/*',
    'react-native-biometrics',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-modal-datetime-picker',
    'react-native-skeleton-placeholder',
    'react-native-webview',
  ],
  message: 'Only src/services/native/ imports a native-only library.',
};
const iconBarrelImports = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.2 MB to the bundle.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  { ignores: ['android', 'ios', '.cache', 'build', '**/lib', 'test-results', 'vendor'] },
  eslint.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', '*/tsconfig.json', 'src/**/tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(
    ['App.tsx', 'src/**'],
    [devImports, serverImports, nativeAdapterImports, nativeLibraryImports, iconBarrelImports],
  ),
  restrictImports(
    ['index.js', 'src/services/native/**'],
    [devImports, serverImports, iconBarrelImports],
  ),
  restrictImports(['functions/src/**'], [devImports, appImports]),
  restrictImports(['schema/**'], [devImports, serverImports, appImports]),
);
