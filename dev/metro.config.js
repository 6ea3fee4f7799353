const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// NativeWind computes this path relative to process.cwd() but compares it with paths relative to projectRoot.
// On a mismatch, native bundles omit the injectData call and className has no effect.
config.transformer.cssInterop_outputDirectory = path.relative(
  __dirname,
  config.transformer.cssInterop_outputDirectory,
);

module.exports = config;
