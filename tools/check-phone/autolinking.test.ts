import { expect, test } from 'vitest';
import { checkAutolinking, readLinkedLibraries } from './autolinking.ts';
import { APP } from './projectFiles.ts';
import { REPOSITORY } from './reactNativeTools.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const linked = readLinkedLibraries();

function onBothPlatforms(packageInstance) {
  return { platforms: { ios: { podspecPath: 'Library.podspec' }, android: { packageInstance } } };
}

test('a recorder that autolinking overlooks is found', () => {
  expect(checkAutolinking(REPOSITORY, { ...linked, '@fleet/recorder': undefined })).toEqual([
    '@fleet/recorder is not linked on ios',
    '@fleet/recorder is not linked on android',
  ]);
});

test("Google's map on Android is found", () => {
  const libraries = { ...linked, 'react-native-maps': onBothPlatforms('new MapsPackage()') };
  expect(checkAutolinking(REPOSITORY, libraries)).toEqual([
    'react-native-maps should not be linked on android',
  ]);
});

test('a package that needs the old architecture is found', () => {
  const libraries = { ...linked, old: onBothPlatforms('new Old(reactNativeHost)') };
  expect(checkAutolinking(REPOSITORY, libraries)).toEqual([
    'old is made from reactNativeHost, which is null',
  ]);
});

test('SQLCipher switched off is found', () => {
  const root = spoiltCopy(`${APP}/package.json`, '"sqlcipher": true', '"sqlcipher": false');
  expect(checkAutolinking(root, linked)).toEqual(['op-sqlite would be built without SQLCipher']);
});
