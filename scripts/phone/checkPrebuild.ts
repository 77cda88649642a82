import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { type Check, PROJECT_DIRECTORY, runChecks, runExpo } from './checkSupport';
import { collectNotificationChecks } from './notificationChecks';
import { collectPatchChecks } from './patchChecks';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
/** The lifter grants CAMERA, POST_NOTIFICATIONS and SCHEDULE_EXACT_ALARM; Android, the others. */
const EXPECTED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
/** Only the camera prompts. The App Store refuses a binary that links the others without a string. */
const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-launcher adds this key, with a build phase that strips it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const DEBUG_KEY_BUILD_PHASE = 'Strip Local Network Keys for Release';

function checkEqual(description: string, actual: string[], expected: string[]): Check {
  const actualText = [...new Set(actual)].sort().join(', ');
  return [`${description}: ${actualText}`, actualText === expected.join(', ')];
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies need a real build. */
function listLibraryManifests(): string[] {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'),
  );
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  // Autolinking also takes the native modules that those dependencies depend on.
  const packageNames = [...Object.keys(dependencies), ...readdirSync(modulesDirectory)];
  return packageNames
    .flatMap((packageName) =>
      ['android', 'native/android'].map((directory) =>
        path.join(modulesDirectory, packageName, directory, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

function readReleasePermissions(sourceDirectory: string): string[] {
  const appManifestPaths = ['main', 'release'].map((variant) =>
    path.join(sourceDirectory, variant, 'AndroidManifest.xml'),
  );
  const elements = [...appManifestPaths, ...listLibraryManifests()].flatMap(
    (manifestPath) => readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (element: string): string => /android:name="(.*?)"/.exec(element)?.[1] ?? element;
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return elements.map(getName).filter((name) => !removedNames.includes(name));
}

function collectAndroidChecks(projectDirectory: string): Check[] {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src');
  const readSource = (filePath: string): string =>
    readFileSync(path.join(sourceDirectory, filePath), 'utf8');
  const manifest = readSource('main/AndroidManifest.xml');
  const backupRules = readSource('main/res/xml/data_extraction_rules.xml');
  const [cloudRules = '', transferRules = ''] = backupRules.split('<device-transfer>');
  const permissions = readReleasePermissions(sourceDirectory);
  return [
    checkEqual('Android release permissions', permissions, EXPECTED_PERMISSIONS),
    ['Android disables backup', manifest.includes('android:allowBackup="false"')],
    [
      'Android excludes the files from cloud backup',
      manifest.includes('android:dataExtractionRules="@xml/data_extraction_rules"') &&
        cloudRules.includes('<exclude domain="file" path="." />') &&
        !cloudRules.includes('<include'),
    ],
    [
      'Android moves the log in a direct transfer to a new phone',
      transferRules.includes('<include domain="file" path="." />') &&
        !transferRules.includes('<exclude domain="file" path="." />'),
    ],
    ['Android checks for no update', /updates\.ENABLED" android:value="false"/.test(manifest)],
    ['Android can rotate', manifest.includes('android:screenOrientation="unspecified"')],
    ['Android can load OpenCL for the GPU delegate', manifest.includes('libOpenCL.so')],
  ];
}

function collectIosChecks(projectDirectory: string): Check[] {
  const readSource = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');
  const info = readSource('Formline/Info.plist');
  const xcodeProject = readSource('Formline.xcodeproj/project.pbxproj');
  const privacyManifest = readSource('Formline/PrivacyInfo.xcprivacy');
  const usageKeys = (info.match(/NS\w+UsageDescription/g) ?? []).filter(
    (key) => key !== DEBUG_USAGE_KEY || !xcodeProject.includes(DEBUG_KEY_BUILD_PHASE),
  );
  return [
    checkEqual('iOS purpose strings', usageKeys, EXPECTED_USAGE_KEYS),
    [
      'iOS uses the scene life cycle',
      info.includes('EXExpoAppSceneDelegate') &&
        readSource('Formline/AppDelegate.swift').includes('ExpoReactNativeFactoryProvider'),
    ],
    ['iOS has no background mode', !info.includes('UIBackgroundModes')],
    [
      'iOS excludes Documents from backup',
      readSource('Formline/AppDelegate.swift').includes('isExcludedFromBackup = true'),
    ],
    [
      'iOS ships a privacy manifest with no tracking and no collected data',
      xcodeProject.includes('PrivacyInfo.xcprivacy in Resources') &&
        /NSPrivacyTracking<\/key>\s*<false\/>/.test(privacyManifest) &&
        /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/.test(privacyManifest),
    ],
    [
      'iOS checks for no update',
      /EXUpdatesEnabled<\/key>\s*<false\/>/.test(readSource('Formline/Supporting/Expo.plist')),
    ],
    ['iOS can rotate', info.includes('UIInterfaceOrientationLandscapeLeft')],
    ['iOS links the Core ML delegate', readSource('Podfile').includes('EnableCoreMLDelegate=true')],
  ];
}

// prebuild rewrites package.json and writes ios/ and android/, so it runs on a copy.
runChecks((projectDirectory) => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
  return [
    ...collectAndroidChecks(projectDirectory),
    ...collectIosChecks(projectDirectory),
    ...collectNotificationChecks(projectDirectory),
    ...collectPatchChecks(),
  ];
});
