const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const fs = require('node:fs');
const path = require('node:path');

/** The directories of `src/`, from the top layer down. A layer imports only those after it. */
const LAYERS = [
  'features',
  'state',
  'ui',
  'theme',
  'operations',
  'indexing',
  'storage',
  'engine',
  'query',
  'services',
  'model',
  'lib',
];
const PLAIN_TYPESCRIPT_LAYERS = LAYERS.slice(LAYERS.indexOf('operations'));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function restrictSourceImports(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
    message: `src/${directory} imports only: ${allowedDirectories.join(', ')}.`,
  };
}

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  ...LAYERS.map((layer, index) => restrictSourceImports(layer, LAYERS.slice(index + 1))),
  ...featureNames.map((name) => restrictSourceImports(`features/${name}`, LAYERS.slice(1))),
  restrictSourceImports('ui', ['theme', 'lib']),
  restrictSourceImports('native', ['services', 'model', 'lib']),
  {
    target: ['./app', './src/App.tsx', './dev', './bench'],
    from: ['./src/native', './modules'],
    message: 'Only index.tsx imports src/native.',
  },
  {
    target: LAYERS.map((layer) => `./src/${layer}`),
    from: './modules',
    message: 'Only src/native imports the local module.',
  },
  {
    target: ['./index.tsx', './app', './src', './modules'],
    from: ['./dev', './test', './bench'],
    message: 'The phone bundle holds nothing from dev/, test/ or bench/.',
  },
];

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'dist/', 'coverage/', '.cache/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['index.tsx', '{app,src,modules,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // A log line could hold a file name.
    files: ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-console': 'error' },
  },
  {
    files: PLAIN_TYPESCRIPT_LAYERS.map((layer) => `src/${layer}/**/*.ts`),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|node:|zustand$)',
              allowTypeImports: true,
              message: 'This layer is plain TypeScript: it runs on Hermes and on Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'test/**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
        expect: 'readonly',
      },
    },
  },
]);
