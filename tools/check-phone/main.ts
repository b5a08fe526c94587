// Checks all of the phone app that can be checked without Apple's or Google's SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidDeclarations } from './androidDeclarations.ts';
import { checkAndroidLibraries } from './androidLibraries.ts';
import { checkAutolinking, readLinkedLibraries } from './autolinking.ts';
import { checkBundleInputs } from './bundleInputs.ts';
import { checkAndroidModule, checkIosModule, generateSpecs } from './codegen.ts';
import { checkGradleProject } from './gradleProject.ts';
import { checkIosDeclarations } from './iosDeclarations.ts';
import { checkIosLibraries } from './iosLibraries.ts';
import { checkLanguages } from './languages.ts';
import { checkLibraryCalls } from './libraryCalls.ts';
import { PLATFORMS, type Platform } from './projectFiles.ts';
import { REPOSITORY } from './reactNativeTools.ts';
import { bundleRelease, checkBundleSources, compileToBytecode } from './releaseBundle.ts';
import { checkWakeUp } from './wakeUp.ts';
import { checkXcodeProject } from './xcodeProject.ts';

type Check = () => string[] | Promise<string[]>;

const scratch = mkdtempSync(path.join(tmpdir(), 'check-phone-'));

await run('Xcode project', () => checkXcodeProject(REPOSITORY));
await run('Gradle project', () => checkGradleProject(REPOSITORY));
await run('iOS declarations', () => checkIosDeclarations(REPOSITORY));
await run('Android declarations', () => checkAndroidDeclarations(REPOSITORY));
await run('Languages', () => checkLanguages(REPOSITORY));
await run('Autolinking', () => checkAutolinking(REPOSITORY, readLinkedLibraries()));
await run('Android libraries', () => checkAndroidLibraries(REPOSITORY, readLinkedLibraries()));
await run('iOS libraries', () => checkIosLibraries(REPOSITORY, readLinkedLibraries()));
await run('Calls to libraries', () => checkLibraryCalls(REPOSITORY));
await run('Codegen', checkCodegen);
for (const platform of PLATFORMS)
  await run(`Release bundle for ${platform}`, () => checkRelease(platform));

rmSync(scratch, { recursive: true });

async function run(title: string, check: Check): Promise<void> {
  console.log(title);
  const problems = await problemsOf(check);
  for (const problem of problems) console.log(`  FAILED: ${problem}`);
  if (problems.length === 0) console.log('  ok');
  else process.exitCode = 1;
}

async function problemsOf(check: Check): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [String(error)];
  }
}

function checkCodegen(): string[] {
  const specs = generateSpecs(REPOSITORY, scratch);
  return [...checkIosModule(REPOSITORY, specs), ...checkAndroidModule(REPOSITORY, specs)];
}

async function checkRelease(platform: Platform): Promise<string[]> {
  const bundleFile = path.join(scratch, `${platform}.bundle`);
  const sources = bundleRelease(platform, bundleFile);
  const bytes = compileToBytecode(bundleFile);
  const bytecode =
    bytes === null
      ? 'bytecode skipped: Hermes has no compiler for this machine'
      : `${(bytes / 1e6).toFixed(2)} MB of Hermes bytecode`;
  console.log(`  ${sources.length} modules, ${bytecode}`);
  const unwatched = platform === 'android' ? checkBundleInputs(REPOSITORY, sources) : [];
  return [
    ...checkBundleSources(sources),
    ...unwatched,
    ...(await checkWakeUp(bundleFile, sources)),
  ];
}
