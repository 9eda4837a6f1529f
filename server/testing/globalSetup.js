const { execFileSync } = require('node:child_process');
const { mkdirSync, mkdtempSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Builds the production bundle outside the checkout, where it cannot reach node_modules. */
module.exports = () => {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'chalkbeam-server-'));
  const configFile = require.resolve('../vite.config.mts');
  const outputDirectory = path.join(buildDirectory, 'server');
  execFileSync('npx', ['vite', 'build', '--config', configFile, '--outDir', outputDirectory]);

  mkdirSync(path.join(buildDirectory, 'receiver'));
  for (const page of ['index', 'join']) {
    writeFileSync(path.join(buildDirectory, 'receiver', `${page}.html`), `${page} page`);
  }
  process.env.SERVER_BUILD_DIRECTORY = buildDirectory;
};
