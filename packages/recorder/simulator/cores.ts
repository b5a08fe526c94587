import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { runTool } from './runTool.ts';

/** A real native core inside its simulated phone. */
export interface Core {
  name: string;
  /** Quick when no source has changed. */
  build(): void;
  run(script: string): string;
}

const KOTLIN_FOLDER = join(import.meta.dirname, '../android/core');
const SWIFT_OPTIONS = ['--package-path', join(import.meta.dirname, '../ios/Core'), '-c', 'release'];

export const kotlinCore: Core = {
  name: 'Kotlin',
  build() {
    const jar = kotlinJar();
    if (existsSync(jar)) return;
    const unfinished = join(KOTLIN_FOLDER, 'build/unfinished.jar');
    rmSync(join(KOTLIN_FOLDER, 'build'), { recursive: true, force: true });
    runTool('kotlinc', ['src', '-Werror', '-include-runtime', '-d', unfinished], {
      cwd: KOTLIN_FOLDER,
    });
    renameSync(unfinished, jar);
  },
  run: (script) =>
    runTool('java', ['-Dfile.encoding=UTF-8', '-Dstdout.encoding=UTF-8', '-jar', kotlinJar()], {
      input: script,
    }),
};

export const swiftCore: Core = {
  name: 'Swift',
  build() {
    runTool('swift', ['build', ...SWIFT_OPTIONS]);
  },
  run: (script) => runTool('swift', ['run', '--skip-build', ...SWIFT_OPTIONS], { input: script }),
};

function kotlinJar(): string {
  const hash = createHash('sha256');
  for (const file of globSync('src/**/*.kt', { cwd: KOTLIN_FOLDER }).sort()) {
    hash.update(readFileSync(join(KOTLIN_FOLDER, file)));
  }
  return join(KOTLIN_FOLDER, `build/simulator-${hash.digest('hex').slice(0, 12)}.jar`);
}
