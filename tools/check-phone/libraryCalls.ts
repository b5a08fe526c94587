import {
  ANDROID_APP,
  ANDROID_RECORDER,
  APP,
  captures,
  findFiles,
  IOS_APP,
  readCode,
} from './projectFiles.ts';

const SHIPPED_CODE = [
  `{${APP},packages/domain,packages/recorder}/src/**/!(*.test).{ts,tsx}`,
  `${IOS_APP}/*.swift`,
  `{${ANDROID_APP},${ANDROID_RECORDER}}/**/*.kt`,
];

const ANY_SENTRY_START = /Sentry\w*\.(init|start)\(/;

/** Calls that work in every test and go wrong on a phone, unless their file also has the remedy. */
const RISKY_CALLS: { call: RegExp; remedy?: RegExp; harm: string }[] = [
  {
    call: /\.postLocalNotification\(/,
    remedy: /\.setNotificationChannel\([^]*android_channel_id/,
    harm: 'posts a notification with no channel, which Android drops',
  },
  {
    call: /from 'react-native-app-auth'/,
    remedy: /skipCodeExchange: true/,
    harm: "lets AppAuth judge the tokens by the phone's clock",
  },
  {
    call: /\.formatToParts\(|\.toZonedDateTime|ZonedDateTime\.from\(/,
    harm: "depends on Hermes's labels for the parts of a date",
  },
  {
    call: /(await|return|=>?) fetch\(/,
    harm: 'calls fetch, which hangs while Android stops timers',
  },
  {
    call: /ExistingWorkPolicy\.REPLACE/,
    harm: 'can cancel the worker that started its process',
  },
  {
    call: /\bSentry\.init\(/,
    remedy: /autoInitializeNativeSdk: false/,
    harm: "restarts Sentry's native side without its filter",
  },
  { call: ANY_SENTRY_START, remedy: /beforeSend/i, harm: 'starts Sentry with no filter' },
  { call: ANY_SENTRY_START, remedy: /maxBreadcrumbs\W+0\b/, harm: 'sends Sentry breadcrumbs' },
  { call: ANY_SENTRY_START, remedy: /AutoSessionTracking\W+false/, harm: 'sends Sentry sessions' },
];

export function checkLibraryCalls(root: string): string[] {
  return [
    ...findFiles(root, ...SHIPPED_CODE).flatMap((file) => checkFile(root, file)),
    ...checkSentryFiltersAgree(root),
  ];
}

function checkFile(root: string, file: string): string[] {
  const code = readCode(root, file);
  return RISKY_CALLS.filter(({ call, remedy }) => call.test(code) && !remedy?.test(code)).map(
    ({ harm }) => `${file} ${harm}`,
  );
}

/** Only JavaScript's filter can be tested, so Swift's and Kotlin's must have the same pattern. */
function checkSentryFiltersAgree(root: string): string[] {
  const code = readCode(root, ...SHIPPED_CODE);
  const patterns = captures(code, /id_?or_?coordinate = (?:Regex\()?[/#"]+([^/"]+)/gi);
  return patterns.length === 1 ? [] : ["Sentry's filters disagree on what to blank out"];
}
