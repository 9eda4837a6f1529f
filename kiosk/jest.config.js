module.exports = {
  displayName: 'kiosk',
  rootDir: '..',
  roots: ['<rootDir>/kiosk'],
};
