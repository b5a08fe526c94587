import { expect, test } from 'vitest';
import { analyseDrive, eventsOf, midDrive } from '../../test/analyseDrive.ts';

test.each([
  [0.27, []],
  [0.35, ['low harsh_brake']],
  [0.45, ['medium harsh_brake']],
  [0.55, ['high harsh_brake']],
  [0.9, ['high harsh_brake']],
])('braking at %s g gives %j', (g, events) => {
  expect(eventsOf(midDrive((drive) => drive.brake({ g })))).toEqual(events);
});

test.each([
  [0.27, []],
  [0.35, ['low harsh_accel']],
  [0.45, ['medium harsh_accel']],
])('accelerating at %s g gives %j', (g, events) => {
  expect(eventsOf(midDrive((drive) => drive.accelerate({ g })))).toEqual(events);
});

test.each([
  [0.32, []],
  [0.4, ['low harsh_turn']],
  [-0.5, ['medium harsh_turn']],
  [0.6, ['high harsh_turn']],
])('turning at %s g gives %j', (g, events) => {
  expect(eventsOf(midDrive((drive) => drive.turn({ g })))).toEqual(events);
});

test('a dab of the brakes, too short for the one-second mean, is no event', () => {
  expect(eventsOf(midDrive((drive) => drive.brake({ g: 0.5, seconds: 0.5 })))).toEqual([]);
});

test('two stabs at the brakes less than two seconds apart are one event, as hard as the harder', () => {
  const drive = midDrive((cruising) => cruising.brake({ g: 0.35 }).brake({ g: 0.45 }));

  expect(eventsOf(drive)).toEqual(['medium harsh_brake']);
});

test('two turns three seconds apart are two events', () => {
  const drive = midDrive((cruising) =>
    cruising.turn({ g: 0.4 }).cruise({ kmh: 70, seconds: 3 }).turn({ g: 0.4 }),
  );

  expect(eventsOf(drive)).toEqual(['low harsh_turn', 'low harsh_turn']);
});

test('a long fast bend is one event', () => {
  expect(eventsOf(midDrive((drive) => drive.turn({ g: 0.4, seconds: 25 })))).toEqual([
    'low harsh_turn',
  ]);
});

test('an event is dated at its start', () => {
  const startAt = Date.parse('2027-01-05T11:00:00Z');
  const drive = midDrive((cruising) => cruising.brake({ g: 0.45, seconds: 4 }), { startAt });

  expect(analyseDrive(drive).events[0].at).toMatch(/^2027-01-05T11:02:00\.\d00Z$/);
});

test('an event tells its peak', () => {
  const [event] = analyseDrive(midDrive((drive) => drive.brake({ g: 0.45, seconds: 3 }))).events;

  expect(Math.abs(event.peakG - 0.45)).toBeLessThan(0.02);
});
