const { rmSync } = require('node:fs');

module.exports = () => rmSync(process.env.SERVER_BUILD_DIRECTORY, { recursive: true });
