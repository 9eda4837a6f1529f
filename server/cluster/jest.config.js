// These tests start `redis-server` and wait for real heartbeat timeouts, so `npm test` omits them.
module.exports = {
  ...require('../jest.config'),
  displayName: 'server-cluster',
  rootDir: '../..',
  roots: ['<rootDir>/server/cluster'],
  testPathIgnorePatterns: [],
};
