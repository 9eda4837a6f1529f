module.exports = {
  projects: ['<rootDir>/*/jest.config.js'],
};
