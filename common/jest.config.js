module.exports = {
  displayName: 'common',
  rootDir: '..',
  roots: ['<rootDir>/common'],
};
