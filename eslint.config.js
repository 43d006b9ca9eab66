const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE = './frontend/src';

/** Forbids imports from `forbiddenLayers` in `layer`. Both are directories of frontend/src. */
function restrictLayer(layer, forbiddenLayers) {
  return { target: `${SOURCE}/${layer}`, from: forbiddenLayers.map((name) => `${SOURCE}/${name}`) };
}

const REACT_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

const IMPORT_ZONES = [
  { target: [SOURCE, './frontend/*.{ts,tsx}'], from: ['./dev', './e2e', './frontend/tests'] },
  {
    target: `${SOURCE}/!(adapters)/**`,
    from: `${SOURCE}/adapters/expo`,
    message: 'Only entry points import adapter implementations.',
  },
  restrictLayer('screens', ['services', 'store']),
  restrictLayer('components', ['screens', 'navigation', 'hooks', 'services', 'store']),
  restrictLayer('hooks', ['screens']),
  restrictLayer('services', REACT_LAYERS),
  restrictLayer('store', [...REACT_LAYERS, 'services']),
  restrictLayer('utils', [...REACT_LAYERS, 'services', 'store']),
];

module.exports = defineConfig([
  globalIgnores([
    '**/.venv',
    '**/.expo',
    '**/.cache',
    '**/.data',
    '**/dist',
    '**/generated',
    '**/vendor',
  ]),
  expoConfig,
  {
    rules: {
      // These rules parse every imported package; the TypeScript compiler reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{frontend,dev,benchmarks}/**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
