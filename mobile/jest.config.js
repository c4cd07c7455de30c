const { availableParallelism } = require('node:os');

// Each worker runs a backend with its own PostgreSQL connections.
const MAX_WORKER_COUNT = 4;
const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@maplibre',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

function buildProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.js', `<rootDir>/test/**/*.test.${platform}.js`],
    testEnvironment: '<rootDir>/test/support/BackendEnvironment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
    resolver: 'react-native-worklets/jest/resolver',
    // The React Native build of axios needs XMLHttpRequest, which Jest's environment lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    // As in Metro, React Compiler transforms the app's source and no dependency.
    transform: {
      '/mobile/src/.+\\.js$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 120_000,
  // Without a limit, a worker's heap grows past 2 GB.
  workerIdleMemoryLimit: '1GB',
};
