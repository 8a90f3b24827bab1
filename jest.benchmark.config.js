const { setupFiles, testEnvironment, testTimeout, transform } = require('./jest.emulator.config');
const { createPhoneProject } = require('./jest.phone');

module.exports = {
  maxWorkers: 1,
  testTimeout: 15 * testTimeout,
  projects: [
    {
      testEnvironment,
      transform,
      setupFiles,
      displayName: 'node',
      // Jest's sandbox makes each lookup of a global slow, which dominates the distance loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/benchmarks/*.benchmark.ts'],
    },
    { ...createPhoneProject('android'), testMatch: ['<rootDir>/benchmarks/*.benchmark.tsx'] },
  ],
};
