import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_APP,
  ANDROID_RECORDER,
  APP,
  captures,
  findFiles,
  missingFrom,
  readAll,
  readText,
  RECORDER,
} from './projectFiles.ts';
import { attributeValues, readXml } from './xml.ts';

const SOURCE_SETS = `{${ANDROID_APP},${ANDROID_RECORDER}}`;
const GRADLE_FILES = [
  `${APP}/android/settings.gradle`,
  `${APP}/android/app/build.gradle`,
  `${RECORDER}/android/build.gradle`,
];
const VALUE_TAGS = ['color', 'string', 'style'];

/** Every path, resource and build field that the Android project names exists. */
export function checkGradleProject(root: string): string[] {
  return [
    ...GRADLE_FILES.flatMap((file) => checkPaths(root, file)),
    ...checkResources(root),
    ...checkBuildFields(root),
  ];
}

function checkPaths(root: string, gradleFile: string): string[] {
  return captures(readText(root, gradleFile), /(?:file\("|"(?=\.\.\/))([^"]+)"/g)
    .filter((named) => !existsSync(path.join(root, path.dirname(gradleFile), named)))
    .map((named) => `${gradleFile} names ${named}, which does not exist`);
}

function checkResources(root: string): string[] {
  const defined = findFiles(root, `${SOURCE_SETS}/res/*/*`).flatMap((file) =>
    resourcesIn(root, file),
  );
  const code = readAll(root, `${SOURCE_SETS}/**/*.{kt,xml}`);
  const used = [
    ...captures(code, /[">]@(\w+\/\w+)/g),
    ...captures(code, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
  ];
  const isAppCompats = (name: string): boolean => name.includes('/abc_');
  return missingFrom(defined, used)
    .filter((name) => !isAppCompats(name))
    .map((name) => `There is no resource ${name}`);
}

function resourcesIn(root: string, file: string): string[] {
  const [kind] = path.basename(path.dirname(file)).split('-');
  const { name, ext } = path.parse(file);
  if (ext !== '.xml') return [`${kind}/${name}`];

  const document = readXml(root, file);
  if (kind !== 'values') return [`${kind}/${name}`];
  return VALUE_TAGS.flatMap((tag) =>
    attributeValues(document, tag, 'name').map((value) => `${tag}/${value}`),
  );
}

function checkBuildFields(root: string): string[] {
  const gradle = readText(root, `${APP}/android/app/build.gradle`);
  const defined = captures(gradle, /buildConfigField "\w+", "(\w+)"/g);
  const used = captures(readAll(root, `${ANDROID_APP}/**/*.kt`), /BuildConfig\.(\w+)/g);
  return missingFrom(defined, used).map((name) => `build.gradle defines no BuildConfig.${name}`);
}
