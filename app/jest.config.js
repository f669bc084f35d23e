const logic = {
  displayName: 'logic',
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
  testEnvironment: 'node',
  roots: [
    '<rootDir>/src/features',
    '<rootDir>/src/runtime',
    '<rootDir>/src/store',
  ],
  testMatch: ['**/*.test.js'],
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

// Babel skips every package but these, which ship JSX, Flow, TypeScript or ES modules.
const RUN_AS_SHIPPED =
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@formatjs|@reduxjs|immer|react-redux))';

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: [
    '<rootDir>/__tests__/**/*.test.js',
    '<rootDir>/src/device/__tests__/*.test.js',
    '<rootDir>/**/*.test.jsx',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/nativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnWarnings.js'],
  clearMocks: true,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [RUN_AS_SHIPPED],
});

module.exports = {
  globalSetup: '../dev/testing/startAppServer.cjs',
  globalTeardown: '../dev/testing/stopAppServer.cjs',
  // By default two cores give one worker, and the platforms would compile in turn.
  maxWorkers: 2,
  testTimeout: 90_000,
  projects: [logic, phone('ios'), phone('android')],
};
