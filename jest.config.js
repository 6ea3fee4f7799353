const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/react-native-skia/(?!lib/commonjs)',
  'expo',
  'react-native/(?!Libraries/Renderer/implementations)',
  'react-native-(reanimated|worklets|gesture-handler|keyboard-controller|screens|safe-area-context)/(?!lib/commonjs)',
  'react-native-css-interop/dist/(doctor|runtime/(components|third-party-libs))',
  'standard-navigation',
];

const baseProject = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/limitStackTraces.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/jest/injectStyles.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

// *.test.ts files need no React Native and run once, in plain Node.
const nodeProject = {
  ...baseProject,
  displayName: 'node',
  testEnvironment: '<rootDir>/test/jest/nodeEnvironment.js',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.tsx?$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
};

// *.test.tsx files run under both phone presets.
const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...baseProject,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/jest/phoneEnvironment.js',
  resolver: '<rootDir>/test/jest/resolver.js',
  globalSetup: '<rootDir>/test/jest/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: [...baseProject.setupFilesAfterEnv, '<rootDir>/test/jest/setup.js'],
  fakeTimers: { enableGlobally: true },
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/jest/transformer.js', { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}));

module.exports = {
  projects: [nodeProject, ...phoneProjects],
  // Jest's default leaves one core idle, which on two cores doubles the time.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 8),
  // A file's first test also compiles the modules that it loads.
  testTimeout: 180_000,
};
