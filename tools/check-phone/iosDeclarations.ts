import { parse } from 'plist';
import { z } from 'zod';
import {
  APP,
  captures,
  IOS_APP,
  missingFrom,
  neededBy,
  readAll,
  readText,
  RECORDER,
} from './projectFiles.ts';
import { SIGN_IN_SCHEME } from './signInScheme.ts';

// Each table pairs a declaration with the sign in the code that it is needed.
const USAGE_TEXTS = {
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /authorizedAlways|LOCATION_ALWAYS/,
  NSLocationTemporaryUsageDescriptionDictionary: /(check|request)LocationAccuracy/,
  NSMotionUsageDescription: /CMMotionActivityManager/,
  NSBluetoothAlwaysUsageDescription: /CB(Central|Peripheral)Manager/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSMicrophoneUsageDescription: /requestRecordPermission/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};
const BACKGROUND_MODES = {
  location: /allowsBackgroundLocationUpdates/,
  fetch: /BGAppRefreshTaskRequest/,
  processing: /BGProcessingTaskRequest/,
};
const PERMISSION_HANDLERS = {
  LocationAccuracy: /(check|request)LocationAccuracy/,
  LocationAlways: /\bLOCATION_ALWAYS\b/,
  LocationWhenInUse: /\bLOCATION_WHEN_IN_USE\b/,
  Motion: /\bMOTION\b/,
  Notifications: /(check|request)Notifications/,
};
const REQUIRED_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: /volumeAvailableCapacity|systemFreeSize/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /attributesOfItem|[mM]odificationDate|creationDate/,
  NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime/,
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults/,
};

const names = z.array(z.string());
const infoSchema = z.looseObject({
  BGTaskSchedulerPermittedIdentifiers: names,
  CFBundleURLTypes: z.array(z.object({ CFBundleURLSchemes: names })),
  NSAppTransportSecurity: z.record(z.string(), z.unknown()),
  UIBackgroundModes: names,
});
const privacySchema = z.object({
  NSPrivacyAccessedAPITypes: z.array(z.object({ NSPrivacyAccessedAPIType: z.string() })),
});

export function checkIosDeclarations(root: string): string[] {
  const code = readAll(
    root,
    `${IOS_APP}/*.swift`,
    `${RECORDER}/ios/{*,Core/Sources/RecorderCore/*}.swift`,
    `${APP}/src/device/*.ios.ts`,
  );
  return [
    ...checkInfoPlist(root, code),
    ...checkPrivacyManifest(root, code),
    ...checkPodfile(root, code),
  ];
}

/** Apple wants a text for all that is linked, whether or not the app ever calls it. */
export function missingUsageTexts(root: string, code: string): string[] {
  const info = infoSchema.parse(parse(readText(root, `${IOS_APP}/Info.plist`)));
  return missingFrom(keysWithValue(info), neededBy(code, USAGE_TEXTS));
}

function checkInfoPlist(root: string, code: string): string[] {
  const text = readText(root, `${IOS_APP}/Info.plist`);
  const info = infoSchema.parse(parse(text));
  const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  const tasks = captures(code, /TaskRequest\(identifier: "(.+?)"/g);
  const keysRead = captures(code, /forInfoDictionaryKey: "(\w+)"/g);
  const lacking = [
    ...missingUsageTexts(root, code),
    ...missingFrom(keysWithValue(info), keysRead),
    ...missingFrom(info.UIBackgroundModes, neededBy(code, BACKGROUND_MODES)).map(
      (mode) => `the background mode ${mode}`,
    ),
    ...missingFrom(info.BGTaskSchedulerPermittedIdentifiers, tasks).map((id) => `the task ${id}`),
    ...missingFrom(schemes, [SIGN_IN_SCHEME]).map((scheme) => `the URL scheme ${scheme}`),
  ];
  const classesNamed = captures(text, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  return [
    ...lacking.map((what) => `Info.plist lacks ${what}`),
    ...missingFrom(captures(code, /class (\w+)/g), classesNamed).map(
      (name) => `Info.plist's ${name} has no class`,
    ),
    ...keysWithValue(info.NSAppTransportSecurity).map(
      (key) => `${key} allows cleartext in a release`,
    ),
  ];
}

function checkPrivacyManifest(root: string, code: string): string[] {
  const manifest = privacySchema.parse(parse(readText(root, `${IOS_APP}/PrivacyInfo.xcprivacy`)));
  const declared = manifest.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
  return missingFrom(declared, neededBy(code, REQUIRED_REASONS)).map(
    (category) => `The privacy manifest gives no reason for ${category}`,
  );
}

function checkPodfile(root: string, code: string): string[] {
  const podfile = readText(root, `${APP}/ios/Podfile`);
  const handlers = captures(podfile, /^setup_permissions\(%w\[(.*)\]\)/gm).flatMap((list) =>
    list.split(' '),
  );
  return missingFrom(handlers, neededBy(code, PERMISSION_HANDLERS)).map(
    (handler) => `The Podfile does not set up the permission ${handler}`,
  );
}

function keysWithValue(dictionary: Record<string, unknown>): string[] {
  return Object.keys(dictionary).filter((key) => dictionary[key]);
}
