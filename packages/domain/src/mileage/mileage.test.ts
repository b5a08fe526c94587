import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { KM_PER_UNIT } from '../locale/distanceUnits.ts';
import { localDate, mondayOf } from '../time/calendar.ts';
import { defaultPurpose } from './defaultPurpose.ts';
import { claimFigures } from './mileageClaim.ts';
import { mileageKm, monthOfTrip, weeksOfMonth } from './monthlyMileage.ts';

const fridayNight = { days: [5], startMinute: 22 * 60, endMinute: 6 * 60, recordsAnyTime: true };
const anyKm = fc.integer({ min: 0, max: 5_000_000 }).map((metres) => metres / 1000);
const anyUnit = fc.constantFrom('km', 'miles');

test.each([
  ['2027-01-08T20:59:59Z', 'private'],
  ['2027-01-08T21:00:00Z', 'business'],
  ['2027-01-09T04:59:59Z', 'business'],
  ['2027-01-09T05:00:00Z', 'private'],
])('on a Friday night shift in Paris, a trip that starts at %s is %s', (startAt, purpose) => {
  expect(defaultPurpose({ startAt, timeZone: 'Europe/Paris' }, fridayNight)).toBe(purpose);
});

test('with no working hours, no purpose is guessed', () => {
  expect(defaultPurpose({ startAt: '2027-01-08T10:00:00Z', timeZone: 'UTC' }, null)).toBeNull();
});

test('a trip belongs to the month in which it began, where it began', () => {
  expect(monthOfTrip({ startAt: '2026-12-31T23:30:00Z', timeZone: 'Europe/Paris' })).toBe(
    '2027-01',
  );
});

test("a month's weeks hold every trip of that month", async () => {
  const anyMoment = fc.date({ min: new Date('2026'), max: new Date('2030'), noInvalidDate: true });
  const anyZone = fc.constantFrom('Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago');

  await fc.assert(
    fc.property(anyMoment, anyZone, (moment, timeZone) => {
      const [first, last] = weeksOfMonth(monthOfTrip({ startAt: moment.toISOString(), timeZone }));
      const week = mondayOf(localDate(moment.getTime(), timeZone));
      expect([first, week, last].sort()).toEqual([first, week, last]);
    }),
  );
});

test('trips add up to exactly the same in any order', async () => {
  const anyTrip = fc.record({ distanceKm: fc.double({ min: 0, max: 900, noNaN: true }) });

  await fc.assert(
    fc.property(fc.array(anyTrip), (trips) => {
      expect(mileageKm(trips.toReversed())).toBe(mileageKm(trips));
    }),
  );
});

test('a correction is shown just as it was typed', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999 }), anyUnit, (tenths, unit) => {
      const line = { recordedKm: 0, correctionKm: (tenths / 10) * KM_PER_UNIT[unit] };
      expect(claimFigures([line], unit).correction).toBe(tenths / 10);
    }),
  );
});

test('taking off all that was recorded leaves nothing in either unit', async () => {
  await fc.assert(
    fc.property(anyKm, anyUnit, (km, unit) => {
      expect(claimFigures([{ recordedKm: km, correctionKm: -km }], unit).total).toBe(0);
    }),
    { examples: [[0.25, 'km']] },
  );
});
