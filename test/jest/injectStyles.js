require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../node_modules/.cache/test-styles.json'),
);
