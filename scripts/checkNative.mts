// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkFonts } from './native/fonts.mts';
import { checkIdentifiers } from './native/identifiers.mts';
import { checkAutolinking, checkCodegen } from './native/linking.mts';
import { checkMediaTuning } from './native/mediaTuning.mts';
import { checkReleaseBundle } from './native/releaseBundle.mts';
import { checkSyntax } from './native/syntax.mts';
import { checkXcodeProject } from './native/xcodeProject.mts';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkbeam-native-'));

/** Each check throws on failure. */
const checks: Record<string, () => void | Promise<void>> = {
  syntax: checkSyntax,
  'Xcode project': checkXcodeProject,
  identifiers: checkIdentifiers,
  'media tuning': checkMediaTuning,
  fonts: checkFonts,
  autolinking: checkAutolinking,
  codegen: () => checkCodegen(outputDirectory),
  'Android bundle': () => checkReleaseBundle('android', outputDirectory),
  'iOS bundle': () => checkReleaseBundle('ios', outputDirectory),
};

for (const [name, runCheck] of Object.entries(checks)) {
  try {
    await runCheck();
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

rmSync(outputDirectory, { recursive: true });
