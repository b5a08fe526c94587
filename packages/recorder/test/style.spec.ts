import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, parse } from 'node:path';
import { expect, test } from 'vitest';
import { runTool } from '../simulator/runTool.ts';

const cwd = join(import.meta.dirname, '../../..');

function sources(...patterns) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', ...patterns];
  const files = execFileSync('git', args, { cwd, encoding: 'utf8' }).trim().split('\n');
  return files.filter((file) => existsSync(join(cwd, file)));
}

test('all Swift in the repository parses', () => {
  for (const files of Map.groupBy(sources('*.swift'), (file) => parse(file).dir).values()) {
    expect(runTool('swiftc', ['-parse', ...files], { cwd })).toBe('');
  }
});

test('all Swift in the repository passes swift format lint', () => {
  expect(runTool('swift', ['format', 'lint', '--strict', ...sources('*.swift')], { cwd })).toBe('');
});

test('all Kotlin in the repository passes ktlint', () => {
  expect(runTool('ktlint', ['--relative', ...sources('*.kt', '*.kts')], { cwd })).toBe('');
});

test('the two cores are made of the same files', () => {
  const names = (folder) =>
    sources(`packages/recorder/${folder}`)
      .map((file) => parse(file).name)
      .sort();

  expect(names('ios/Core/Sources/RecorderCore')).toEqual(names('android/core/src/main'));
});
