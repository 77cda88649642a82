import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Check, PROJECT_DIRECTORY } from './checkSupport';

const LIBRARY_MANIFEST = 'node_modules/expo-notifications/android/src/main/AndroidManifest.xml';
const LIBRARY_NAMESPACE = 'expo.modules.notifications';
/** The entry points of firebase-messaging, whose manifest only Gradle downloads. */
const FIREBASE_NAMES = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  'com.google.firebase.messaging.FirebaseMessagingService',
  'com.google.firebase.provider.FirebaseInitProvider',
];
const PUSH_CALL = /PushToken|subscribeToTopic|ServerRegistration|registerTaskAsync/;

function listElementNames(manifest: string, elementPattern: RegExp): string[] {
  return (manifest.match(elementPattern) ?? []).map(
    (element) => /android:name="(.*?)"/.exec(element)?.[1] ?? element,
  );
}

function hasPushCall(): boolean {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .some((filePath) => PUSH_CALL.test(readFileSync(path.join(sourceDirectory, filePath), 'utf8')));
}

/** Checks that the prebuilt projects in projectDirectory can show local notifications only. */
export function collectNotificationChecks(projectDirectory: string): Check[] {
  const readFile = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  const removedNames = listElementNames(manifest, /<[^>]*tools:node="remove"[^>]*>/g);
  const libraryServiceNames = listElementNames(readFile(LIBRARY_MANIFEST), /<service[^>]*>/g).map(
    (name) => (name.startsWith('.') ? LIBRARY_NAMESPACE + name : name),
  );
  return [
    [
      'Android has no push service, receiver or permission',
      [...libraryServiceNames, ...FIREBASE_NAMES].every((name) => removedNames.includes(name)),
    ],
    [
      'Android has no Firebase project to request a token from',
      !existsSync(path.join(projectDirectory, 'android/app/google-services.json')) &&
        !readFile('android/app/build.gradle').includes('google-services'),
    ],
    [
      'Android has a notification icon',
      manifest.includes(`${LIBRARY_NAMESPACE}.default_notification_icon`),
    ],
    [
      'iOS has no push entitlement',
      !readFile('ios/Formline/Formline.entitlements').includes('aps-environment'),
    ],
    ['The app requests no push token', !hasPushCall()],
  ];
}
