const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.{test,spec,benchmark}.{ts,tsx}', 'tests/**/*.{ts,tsx}'];

/** A layer imports only the layers after it. */
const APP_LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['store'],
  ['services', 'adapters'],
  ['types', 'constants', 'i18n'],
].map((names) => names.map((name) => `./app/src/${name}`));

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'A layer imports only the layers below it.',
  })),
  {
    target: APP_LAYERS.flat().filter((path) => !path.endsWith('/adapters')),
    from: './app/src/adapters',
    message: 'Only an entry point imports an adapter.',
  },
  {
    target: ['./app', './domain', './functions'],
    from: ['./benchmarks', './dev', './scripts', './tests'],
    message: 'Production code imports no development code.',
  },
  { target: ['./domain', './functions'], from: './app' },
  { target: ['./app', './domain'], from: './functions' },
];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<code>.' },
  { name: '@expo-google-fonts/dm-sans', message: 'Import one weight.' },
  { name: 'zod', message: 'Import zod/v3, which is a fifth of the size.' },
].map((path) => ({ ...path, allowTypeImports: true }));

const FIREBASE_IMPORTS = {
  group: ['firebase/*'],
  allowTypeImports: true,
  message: 'Only services and adapters import Firebase.',
};

const RAW_CONTROL_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Pressable', 'Switch', 'Text', 'TextInput', 'TouchableOpacity'],
  allowTypeImports: true,
  message: 'Use the component in components/ui.',
};

function restrictImports(paths, patterns) {
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = defineConfig(
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // The compiler makes these checks, and the rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.eslint.json' } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // A synchronous implementation of an asynchronous interface must still reject, not throw.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{app,domain,functions}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Inject the difference.' }],
      'no-restricted-properties': [
        'error',
        ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      ...restrictImports(BARREL_IMPORTS, []),
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'app/src/{adapters,services}/**'],
    rules: restrictImports([...BARREL_IMPORTS, RAW_CONTROL_IMPORTS], [FIREBASE_IMPORTS]),
  },
  {
    files: ['app/src/components/ui/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(BARREL_IMPORTS, [FIREBASE_IMPORTS]),
  },
);
