// Builds the signed release APK and prints its SHA-256 checksum. Needs the Android SDK.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { resolvePath } from './native/projectFiles.mts';

const APK_PATH = 'android/app/build/outputs/apk/release/app-release.apk';
const SIGNING_VARIABLES = [
  'CHALKBEAM_KEYSTORE_FILE',
  'CHALKBEAM_KEYSTORE_PASSWORD',
  'CHALKBEAM_KEY_ALIAS',
  'CHALKBEAM_KEY_PASSWORD',
];

const missingVariables = SIGNING_VARIABLES.filter(name => !process.env[name]);
if (missingVariables.length > 0) {
  console.error(`Set ${missingVariables.join(', ')}. See docs/device-builds.md.`);
  process.exit(1);
}

const gradleWrapper = process.platform === 'win32' ? 'gradlew.bat' : './gradlew';
const { status } = spawnSync(`${gradleWrapper} app:assembleRelease`, {
  cwd: resolvePath('android'),
  shell: true,
  stdio: 'inherit',
});
if (status !== 0) {
  process.exit(1);
}

const checksum = createHash('sha256')
  .update(readFileSync(resolvePath(APK_PATH)))
  .digest('hex');
console.log(`${checksum}  ${APK_PATH}`);
