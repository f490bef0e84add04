import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { importBoundaries } from './boundaries.js';

const COLOUR = String.raw`/#[0-9a-fA-F]{6}\b|^#[0-9a-fA-F]{3}$|rgba?\(/`;
const NODE_CODE = ['apps/backend/**', 'bench/**', 'dev/**', '**/test/**', '**/*.config.js'];

export default [
  { ignores: ['**/dist/', '**/dist-native/', '**/.expo/', '**/test-results/'] },
  js.configs.recommended,
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/cache': { lifetime: 600 } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // With index files, the rule's search for connected components costs far more than it saves.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  { files: NODE_CODE, languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['apps/**', 'packages/**'],
    ignores: ['**/test/**'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', importBoundaries],
    },
  },
  {
    files: ['apps/**', 'packages/**', 'dev/**'],
    ignores: ['**/test/**', 'packages/theme/**', 'packages/eslint-config/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Colours live in @battigia/theme.',
        },
      ],
    },
  },
];
