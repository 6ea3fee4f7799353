const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// An inline require is repeated at each use, which for these modules costs size and time.
const EAGER_MODULES = [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-css-interop/jsx-runtime',
  '@/components/diagrams/kit',
  '@/domain/units/variable',
];

/** Builds the Metro configuration that the production and development projects share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module on first use, which keeps the catalog, MathJax and Skia out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: true,
      nonInlinedRequires: EAGER_MODULES,
    },
  });
  return withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
}

module.exports = { createMetroConfig };
