import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'acceptance/**', 'faults/**'];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test|tools)(/|$)|^@fleet/drives',
  message: 'Production code never imports development or test code.',
};
const AN_APP = {
  regex: '^@fleet/(api|mobile)|(^|/)(apps|\\.\\./(api|mobile))/(src|dev|test|api|mobile)/',
  message: 'Apps import packages, never each other, and no package imports an app.',
};
const FRAMEWORK_OR_IO = {
  regex: '^(node:|react|fastify|kysely|pg$)',
  message: 'domain and analysis use no framework or I/O.',
};
const REAL_DEVICE_SERVICE = {
  group: [
    '**/device/*',
    '@fleet/recorder/native',
    '@op-engineering/op-sqlite',
    '@react-native-community/*',
    '@sentry/*',
    'react-native-app-auth',
    'react-native-device-info',
    'react-native-file-access',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-notifications',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ],
  allowTypeImports: true,
  message: 'Only an entry point imports a real device service, from src/device, and hands it in.',
};

function forbidImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['**/build/', 'fixtures/', '**/.build/', 'apps/mobile/{ios,android,vendor}/']),
  js.configs.recommended,
  tseslint.configs.strict,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert, or the test ends before the property is checked.',
        },
      ],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  { files: ['apps/**', 'packages/**'], rules: forbidImports(AN_APP) },
  {
    files: ['apps/*/src/**', 'packages/recorder/src/**', 'apps/mobile/index.js'],
    ignores: TESTS,
    rules: forbidImports(AN_APP, DEVELOPMENT_CODE),
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TESTS, 'apps/mobile/src/device/**'],
    rules: {
      ...forbidImports(AN_APP, DEVELOPMENT_CODE, REAL_DEVICE_SERVICE),
      'no-restricted-globals': ['error', 'fetch', '__DEV__', 'window', 'document'],
    },
  },
  {
    files: ['packages/{domain,analysis}/src/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(AN_APP, DEVELOPMENT_CODE, FRAMEWORK_OR_IO),
      'no-restricted-globals': ['error', 'fetch', 'process', 'performance', 'setTimeout'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Temporal', property: 'Now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time as an argument.',
        },
      ],
    },
  },
);
