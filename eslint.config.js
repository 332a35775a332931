const path = require('node:path');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');
const { createNoImportCycleRule } = require('./scripts/lint/no-import-cycle');

const FEATURES = ['reports', 'importing', 'backup', 'lock', 'licence'];

/** For each directory of src/, the directories that it may import besides lib. */
const ALLOWED_IMPORTS = {
  lib: [],
  domain: [],
  ports: ['domain'],
  text: ['domain'],
  books: ['domain', 'ports'],
  ...Object.fromEntries(FEATURES.map((feature) => [feature, ['domain', 'ports', 'books', 'text']])),
  ui: ['domain', 'ports', 'text'],
  screens: ['domain', 'ports', 'books', 'text', 'ui', ...FEATURES],
  shell: ['domain', 'ports', 'books', 'text', 'ui', 'screens', ...FEATURES],
  phone: ['domain', 'ports'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, 'lib', ...allowed])].map((directory) => `./${directory}`),
}));

const RESTRICTED_PACKAGES = [
  { name: 'kysely', allowTypeImports: true, message: 'Import values from src/books/sql/kysely.ts.' },
  { name: 'react-native', importNames: ['Modal'], message: 'Use Sheet: nested modals can freeze iOS.' },
  { name: 'date-fns', message: 'Import by path, such as date-fns/format: Metro does not tree-shake.' },
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
];
const DEVICE_MODULES = {
  group: ['expo-*', '!expo-status-bar', '@op-engineering/*', 'react-native-quick-*', 'react-native-nitro-*'],
  message: 'Only src/phone imports device modules. Use a port.',
};

const DATABASE_ACCESS = [
  'MemberExpression[property.name=/^(db|driver|query)$/]',
  'ObjectPattern > Property[key.name=/^(db|driver)$/]',
].map((selector) => ({ selector, message: 'Only src/books runs SQL. Add a query or a command there.' }));

const COMPILER_OPT_OUT = {
  selector: 'ExpressionStatement[directive=/^use no /]',
  message: 'The React Compiler must compile every component and hook.',
};

/** These stay mounted from one customer to the next: see src/shell/reusing-stack-view.tsx. */
const REUSED_SCREENS = ['src/screens/{sale,payment,ledger}/**', 'src/screens/customers/*picker*.tsx'];
const MOUNT_SCOPED_STATE = {
  selector: 'CallExpression[callee.name=/^use(State|Reducer|Form)$/]',
  message: 'Use useRouteState: a reused screen would keep this state for the next customer.',
};

/** The parts of src/books that write rows without checking the rules. */
const BOOKS_INTERNALS = ['sql', 'record-audit.ts', 'entries/entry-writes.ts', 'entries/allocations.ts'];
const booksInternalsZone = {
  target: Object.keys(ALLOWED_IMPORTS).flatMap((layer) => (layer === 'books' ? [] : `./src/${layer}`)),
  from: BOOKS_INTERNALS.map((name) => `./src/books/${name}`),
  message: 'Only src/books writes rows. Add a command there.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    // The type checker covers these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // `text && <View />` renders '' or 0 outside <Text>, which crashes a phone but not a browser.
      '@typescript-eslint/strict-boolean-expressions': [
        'error',
        { allowString: false, allowNumber: false, allowNullableBoolean: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { local: { rules: { 'no-import-cycle': createNoImportCycleRule(path.join(__dirname, 'src')) } } },
    rules: {
      'local/no-import-cycle': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            booksInternalsZone,
            { target: './src', from: ['./dev', './test', './bench', './scripts'] },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES, patterns: [DEVICE_MODULES] }],
      'react/jsx-no-literals': 'error',
      // Hermes has none of these.
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'WebAssembly', 'document', 'window', 'localStorage'],
      'no-restricted-properties': ['error', { property: 'toSorted' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/books/**'],
    rules: { 'no-restricted-syntax': ['error', ...DATABASE_ACCESS, COMPILER_OPT_OUT] },
  },
  {
    files: REUSED_SCREENS,
    rules: { 'no-restricted-syntax': ['error', ...DATABASE_ACCESS, COMPILER_OPT_OUT, MOUNT_SCOPED_STATE] },
  },
  {
    files: ['src/phone/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES }] },
  },
]);
