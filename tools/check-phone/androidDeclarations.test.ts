import { expect, test } from 'vitest';
import { checkAndroidDeclarations } from './androidDeclarations.ts';
import { ANDROID_APP, ANDROID_RECORDER, APP } from './projectFiles.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const MANIFEST = `${ANDROID_RECORDER}/AndroidManifest.xml`;

test('a receiver under another name is found', () => {
  const root = spoiltCopy(MANIFEST, '.WakeUpReceiver', '.FenceReceiver');
  expect(checkAndroidDeclarations(root)).toEqual([
    'The manifest does not declare .WakeUpReceiver',
    "The manifest's .FenceReceiver has no class",
  ]);
});

test('a permission that a call implies must be declared', () => {
  const root = spoiltCopy(MANIFEST, /.*WAKE_LOCK.*/, '');
  expect(checkAndroidDeclarations(root)).toEqual([
    'No manifest asks for android.permission.WAKE_LOCK',
  ]);
});

test('a permission that only JavaScript requests must be declared', () => {
  const root = spoiltCopy(MANIFEST, /.*ACCESS_COARSE_LOCATION.*/, '');
  expect(checkAndroidDeclarations(root)).toEqual([
    'No manifest asks for android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('a service of the wrong type is found', () => {
  const root = spoiltCopy(MANIFEST, '"location"', '"dataSync"');
  expect(checkAndroidDeclarations(root)).toEqual([
    'The recording service is not of the type location',
  ]);
});

test('backups switched on are found', () => {
  const root = spoiltCopy(
    `${ANDROID_APP}/AndroidManifest.xml`,
    'allowBackup="false"',
    'allowBackup="true"',
  );
  expect(checkAndroidDeclarations(root)).toEqual([
    'The application needs android:allowBackup="false"',
  ]);
});

test('a wrong sign-in scheme is found', () => {
  const root = spoiltCopy(`${APP}/android/app/build.gradle`, /Scheme = ".*"/, 'Scheme = "fleet"');
  expect(checkAndroidDeclarations(root)).toEqual([
    'appAuthRedirectScheme is not com.fleetdrivinganalysis',
  ]);
});

test('a background task that JavaScript does not register is found', () => {
  const root = spoiltCopy(`${APP}/index.js`, 'TripSync', 'Upload');
  expect(checkAndroidDeclarations(root)).toEqual(['index.js registers no task TripSync']);
});
