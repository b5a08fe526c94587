import { pickRows } from '@fleet/domain';
import { aDrive, turnPhone } from '@fleet/drives';
import { describe, expect, test } from 'vitest';
import {
  analyseDrive,
  eventsOf,
  midDrive,
  NO_ACCELEROMETER,
  withSlowGps,
} from '../../test/analyseDrive.ts';

const brake = (drive) => drive.brake({ g: 0.45 });
const calmDrive = midDrive((drive) => drive);

/** The drive's accelerometer, had the phone tipped steadily over this time and stayed so. */
function sagging(drive, { fromSec, seconds, degrees }) {
  const { accel } = drive.samples();
  const rows = accel.t.map((t, row) => {
    const progress = ((t - accel.t[0]) / 1000 - fromSec) / seconds;
    const pitchDeg = degrees * Math.min(1, Math.max(0, progress));
    return turnPhone(pickRows(accel, [row]), { yawDeg: 0, pitchDeg, rollDeg: 0 });
  });
  const column = (axis) => rows.flatMap((row) => row[axis]);
  return { t: accel.t, x: column('x'), y: column('y'), z: column('z') };
}

describe('the phone', () => {
  test.each([10, 25, 50, 200])('may sample at %s Hz', (accelHz) => {
    expect(eventsOf(midDrive((drive) => drive.tunnel(brake), { accelHz }))).toEqual([
      'medium harsh_brake',
    ]);
  });

  test('being picked up is no event', () => {
    expect(eventsOf(midDrive((drive) => drive.pickUpPhone()))).toEqual([]);
  });

  test('being picked up in a tunnel is no event', () => {
    const drive = midDrive((cruising) =>
      cruising.tunnel((inside) =>
        inside.cruise({ kmh: 70, seconds: 20 }).pickUpPhone().cruise({ kmh: 70, seconds: 20 }),
      ),
    );

    expect(eventsOf(drive)).toEqual([]);
  });

  test('being picked up while parked with no fixes is no event', () => {
    const drive = midDrive((cruising) =>
      cruising.stop({ seconds: 2 }).tunnel((parked) => parked.pickUpPhone({ seconds: 30 })),
    );

    expect(eventsOf(drive)).toEqual([]);
  });

  test('being in a hand does not hide a harsh brake', () => {
    const drive = midDrive((cruising) =>
      cruising.pickUpPhone((held) =>
        brake(held.cruise({ kmh: 70, seconds: 4 })).cruise({ kmh: 40, seconds: 4 }),
      ),
    );

    expect(eventsOf(drive)).toEqual(['medium harsh_brake']);
  });

  test('is used at its new angle once it has been put down', () => {
    const drive = midDrive((cruising) =>
      cruising.pickUpPhone().cruise({ kmh: 70, minutes: 2 }).tunnel(brake),
    );

    expect(eventsOf(drive)).toEqual(['medium harsh_brake']);
  });

  test('rattling in its mount does not turn firm braking into harsh', () => {
    expect(
      eventsOf(midDrive((drive) => drive.brake({ g: 0.25, seconds: 6 }), { vibrationG: 0.25 })),
    ).toEqual([]);
  });

  test('with a stuck accelerometer leaves the judging to GPS', () => {
    const drive = midDrive(brake);
    const { t } = drive.samples().accel;
    const accel = { t, x: t.map(() => 0), y: t.map(() => 0), z: t.map(() => 9.8) };

    expect(eventsOf(drive, { accel })).toEqual(['medium harsh_brake']);
  });

  test.each([0.95, 1.05, 1 / 9.8])(
    'that reads %s times the truth gives the same events',
    (factor) => {
      const drive = midDrive((cruising) => cruising.tunnel(brake));
      const { t, x, y, z } = drive.samples().accel;
      const scaled = (column) => column.map((value) => value * factor);
      const accel = { t, x: scaled(x), y: scaled(y), z: scaled(z) };

      expect(analyseDrive(drive, { accel }).events).toEqual(analyseDrive(drive).events);
    },
  );

  test('sagging slowly in its mount in a tunnel is no event', () => {
    const drive = midDrive((cruising) => cruising.tunnel({ minutes: 2 }));
    const accel = sagging(drive, { fromSec: 130, seconds: 60, degrees: 50 });

    expect(eventsOf(drive, { accel })).toEqual([]);
  });

  test('finds a harsh brake before the first fix', () => {
    const drive = midDrive(brake);

    expect(eventsOf(drive, { gps: drive.samples().gps.slice(130) })).toEqual([
      'medium harsh_brake',
    ]);
  });

  test('measures nothing with no fix at all to show which way is forward', () => {
    expect(analyseDrive(midDrive(brake), { gps: [] }).details.measuredShare).toBe(0);
  });
});

describe('the road', () => {
  test.each([1, 2, 3, 4, 5])('a pothole is no event (seed %s)', (seed) => {
    expect(eventsOf(midDrive((drive) => drive.pothole(), { seed }))).toEqual([]);
  });

  test('a steep descent does not turn firm braking into harsh', () => {
    const drive = midDrive((cruising) =>
      cruising.slope({ percent: -15 }, (downhill) =>
        downhill
          .cruise({ kmh: 70, seconds: 30 })
          .brake({ g: 0.25 })
          .cruise({ kmh: 50, seconds: 30 }),
      ),
    );

    expect(eventsOf(drive)).toEqual([]);
  });

  test('a five-minute tunnel has no event at either end', () => {
    const drive = midDrive((cruising) =>
      cruising.tunnel((inside) => inside.cruise({ kmh: 30, minutes: 5 })),
    );

    expect(eventsOf(drive)).toEqual([]);
  });

  test('a tunnel is measured by the accelerometer', () => {
    const { details } = analyseDrive(midDrive((drive) => drive.tunnel({ minutes: 4 })));

    expect(details.measuredShare).toBeGreaterThan(0.99);
  });

  test('a tunnel is not measured without an accelerometer', () => {
    const { details } = analyseDrive(
      midDrive((drive) => drive.tunnel({ minutes: 4 })),
      NO_ACCELEROMETER,
    );

    expect(details.measuredShare).toBeCloseTo(0.5, 1);
  });
});

describe('GPS', () => {
  test('alone finds a harsh brake', () => {
    expect(eventsOf(midDrive(brake), NO_ACCELEROMETER)).toEqual(['medium harsh_brake']);
  });

  test.each([14, 60])('alone does not take a heading that jumps by %s° for a turn', (degrees) => {
    const drive = aDrive({ hasBends: false }).cruise({ kmh: 70, minutes: 4 });
    const gps = drive
      .samples()
      .gps.map((fix, index) =>
        index < 100 ? fix : { ...fix, headingDeg: fix.headingDeg + degrees },
      );

    expect(eventsOf(drive, { gps, ...NO_ACCELEROMETER })).toEqual([]);
  });

  test.each([1, 30])('alone does not count a speed that catches up after %s s', (seconds) => {
    const drive = aDrive({ hasBends: false }).cruise({ kmh: 50, minutes: 4 });
    const gps = drive
      .samples()
      .gps.map((fix, index) =>
        index < seconds ? { ...fix, speedMps: Math.min(fix.speedMps, 2) } : fix,
      );

    expect(eventsOf(drive, { gps, ...NO_ACCELEROMETER })).toEqual([]);
  });

  test('that is two seconds late changes neither an event nor its time', () => {
    const drive = midDrive(brake);
    const gps = drive.samples().gps.map((fix) => ({ ...fix, t: fix.t + 2000 }));
    const [{ at, intensity }] = analyseDrive(drive).events;

    expect(analyseDrive(drive, { gps }).events).toMatchObject([{ at, intensity }]);
  });

  test.each([0.35, 0.45, 0.6])('that is slow does not flatten a short peak of %s g', (g) => {
    const drive = midDrive((cruising) => cruising.brake({ g, seconds: 1.5 }));

    const [{ peakG }] = analyseDrive(drive, withSlowGps(drive)).events;

    expect(Math.abs(peakG - g)).toBeLessThan(0.025);
  });

  test('with one wild speed, which the phone did not feel, gives no event', () => {
    const { gps } = calmDrive.samples();
    gps[100].speedMps += 8;

    expect(eventsOf(calmDrive, { gps })).toEqual([]);
  });

  test('with no speeds at all still lets the accelerometer find a harsh brake', () => {
    const drive = midDrive(brake);
    const gps = drive.samples().gps.map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));

    expect(eventsOf(drive, { gps })).toEqual(['medium harsh_brake']);
  });

  test('that reports a speed of 0 on the move gives no event', () => {
    const gps = calmDrive
      .samples()
      .gps.map((fix, index) => (index > 100 && index < 110 ? { ...fix, speedMps: 0 } : fix));

    expect(eventsOf(calmDrive, { gps, ...NO_ACCELEROMETER })).toEqual([]);
  });
});
