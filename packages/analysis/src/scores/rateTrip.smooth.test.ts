import { MINUTE_MS, smoothShare } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive, midDrive, NO_ACCELEROMETER, onRoadsOf } from '../../test/analyseDrive.ts';
import { rateStoredTrip } from './rateStoredTrip.ts';

const spoiltKm = ({ measuredKm, smoothKm }) => Number((measuredKm - smoothKm).toFixed(3));
const oneBrake = midDrive((drive) => drive.brake({ g: 0.45 }));

test('a harsh brake spoils one kilometre', () => {
  expect(spoiltKm(analyseDrive(oneBrake))).toBe(1);
});

test('speeding from 2.5 km to 7.5 km spoils six', () => {
  const drive = aDrive()
    .cruise({ kmh: 50, km: 2.4 })
    .cruise({ kmh: 70, km: 5 })
    .cruise({ kmh: 50, km: 3 });

  expect(spoiltKm(analyseDrive(drive, onRoadsOf(50)))).toBe(6);
});

test('phone use spoils nothing', () => {
  const drive = midDrive((cruising) => cruising.unlockPhone({ seconds: 30 }));

  expect(smoothShare([analyseDrive(drive)])).toBe(1);
});

test('an accepted dispute gives its kilometre back', () => {
  const trip = analyseDrive(oneBrake);
  const events = trip.events.map((event) => ({ ...event, dispute: { status: 'accepted' } }));

  expect(smoothShare([rateStoredTrip({ ...trip, events })])).toBe(1);
});

test('a stretch that is left out is neither measured nor counted towards an event’s kilometre', () => {
  const { startAt } = oneBrake.period();
  const leftOut = [{ reason: 'ferry', startAt, endAt: startAt + 1.5 * MINUTE_MS }];
  const whole = analyseDrive(oneBrake);

  const { measuredKm, events, details } = analyseDrive(oneBrake, { leftOut });

  const ferryKm = details.leftOut[0].distanceKm;
  expect(measuredKm).toBeCloseTo(whole.measuredKm - ferryKm, 1);
  expect(events[0].stretchKm[0]).toBeCloseTo(whole.events[0].stretchKm[0] - ferryKm, 1);
});

test('a trip with no safety score has no smooth distance', () => {
  const drive = midDrive((cruising) => cruising.tunnel({ minutes: 13 }));

  expect(analyseDrive(drive, NO_ACCELEROMETER)).toMatchObject({ smoothKm: 0, measuredKm: 0 });
});
