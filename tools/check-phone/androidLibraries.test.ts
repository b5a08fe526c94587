import { expect, test } from 'vitest';
import { checkAndroidLibraries } from './androidLibraries.ts';
import { readLinkedLibraries } from './autolinking.ts';
import { APP } from './projectFiles.ts';
import { REPOSITORY } from './reactNativeTools.ts';
import { spoiltAndroidLibrary, spoiltCopy } from './test/spoiltCopy.ts';

const NOTIFICATIONS = 'react-native-notifications/lib/android/app';
const APP_AUTH = 'react-native-app-auth/android';
const NO_BUILD_CONFIG = 'library needs the build feature buildConfig, and does not switch it on';

const problemsOf = (...spoiling) =>
  checkAndroidLibraries(REPOSITORY, spoiltAndroidLibrary(...spoiling));

test('source that reads a BuildConfig that is never made is found', () => {
  expect(problemsOf(NOTIFICATIONS, 'build.gradle', 'buildConfig = true', '')).toEqual([
    NO_BUILD_CONFIG,
  ]);
});

test("a library that no longer gets its BuildConfig from React Native's plugin is found", () => {
  const plugin = "apply plugin: 'com.facebook.react'";
  expect(problemsOf('@react-native-community/netinfo/android', 'build.gradle', plugin, '')).toEqual(
    [NO_BUILD_CONFIG],
  );
});

test('another build feature that is off is found', () => {
  expect(
    problemsOf(APP_AUTH, 'build.gradle', 'versionCode 1', 'resValue "string", "a", "b"'),
  ).toEqual(['library needs the build feature resValues, and does not switch it on']);
});

test.each([
  ['dexOptions', 'dexOptions { }'],
  ['jcenter', 'jcenter()'],
  ['proguard-android.txt', "getDefaultProguardFile('proguard-android.txt')"],
  ['variantFilter', 'variantFilter { }'],
])('the outdated %s is found', (name, call) => {
  expect(problemsOf(APP_AUTH, 'build.gradle', /$/, call)).toEqual([
    `library uses the outdated ${name}`,
  ]);
});

test('a manifest that disagrees with its namespace is found', () => {
  expect(problemsOf(APP_AUTH, 'build.gradle', 'com.rnappauth', 'com.other')).toEqual([
    'library needs one namespace, and names 2',
  ]);
});

test('source that needs the old architecture is found', () => {
  const file = 'src/main/java/com/wix/reactnativenotifications/fcm/FcmToken.java';
  expect(problemsOf(NOTIFICATIONS, file, 'getReactHost', 'getReactNativeHost')).toEqual([
    'library reads ReactNativeHost, which this app lacks',
  ]);
});

test('a second Kotlin plugin is found', () => {
  const root = spoiltCopy(`${APP}/android/gradle.properties`, 'android.builtInKotlin=false', '');
  expect(checkAndroidLibraries(root, readLinkedLibraries())).toContain(
    'react-native-webview applies the Kotlin plugin, which needs android.builtInKotlin=false',
  );
});
