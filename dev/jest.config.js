module.exports = {
  displayName: 'dev',
  rootDir: '..',
  roots: ['<rootDir>/dev'],
};
