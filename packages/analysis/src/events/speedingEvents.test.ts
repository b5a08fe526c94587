import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive, eventsOf, midDrive, onRoadsOf } from '../../test/analyseDrive.ts';

const driveAt = (kmh) => aDrive().cruise({ kmh, minutes: 3 });

/** A drive has one fix a second, so these indexes are seconds too. */
const limitBetween = (first, last, { inside, outside }) => ({
  limitAt: (_point, index) => ({
    kmh: index >= first && index <= last ? inside : outside,
    source: 'road',
  }),
});

test.each([
  [54, []],
  [57, ['low speeding']],
  [62, ['medium speeding']],
  [67, ['high speeding']],
])('%s km/h where the limit is 50 gives %j', (kmh, events) => {
  expect(eventsOf(driveAt(kmh), onRoadsOf(50))).toEqual(events);
});

test('nine seconds over the limit are no event', () => {
  expect(eventsOf(driveAt(57), limitBetween(60, 69, { inside: 50, outside: 80 }))).toEqual([]);
});

test('ten seconds over the limit are an event', () => {
  expect(eventsOf(driveAt(57), limitBetween(60, 70, { inside: 50, outside: 80 }))).toEqual([
    'low speeding',
  ]);
});

test('an event tells its length, its limit and its top speed', () => {
  const { events } = analyseDrive(driveAt(62), limitBetween(60, 90, { inside: 50, outside: 80 }));

  expect(events).toMatchObject([
    { durationSec: 30, limitKmh: 50, speedKmh: expect.closeTo(62, 0) },
  ]);
});

test('slowing down and speeding again is a second event', () => {
  const drive = midDrive((speeding) => speeding.cruise({ kmh: 55, seconds: 30 }));

  expect(eventsOf(drive, onRoadsOf(60))).toEqual(['low speeding', 'low speeding']);
});

test('speeding into a tunnel and out of it is one event', () => {
  expect(
    eventsOf(
      midDrive((drive) => drive.tunnel()),
      onRoadsOf(60),
    ),
  ).toEqual(['low speeding']);
});

test('a moment on a faster road does not make two events of one', () => {
  expect(eventsOf(driveAt(57), limitBetween(60, 66, { inside: 110, outside: 50 }))).toEqual([
    'low speeding',
  ]);
});

test('speeding in two villages is two events, however fast the lawful road between them', () => {
  expect(eventsOf(driveAt(57), limitBetween(30, 150, { inside: 90, outside: 50 }))).toEqual([
    'low speeding',
    'low speeding',
  ]);
});

test('one fix matched to a slower road does not raise the intensity', () => {
  expect(eventsOf(driveAt(57), limitBetween(60, 60, { inside: 30, outside: 50 }))).toEqual([
    'low speeding',
  ]);
});

test('a road with no limit cannot be sped on', () => {
  expect(analyseDrive(driveAt(180), onRoadsOf(Infinity)).details.subScores.speeding).toBe(10);
});

test('with no known limit, speeding is not measured', () => {
  expect(analyseDrive(driveAt(180)).details.subScores.speeding).toBeNull();
});

test("going over the country's highest limit is an event on any road", () => {
  const limitAt = () => ({ kmh: 113, source: 'highest_legal' });

  expect(eventsOf(driveAt(130), { limitAt })).toEqual(['low speeding']);
});

test("keeping under the country's highest limit earns no speeding score", () => {
  const { details } = analyseDrive(driveAt(100), {
    limitAt: () => ({ kmh: 113, source: 'highest_legal' }),
  });

  expect(details).toMatchObject({ knownLimitShare: 0, subScores: { speeding: null } });
});

const SPEEDING_OFF = { ...onRoadsOf(50), rules: { speedingRule: 'off' } };

test('speeding that is switched off has no event, no cost and no sub-score', () => {
  expect(analyseDrive(driveAt(90), SPEEDING_OFF)).toMatchObject({
    events: [],
    safetyScore: 10,
    details: { subScores: { speeding: null } },
  });
});

test('with speeding switched off, the limits still tell the traffic', () => {
  expect(analyseDrive(driveAt(15), SPEEDING_OFF).traffic).toBe('dense');
});
