import { expect, test } from 'vitest';
import { checkGradleProject } from './gradleProject.ts';
import { ANDROID_APP, APP } from './projectFiles.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const GRADLE = `${APP}/android/app/build.gradle`;

test('a path that assumes node_modules beside the app is found', () => {
  const root = spoiltCopy(
    GRADLE,
    '../../../../node_modules/react-native"',
    '../../node_modules/react-native"',
  );
  expect(checkGradleProject(root)).toEqual([
    'apps/mobile/android/app/build.gradle names ../../node_modules/react-native, which does not exist',
  ]);
});

test('a missing resource is found', () => {
  const root = spoiltCopy(`${ANDROID_APP}/res/values/styles.xml`, '"LaunchTheme"', '"Splash"');
  expect(checkGradleProject(root)).toEqual(['There is no resource style/LaunchTheme']);
});

test('a missing build field is found', () => {
  const root = spoiltCopy(GRADLE, /.*"SENTRY_DSN".*/, '');
  expect(checkGradleProject(root)).toEqual(['build.gradle defines no BuildConfig.SENTRY_DSN']);
});

test('broken XML is found', () => {
  const root = spoiltCopy(`${ANDROID_APP}/res/drawable/launch_screen.xml`, '</shape>', '');
  expect(() => checkGradleProject(root)).toThrow('launch_screen.xml is not well-formed XML');
});
