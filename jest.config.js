/** Services, domain rules and fakes need no React Native runtime, so they run under plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '@swc/jest' },
  testMatch: ['<rootDir>/{app,dev,domain,functions,scripts,tests}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$', '/app/src/adapters/'],
};

module.exports = { projects: [nodeProject] };
