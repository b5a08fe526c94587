import path from 'node:path';
import { z } from 'zod';
import {
  ANDROID_RECORDER,
  captures,
  missingFrom,
  PLATFORMS,
  readAll,
  readText,
  RECORDER,
} from './projectFiles.ts';
import { runTool } from './reactNativeTools.ts';

const packageSchema = z.object({
  codegenConfig: z.object({
    name: z.string(),
    jsSrcsDir: z.string(),
    android: z.object({ javaPackageName: z.string() }),
    ios: z.object({ modulesProvider: z.object({ TripRecorder: z.string() }) }),
  }),
});
type CodegenConfig = z.infer<typeof packageSchema>['codegenConfig'];

const KOTLIN_TYPES: Record<string, string | undefined> = { boolean: 'Boolean', double: 'Double' };

export type GeneratedSpecs = { java: string; objectiveC: string };

/** Runs React Native's codegen on the recorder's TypeScript spec. */
export function generateSpecs(root: string, outputFolder: string): GeneratedSpecs {
  const { name, jsSrcsDir, android } = readCodegenConfig(root);
  const schemaFile = path.join(outputFolder, 'schema.json');
  runTool('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    schemaFile,
    path.join(root, RECORDER, jsSrcsDir),
  ]);
  for (const platform of PLATFORMS) {
    runTool('react-native/scripts/generate-specs-cli.js', [
      `--platform=${platform}`,
      `--schemaPath=${schemaFile}`,
      `--outputDir=${path.join(outputFolder, platform)}`,
      `--libraryName=${name}`,
      `--javaPackageName=${android.javaPackageName}`,
    ]);
  }
  const javaFolder = `android/java/${android.javaPackageName.replaceAll('.', '/')}`;
  return {
    java: readText(outputFolder, `${javaFolder}/NativeTripRecorderSpec.java`),
    objectiveC: readText(outputFolder, `ios/${name}/${name}.h`),
  };
}

export function checkAndroidModule(root: string, { java }: GeneratedSpecs): string[] {
  const folder = readCodegenConfig(root).android.javaPackageName.replaceAll('.', '/');
  const kotlin = readText(root, `${ANDROID_RECORDER}/java/${folder}/TripRecorderModule.kt`);
  const needed = [
    ...captures(java, /abstract \w+ (\w+\(.*\));/g).map(asKotlinOverride),
    // Android starts the Headless JS task instead of this event.
    ...emitters(java).filter((emitter) => emitter !== 'emitSyncRequested'),
  ];
  return absentFrom(kotlin, needed).map((code) => `TripRecorderModule.kt lacks ${code}`);
}

export function checkIosModule(root: string, { objectiveC }: GeneratedSpecs): string[] {
  const className = readCodegenConfig(root).ios.modulesProvider.TripRecorder;
  const shim = readText(root, `${RECORDER}/ios/${className}.mm`);
  const swift = readAll(root, `${RECORDER}/ios/*.swift`);

  const [protocol] = captures(objectiveC, /@protocol NativeTripRecorderSpec(.*?)@end/gs);
  const methods = captures(protocol, /^(- [^;]+);/gm).map((method) => method.replace(/\s+/g, ' '));
  const settings = captures(objectiveC, /(\w+\(\)) const;/g).map((getter) => `.${getter}`);
  const events = emitters(objectiveC).map((emitter) => `.${emitter}`);
  const calledFromShim = captures(shim, /\[TripRecorderModule (\w+)/g);
  const exposedToShim = captures(swift, /@objc public static func (\w+)/g);
  return [
    ...absentFrom(shim, [`@implementation ${className}`, ...methods, ...settings]).map(
      (code) => `${className}.mm lacks ${code}`,
    ),
    ...missingFrom(exposedToShim, calledFromShim).map((name) => `Swift does not expose ${name}`),
    ...absentFrom(swift, events).map((call) => `Swift never calls ${call}`),
  ];
}

function readCodegenConfig(root: string): CodegenConfig {
  return packageSchema.parse(JSON.parse(readText(root, `${RECORDER}/package.json`))).codegenConfig;
}

function emitters(generated: string): string[] {
  return captures(generated, /\b(emit[A-Z]\w+)/g);
}

/** `delay(double milliseconds)` becomes `override fun delay(milliseconds: Double)`. */
function asKotlinOverride(javaMethod: string): string {
  const method = javaMethod.replace(
    /(\w+) (\w+)/g,
    (_, type: string, name: string) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
  );
  return `override fun ${method}`;
}

/** Compares without white space and trailing commas, which the formatters choose. */
function absentFrom(source: string, snippets: string[]): string[] {
  const compact = (code: string): string => code.replace(/\s+/g, '').replaceAll(',)', ')');
  return snippets.filter((snippet) => !compact(source).includes(compact(snippet)));
}
