import type { LinkedLibraries } from './autolinking.ts';
import { APP, captures, missingFrom, neededBy, readCode } from './projectFiles.ts';

/** What the Android Gradle Plugin makes only when asked, each with the sign that it is needed. */
const BUILD_FEATURES = {
  buildConfig: /\bBuildConfig\.|\bbuildConfigField\b/,
  compose: /import androidx\.compose\./,
  resValues: /\bresValue\b/,
  viewBinding: /import [\w.]+\.databinding\./,
};

/** React Native's plugin asks for `buildConfig`, but only in a library that applies it. */
const REACT_PLUGIN = /(plugin\W+|id\W+)com\.facebook\.react["']/;

/** What Gradle 9 and its Android plugin have dropped, or are dropping. */
const OUTDATED_CALLS = {
  dexOptions: /\bdexOptions\b/,
  jcenter: /\bjcenter\(/,
  'proguard-android.txt': /proguard-android\.txt/,
  variantFilter: /\bvariantFilter\b/,
};

/** Each linked library's own build file and source fit the tools that will build them. */
export function checkAndroidLibraries(root: string, libraries: LinkedLibraries): string[] {
  const properties = readCode(root, `${APP}/android/gradle.properties`);
  return Object.entries(libraries).flatMap(([name, library]) => {
    const android = library?.platforms.android;
    if (!android) return [];
    return checkLibrary(android.sourceDir, properties).map((problem) => `${name} ${problem}`);
  });
}

function checkLibrary(folder: string, appProperties: string): string[] {
  const gradle = readCode(folder, 'build.gradle{,.kts}');
  const source = readCode(folder, 'src/!(test|androidTest)/**/*.{java,kt}');
  if (!gradle || !source) return ['has no Gradle file or no source'];

  const problems = [
    ...missingFrom(featuresOn(gradle), neededBy(gradle + source, BUILD_FEATURES)).map(
      (feature) => `needs the build feature ${feature}, and does not switch it on`,
    ),
    ...neededBy(gradle, OUTDATED_CALLS).map((call) => `uses the outdated ${call}`),
    ...checkNamespace(folder, gradle),
  ];
  if (/\bgetReactNativeHost\(|\.reactNativeHost\b/.test(source)) {
    problems.push('reads ReactNativeHost, which this app lacks');
  }
  const alwaysAppliesKotlin = /^apply plugin\W+[\w.]*kotlin[.-]android/m.test(gradle);
  if (alwaysAppliesKotlin && !appProperties.includes('android.builtInKotlin=false')) {
    problems.push('applies the Kotlin plugin, which needs android.builtInKotlin=false');
  }
  return problems;
}

function featuresOn(gradle: string): string[] {
  const asked = captures(gradle, /\b(\w+)(?: =)? true\b/g);
  return REACT_PLUGIN.test(gradle) ? [...asked, 'buildConfig'] : asked;
}

/** React Native takes a missing namespace from the manifest, so either may name it. */
function checkNamespace(folder: string, gradle: string): string[] {
  const manifest = readCode(folder, 'src/main/AndroidManifest.xml');
  const names = captures(gradle + manifest, /\b(?:namespace|package) ?=? ?["']([\w.]+)["']/g);
  return names.length === 1 ? [] : [`needs one namespace, and names ${names.length}`];
}
