import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { MINUTE_MS } from './units.ts';
import { fromWallMs, toWallMs } from './wallClock.ts';

const wallMsOf = (zoned) => zoned.toPlainDateTime().toZonedDateTime('UTC').epochMilliseconds;

/** The next change of some zone's clocks, if it has one, and up to three hours either way. */
const aroundAChange = fc
  .record({
    timeZone: fc.constantFrom('UTC', '+05:45', ...Intl.supportedValuesOf('timeZone')),
    year: fc.integer({ min: 2010, max: 2035 }),
    month: fc.integer({ min: 1, max: 12 }),
    minutes: fc.integer({ min: -180, max: 180 }),
  })
  .map(({ minutes, ...fields }) => {
    const from = Temporal.ZonedDateTime.from({ ...fields, day: 1 });
    return { change: from.getTimeZoneTransition('next') ?? from, minutes };
  });

test('a moment has the wall time that Temporal gives it', async () => {
  await fc.assert(
    fc.property(aroundAChange, ({ change, minutes }) => {
      const moment = change.add({ minutes, milliseconds: minutes });
      expect(toWallMs(moment.epochMilliseconds, moment.timeZoneId)).toBe(wallMsOf(moment));
    }),
    { numRuns: 300 },
  );
});

test('a wall time has the moment that Temporal gives it', async () => {
  await fc.assert(
    fc.property(aroundAChange, ({ change, minutes }) => {
      const expected = change.toPlainDateTime().add({ minutes }).toZonedDateTime(change.timeZoneId);
      const wallMs = wallMsOf(change) + minutes * MINUTE_MS;
      expect(fromWallMs(wallMs, change.timeZoneId)).toBe(expected.epochMilliseconds);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['comes twice', '2026-10-25T01:30Z', '2026-10-25T01:30+01:00'],
  ['is skipped', '2027-03-28T01:30Z', '2027-03-28T02:30+01:00'],
])('half past one in London on the night when it %s', (_name, wall, moment) => {
  expect(fromWallMs(Date.parse(wall), 'Europe/London')).toBe(Date.parse(moment));
});
