const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** A layer may import its own group and the groups after it. */
const LAYER_GROUPS = [
  ['screens', 'navigation'],
  ['components', 'hooks', 'stores'],
  ['services', 'database', 'theme'],
  ['domain'],
];

const layerZones = LAYER_GROUPS.slice(1).map((group, index) => ({
  target: group.map((layer) => `./src/${layer}`),
  from: LAYER_GROUPS.slice(0, index + 1).flatMap((layers) => layers.map((name) => `./src/${name}`)),
  message: 'Imports point down the layers. Move the shared code into the lower layer.',
}));

const NATIVE_LIBRARIES = {
  group: [
    '/expo-*',
    '!/expo-blur',
    '!/expo-font',
    '!/expo-image',
    '!/expo-linear-gradient',
    '!/expo-status-bar',
    '@notifee/*',
    '@kingstinct/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-health-connect',
    '/firebase/*',
  ],
  message: 'Call this library from an adapter in src/platform and reach it through Services.',
};
const DRIZZLE = {
  group: ['drizzle-orm', 'drizzle-orm/*'],
  message: 'Write the query in a repository in src/database.',
};
const REACT = {
  group: ['react', 'react-native', 'react-native-*', 'zustand'],
  message: 'Domain code is pure. Put React code in a hook or a component.',
};
const NATIVE_OVERLAYS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message: 'Use Sheet or useConfirm: a native overlay would stay above the lock screen.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [NATIVE_OVERLAYS] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    // tsc already resolves every import, and these rules parse each imported package again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './src', './functions'],
              from: ['./dev', './test'],
              message: 'Hand the stand-in to the app from an entry point in dev/.',
            },
            {
              target: ['./src/*.tsx', ...LAYER_GROUPS.flat().map((layer) => `./src/${layer}`)],
              from: './src/platform',
              message: 'Use the interface from useServices. Only entry points import adapters.',
            },
            { target: './src/components', from: './src/database', message: 'Pass data as props.' },
          ],
        },
      ],
    },
  },
  restrictImports(['src/**'], [NATIVE_LIBRARIES, DRIZZLE], ['src/platform/**']),
  restrictImports(['src/database/**'], [NATIVE_LIBRARIES]),
  restrictImports(['src/domain/**'], [NATIVE_LIBRARIES, DRIZZLE, REACT]),
  {
    files: ['src/**'],
    ignores: ['src/platform/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the time from Services.clock, or take it as a parameter.',
        },
        {
          selector: 'CallExpression[callee.property.name=/^(transaction|write)$/] > [async=true]',
          message: 'A transaction callback must be synchronous: an async one commits on error.',
        },
      ],
    },
  },
]);
