const nativeModules = { testEnvironment: 'node', transform: {} };

export default {
  globalSetup: './dev/testing/checkPostgres.js',
  // Jest would use one worker on two cores, though these tests mostly wait for PostgreSQL.
  maxWorkers: 2,
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nativeModules,
      displayName: 'domain',
      roots: ['<rootDir>/domain'],
      testMatch: ['**/*.test.js'],
    },
    {
      ...nativeModules,
      displayName: 'server',
      roots: ['<rootDir>/server'],
      testMatch: ['**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/serverSetup.js'],
    },
  ],
};
