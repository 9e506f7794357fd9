/** Returns a zone in which `target` may not import from any of `sources`. */
function forbidImports(target, sources) {
  return { target, from: sources };
}

const USER_INTERFACE = [
  './src/screens',
  './src/components',
  './src/navigation',
  './src/hooks',
];
const DOMAINS = [
  './src/otoscope',
  './src/media',
  './src/reports',
  './src/sync',
  './src/backup',
];
const FOUNDATION = ['./src/services', './src/types', './src/utils'];

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import'],
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'generated/',
    'nitrogen/',
    'playwright-report/',
  ],
  env: { es2022: true },
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: 'error',
    // Binary protocols and pixel formats need these operators.
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling', 'index', 'type'],
        'newlines-between': 'never',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          forbidImports(
            ['./src', './App.tsx', './index.js'],
            ['./dev', './test', './benchmarks', './scripts'],
          ),
          forbidImports(
            [
              './App.tsx',
              './dev',
              './src/stores',
              './src/database',
              './src/theme',
              ...USER_INTERFACE,
              ...DOMAINS,
              ...FOUNDATION,
            ],
            ['./src/platform', './modules'],
          ),
          forbidImports('./src/components', ['./src/screens']),
          forbidImports('./src/stores', USER_INTERFACE),
          forbidImports(DOMAINS, ['./src/stores', ...USER_INTERFACE]),
          forbidImports(
            ['./src/database', './src/platform'],
            ['./src/stores', ...DOMAINS, ...USER_INTERFACE],
          ),
          forbidImports(FOUNDATION, [
            './src/database',
            './src/stores',
            ...DOMAINS,
            ...USER_INTERFACE,
          ]),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['test/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        // MobX advises `const Name = observer(function Name() {})`.
        '@typescript-eslint/no-shadow': 'off',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'window',
        ],
      },
    },
  ],
};
