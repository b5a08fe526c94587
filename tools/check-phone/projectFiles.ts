import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Each is relative to the repository's root, which a check is given so that tests can spoil a copy.
export const APP = 'apps/mobile';
export const ANDROID_APP = `${APP}/android/app/src/main`;
export const IOS_APP = `${APP}/ios/FleetDrivingAnalysis`;
export const RECORDER = 'packages/recorder';
export const ANDROID_RECORDER = `${RECORDER}/android/src/main`;

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export function readText(root: string, file: string): string {
  return readFileSync(path.join(root, file), 'utf8');
}

export function findFiles(root: string, ...patterns: string[]): string[] {
  return globSync(patterns, { cwd: root }).sort();
}

/** The text of every file that matches, as one. */
export function readAll(root: string, ...patterns: string[]): string {
  return findFiles(root, ...patterns)
    .map((file) => readText(root, file))
    .join('\n');
}

/** Like `readAll`, without the lines that are only a comment. */
export function readCode(root: string, ...patterns: string[]): string {
  return readAll(root, ...patterns).replace(/^[ \t]*(\/\/|\/\*|\*[ /]|# ).*/gm, '');
}

/** The distinct values of the pattern's first group. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))];
}

export function missingFrom(present: string[], needed: string[]): string[] {
  return [...new Set(needed).difference(new Set(present))];
}

/** The names whose sign is in the code. */
export function neededBy(code: string, signs: Record<string, RegExp>): string[] {
  return Object.keys(signs).filter((name) => signs[name].test(code));
}
