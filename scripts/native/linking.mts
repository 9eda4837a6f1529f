import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import {
  assertValue,
  findMatches,
  KOTLIN_DIRECTORY,
  readText,
  runReactNative,
} from './projectFiles.mts';
import type { PhonePlatform } from './releaseBundle.mts';

interface AutolinkingConfig {
  dependencies: Record<string, { name: string; platforms: Record<PhonePlatform, object | null> }>;
}

const EXPECTED_UNLINKED_PACKAGES: Record<PhonePlatform, string[]> = {
  android: [],
  ios: ['@notifee/react-native', 'react-native-vision-camera-barcode-scanner'],
};

export function checkAutolinking(): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  for (const platform of ['android', 'ios'] as const) {
    const names = Object.values(dependencies)
      .filter(({ platforms }) => !platforms[platform])
      .map(({ name }) => name);
    const expected = EXPECTED_UNLINKED_PACKAGES[platform];
    assertValue(`the list of packages not linked on ${platform}`, names.sort(), expected);
  }
}

function findGeneratedFile(outputDirectory: string, fileName: string): string {
  const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const filePath = filePaths.find(candidate => path.basename(candidate) === fileName);
  assert(filePath, `codegen did not generate ${fileName}`);
  return path.join(outputDirectory, filePath);
}

function assertContains(filePath: string, fragments: string[]): void {
  const source = readText(filePath).replace(/\s+/g, ' ');
  for (const fragment of fragments) {
    assert(source.includes(fragment.replace(/\s+/g, ' ')), `${filePath} lacks "${fragment}"`);
  }
}

/** Runs codegen for the app and its libraries, and compares the app's modules with the result. */
export function checkCodegen(outputDirectory: string): void {
  runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);

  const javaSpec = findGeneratedFile(outputDirectory, 'NativeChalkbeamDeviceSpec.java');
  const overrides = findMatches(javaSpec, /abstract \w+ (\w+\()/g).map(
    name => `override fun ${name}`,
  );
  assertContains(`${KOTLIN_DIRECTORY}/ChalkbeamDeviceModule.kt`, overrides);

  // The generated base classes implement the event methods themselves.
  const header = findGeneratedFile(outputDirectory, 'ChalkbeamSpecs.h');
  const signatures = findMatches(header, /^(- \([^)]+\)(?!emit|setEventEmitter)[^;]+);/gm);
  assertContains('ios/Chalkbeam/ChalkbeamDeviceModule.mm', signatures);

  const providers = findGeneratedFile(outputDirectory, 'RCTModuleProviders.mm');
  for (const className of findMatches(providers, /: @"(Chalkbeam\w+)"/g)) {
    assertContains(`ios/Chalkbeam/${className}.mm`, [`@implementation ${className} `]);
  }
}
