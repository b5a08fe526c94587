import path from 'node:path';
import { parseOpenStep } from 'plist';
import { z } from 'zod';
import {
  APP,
  captures,
  findFiles,
  IOS_APP,
  missingFrom,
  readText,
  RECORDER,
} from './projectFiles.ts';
import { attributeValues, readXml } from './xml.ts';

const PROJECT = `${IOS_APP}.xcodeproj`;
const ASSETS = `${IOS_APP}/Images.xcassets`;

const projectSchema = z.object({
  objects: z.record(
    z.string(),
    z.object({
      name: z.string().default(''),
      path: z.string().default(''),
      fileRef: z.string().default(''),
      files: z.array(z.string()).default([]),
    }),
  ),
});
type ProjectObjects = z.infer<typeof projectSchema>['objects'];

const assetSchema = z.object({
  images: z.array(z.object({ filename: z.string().optional() })).default([]),
});

/** The project, its assets and the recorder's podspec agree with the files on disk. */
export function checkXcodeProject(root: string): string[] {
  const text = readText(root, `${PROJECT}/project.pbxproj`);
  const { objects } = projectSchema.parse(parseOpenStep(text));

  const schemeTargets = findFiles(root, `${PROJECT}/xcshareddata/xcschemes/*`).flatMap((file) =>
    attributeValues(readXml(root, file), 'BuildableReference', 'BlueprintIdentifier'),
  );
  const idsUsed = [...captures(text, /\b([0-9A-F]{24})\b/g), ...schemeTargets];
  const unknownIds = missingFrom(Object.keys(objects), idsUsed);
  if (unknownIds.length > 0) return unknownIds.map((id) => `The project has no object ${id}`);

  const named = [
    ...captures(text, /= (FleetDrivingAnalysis\/.+?);/g).map((file) => `${APP}/ios/${file}`),
    ...assetFiles(root),
    ...captures(readText(root, `${RECORDER}/FleetRecorder.podspec`), /'(ios\/.+?)'/g).map(
      (pattern) => `${RECORDER}/${pattern}`,
    ),
  ];
  const absent = named.filter((pattern) => findFiles(root, pattern).length === 0);
  return [
    ...absent.map((pattern) => `${pattern} is named but does not exist`),
    ...checkAllIsBuilt(root, objects),
  ];
}

function checkAllIsBuilt(root: string, objects: ProjectObjects): string[] {
  const built = Object.values(objects)
    .flatMap((phase) => phase.files)
    .map((id) => objects[objects[id].fileRef])
    .map((file) => file.name || path.basename(file.path));
  const onDisk = findFiles(
    path.join(root, IOS_APP),
    '*.{swift,xcassets,xcprivacy}',
    '*.lproj/*',
  ).map((file) => path.basename(file));
  return missingFrom(built, onDisk).map((file) => `${file} is in no build phase`);
}

function assetFiles(root: string): string[] {
  const images = findFiles(root, `${ASSETS}/*/Contents.json`).flatMap((file) =>
    assetSchema
      .parse(JSON.parse(readText(root, file)))
      .images.flatMap(({ filename }) => (filename ? `${path.dirname(file)}/${filename}` : [])),
  );
  const info = readText(root, `${IOS_APP}/Info.plist`);
  const launchAssets = captures(info, /UI(?:Color|Image)Name<\/key>\s*<string>(\w+)/g);
  return [...images, ...launchAssets.map((name) => `${ASSETS}/${name}.*`)];
}
