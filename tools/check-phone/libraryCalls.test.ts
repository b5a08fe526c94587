import { describe, expect, test } from 'vitest';
import { checkLibraryCalls } from './libraryCalls.ts';
import { ANDROID_APP, ANDROID_RECORDER, APP, IOS_APP } from './projectFiles.ts';
import { spoiltCopy } from './test/spoiltCopy.ts';

const DEVICE = `${APP}/src/device`;
const SENTRY_IN_JAVASCRIPT = `${DEVICE}/sentryMonitoring.ts`;

const problemsOf = (file, text, replacement = '') =>
  checkLibraryCalls(spoiltCopy(file, text, replacement));

test.each(['android_channel_id', 'setNotificationChannel'])(
  'a notification without %s is found',
  (text) => {
    const file = `${DEVICE}/localNotifications.ts`;
    expect(problemsOf(file, text)).toEqual([
      `${file} posts a notification with no channel, which Android drops`,
    ]);
  },
);

test('a code that AppAuth exchanges is found', () => {
  const file = `${DEVICE}/authorizeWithAppAuth.ts`;
  expect(problemsOf(file, 'skipCodeExchange', '// skipCodeExchange')).toEqual([
    `${file} lets AppAuth judge the tokens by the phone's clock`,
  ]);
});

test.each(['.formatToParts(', '.toZonedDateTimeISO('])('a date read by %s is found', (call) => {
  const file = 'packages/domain/src/time/wallClock.ts';
  expect(problemsOf(file, '.format(', call)).toEqual([
    `${file} depends on Hermes's labels for the parts of a date`,
  ]);
});

test("React Native's fetch is found", () => {
  const file = `${DEVICE}/phoneNetwork.ts`;
  expect(problemsOf(file, ': fetchWithoutTimers', ': (url, init) => fetch(url, init)')).toEqual([
    `${file} calls fetch, which hangs while Android stops timers`,
  ]);
});

test('work that replaces running work is found', () => {
  const file = `${ANDROID_RECORDER}/java/com/fleetdrivinganalysis/recorder/CheckWorker.kt`;
  const call = 'enqueueUniqueWork("check", ExistingWorkPolicy.REPLACE, request)';
  expect(problemsOf(file, /replaceWaitingWork.*/, call)).toEqual([
    `${file} can cancel the worker that started its process`,
  ]);
});

test("a second start of Sentry's native side is found", () => {
  expect(problemsOf(SENTRY_IN_JAVASCRIPT, 'autoInitializeNativeSdk: false')).toEqual([
    `${SENTRY_IN_JAVASCRIPT} restarts Sentry's native side without its filter`,
  ]);
});

describe.each([
  SENTRY_IN_JAVASCRIPT,
  `${IOS_APP}/CrashReports.swift`,
  `${ANDROID_APP}/java/com/fleetdrivinganalysis/CrashReports.kt`,
])('in %s', (file) => {
  test.each([
    ['starts Sentry with no filter', /.*beforeSend.*/i],
    ['sends Sentry breadcrumbs', /.*maxBreadcrumbs.*/],
    ['sends Sentry sessions', /.*AutoSessionTracking.*/],
  ])('code that %s is found', (harm, line) => {
    expect(problemsOf(file, line)).toEqual([`${file} ${harm}`]);
  });

  test('a filter that differs from the others is found', () => {
    expect(problemsOf(file, '{4,}', '{9,}')).toEqual([
      "Sentry's filters disagree on what to blank out",
    ]);
  });
});
