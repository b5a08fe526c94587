import type { Document } from '@xmldom/xmldom';
import {
  ANDROID_APP,
  ANDROID_RECORDER,
  APP,
  captures,
  missingFrom,
  neededBy,
  readAll,
  readText,
} from './projectFiles.ts';
import { SIGN_IN_SCHEME } from './signInScheme.ts';
import { attributeValues, readXml } from './xml.ts';

/** Permissions that code needs without naming them, each with the sign of that need. */
const IMPLIED_PERMISSIONS = {
  ACCESS_BACKGROUND_LOCATION: /addGeofences/,
  ACCESS_FINE_LOCATION: /requestLocationUpdates/,
  ACTIVITY_RECOGNITION: /ActivityRecognition\.getClient/,
  FOREGROUND_SERVICE: /startForeground/,
  FOREGROUND_SERVICE_LOCATION: /foregroundServiceType="location"/,
  INTERNET: /ReactApplication/,
  POST_NOTIFICATIONS: /\.notify\(|requestNotifications/,
  RECEIVE_BOOT_COMPLETED: /action\.BOOT_COMPLETED/,
  WAKE_LOCK: /newWakeLock/,
};

const APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  // React Native's Gradle plugin makes this false in a release.
  'android:usesCleartextTraffic': '${usesCleartextTraffic}',
};

const COMPONENT_TAGS = ['application', 'activity', 'service', 'receiver'];
const COMPONENT_CLASS = /class (\w+) :\s+\w*(?:Application|Activity|Service|Receiver)\(\)/g;

export function checkAndroidDeclarations(root: string): string[] {
  const app = readXml(root, `${ANDROID_APP}/AndroidManifest.xml`);
  const recorder = readXml(root, `${ANDROID_RECORDER}/AndroidManifest.xml`);
  const problems = [
    ...checkComponents(app, readAll(root, `${ANDROID_APP}/**/*.kt`)),
    ...checkComponents(recorder, readAll(root, `${ANDROID_RECORDER}/**/*.kt`)),
    ...checkPermissions(root, [app, recorder]),
    ...checkHeadlessTasks(root),
  ];

  for (const [attribute, value] of Object.entries(APPLICATION_ATTRIBUTES)) {
    if (!attributeValues(app, 'application', attribute).includes(value)) {
      problems.push(`The application needs ${attribute}="${value}"`);
    }
  }
  if (!attributeValues(recorder, 'service', 'android:foregroundServiceType').includes('location')) {
    problems.push('The recording service is not of the type location');
  }
  const gradle = readText(root, `${APP}/android/app/build.gradle`);
  if (!gradle.includes(`appAuthRedirectScheme = "${SIGN_IN_SCHEME}"`)) {
    problems.push(`appAuthRedirectScheme is not ${SIGN_IN_SCHEME}`);
  }
  return problems;
}

function checkComponents(manifest: Document, kotlin: string): string[] {
  const declared = COMPONENT_TAGS.flatMap((tag) => attributeValues(manifest, tag, 'android:name'));
  const written = captures(kotlin, COMPONENT_CLASS).map((name) => `.${name}`);
  return [
    ...missingFrom(declared, written).map((name) => `The manifest does not declare ${name}`),
    ...missingFrom(written, declared).map((name) => `The manifest's ${name} has no class`),
  ];
}

function checkPermissions(root: string, manifests: Document[]): string[] {
  const code = readAll(
    root,
    `{${ANDROID_APP},${ANDROID_RECORDER}}/**/*.{kt,xml}`,
    `${APP}/src/device/*.android.ts`,
  );
  const needed = [
    ...captures(code, /Manifest\.permission\.(\w+)/g),
    ...captures(code, /\b(ACCESS_\w+_LOCATION)\b/g),
    ...neededBy(code, IMPLIED_PERMISSIONS),
  ].map((name) => `android.permission.${name}`);
  const declared = manifests.flatMap((manifest) =>
    attributeValues(manifest, 'uses-permission', 'android:name'),
  );
  return missingFrom(declared, needed).map((name) => `No manifest asks for ${name}`);
}

function checkHeadlessTasks(root: string): string[] {
  const kotlin = readAll(root, `${ANDROID_RECORDER}/**/*.kt`);
  const started = captures(kotlin, /runHeadlessTask\(\w+, "(\w+)"/g);
  const registered = captures(readText(root, `${APP}/index.js`), /registerHeadlessTask\('(\w+)'/g);
  return missingFrom(registered, started).map((name) => `index.js registers no task ${name}`);
}
