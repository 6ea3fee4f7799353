const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'nativewind',
  'd3-',
  'internmap',
  'standard-navigation',
];

const pathAliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const roots = ['<rootDir>/src', '<rootDir>/test'];

// *.test.ts files need no React Native and run once, in plain Node.
const nodeProject = {
  displayName: 'node',
  roots,
  testEnvironment: 'node',
  // A global lookup in Jest's sandbox is slow, and the numeric tests call Math millions of times.
  sandboxInjectedGlobals: ['Math'],
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[jt]sx?$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!d3-|internmap)'],
  moduleNameMapper: pathAliases,
};

// *.test.tsx files run under both phone presets.
const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  roots,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
  resolver: '<rootDir>/test/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  fakeTimers: { enableGlobally: true },
  moduleNameMapper: { '\\.css$': '<rootDir>/test/jest/injectStyles.js', ...pathAliases },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  globalSetup: '<rootDir>/test/jest/compileStyles.js',
}));

module.exports = { projects: [nodeProject, ...phoneProjects], testTimeout: 60_000 };
