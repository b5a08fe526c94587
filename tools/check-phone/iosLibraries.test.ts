import { expect, test } from 'vitest';
import { readLinkedLibraries } from './autolinking.ts';
import { checkIosLibraries } from './iosLibraries.ts';
import { APP, IOS_APP } from './projectFiles.ts';
import { REPOSITORY } from './reactNativeTools.ts';
import { spoiltCopy, spoiltPod } from './test/spoiltCopy.ts';

const PAGER = 'react-native-pager-view';

const linked = readLinkedLibraries();

test('a usage text that only a library needs is found', () => {
  const root = spoiltCopy(`${IOS_APP}/Info.plist`, 'NSPhotoLibraryUsageDescription', 'Other');
  expect(checkIosLibraries(root, linked)).toEqual([
    'react-native-share needs NSPhotoLibraryUsageDescription in Info.plist',
  ]);
});

test.each([
  [`${APP}/ios/Podfile`, 'OLDEST_XCODE = 26', 'OLDEST_XCODE = 16'],
  ['docs/phone-builds.md', /Xcode\s+26/, 'Xcode 16.1'],
  ['.github/workflows/phone-builds.yml', 'macos-26', 'macos-15'],
])('too old an Xcode in %s is found', (file, text, replacement) => {
  expect(checkIosLibraries(spoiltCopy(file, text, replacement), linked)).toContain(
    `${PAGER} needs Xcode 26, which ${file} does not ask for`,
  );
});

test('a library that moves on to a newer Xcode is found', () => {
  const libraries = spoiltPod(PAGER, 'ios/PagerView.swift', 'iOS 26.0', 'iOS 27.0');
  expect(checkIosLibraries(REPOSITORY, libraries)).toContain(
    `library needs Xcode 27, which ${APP}/ios/Podfile does not ask for`,
  );
});

test.each([
  [
    '_parentGestureRecognizerContainer',
    'NSSelectorFromString("_parentGestureRecognizerContainer")',
  ],
  ['_setHidden:', 'Selector(("_setHidden:"))'],
  ['_UIBarBackground', 'NSClassFromString(@"_UIBarBackground")'],
  ['_label', 'view.value(forKey: "_label")'],
])('the private name %s is found', (name, code) => {
  const libraries = spoiltPod(PAGER, 'ios/Extensions.swift', /$/, code);
  expect(checkIosLibraries(REPOSITORY, libraries)).toEqual([
    `library uses Apple's private ${name}`,
  ]);
});

test("a library that drops the app's oldest iOS is found", () => {
  const libraries = spoiltPod(PAGER, `${PAGER}.podspec`, 'min_ios_version_supported', '"16.4"');
  expect(checkIosLibraries(REPOSITORY, libraries)).toEqual([
    'library needs iOS 16.4, and the app runs on 15.1',
  ]);
});

test('a pod whose source cannot be found does not pass unread', () => {
  const libraries = spoiltPod(PAGER, `${PAGER}.podspec`, '"ios/**', '"apple/**');
  expect(checkIosLibraries(REPOSITORY, libraries)).toEqual([
    'library names no source in its podspec',
  ]);
});
