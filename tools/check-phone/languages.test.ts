import { expect, test } from 'vitest';
import { checkLanguages } from './languages.ts';
import { ANDROID_APP, IOS_APP } from './projectFiles.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

test('a permission text with no French is found', () => {
  const root = spoiltCopy(`${IOS_APP}/fr.lproj/InfoPlist.strings`, /"NSMotion.*/, '');
  expect(checkLanguages(root)).toEqual(['fr.lproj lacks NSMotionUsageDescription']);
});

test('a language that iOS is not told of is found', () => {
  const root = spoiltCopy(`${IOS_APP}/Info.plist`, '<string>fr</string>', '');
  expect(checkLanguages(root)).toEqual(['Info.plist does not declare the language fr']);
});

test('a translation that Xcode would not build is found', () => {
  const root = spoiltCopy(`${IOS_APP}.xcodeproj/project.pbxproj`, 'fr.lproj', 'de.lproj');
  expect(checkLanguages(root)).toEqual(['The Xcode project leaves out fr.lproj']);
});

test('a language that Android is not told of is found', () => {
  const root = spoiltCopy(`${ANDROID_APP}/res/xml/locales_config.xml`, '"fr"', '"de"');
  expect(checkLanguages(root)).toEqual(['Android does not declare the language fr']);
});
