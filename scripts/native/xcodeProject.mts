import {
  type PBXBuildFile,
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { assertValue, listSourceFiles, readPlist, resolvePath } from './projectFiles.mts';

/** Each target has its files in the directory of the same name. */
export const TARGET_NAMES = ['Chalkbeam', 'BroadcastExtension'] as const;
type TargetName = (typeof TARGET_NAMES)[number];

const PLUGINS_SUBFOLDER_SPEC = 13;

function getTarget(name: TargetName): PBXNativeTarget {
  const project = XcodeProject.open(resolvePath('ios/Chalkbeam.xcodeproj/project.pbxproj'));
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert(PBXNativeTarget.is(target), `the Xcode project has no target named ${name}`);
  return target;
}

/** Returns paths relative to the project root. */
function listPhaseFiles(phase: { props: { files: PBXBuildFile[] } }): string[] {
  return phase.props.files
    .map(file => path.posix.join('ios', String(file.props.fileRef?.props.path)))
    .sort();
}

export function listAppResources(): string[] {
  return listPhaseFiles(getTarget('Chalkbeam').getResourcesBuildPhase());
}

/** Returns a target's own build setting. Throws if Debug and Release differ in it. */
export function getBuildSetting(targetName: TargetName, key: string): unknown {
  const { buildConfigurations } = getTarget(targetName).props.buildConfigurationList.props;
  const [debugValue, releaseValue] = buildConfigurations.map(({ props }): unknown =>
    Reflect.get(props.buildSettings, key),
  );
  assertValue(`${key} of ${targetName} in Release`, releaseValue, debugValue);
  return debugValue;
}

function checkTargetFiles(name: TargetName): void {
  const sourcePaths = listSourceFiles(`ios/${name}`).filter(file => /\.(swift|mm?)$/.test(file));
  const compiledPaths = listPhaseFiles(getTarget(name).getSourcesBuildPhase());
  assertValue(`the source list of ${name}`, compiledPaths, sourcePaths.sort());

  const expectedSettings = {
    INFOPLIST_FILE: `${name}/Info.plist`,
    CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
  };
  for (const [key, expected] of Object.entries(expectedSettings)) {
    assertValue(`${key} of ${name}`, getBuildSetting(name, key), expected);
  }
}

function checkExtension(): void {
  const { buildPhases, dependencies } = getTarget('Chalkbeam').props;
  const embeddedPaths = buildPhases
    .filter(phase => PBXCopyFilesBuildPhase.is(phase))
    .filter(phase => phase.props.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC)
    .flatMap(listPhaseFiles);
  assertValue('the list of embedded extensions', embeddedPaths, ['ios/BroadcastExtension.appex']);

  const dependencyNames = dependencies.map(({ props }) => props.target?.props.name);
  assertValue('the dependency list of Chalkbeam', dependencyNames, ['BroadcastExtension']);

  for (const key of [
    'IPHONEOS_DEPLOYMENT_TARGET',
    'MARKETING_VERSION',
    'CURRENT_PROJECT_VERSION',
  ]) {
    const expected = getBuildSetting('Chalkbeam', key);
    assertValue(`${key} of the extension`, getBuildSetting('BroadcastExtension', key), expected);
  }

  assertValue('NSExtension', readPlist('ios/BroadcastExtension/Info.plist').NSExtension, {
    NSExtensionPointIdentifier: 'com.apple.broadcast-services-upload',
    NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).SampleHandler',
    RPBroadcastProcessMode: 'RPBroadcastProcessModeSampleBuffer',
  });
}

export function checkXcodeProject(): void {
  TARGET_NAMES.forEach(checkTargetFiles);
  checkExtension();
  for (const resourcePath of listAppResources()) {
    assert(existsSync(resolvePath(resourcePath)), `the resource ${resourcePath} does not exist`);
  }
}
