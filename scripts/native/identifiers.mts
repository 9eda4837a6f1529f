import { assertValue, findMatches, KOTLIN_DIRECTORY, readPlist } from './projectFiles.mts';
import { getBuildSetting, TARGET_NAMES } from './xcodeProject.mts';

type Declaration = [filePath: string, pattern: RegExp];

const GRADLE_FILE = 'android/app/build.gradle';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const APP_PLIST = 'ios/Chalkbeam/Info.plist';
const EXTENSION_GROUP = 'ios/BroadcastExtension/AppGroup.swift';
const PAIRING_URL = 'common/protocol/pairingUrl.ts';
const SERVICES = 'src/services/native';
const WEBRTC_IOS = 'node_modules/react-native-webrtc/ios/RCTWebRTC';

function listModuleDeclarations(name: string): [Declaration, Declaration] {
  return [
    [`${SERVICES}/specs/Native${name}.ts`, /getEnforcing<Spec>\('(\w+)'/g],
    [`ios/Chalkbeam/${name}Module.mm`, /moduleName \{\s+return @"(\w+)"/g],
  ];
}

/** Every declaration of an identifier must have the value of the first one. */
const SHARED_IDENTIFIERS: Record<string, [Declaration, ...Declaration[]]> = {
  'root component name': [
    ['app.json', /"name": "(\w+)"/g],
    [`${KOTLIN_DIRECTORY}/MainActivity.kt`, /getMainComponentName.* = "(\w+)"/g],
    ['ios/Chalkbeam/AppDelegate.swift', /withModuleName: "(\w+)"/g],
  ],
  'Android namespace': [
    [GRADLE_FILE, /namespace "(.+)"/g],
    [`${KOTLIN_DIRECTORY}/MainActivity.kt`, /^package (\S+)/gm],
    [`${KOTLIN_DIRECTORY}/MainApplication.kt`, /^package (\S+)/gm],
  ],
  'link scheme': [
    [PAIRING_URL, /APP_LINK_BASE = '(\w+):/g],
    [MANIFEST, /android:scheme="(\w+)"/g],
    [APP_PLIST, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(\w+)</g],
  ],
  'link host': [
    [PAIRING_URL, /APP_LINK_BASE = '\w+:\/\/(\w+)'/g],
    [MANIFEST, /android:host="(\w+)"/g],
  ],
  'headless task key': [
    [`${SERVICES}/backgroundTask.ts`, /HEADLESS_TASK_KEY = '(\w+)'/g],
    [`${KOTLIN_DIRECTORY}/ChalkbeamDeviceModule.kt`, /HEADLESS_TASK_KEY = "(\w+)"/g],
  ],
  'device module name': listModuleDeclarations('ChalkbeamDevice'),
  'extension module name': listModuleDeclarations('ChalkbeamBroadcastExtension'),
  'socket file name': [
    [`${WEBRTC_IOS}/ScreenCaptureController.m`, /kRTCScreensharingSocketFD = @"(\w+)"/g],
    [EXTENSION_GROUP, /getFileURL\("(\w+)"\)\.path/g],
  ],
  'list of App Group files': [
    ['ios/Chalkbeam/AppGroup.m', /"(\w+\.plist)"/g],
    [EXTENSION_GROUP, /"(\w+\.plist)"/g],
  ],
  'list of capture limit keys': [
    ['ios/Chalkbeam/AppGroup.m', /@"(\w+)" : /g],
    [EXTENSION_GROUP, /let (\w+): Double/g],
  ],
  'list of Darwin notifications': [
    ['ios/Chalkbeam/AppGroup.m', /stringByAppendingString:@"(.+)"/g],
    [EXTENSION_GROUP, /suffix: "(.+)"/g],
  ],
};

/** The iOS bundle identifiers and the App Group all derive from Android's application ID. */
function checkBundleIdentifiers(): void {
  const [applicationId] = findMatches(GRADLE_FILE, /applicationId "(.+)"/g);
  const appGroup = `group.${applicationId}`;
  const bundleIds = {
    Chalkbeam: applicationId,
    BroadcastExtension: `${applicationId}.BroadcastExtension`,
  };

  for (const name of TARGET_NAMES) {
    const bundleId = getBuildSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER');
    assertValue(`the bundle identifier of ${name}`, bundleId, bundleIds[name]);

    const { RTCAppGroupIdentifier } = readPlist(`ios/${name}/Info.plist`);
    assertValue(`RTCAppGroupIdentifier of ${name}`, RTCAppGroupIdentifier, appGroup);

    const entitlements = readPlist(`ios/${name}/${name}.entitlements`);
    const groups = entitlements['com.apple.security.application-groups'];
    assertValue(`the App Group entitlement of ${name}`, groups, [appGroup]);
  }

  const { RTCScreenSharingExtension } = readPlist(APP_PLIST);
  assertValue('RTCScreenSharingExtension', RTCScreenSharingExtension, bundleIds.BroadcastExtension);
}

export function checkIdentifiers(): void {
  checkBundleIdentifiers();
  for (const [name, [reference, ...copies]] of Object.entries(SHARED_IDENTIFIERS)) {
    const expected = findMatches(...reference);
    for (const [filePath, pattern] of copies) {
      assertValue(`the ${name} in ${filePath}`, findMatches(filePath, pattern), expected);
    }
  }
}
