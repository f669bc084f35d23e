const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  roots: [
    '<rootDir>/src/features',
    '<rootDir>/src/runtime',
    '<rootDir>/src/store',
  ],
  testMatch: ['**/*.test.js'],
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

module.exports = {
  globalSetup: '../dev/testing/startAppServer.cjs',
  globalTeardown: '../dev/testing/stopAppServer.cjs',
  testTimeout: 90_000,
  projects: [logic],
};
