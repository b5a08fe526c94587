import { expect, test } from 'vitest';
import { analyseDrive, eventsOf, midDrive, withSatNav } from '../../test/analyseDrive.ts';

const LEANING = { leans: true };
const MOTORCYCLE = { vehicleType: 'motorcycle' };

const sBends = (g) => (ride) =>
  ride.turn({ g, seconds: 8 }).turn({ g: -g, seconds: 8 }).turn({ g, seconds: 8 });

test.each([
  [0.3, []],
  [0.4, ['low harsh_turn']],
  [-0.5, ['medium harsh_turn']],
  [0.8, ['high harsh_turn']],
])('leaning through a bend at %s g gives %j', (g, events) => {
  const ride = midDrive((cruising) => cruising.turn({ g, seconds: 3 }), LEANING);

  expect(eventsOf(ride, MOTORCYCLE)).toEqual(events);
});

test('with no headings, a motorcycle’s cornering is not measured, but its braking is', () => {
  const ride = midDrive(sBends(0.6), LEANING);
  const gps = ride.samples().gps.map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));

  const { subScores } = analyseDrive(ride, { ...MOTORCYCLE, gps }).details;

  expect(subScores).toMatchObject({ harsh_turn: null, harsh_brake: 10 });
});

test('leaning in a tunnel passes for neither braking nor acceleration', () => {
  const ride = midDrive((cruising) => cruising.tunnel(sBends(0.8)), LEANING);

  expect(eventsOf(ride, MOTORCYCLE)).toEqual([]);
});

test('the phone still feels a motorcycle brake in a tunnel', () => {
  const ride = midDrive((cruising) => cruising.tunnel((dark) => dark.brake({ g: 0.45 })), LEANING);

  expect(eventsOf(ride, MOTORCYCLE)).toEqual(['medium harsh_brake']);
});

test.each([
  ['in the open', sBends(0.8)],
  ['in a tunnel', (ride) => ride.tunnel(sBends(0.8))],
])('leaning %s does not pass for a hand', (_where, steps) => {
  const handsOnly = { ...MOTORCYCLE, rules: { distractionRule: 'hands_only' } };

  expect(analyseDrive(withSatNav(steps, LEANING), handsOnly).distractionScore).toBe(10);
});
