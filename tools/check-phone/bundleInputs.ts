import path from 'node:path';
import { APP, captures, readCode } from './projectFiles.ts';

const WATCHED_BY_REACT_NATIVE = `${APP}/**/*.{js,jsx,ts,tsx}`;

/** An installed package changes only when one of these does. */
const PACKAGE_INPUTS = ['package-lock.json', 'patches/*.patch'];

/** Gradle would ship the last bundle again after a change to a source that it does not watch. */
export function checkBundleInputs(root: string, sources: string[]): string[] {
  const watched = [WATCHED_BY_REACT_NATIVE, ...declaredInputs(root)];
  const inputs = sources
    // The bundler adds some code of its own, under names that are no file's.
    .filter((source) => path.extname(source) !== '')
    .flatMap((source) => (source.includes('node_modules/') ? PACKAGE_INPUTS : source));
  return [...new Set(inputs)]
    .filter((input) => !watched.some((pattern) => path.posix.matchesGlob(input, pattern)))
    .map((input) => `Gradle's bundle task does not watch ${input}`);
}

function declaredInputs(root: string): string[] {
  const gradle = readCode(root, `${APP}/android/app/build.gradle`);
  return captures(gradle, /inputs\.files\((\w+)\)/g)
    .flatMap((tree) => captures(gradle, new RegExp(`def ${tree} = fileTree([^}]+)`, 'g')))
    .flatMap((block) => captures(block, /include "(.+)"/g));
}
