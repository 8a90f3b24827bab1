const { createPhoneProject } = require('./jest.phone');

/** Services, domain rules and fakes need no React Native runtime, so they run under plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '@swc/jest' },
  testMatch: ['<rootDir>/{app,dev,domain,functions,scripts,tests}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$', '/app/src/adapters/'],
  setupFiles: ['<rootDir>/tests/support/phone/interceptFetch.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phone/failOnConsoleOutput.ts'],
};

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // A worker otherwise grows until freeing its memory exceeds Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '500MB',
};
