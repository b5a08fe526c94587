import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';
import { checkAndroidModule, checkIosModule, generateSpecs } from './codegen.ts';
import { ANDROID_RECORDER, RECORDER } from './projectFiles.ts';
import { REPOSITORY } from './reactNativeTools.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const KOTLIN = `${ANDROID_RECORDER}/java/com/fleetdrivinganalysis/recorder/TripRecorderModule.kt`;
const SHIM = `${RECORDER}/ios/RCTTripRecorder.mm`;

const folder = mkdtempSync(path.join(tmpdir(), 'codegen-'));
const specs = generateSpecs(REPOSITORY, folder);
rmSync(folder, { recursive: true });

test('a Kotlin parameter of the wrong type is found', () => {
  const root = spoiltCopy(KOTLIN, 'milliseconds: Double', 'milliseconds: Long');
  expect(checkAndroidModule(root, specs)).toEqual([
    'TripRecorderModule.kt lacks override fun delay(milliseconds: Double, promise: Promise)',
  ]);
});

test('an event that Kotlin never emits is found', () => {
  const root = spoiltCopy(KOTLIN, 'emitTripEnded', 'emitTripStarted');
  expect(checkAndroidModule(root, specs)).toEqual(['TripRecorderModule.kt lacks emitTripEnded']);
});

test('a method that the iOS shim lacks is found', () => {
  const root = spoiltCopy(SHIM, '*)randomKey', '*)randomSecret');
  expect(checkIosModule(root, specs)).toEqual(['RCTTripRecorder.mm lacks - (NSString *)randomKey']);
});

test('a setting that the iOS shim does not pass on is found', () => {
  const root = spoiltCopy(SHIM, /.*texts\.reminderBody.*/, '');
  expect(checkIosModule(root, specs)).toEqual(['RCTTripRecorder.mm lacks .reminderBody()']);
});

test('a call from the shim that Swift does not expose is found', () => {
  const root = spoiltCopy(
    `${RECORDER}/ios/TripRecorderModule.swift`,
    '@objc public static func delay',
    'static func delay',
  );
  expect(checkIosModule(root, specs)).toEqual(['Swift does not expose delay']);
});

test('an event that Swift never emits is found', () => {
  const root = spoiltCopy(`${RECORDER}/ios/BackgroundSync.swift`, /.*emitSyncRequested.*/, '');
  expect(checkIosModule(root, specs)).toEqual(['Swift never calls .emitSyncRequested']);
});
