const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/__tests__/**', '**/__fixtures__/**'];
const UI_PACKAGES = ['react', 'react-native', 'react-native-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'];
const FIREBASE_PACKAGES = ['firebase', 'firebase/*', 'firebase-*'];
const HERMES_INTL_MEMBERS = ['Collator', 'NumberFormat', 'DateTimeFormat'];

const restrictImports = (files, { layers = [], packages = [] }) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [
              '**/dev/**',
              '**/tools/**',
              '**/tests/**',
              '**/__fixtures__/**',
              ...layers.flatMap((layer) => [`@${layer}/*`, `**/${layer}/**`]),
              ...packages,
            ],
            message: 'This import breaks the layer rules in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', 'dev/.data', 'screenshots']),
  expoConfig,
  {
    rules: {
      // tsc and Jest already resolve every import, and these rules parse each dependency again to do so.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', afterEach: 'readonly' } },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: HERMES_INTL_MEMBERS, message: 'Hermes does not implement it.' },
        { property: 'toSorted', message: 'Hermes does not implement it. Sort a copy.' },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass an adapter from dev/index.ts.' }],
    },
  },
  restrictImports(['index.ts', 'src/bootstrap/**'], {}),
  restrictImports(['src/core/**'], {
    layers: ['domain', 'application', 'infrastructure', 'presentation', 'bootstrap'],
    packages: [...UI_PACKAGES, ...FIREBASE_PACKAGES],
  }),
  restrictImports(['src/domain/**'], {
    layers: ['application', 'infrastructure', 'presentation', 'bootstrap'],
    packages: [...UI_PACKAGES, ...FIREBASE_PACKAGES],
  }),
  restrictImports(['src/application/**'], {
    layers: ['infrastructure', 'presentation', 'bootstrap'],
    packages: [...UI_PACKAGES, ...FIREBASE_PACKAGES],
  }),
  restrictImports(['src/infrastructure/**'], { layers: ['application', 'presentation', 'bootstrap'] }),
  restrictImports(['src/presentation/**'], { layers: ['infrastructure', 'bootstrap'], packages: FIREBASE_PACKAGES }),
  restrictImports(['functions/src/**'], {
    layers: ['application', 'infrastructure', 'presentation', 'bootstrap'],
    packages: UI_PACKAGES,
  }),
]);
