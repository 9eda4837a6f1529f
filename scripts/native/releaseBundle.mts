import { statSync } from 'node:fs';
import path from 'node:path';

import { assertValue, readText, resolvePath, runCommand, runReactNative } from './projectFiles.mts';

export type PhonePlatform = 'android' | 'ios';

export interface ReleaseBundle {
  /** The size of the Hermes bytecode that the app ships. */
  sizeBytes: number;
  /** Every bundled module, relative to the project root and with forward slashes. */
  sourcePaths: string[];
}

const HERMES_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_SOURCE = /^(dev|server)\/|node_modules\/react-native-web\//;

/** Bundles the app with Metro and compiles it with hermesc, in the existing `outputDirectory`. */
export function buildReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.resolve(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // As in the Gradle and Xcode builds, hermesc gets unminified input.
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const hermesPath = `node_modules/hermes-compiler/hermesc/${HERMES_EXECUTABLES[process.platform]}`;
  const hermesFlags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(resolvePath(hermesPath), [...hermesFlags, '-out', bytecodePath, bundlePath]);

  const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  return {
    sizeBytes: statSync(bytecodePath).size,
    sourcePaths: sources.map(source =>
      path.relative(resolvePath('.'), source).replaceAll(path.sep, '/'),
    ),
  };
}

export function checkReleaseBundle(platform: PhonePlatform, outputDirectory: string): void {
  const { sizeBytes, sourcePaths } = buildReleaseBundle(platform, outputDirectory);
  console.log(`     ${platform}: ${sizeBytes} bytes of Hermes bytecode`);

  // FORBIDDEN_SOURCE would match nothing if the paths were not relative to the project root.
  assertValue('index.js in the source map', sourcePaths.includes('index.js'), true);
  const forbiddenPaths = sourcePaths.filter(sourcePath => FORBIDDEN_SOURCE.test(sourcePath));
  assertValue('the list of bundled development and server modules', forbiddenPaths, []);
}
