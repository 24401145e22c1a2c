import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** A folder may import those before it, and any folder's tables and types. So no circle can form. */
const SERVER_LAYERS = [
  'platform',
  'pades',
  'providers',
  'alerts',
  'accounts',
  'offices',
  'search',
  'uploads',
  'identity',
  'cases',
  'recognition',
  'drafting',
  'risk',
  'signing',
  'integrity',
  'sync',
  'statistics',
  'privacy',
  'workflows',
  'operations',
  'demo',
  'cli',
];

const forbidImports = (regex, message) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [{ regex, message, allowTypeImports: true }] },
  ],
});

const layerRules = SERVER_LAYERS.slice(0, -1).map((layer, index) => ({
  files: [`server/${layer}/**/*.ts`],
  ignores: TESTS,
  rules: forbidImports(
    `^(\\.\\./)+(${SERVER_LAYERS.slice(index + 1).join('|')})/(?!tables$)`,
    'This folder comes later in SERVER_LAYERS. Read its tables, or join the two in a workflow.',
  ),
}));

export default defineConfig(
  globalIgnores([
    'dist',
    '.cache',
    '.demo',
    'test-results',
    'mobile/{android,ios,.expo,src/generated}',
    'mobile/expo-env.d.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['{core,server}/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: forbidImports('^node:|/(server|mobile)/', 'Core is pure and runs on both sides.'),
  },
  layerRules,
  {
    files: ['mobile/**/*.{ts,tsx}'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended,
    ],
    settings: { react: { version: 'detect' } },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A phone crashes on text outside Text, though a browser does not.',
        },
      ],
    },
  },
  prettier,
);
