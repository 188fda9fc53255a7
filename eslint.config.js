const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'domain', 'utils', 'constants', 'types'];
const SHIPPED_PATHS = [...LAYERS, 'adapters', 'modules', 'index.ts', 'register-app.tsx'];

const PHONE_ONLY_IMPORTS = {
  group: [
    'react-native-notify-kit',
    '@react-native-community/datetimepicker',
    '@expo/ui',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-secure-store',
    'expo-sharing',
  ],
  message: 'Only adapters/ may import a phone-only library.',
};
const UI_AND_NATIVE_IMPORTS = {
  regex: '^(@?react|expo(-|$)|@expo/|@tanstack/)',
  message: 'Services and pure layers must not import React or a native module.',
};
const LOCAL_TIME_MESSAGE =
  'Hermes keeps the previous UTC offset after a timezone change. Use utils/timezone.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'dev/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { extensions: ['.ts', '.tsx', '.d.ts', '.js'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((target, index) => ({
              target,
              from: [...LAYERS.slice(0, index), 'adapters', 'modules'],
            })),
            { target: 'register-app.tsx', from: 'adapters' },
            { target: SHIPPED_PATHS, from: ['dev', 'test', 'bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-syntax': [
        'error',
        { selector: 'CallExpression[callee.name="dayjs"]', message: LOCAL_TIME_MESSAGE },
        {
          selector:
            'CallExpression[callee.property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String)$/]',
          message: LOCAL_TIME_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['{app,components,hooks}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [PHONE_ONLY_IMPORTS] }] },
  },
  {
    files: ['{services,domain,utils}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [UI_AND_NATIVE_IMPORTS] }] },
  },
]);
