const { workerIdleMemoryLimit } = require('./jest.config');

module.exports = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '@swc/jest' },
  testMatch: ['<rootDir>/**/*.emulator.test.ts'],
  setupFiles: ['<rootDir>/tests/support/server/setEmulatorVariables.ts'],
  // The emulator can hold a contended transaction lock for 30 s.
  testTimeout: 120_000,
  workerIdleMemoryLimit,
};
