import path from 'node:path';
import type { LinkedLibraries } from './autolinking.ts';
import { missingUsageTexts } from './iosDeclarations.ts';
import { APP, captures, IOS_APP, readCode, readText } from './projectFiles.ts';

/** Apple's private names begin with an underscore, and can be reached only through a string. */
const PRIVATE_NAME = /(?:FromString\(|\bSelector\(+|[vV]alue\(?[fF]orKey: ?)@?"(_[\w:]+)"/g;

/** Each place that says which Xcode builds the app. A runner has the Xcode of its macOS's number. */
const XCODE_VERSIONS = {
  [`${APP}/ios/Podfile`]: /OLDEST_XCODE = (\d+)/g,
  'docs/phone-builds.md': /needs\s+Xcode\s+(\d+)/g,
  '.github/workflows/phone-builds.yml': /runs-on: macos-(\d+)/g,
};

/** From this version on, Xcode is numbered like the newest iOS that it knows. */
const FIRST_SHARED_VERSION = 26;

/** Each linked pod can be built with our Xcode and for our oldest iOS, and can pass Apple's scan. */
export function checkIosLibraries(root: string, libraries: LinkedLibraries): string[] {
  return Object.entries(libraries).flatMap(([name, library]) => {
    const ios = library?.platforms.ios;
    if (!ios) return [];
    return checkPod(root, ios.podspecPath).map((problem) => `${name} ${problem}`);
  });
}

function checkPod(root: string, podspecPath: string): string[] {
  const { dir, base } = path.parse(podspecPath);
  const podspec = readCode(dir, base);
  const sourcePatterns = captures(
    podspec,
    /["']([\w/*]+\*\.(?:swift|\{[\w,]*\bmm?\b[\w,]*\}))["']/g,
  );
  const source = readCode(dir, ...sourcePatterns);
  if (!source) return ['names no source in its podspec'];

  return [
    ...captures(source, PRIVATE_NAME).map((name) => `uses Apple's private ${name}`),
    ...missingUsageTexts(root, source).map((key) => `needs ${key} in Info.plist`),
    ...checkXcode(root, source),
    ...checkOldestIos(root, podspec),
  ];
}

/** Code behind a version check must still be compiled, by an Xcode that knows that version. */
function checkXcode(root: string, source: string): string[] {
  const needed = highest(source, /[#@]available\(iOS (\d+)/g);
  if (needed < FIRST_SHARED_VERSION) return [];
  return Object.entries(XCODE_VERSIONS)
    .filter(([file, version]) => highest(readText(root, file), version) < needed)
    .map(([file]) => `needs Xcode ${needed}, which ${file} does not ask for`);
}

function checkOldestIos(root: string, podspec: string): string[] {
  const needed = highest(podspec, /\bios(?:\.deployment_target)?[ :,=>]+["']([\d.]+)["']/g);
  const project = readText(root, `${IOS_APP}.xcodeproj/project.pbxproj`);
  const oldest = highest(project, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g);
  return needed > oldest ? [`needs iOS ${needed}, and the app runs on ${oldest}`] : [];
}

function highest(text: string, version: RegExp): number {
  return Math.max(0, ...captures(text, version).map(parseFloat));
}
