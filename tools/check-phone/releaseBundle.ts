import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Platform } from './projectFiles.ts';
import { REPOSITORY, runTool } from './reactNativeTools.ts';

const DEVELOPMENT_CODE = [
  /^(apps|packages)\/(?!.*node_modules\/).*(\/(dev|test)\/|\.test\.tsx?$)/,
  /^(packages\/drives|acceptance|tools)\//,
  /(^|\/)node_modules\/react-(native-web|dom)\//,
];

/** The package has no compiler for Linux on Arm. */
const HERMES_COMPILERS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

/** Bundles as a release build does. Gives the bundle's sources, relative to the repository. */
export function bundleRelease(platform: Platform, bundleFile: string): string[] {
  const mapFile = `${bundleFile}.map`;
  const release = ['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
  const outputs = ['--bundle-output', bundleFile, '--sourcemap-output', mapFile];
  runTool('react-native/cli.js', ['bundle', '--platform', platform, ...release, ...outputs], {
    FLEET_API_URL: 'https://fleet.example',
  });
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(mapFile, 'utf8')));
  return sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative(REPOSITORY, source).replaceAll(path.sep, '/'));
}

export function checkBundleSources(sources: string[]): string[] {
  return sources
    .filter((source) => DEVELOPMENT_CODE.some((pattern) => pattern.test(source)))
    .map((source) => `The release bundle holds ${source}`);
}

/** The size of the bundle as Hermes bytecode, or null on a machine with no compiler for it. */
export function compileToBytecode(bundleFile: string): number | null {
  const compiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return null;
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(
    path.join(REPOSITORY, 'node_modules/hermes-compiler/hermesc', compiler),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodeFile, bundleFile],
    { stdio: 'pipe' },
  );
  return statSync(bytecodeFile).size;
}
