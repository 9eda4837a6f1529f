// These packages publish only untranspiled or ES module code for React Native.
const TRANSPILED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@reduxjs',
  'immer',
  'react-native',
  'uuid',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['<rootDir>/src'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
};
