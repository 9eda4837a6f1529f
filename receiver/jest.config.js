module.exports = {
  displayName: 'receiver',
  rootDir: '..',
  roots: ['<rootDir>/receiver'],
};
