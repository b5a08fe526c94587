import { expect, test } from 'vitest';
import { checkIosDeclarations } from './iosDeclarations.ts';
import { APP, IOS_APP } from './projectFiles.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const INFO = `${IOS_APP}/Info.plist`;

test('an empty usage text is found', () => {
  const root = spoiltCopy(INFO, /Fleet Driving uses motion[^<]*/, '');
  expect(checkIosDeclarations(root)).toEqual(['Info.plist lacks NSMotionUsageDescription']);
});

test('a missing background mode is found', () => {
  const root = spoiltCopy(INFO, '<string>location</string>', '');
  expect(checkIosDeclarations(root)).toEqual(['Info.plist lacks the background mode location']);
});

test('a task that is not permitted is found', () => {
  const root = spoiltCopy(INFO, '.upload', '.sync');
  expect(checkIosDeclarations(root)).toEqual([
    'Info.plist lacks the task com.fleetdrivinganalysis.upload',
  ]);
});

test('a wrong sign-in scheme is found', () => {
  const root = spoiltCopy(INFO, '>com.fleetdrivinganalysis<', '>fleet<');
  expect(checkIosDeclarations(root)).toEqual([
    'Info.plist lacks the URL scheme com.fleetdrivinganalysis',
  ]);
});

test('a scene delegate with no class is found', () => {
  const root = spoiltCopy(INFO, '.SceneDelegate', '.MainScene');
  expect(checkIosDeclarations(root)).toEqual(["Info.plist's MainScene has no class"]);
});

test('cleartext in a release is found', () => {
  const root = spoiltCopy(INFO, /(NSAllowsLocalNetworking<\/key>\s*)<false/, '$1<true');
  expect(checkIosDeclarations(root)).toEqual([
    'NSAllowsLocalNetworking allows cleartext in a release',
  ]);
});

test('a missing privacy reason is found', () => {
  const root = spoiltCopy(`${IOS_APP}/PrivacyInfo.xcprivacy`, 'SystemBootTime', 'DiskSpace');
  expect(checkIosDeclarations(root)).toEqual([
    'The privacy manifest gives no reason for NSPrivacyAccessedAPICategorySystemBootTime',
  ]);
});

test('a permission with no handler is found', () => {
  const root = spoiltCopy(`${APP}/ios/Podfile`, ' Motion', '');
  expect(checkIosDeclarations(root)).toEqual(['The Podfile does not set up the permission Motion']);
});
