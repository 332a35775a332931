const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const FEATURES = ['reports', 'importing', 'backup', 'lock', 'licence'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  ports: ['domain'],
  text: ['domain', 'ports', 'books', ...FEATURES],
  books: ['domain', 'ports'],
  ...Object.fromEntries(FEATURES.map((feature) => [feature, ['domain', 'ports', 'books', 'text']])),
  ui: ['domain', 'text'],
  screens: ['domain', 'ports', 'books', 'text', 'ui', ...FEATURES],
  shell: ['domain', 'ports', 'books', 'text', 'ui', 'screens', ...FEATURES],
  phone: ['domain', 'ports', 'text'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((directory) => `./${directory}`),
}));

const RESTRICTED_PACKAGES = [
  { name: 'kysely', allowTypeImports: true, message: 'Import values from src/books/kysely.ts.' },
  { name: 'date-fns', message: 'Import by path, such as date-fns/format: Metro does not tree-shake.' },
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
];
const DEVICE_MODULES = {
  group: ['expo-*', '!expo-status-bar', '@op-engineering/*', 'react-native-quick-*', 'react-native-nitro-*'],
  message: 'Only src/phone imports device modules. Use a port.',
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
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './bench', './scripts'] }] },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES, patterns: [DEVICE_MODULES] }],
      'react/jsx-no-literals': 'error',
      // Hermes has none of these.
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'WebAssembly', 'document', 'window', 'localStorage'],
      'no-restricted-properties': ['error', { property: 'toSorted' }],
    },
  },
  {
    files: ['src/phone/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES }] },
  },
]);
