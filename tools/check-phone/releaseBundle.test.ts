import { expect, test } from 'vitest';
import { checkBundleSources } from './releaseBundle.ts';

test.each([
  'apps/mobile/dev/phone.ts',
  'apps/mobile/test/fakeClock.ts',
  'apps/mobile/src/runtime/sync/upload.test.ts',
  'packages/recorder/dev/index.ts',
  'packages/drives/src/index.ts',
  'node_modules/react-native-web/dist/index.js',
])('a release may not hold %s', (source) => {
  expect(checkBundleSources([source])).toEqual([`The release bundle holds ${source}`]);
});

test.each([
  'apps/mobile/src/device/buildSettings.ts',
  'apps/mobile/node_modules/library/dev/index.js',
  'node_modules/react-native-webview/index.js',
])('a release may hold %s', (source) => {
  expect(checkBundleSources([source])).toEqual([]);
});
