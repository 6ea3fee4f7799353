const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

// Babel is far slower than SWC, so it gets only the files that need one of its plugins:
// Flow, JSX in .js files, worklets and Expo's inlined environment.
const BABEL_PATH_PATTERN = /node_modules[\\/](@?react-native|@expo|react-native-css-interop)[\\/]/;
const BABEL_SOURCE_PATTERN =
  /@flow|['"]worklet['"]|from 'react-native-(reanimated|gesture-handler)'|process\.env\.EXPO_/;
// No test serializes the worklets of these files.
const SWC_PATH_PATTERN = /node_modules[\\/](@shopify|react-native-reanimated)[\\/]/;

const swcTransformer = swcJest.createTransformer({
  jsc: {
    target: 'es2022',
    transform: { react: { runtime: 'automatic', importSource: 'react-native-css-interop' } },
  },
  // Lazy imports stand in for Metro's inline requires.
  module: { type: 'commonjs', lazy: { patterns: ['.*'] } },
});

const needsBabel = (source, filePath) =>
  !SWC_PATH_PATTERN.test(filePath) &&
  (BABEL_PATH_PATTERN.test(filePath) || BABEL_SOURCE_PATTERN.test(source));

function createTransformer({ platform }) {
  const babelTransformer = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const selectTransformer = (source, filePath) =>
    needsBabel(source, filePath) ? babelTransformer : swcTransformer;
  return {
    getCacheKey: (...parameters) => selectTransformer(...parameters).getCacheKey(...parameters),
    process: (...parameters) => selectTransformer(...parameters).process(...parameters),
  };
}

module.exports = { createTransformer };
