import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { limitOn } from '../../../test/limitOn.ts';

const NOON = '2027-01-06T12:00+01:00';
const NIGHT = '2027-01-06T23:00+01:00';

const atNoonAndNight = (tags, circumstances?) =>
  [NOON, NIGHT].map((at) => limitOn(tags, { at, ...circumstances }).kmh);

test.each([
  ['120 @ (19:00-06:00)', [100, 120]],
  ['80 @ 22:00-06:00', [100, 80]],
  ['none @ (22:00-06:00)', [100, Infinity]],
  ['80 @ (Mo-Fr 07:00-13:00; Sa 10:00-12:00); 120 @ (22:00-06:00)', [80, 120]],
  ['80 @ Mo-Fr; 60 @ (22:00-06:00)', [80, 60]],
  ['80 @ wet', [100, 100]],
  ['120 @ dry', [120, 120]],
  ['80 @ (22:00-06:00 AND wet)', [100, 100]],
  ['120 @ (22:00-06:00 AND dry)', [100, 120]],
])('100 with %s is %j at noon and at night', (conditional, limits) => {
  expect(atNoonAndNight({ maxspeed: '100', 'maxspeed:conditional': conditional })).toEqual(limits);
});

test.each(['signals @ We', '80 @ wet, 120 @ (22:00-06:00)', '80 @ (06:00-22:00; 120 @ Su'])(
  '%s makes the limit unknown',
  (conditional) => {
    expect(limitOn({ maxspeed: '100', 'maxspeed:conditional': conditional }).source).toBe(
      'highest_legal',
    );
  },
);

test.each([
  ['France', 50],
  ['England', 30],
])("hours are the road's own: at half past four UTC, %s has %d", (place, kmh) => {
  const tags = { maxspeed: '50 km/h', 'maxspeed:conditional': '30 km/h @ (07:00-17:00)' };

  expect(limitOn(tags, { place, at: '2027-01-06T16:30Z' }).kmh).toBe(kmh);
});

test("one direction's conditional limit does not hide the one for both", () => {
  const tags = {
    maxspeed: '100',
    'maxspeed:conditional': '130 @ (19:00-06:00)',
    'maxspeed:forward:conditional': '80 @ wet',
  };

  expect(atNoonAndNight(tags)).toEqual([100, 130]);
});

test("the other direction's conditional limit does not count", () => {
  expect(limitOn({ maxspeed: '100', 'maxspeed:backward:conditional': '130 @ dry' }).kmh).toBe(100);
});

test.each(['maxspeed:lanes:conditional', 'maxspeed:lanes:forward:conditional'])(
  'the fastest lane of %s counts',
  (key) => {
    expect(atNoonAndNight({ maxspeed: '100', [key]: '130|100 @ (19:00-06:00)' })).toEqual([
      100, 130,
    ]);
  },
);

test('outside the hours of its only mapped limit, a street has its legal one', () => {
  const tags = { highway: 'residential', lit: 'yes', 'maxspeed:conditional': '30 @ (07:00-17:00)' };

  expect([NOON, NIGHT].map((at) => limitOn(tags, { at }))).toEqual([
    { kmh: 30, source: 'road' },
    { kmh: 50, source: 'legal' },
  ]);
});

test.each([
  [{ 'maxspeed:hgv:conditional': '60 @ (22:00-05:00)' }, [80, 60]],
  [{ 'maxspeed:hgv': '60', 'maxspeed:hgv:conditional': '70 @ (05:00-22:00)' }, [70, 60]],
  [{ 'maxspeed:hgv:conditional': '60 @ (weight>7.5)' }, [80, 80]],
  [{ 'maxspeed:hgv': '60', 'maxspeed:hgv:night': '70' }, [70, 70]],
  [{ 'maxspeed:conditional': '130 @ (19:00-06:00)' }, [80, 80]],
  [{ 'maxspeed:hgv': '70', 'maxspeed:conditional': '50 @ (22:00-06:00)' }, [70, 50]],
])('with %o a German truck has %j at noon and at night', (tags, limits) => {
  expect(
    atNoonAndNight({ maxspeed: '100', ...tags }, { place: 'Germany', vehicle: 'truck' }),
  ).toEqual(limits);
});

test("a truck's hours do not slow a car", () => {
  expect(
    atNoonAndNight({ maxspeed: '50', 'maxspeed:hgv:conditional': '30 @ (22:00-06:00)' }),
  ).toEqual([50, 50]);
});

test('no conditional limit that names no time, however it is written, lowers a limit', async () => {
  const part = fc.oneof(
    fc.nat(150),
    fc.constantFrom(' @ ', '(', ')', ';', ',', ' ', ':', '-', 'wet', ' AND '),
  );
  await fc.assert(
    fc.property(fc.array(part), (parts) => {
      const tags = { maxspeed: '100', 'maxspeed:conditional': `50 @ ${parts.join('')}` };

      expect(limitOn(tags).kmh).toBeGreaterThanOrEqual(100);
    }),
  );
});
