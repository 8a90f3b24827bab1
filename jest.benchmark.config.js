const { testTimeout, ...emulatorProject } = require('./jest.emulator.config');
const { createPhoneProject } = require('./jest.phone');

module.exports = {
  maxWorkers: 1,
  testTimeout: 15 * testTimeout,
  projects: [
    {
      ...emulatorProject,
      displayName: 'node',
      // Jest's sandbox makes each lookup of a global slow, which dominates the distance loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/benchmarks/*.benchmark.ts'],
    },
    { ...createPhoneProject('android'), testMatch: ['<rootDir>/benchmarks/*.benchmark.tsx'] },
  ],
};
