const swcTransformer = [
  '@swc/jest',
  { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
];

// Babel is far slower than SWC, so it gets only Flow, worklets and NativeWind's JSX.
const BABEL_PACKAGES = [
  'react-native/',
  '@react-native',
  '@expo',
  'expo',
  'react-native-(reanimated|worklets|gesture-handler|keyboard-controller|screens|safe-area-context)/',
  'react-native-css-interop/dist/(doctor|runtime/(components|third-party-libs))',
];
const SWC_PACKAGES = [
  '@react-navigation',
  '@shopify/react-native-skia/(?!lib/commonjs)',
  'standard-navigation',
];
const SWC_SOURCE_DIRECTORIES = [
  'content/(topics|equation-sets)/',
  'store/',
  'domain/(?!labs|geometry)',
];

const baseProject = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/jest/injectStyles.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  // A global lookup in Jest's sandbox is slow; these are passed to each module as parameters.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
  transformIgnorePatterns: [
    `/node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

// *.test.ts files need no React Native and run once, in plain Node.
const nodeProject = {
  ...baseProject,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]sx?$': swcTransformer },
};

// *.test.tsx files run under both phone presets.
const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...baseProject,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
  resolver: '<rootDir>/test/jest/resolver.js',
  globalSetup: '<rootDir>/test/jest/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  fakeTimers: { enableGlobally: true },
  transform: {
    [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.m?js$`]: swcTransformer,
    [`^(?!.*/node_modules/).*/src/(${SWC_SOURCE_DIRECTORIES.join('|')}).*\\.ts$`]: swcTransformer,
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
    ],
  },
}));

module.exports = {
  projects: [nodeProject, ...phoneProjects],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
