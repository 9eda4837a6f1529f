module.exports = {
  displayName: 'server',
  rootDir: '..',
  roots: ['<rootDir>/server'],
  testPathIgnorePatterns: ['<rootDir>/server/cluster/'],
  globalSetup: '<rootDir>/server/testing/globalSetup.js',
  globalTeardown: '<rootDir>/server/testing/globalTeardown.js',
  setupFilesAfterEnv: ['<rootDir>/server/testing/setupTests.js'],
};
