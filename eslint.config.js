const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const UI_DIRECTORIES = ['./screens', './components', './context', './hooks'];
const DATA_DIRECTORIES = ['./services', './stores'];
const PRODUCT_PATHS = [
  ...UI_DIRECTORIES,
  ...DATA_DIRECTORIES,
  './adapters',
  './constants',
  './styles',
  './utils',
  './App.js',
  './index.js',
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '.cache',
    '**/dist',
    'ios',
    'android',
    '**/.expo',
    'services/api-types.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/no-unescaped-entities': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: PRODUCT_PATHS, from: ['./dev', './tests'] },
            { target: DATA_DIRECTORIES, from: UI_DIRECTORIES },
            { target: ['./components', './hooks'], from: './screens' },
            {
              target: [...UI_DIRECTORIES, ...DATA_DIRECTORIES, './App.js'],
              from: './adapters',
              except: ['./registry.js'],
              message: 'Call getAdapters(), so that the entry point chooses the implementation.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'Use components/Icon: the package index bundles every icon font.',
            },
            {
              name: 'react-native-paper',
              allowImportNames: ['ActivityIndicator', 'DefaultTheme', 'Text', 'ThemeProvider'],
              message: 'Most other Paper exports bundle a second icon font.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'dev/backend/**'],
    languageOptions: { globals: globals.node },
  },
]);
