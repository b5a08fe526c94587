import { expect, test } from 'vitest';
import { checkXcodeProject } from './xcodeProject.ts';
import { IOS_APP, RECORDER } from './projectFiles.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const PROJECT = `${IOS_APP}.xcodeproj/project.pbxproj`;

test('a source file that is not compiled is found', () => {
  const root = spoiltCopy(PROJECT, /.*SceneDelegate.swift in Sources \*\/,/, '');
  expect(checkXcodeProject(root)).toEqual(['SceneDelegate.swift is in no build phase']);
});

test('a reference to a deleted object is found', () => {
  const root = spoiltCopy(PROJECT, /rootObject = \w+/, 'rootObject = 0123456789ABCDEF01234567');
  expect(checkXcodeProject(root)).toEqual(['The project has no object 0123456789ABCDEF01234567']);
});

test('a file that the project names in vain is found', () => {
  const root = spoiltCopy(PROJECT, 'Analysis/BridgingHeader.h', 'Analysis/Bridge.h');
  expect(checkXcodeProject(root)).toEqual([
    'apps/mobile/ios/FleetDrivingAnalysis/Bridge.h is named but does not exist',
  ]);
});

test('a missing icon is found', () => {
  const root = spoiltCopy(
    `${IOS_APP}/Images.xcassets/AppIcon.appiconset/Contents.json`,
    'AppIcon.png',
    'Gone.png',
  );
  expect(checkXcodeProject(root)).toEqual([
    'apps/mobile/ios/FleetDrivingAnalysis/Images.xcassets/AppIcon.appiconset/Gone.png is named but does not exist',
  ]);
});

test('a podspec that misses the core is found', () => {
  const root = spoiltCopy(
    `${RECORDER}/FleetRecorder.podspec`,
    'Core/Sources/RecorderCore',
    'Rules',
  );
  expect(checkXcodeProject(root)).toEqual([
    'packages/recorder/ios/Rules/**/*.swift is named but does not exist',
  ]);
});
