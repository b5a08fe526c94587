import { z } from 'zod';
import { APP, PLATFORMS, readText, type Platform } from './projectFiles.ts';
import { runTool } from './reactNativeTools.ts';

/** Any other library with native code belongs on both platforms. */
const EXPECTED_PLATFORMS: Record<string, readonly Platform[] | undefined> = {
  '@fleet/recorder': PLATFORMS,
  '@nozbe/watermelondb': [],
  'react-native-maps': ['ios'],
  'react-native-webview': ['android'],
};

const librarySchema = z.object({
  platforms: z.object({
    ios: z.object({ podspecPath: z.string() }).nullable(),
    android: z.object({ sourceDir: z.string(), packageInstance: z.string() }).nullable(),
  }),
});
const configSchema = z.object({ dependencies: z.record(z.string(), librarySchema.optional()) });
export type LinkedLibraries = z.infer<typeof configSchema>['dependencies'];

const sqlCipherSetting = z.object({ 'op-sqlite': z.object({ sqlcipher: z.literal(true) }) });

/** What CocoaPods and Gradle are told to link. */
export function readLinkedLibraries(): LinkedLibraries {
  return configSchema.parse(JSON.parse(runTool('react-native/cli.js', ['config']))).dependencies;
}

export function checkAutolinking(root: string, libraries: LinkedLibraries): string[] {
  const problems = PLATFORMS.flatMap((platform) => checkPlatform(platform, libraries));

  for (const [name, library] of Object.entries(libraries)) {
    if (library?.platforms.android?.packageInstance.includes('reactNativeHost')) {
      problems.push(`${name} is made from reactNativeHost, which is null`);
    }
  }
  // op-sqlite's podspec and Gradle file both read the package.json above the native project.
  if (!sqlCipherSetting.safeParse(JSON.parse(readText(root, `${APP}/package.json`))).success) {
    problems.push('op-sqlite would be built without SQLCipher');
  }
  return problems;
}

function checkPlatform(platform: Platform, libraries: LinkedLibraries): string[] {
  return Object.keys({ ...EXPECTED_PLATFORMS, ...libraries }).flatMap((name) => {
    const isExpected = (EXPECTED_PLATFORMS[name] ?? PLATFORMS).includes(platform);
    const isLinked = Boolean(libraries[name]?.platforms[platform]);
    if (isLinked === isExpected) return [];
    return `${name} ${isLinked ? 'should not be' : 'is not'} linked on ${platform}`;
  });
}
