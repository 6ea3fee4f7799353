const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer may import only the layers after it, the leaves, and types from anywhere.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'store',
  'content',
  'domain',
];
const LEAF_LAYERS = ['services', 'theme'];
const PURE_LAYERS = ['content', 'domain'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const toolingPattern = {
  regex: '^@test/|^(\\.{1,2}/)+(dev|test)/',
  message: 'Source files must not import dev/ or test/.',
};
const platformPattern = {
  regex: '^(react|expo|@expo|@react-|@shopify/|nativewind|@/services/)',
  allowTypeImports: true,
  message: 'domain and content must run in plain Node.',
};

function createLayerConfig(layer, forbiddenLayers) {
  const directionPattern = {
    regex: `^(@/|(\\.\\./)+)(${['App', ...forbiddenLayers].join('|')})(/|$)`,
    allowTypeImports: true,
    message: `Layer "${layer}" must not import ${forbiddenLayers.join(', ') || 'App'}.`,
  };
  const patterns = [directionPattern, toolingPattern];
  if (PURE_LAYERS.includes(layer)) patterns.push(platformPattern);
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['artifacts/', 'dist/', 'dev/public/', '**/.expo/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc covers these rules, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [toolingPattern] }],
    },
  },
  ...LAYERS.map((layer, index) => createLayerConfig(layer, LAYERS.slice(0, index))),
  ...LEAF_LAYERS.map((layer) =>
    createLayerConfig(layer, [...LAYERS, ...LEAF_LAYERS.filter((other) => other !== layer)]),
  ),
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
