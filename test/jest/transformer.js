const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

// Babel is far slower than SWC, so it gets only the files that need one of its plugins:
// those with worklets, and those that read Expo's inlined environment.
const BABEL_SOURCE_PATTERN =
  /'worklet'|from 'react-native-(reanimated|gesture-handler)'|process\.env\.EXPO_/;
// No test serializes the worklets of these files.
const SWC_PATH_PATTERN = /node_modules[\\/](@shopify|react-native-reanimated)[\\/]/;

const needsBabel = (source, filePath) =>
  BABEL_SOURCE_PATTERN.test(source) && !SWC_PATH_PATTERN.test(filePath);

const createSwcTransformer = ({ parser, importSource }) =>
  swcJest.createTransformer({
    jsc: {
      parser,
      target: 'es2022',
      transform: { useDefineForClassFields: false, react: { runtime: 'automatic', importSource } },
    },
    // Lazy imports stand in for Metro's inline requires.
    module: { type: 'commonjs', lazy: { patterns: ['.*'] } },
  });

const flowTransformer = createSwcTransformer({
  parser: { syntax: 'flow', jsx: true, all: true, enums: true, components: true },
  importSource: 'react',
});
const defaultTransformer = createSwcTransformer({
  parser: { syntax: 'typescript', tsx: true },
  importSource: 'react-native-css-interop',
});

function createTransformer({ platform }) {
  const babelTransformer = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  function selectTransformer(source, filePath) {
    if (needsBabel(source, filePath)) return babelTransformer;
    return source.includes('@flow') ? flowTransformer : defaultTransformer;
  }
  return {
    getCacheKey: (...parameters) => selectTransformer(...parameters).getCacheKey(...parameters),
    process: (...parameters) => selectTransformer(...parameters).process(...parameters),
  };
}

module.exports = { createTransformer };
