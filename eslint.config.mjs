import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Top to bottom: a layer imports only the layers after it. */
const LAYERS = ['bootstrap', 'widgets', 'features', 'entities', 'engine', 'shared'];
/** Layers whose slices do not import each other. */
const ISOLATED_LAYERS = ['widgets', 'features'];
const TEST_FILES = ['**/*.{test,bench}.{ts,tsx}', '**/testing/**', 'apps/mobile/test/**', 'e2e/**'];

const PRODUCT_IMPORT_PATTERNS = [
  { regex: '^@/[^/]+/[^/]+/', message: 'Import another slice through its index.ts.' },
  {
    regex: '^(@scribloop/dev|@test/|canvaskit-wasm|react-dom|react-native-web)|/dev/',
    message: 'Product code does not depend on dev or test code.',
  },
  { regex: `^(\\.\\./)+(${LAYERS.join('|')})/`, message: 'Import another layer through "@/".' },
];

function createLayerConfig(layer, layerIndex) {
  const forbiddenLayers = LAYERS.slice(0, ISOLATED_LAYERS.includes(layer) ? layerIndex + 1 : layerIndex);
  const patterns = [
    ...PRODUCT_IMPORT_PATTERNS,
    ...forbiddenLayers.map(name => ({ regex: `^@/${name}`, message: `${layer} must not import ${name}.` })),
  ];
  const paths = layer === 'engine' ? ['react', 'react-native'] : [];
  return {
    files: [`apps/mobile/src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/server/',
    'dev/public/',
    'packages/api/schema.ts',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/exhaustive-deps': 'error', 'react-hooks/rules-of-hooks': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  LAYERS.map(createLayerConfig),
);
