module.exports = {
  // The default is one worker on two cores. Many workers would each hold a PostgreSQL pool.
  maxWorkers: 2,
  projects: ['<rootDir>/*/jest.config.js'],
};
