module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/relay'],
  testEnvironment: 'node',
  testMatch: ['**/*.integration.test.ts'],
  testTimeout: 60_000,
  globalSetup: '<rootDir>/dev/relay/testing/checkDatabase.ts',
};
