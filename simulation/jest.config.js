const appConfig = require('../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '..',
  roots: ['<rootDir>/simulation', '<rootDir>/src'],
  globalSetup: '<rootDir>/simulation/harness/startServer.ts',
  globalTeardown: '<rootDir>/simulation/harness/stopServer.ts',
  setupFilesAfterEnv: [
    ...appConfig.setupFilesAfterEnv,
    '<rootDir>/simulation/harness/silenceWarnings.ts',
  ],
  // The restore test replaces the database that every file uses.
  maxWorkers: 1,
  testTimeout: 600_000,
};
