import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/rendering/renderApp';

const DEFERRED_MODULE_PATTERN =
  /node_modules.(jsep|mathjax-full|minisearch|@shopify.react-native-skia.lib)|topics.+(formulas|lesson|questions)\.ts$|equation-sets|drawings/;

// This test has a file of its own, because any other test would load modules into the registry.
it('shows the atlas without loading the parser, MathJax, search, Skia or any content but topics', async () => {
  await renderApp();
  const modulePaths = Object.keys(require.cache);

  expect(screen.getByText('Projectile motion')).toBeOnTheScreen();
  expect(modulePaths).toContain(require.resolve('@/content/topicCatalog'));
  expect(modulePaths.filter((modulePath) => DEFERRED_MODULE_PATTERN.test(modulePath))).toEqual([]);
});
