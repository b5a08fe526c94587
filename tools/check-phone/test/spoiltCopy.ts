import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { APP, findFiles, readText, RECORDER } from '../projectFiles.ts';
import { REPOSITORY } from '../reactNativeTools.ts';

const CHECKED_FILES = [
  'package-lock.json',
  `${APP}/{index.js,package.json,react-native.config.js,src/device}`,
  `${APP}/ios/{Podfile,FleetDrivingAnalysis,FleetDrivingAnalysis.xcodeproj}`,
  `${APP}/android/{settings.gradle,app/build.gradle,app/debug.keystore,app/src}`,
  `${RECORDER}/{package.json,*.podspec,ios/*.swift,ios/*.mm,ios/Core/Sources}`,
  `${RECORDER}/android/{build.gradle,*.pro,src,core/src/main}`,
];

/** A copy of the native projects in which one file has one text replaced. */
export function spoiltCopy(file: string, text: string | RegExp, replacement: string): string {
  const root = mkdtempSync(path.join(tmpdir(), 'spoilt-phone-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const copied of findFiles(REPOSITORY, ...CHECKED_FILES)) {
    cpSync(path.join(REPOSITORY, copied), path.join(root, copied), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY, 'node_modules'), path.join(root, 'node_modules'));
  writeFileSync(path.join(root, file), readText(root, file).replace(text, replacement));
  return root;
}
