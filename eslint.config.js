import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/__tests__/**', 'dev/testing/**'];
const REACT_NATIVE = ['app/**/*.{js,jsx}', 'dev/preview/**/*.{js,jsx}'];

const DEV = {
  group: ['@zonebook/dev/*', '@zonebook/preview/*', '**/dev/**'],
  message: 'Shipped code never imports dev/.',
};
const SERVER = {
  group: ['@zonebook/server/*', '**/server/**'],
  message: 'What both sides need belongs in domain/.',
};
const APP = { ...SERVER, group: ['@zonebook/app/*', '**/app/**'] };
const FEATURES = {
  group: ['**/features/**'],
  message: 'The kit never imports a feature.',
};
const PHONE_ONLY = {
  group: [
    '**/device/**',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-status-bar',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-modal-datetime-picker',
    'react-native-pdf',
    'react-native-signature-canvas',
    'react-native-webview',
  ],
  message: 'Phone-only code lives in device/ and is handed in by the entry.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'app/android',
    'app/ios',
  ]),
  { files: ['**/*.{js,jsx,cjs}'], extends: [js.configs.recommended] },
  { ignores: REACT_NATIVE, languageOptions: { globals: globals.node } },
  { files: REACT_NATIVE, extends: [expo] },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    languageOptions: { globals: globals.node },
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    // These are a browser's globals too, so a forgotten import would pass unnoticed.
    files: ['app/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Image',
        'Keyboard',
        'Screen',
        'StyleSheet',
        'Text',
      ],
    },
  },
  forbidImports(['domain/**'], DEV, SERVER, APP),
  forbidImports(['server/**'], DEV, APP),
  forbidImports(['app/**'], DEV, SERVER, PHONE_ONLY),
  forbidImports(['app/index.js', 'app/src/device/**'], DEV, SERVER),
  forbidImports(['app/src/components/**'], DEV, SERVER, PHONE_ONLY, FEATURES),
]);
