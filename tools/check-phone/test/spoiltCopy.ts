import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { APP, findFiles, readText, RECORDER } from '../projectFiles.ts';
import { REPOSITORY } from '../reactNativeTools.ts';

const CHECKED_FILES = [
  'package-lock.json',
  '.github/workflows',
  'docs/phone-builds.md',
  'packages/domain/src/time',
  `${APP}/{index.js,package.json,react-native.config.js,src/device}`,
  `${APP}/ios/{Podfile,FleetDrivingAnalysis,FleetDrivingAnalysis.xcodeproj}`,
  `${APP}/android/{settings.gradle,gradle.properties,app/build.gradle,app/debug.keystore,app/src}`,
  `${RECORDER}/{package.json,*.podspec,ios/*.swift,ios/*.mm,ios/Core/Sources}`,
  `${RECORDER}/android/{build.gradle,*.pro,src,core/src/main}`,
];

/** A copy of the native projects in which one file has one text replaced. */
export function spoiltCopy(file: string, text: string | RegExp, replacement: string): string {
  const root = copyOf(REPOSITORY, CHECKED_FILES);
  symlinkSync(path.join(REPOSITORY, 'node_modules'), path.join(root, 'node_modules'));
  writeFileSync(path.join(root, file), readText(root, file).replace(text, replacement));
  return root;
}

/** The same for a library's Android folder. It gives that library as autolinking would. */
export function spoiltAndroidLibrary(folder: string, file: string, text, replacement) {
  const sourceDir = spoiltPackage(folder, ['build.gradle*', 'src'], file, text, replacement);
  return { library: { platforms: { android: { sourceDir } } } };
}

/** The same for a library's pod. */
export function spoiltPod(folder: string, file: string, text, replacement) {
  const root = spoiltPackage(folder, ['*.podspec', 'ios'], file, text, replacement);
  const [podspec] = findFiles(root, '*.podspec');
  return { library: { platforms: { ios: { podspecPath: path.join(root, podspec) } } } };
}

function spoiltPackage(folder: string, copied: string[], file: string, text, replacement) {
  const root = copyOf(path.join(REPOSITORY, 'node_modules', folder), copied);
  writeFileSync(path.join(root, file), readText(root, file).replace(text, replacement));
  return root;
}

function copyOf(folder: string, patterns: string[]): string {
  const root = mkdtempSync(path.join(tmpdir(), 'spoilt-phone-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const copied of findFiles(folder, ...patterns)) {
    cpSync(path.join(folder, copied), path.join(root, copied), { recursive: true });
  }
  return root;
}
