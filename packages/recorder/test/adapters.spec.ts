import { spawnSync } from 'node:child_process';
import { globSync, mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';

// With no SDK the adapters cannot compile. But the SDKs give them types and very few variables, so
// among the compiler's complaints, any other unknown variable is a slip of ours.
const ANDROID_VARIABLE = /^(applicationContext|inputData|reactApplicationContext|it)$/;
const APPLE_NAME = /^([A-Z]|k[A-Z]|errSec|clock_)/;

const cwd = join(import.meta.dirname, '..');

function complaints(compiler, args) {
  return spawnSync(compiler, args, { cwd, encoding: 'utf8', maxBuffer: Infinity }).stderr;
}

test('the Android adapter uses no undeclared variable', () => {
  using scratch = mkdtempDisposableSync(join(tmpdir(), 'adapter-'));
  const output = complaints('kotlinc', [
    'android/src',
    'android/core/src/main',
    '-d',
    scratch.path,
  ]);

  const variables = [
    ...output.matchAll(/:(\d+): error: unresolved reference '([a-z]\w*)'.*\n(?!import)(.*)/g),
  ]
    .filter(
      ([, column, , line]) => line[column - 2] !== '.' && !/^\w+\(/.test(line.slice(column - 1)),
    )
    .map(([, , name]) => name);

  expect(variables).toContain('applicationContext');
  expect(variables.filter((name) => !ANDROID_VARIABLE.test(name))).toEqual([]);
});

test('the iOS adapter uses no undeclared variable or function', () => {
  using scratch = mkdtempDisposableSync(join(tmpdir(), 'adapter-'));
  // The compiler would stop at the first framework that it lacks.
  const copies = globSync('ios/*.swift', { cwd }).map((file) => {
    const copy = join(scratch.path, basename(file));
    writeFileSync(
      copy,
      readFileSync(join(cwd, file), 'utf8').replace(/^import .*/gm, 'import Foundation'),
    );
    return copy;
  });
  const core = globSync('ios/Core/Sources/RecorderCore/**/*.swift', { cwd });
  const output = complaints('swiftc', [
    '-typecheck',
    '-continue-building-after-errors',
    ...copies,
    ...core,
  ]);

  const names = [...output.matchAll(/error: cannot find '(\w+)' in scope/g)].map(
    ([, name]) => name,
  );

  expect(names).toContain('UIApplication');
  expect(names.filter((name) => !APPLE_NAME.test(name))).toEqual([]);
});
