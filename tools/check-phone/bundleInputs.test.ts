import { expect, test } from 'vitest';
import { checkBundleInputs } from './bundleInputs.ts';
import { APP } from './projectFiles.ts';
import { REPOSITORY } from './reactNativeTools.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const GRADLE = `${APP}/android/app/build.gradle`;
const SOURCES = [
  '__prelude__',
  `${APP}/app.json`,
  `${APP}/index.js`,
  'packages/domain/src/index.ts',
  'node_modules/zod/index.js',
];

test.each([
  ['packages/*/src/**', 'packages/domain/src/index.ts'],
  [`${APP}/*.json`, `${APP}/app.json`],
  ['package-lock.json', 'package-lock.json'],
  ['patches/*', 'patches/*.patch'],
])('a bundle task that overlooks %s is found', (pattern, input) => {
  const root = spoiltCopy(GRADLE, `include "${pattern}"`, '');
  expect(checkBundleInputs(root, SOURCES)).toEqual([
    `Gradle's bundle task does not watch ${input}`,
  ]);
});

test('sources that are listed but not given to the task are found', () => {
  const root = spoiltCopy(GRADLE, /task\.inputs\.files.*/, '');
  expect(checkBundleInputs(root, SOURCES)).toHaveLength(4);
});

test('an import from a new folder is found', () => {
  expect(checkBundleInputs(REPOSITORY, [...SOURCES, 'packages/domain/data/roads.json'])).toEqual([
    "Gradle's bundle task does not watch packages/domain/data/roads.json",
  ]);
});
