import { LANGUAGES } from '@fleet/domain';
import { parse, parseOpenStep } from 'plist';
import { z } from 'zod';
import { ANDROID_APP, captures, IOS_APP, missingFrom, readText } from './projectFiles.ts';
import { attributeValues, readXml } from './xml.ts';

/** Info.plist itself holds the English. */
const TRANSLATIONS = LANGUAGES.filter((language) => language !== 'en');

const textsSchema = z.record(z.string(), z.string().min(1));
const infoSchema = z.looseObject({
  CFBundleLocalizations: z.array(z.string()),
  NSLocationTemporaryUsageDescriptionDictionary: textsSchema,
});

/** Both projects declare each of the app's languages, and iOS can ask for permissions in each. */
export function checkLanguages(root: string): string[] {
  const info = infoSchema.parse(parse(readText(root, `${IOS_APP}/Info.plist`)));
  const project = readText(root, `${IOS_APP}.xcodeproj/project.pbxproj`);
  const permissionTexts = [
    ...Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
  ];
  return [
    ...missingFrom(androidLanguages(root), [...LANGUAGES]).map(
      (language) => `Android does not declare the language ${language}`,
    ),
    ...missingFrom(info.CFBundleLocalizations, [...LANGUAGES]).map(
      (language) => `Info.plist does not declare the language ${language}`,
    ),
    ...missingFrom(captures(project, /(\w+)\.lproj\/InfoPlist\.strings/g), TRANSLATIONS).map(
      (language) => `The Xcode project leaves out ${language}.lproj`,
    ),
    ...TRANSLATIONS.flatMap((language) =>
      missingFrom(translatedKeys(root, language), permissionTexts).map(
        (key) => `${language}.lproj lacks ${key}`,
      ),
    ),
  ];
}

function androidLanguages(root: string): string[] {
  const manifest = readXml(root, `${ANDROID_APP}/AndroidManifest.xml`);
  return attributeValues(manifest, 'application', 'android:localeConfig')
    .map((resource) => readXml(root, `${ANDROID_APP}/res/${resource.replace('@', '')}.xml`))
    .flatMap((config) => attributeValues(config, 'locale', 'android:name'));
}

/** A strings file is an old-style property list without its outer braces. */
function translatedKeys(root: string, language: string): string[] {
  const strings = readText(root, `${IOS_APP}/${language}.lproj/InfoPlist.strings`);
  return Object.keys(textsSchema.parse(parseOpenStep(`{${strings}}`)));
}
