import { METRES_PER_DEGREE } from '@fleet/domain';
import { aDrive, seededRandom } from '@fleet/drives';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyseDrive, NO_ACCELEROMETER, onRoadsOf } from '../test/analyseDrive.ts';

const DUE_EAST = { headingDeg: 90, hasBends: false };

const northBy = (fix, metres) => ({ ...fix, lat: fix.lat + metres / METRES_PER_DEGREE });

/** `lie` gives the fixes that take the place of each second's own. */
function analyseWith(drive, lie, circumstances = {}) {
  return analyseDrive(drive, {
    gps: drive.samples().gps.flatMap(lie),
    ...onRoadsOf(50),
    ...circumstances,
  });
}

const circlingAt = (from) =>
  aDrive({ from, hasBends: false }).accelerate({ g: 2 }).turn({ g: 0.6, seconds: 600 }).samples()
    .gps;

const calmFor = (km) => ({ events: [], distanceKm: expect.closeTo(km, 1) });

describe('in a wait at the lights, with nothing from satellites', () => {
  const drive = aDrive(DUE_EAST)
    .cruise({ kmh: 50, seconds: 100 })
    .stop({ seconds: 90 })
    .cruise({ kmh: 50, seconds: 100 });
  const trueKm = analyseDrive(drive).distanceKm;

  test.each([
    ['one network fix', { 150: 280 }],
    ['one network fix nearby', { 150: 90 }],
    ['network fixes from three places', { 135: 280, 155: -300, 175: 450 }],
    ['a network fix that is repeated', { 150: 280, 151: 280, 152: 280, 153: 280, 154: 280 }],
  ])('%s costs nothing', (_what, metresAt) => {
    const analysis = analyseWith(drive, (fix, second) => {
      if (metresAt[second])
        return { ...northBy(fix, metresAt[second]), speedMps: 0.3, accuracyM: null };
      return fix.speedMps === 0 && second > 0 ? [] : fix;
    });

    expect(analysis).toMatchObject(calmFor(trueKm));
  });
});

test('a network fix after parking adds no distance', () => {
  const drive = aDrive(DUE_EAST).cruise({ kmh: 50, seconds: 100 }).stop({ seconds: 60 });

  const analysis = analyseWith(drive, (fix, second) => {
    if (second === 160) return northBy(fix, 280);
    return second > 130 ? [] : fix;
  });

  expect(analysis).toMatchObject(calmFor(analyseDrive(drive).distanceKm));
});

test.each([
  ['a speed of 0', () => 0],
  ['no speed', () => null],
  ['a noisy speed', ({ between }) => between(0, 1)],
  ['a speed that noise lifts above a walk', ({ noise }) => Math.abs(noise(1))],
])('a phone in use that stands with noisy positions and %s goes nowhere', (_what, speedOf) => {
  const random = seededRandom(1);
  const parked = aDrive().unlockPhone({ minutes: 30 });

  const analysis = analyseWith(parked, (fix) => ({
    ...northBy(fix, random.noise(8)),
    speedMps: speedOf(random),
  }));

  expect(analysis).toMatchObject(calmFor(0));
});

describe('on ten minutes at 36 km/h', () => {
  const drive = aDrive(DUE_EAST).cruise({ kmh: 36, minutes: 10 });
  const { gps } = drive.samples();
  const trueKm = analyseDrive(drive).distanceKm;
  const airport = northBy(gps[0], 9000);
  const circling = circlingAt(airport);

  const during = (from, to, lie) => (fix, second) =>
    second >= from && second < to ? lie(fix, second) : fix;

  const circles = (_fix, second) => circling[second];
  const stands = ({ t }) => ({ ...airport, t });
  const runsAlongside = (fix) => northBy(fix, 3000);
  const scatters = (fix, second) => northBy(fix, 1500 * Math.sin(second ** 2));

  test.each([
    ['circles an airport', circles],
    ['stands at an airport', stands],
    ['runs alongside, 3 km away', runsAlongside],
    ['scatters over a kilometre', scatters],
  ])('a position that %s for eight of them costs nothing', (_what, lie) => {
    expect(analyseWith(drive, during(60, 540, lie))).toMatchObject(calmFor(trueKm));
  });

  test.each([
    ['first', 0, 420],
    ['last', 190, Infinity],
  ])('circling for the %s seven of them leaves the other three', (_end, from, to) => {
    expect(analyseWith(drive, during(from, to, circles))).toMatchObject(calmFor(1.8));
  });

  test('one false place at both ends does not cost the drive between them', () => {
    const analysis = analyseWith(drive, (fix, second) =>
      second < 50 || second > 550 ? stands(fix) : fix,
    );

    expect(analysis).toMatchObject(calmFor(4.98));
  });

  test('the driving between two lies counts', () => {
    const analysis = analyseWith(drive, (fix, second) =>
      [1, 3].includes(Math.floor(second / 120)) ? circling[second] : fix,
    );

    expect(analysis).toMatchObject(calmFor(trueKm));
  });

  test('a lie that ends in a long silence costs nothing', () => {
    const thenJammed = (_fix, second) => (second < 200 ? circling[second] : []);

    expect(analyseWith(drive, during(100, 500, thenJammed))).toMatchObject(calmFor(trueKm));
  });

  test('a position that freezes in two tunnels costs nothing', () => {
    const analysis = analyseWith(drive, (fix, second) => {
      const frozenAt = [100, 350].find((at) => second > at && second < at + 150);
      return frozenAt ? { ...gps[frozenAt], t: fix.t } : fix;
    });

    expect(analysis).toMatchObject(calmFor(trueKm));
  });

  test('no time or length of circling gives an event or adds distance', async () => {
    const second = fc.integer({ min: 60, max: 540 });

    await fc.assert(
      fc.property(second, second, (from, to) => {
        expect(analyseWith(drive, during(from, to, circles))).toMatchObject(calmFor(trueKm));
      }),
      { numRuns: 30 },
    );
  });
});

describe('on fifteen minutes in town', () => {
  const block = (before) =>
    before.cruise({ kmh: 45, seconds: 80 }).cruise({ kmh: 25, seconds: 10 });
  const drive = Array.from({ length: 9 }).reduce(block, aDrive(DUE_EAST));
  const { gps } = drive.samples();

  /** Races east at 200 km/h from so far north, with silence before and after. */
  function spoofed({ from = 0, to = Infinity, northM, silentSec = 0 }) {
    const racing = aDrive({ ...DUE_EAST, from: northBy(gps[0], northM) })
      .cruise({ kmh: 200, minutes: 20 })
      .samples()
      .gps.slice(60);
    return (fix, second) => {
      if (second >= from && second < to) return { ...racing[second - from], t: fix.t };
      return second >= from - silentSec && second < to + silentSec ? [] : fix;
    };
  }

  test('a spoof with jamming on both sides costs nothing', () => {
    const lie = spoofed({ from: 350, to: 450, northM: 7000, silentSec: 200 });

    expect(analyseWith(drive, lie, NO_ACCELEROMETER)).toMatchObject({
      events: [],
      distanceKm: analyseDrive(drive, { gps: gps.toSpliced(150, 500) }).distanceKm,
    });
  });

  test('circling costs nothing, though the silence around it was long enough to get there', () => {
    const circling = circlingAt(northBy(gps[0], 2000));
    const jammed = gps.toSpliced(100, 700);
    const lied = gps.toSpliced(100, 700, ...circling.slice(400, 500));

    expect(analyseDrive(drive, { gps: lied })).toEqual(analyseDrive(drive, { gps: jammed }));
  });

  describe.each([
    ['first', { to: 600 }, gps.slice(600)],
    ['last', { from: 300 }, gps.slice(0, 300)],
  ])('a straight spoof over the %s ten', (_end, times, trueFixes) => {
    const lie = spoofed({ ...times, northM: 50_000 });

    test('loses to the side that the accelerometer felt', () => {
      const trueKm = analyseDrive(drive, { gps: trueFixes }).distanceKm;

      expect(analyseWith(drive, lie)).toMatchObject({
        events: [],
        distanceKm: expect.closeTo(trueKm, 0),
      });
    });

    test('does not excuse speeding on that side', () => {
      expect(analyseWith(drive, lie, onRoadsOf(20)).events).toMatchObject([{ type: 'speeding' }]);
    });

    test('gives no event on either side where no accelerometer can tell', () => {
      const circumstances = { ...NO_ACCELEROMETER, ...onRoadsOf(20) };

      expect(analyseWith(drive, lie, circumstances)).toMatchObject({
        events: [],
        safetyScore: null,
      });
    });
  });
});
