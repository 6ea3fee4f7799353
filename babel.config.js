module.exports = (api) => {
  // Under Jest, lazy imports stand in for Metro's inline requires.
  const isJest = api.caller((caller) => caller?.bundler === 'jest');
  const lazyImports = isJest ? () => true : undefined;
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports }],
      'nativewind/babel',
    ],
  };
};
