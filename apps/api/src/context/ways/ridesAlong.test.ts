import { findRides, limitsOffRails } from '@fleet/analysis';
import { cleanTrack, SECOND_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { describe, expect, test } from 'vitest';
import { ORIGIN } from '../../../test/madeUpRoads.ts';
import { useRealContext } from '../../../test/useRealContext.ts';

const { source, addRoads } = await useRealContext();

const ROAD = { highway: 'primary' };
const STREET = { highway: 'secondary', maxspeed: '50' };
const RAILWAY = { railway: 'rail' };
const SUBWAY = { railway: 'subway', tunnel: 'yes' };
const FERRY = { route: 'ferry' };
const CAR_TRAIN = { route: 'shuttle_train' };
const FAR_ROAD = way(ROAD, { eastM: 500 });
const GERMANY = { lat: 51, lon: 10 };
const A_DRIVE = { transitReason: null, leftOut: [] };

const setOff = (from = ORIGIN) => aDrive({ from, headingDeg: 0, hasBends: false });

/** A way that runs north, like every journey here. */
function way(tags, { fromKm = 0, toKm = 40, eastM = 0 } = {}) {
  return { tags, spots: [fromKm, toKm].map((km) => [eastM, km * 1000]) };
}

async function ridesOf(gps, mapped = []) {
  if (mapped.length > 0) await addRoads(mapped);
  const track = cleanTrack(gps);
  const { ways, speedLimits } = await source.roadsAlong(track, 'car');
  return findRides(track, ways, speedLimits);
}

const ridesOn = (drive, ways?) => ridesOf(drive.samples().gps, ways);

/** From the end of one story to the end of a longer one, to within five seconds. */
function leftOutBetween(reason, boarded, landed) {
  const about = (drive) => expect.closeTo(drive.period().endAt, -Math.log10(10 * SECOND_MS));
  return {
    transitReason: null,
    leftOut: [{ reason, startAt: about(boarded), endAt: about(landed) }],
  };
}

describe('with no map', () => {
  const taxi = (drive) => drive.cruise({ kmh: 30, minutes: 4 });
  const fly = (drive) => drive.cruise({ kmh: 750, minutes: 20 }).cruise({ kmh: 30, minutes: 3 });

  test.each([
    ['a flight', taxi(fly(taxi(setOff())))],
    ['a flight with no fix in the air', taxi(taxi(setOff()).tunnel(fly))],
    ['a flight whose recording ends in the air', setOff().cruise({ kmh: 750, minutes: 6 })],
    ['a high-speed train', setOff().cruise({ kmh: 300, minutes: 5 }).stop()],
  ])('%s is too fast for a drive', async (_what, journey) => {
    expect(await ridesOn(journey)).toEqual({ transitReason: 'too_fast', leftOut: [] });
  });

  test.each([
    ['230 km/h in France', setOff().cruise({ kmh: 230, minutes: 10 })],
    ['290 km/h in Germany', setOff(GERMANY).cruise({ kmh: 290, minutes: 10 })],
  ])('%s is a drive', async (_what, drive) => {
    expect(await ridesOn(drive)).toEqual(A_DRIVE);
  });

  test('a drive that is jammed, and then spoofed 100 km away, is no flight', async () => {
    const { gps } = setOff().cruise({ kmh: 50, minutes: 30 }).samples();
    const spoofed = gps.slice(1560).map((fix) => ({ ...fix, lat: fix.lat + 0.9 }));

    expect(await ridesOf([...gps.slice(0, 900), ...spoofed])).toEqual(A_DRIVE);
  });

  test('a position that is spoofed to fly for five minutes leaves a drive a drive', async () => {
    const { gps } = setOff().cruise({ kmh: 50, minutes: 10 }).samples();
    const flown = fly(setOff({ lat: 46, lon: 2 }))
      .samples()
      .gps.slice(200, 500);

    expect(await ridesOf(gps.toSpliced(200, 300, ...flown))).toEqual(A_DRIVE);
  });
});

test('290 km/h on a road is a drive, whatever its limit', async () => {
  expect(await ridesOn(setOff().cruise({ kmh: 290, km: 30 }), [way(ROAD)])).toEqual(A_DRIVE);
});

describe('a journey of 8 km with a stop halfway', () => {
  const hop = (drive) => drive.cruise({ kmh: 80, km: 3.8 }).stop();
  const wait = (drive) => drive.stop({ seconds: 30 });
  const journey = hop(wait(hop(setOff())));
  const A_TRAIN_RIDE = { transitReason: 'train', leftOut: [] };

  test.each([
    ['on a railway', [way(RAILWAY)]],
    ['15 m off a railway, far from any road', [way(RAILWAY, { eastM: 15 }), FAR_ROAD]],
    [
      'on rails that the road 12 m beside them parts from',
      [way(RAILWAY), way(ROAD, { eastM: 12, fromKm: 1, toKm: 7 })],
    ],
    ['on a railway beside a road', [way(RAILWAY), way(ROAD, { eastM: 25 })]],
  ])('%s is a train ride', async (_where, ways) => {
    expect(await ridesOn(journey, ways)).toEqual(A_TRAIN_RIDE);
  });

  test('with fixes only at the stations of a subway under a road is a train ride', async () => {
    const ride = wait(wait(wait(setOff()).tunnel(hop)).tunnel(hop));

    expect(await ridesOn(ride, [way(SUBWAY), way(ROAD)])).toEqual(A_TRAIN_RIDE);
  });

  test.each([
    ['on a road beside a railway', [way(ROAD), way(RAILWAY, { eastM: 10 })]],
    [
      'with positions nearer the rails than their road',
      [way(ROAD, { eastM: -17 }), way(RAILWAY, { eastM: 8 })],
    ],
    [
      'with positions 17 m off their road, on the rails',
      [way(STREET, { eastM: -17 }), way(RAILWAY, { eastM: 1 })],
    ],
    ['beside a railway, where no road is mapped', [way(RAILWAY, { eastM: 20 })]],
    ['on tram lines', [way({ railway: 'tram' }), FAR_ROAD]],
    ['on light rail in a street', [way({ railway: 'light_rail' }), way(ROAD, { eastM: 6 })]],
    ['on a disused railway', [way({ railway: 'disused' }), FAR_ROAD]],
    ['over a subway', [way(SUBWAY)]],
    ['along a quay beside a river ferry', [way(ROAD), way(FERRY, { eastM: 30 })]],
  ])('%s is a drive', async (_where, ways) => {
    expect(await ridesOn(journey, ways)).toEqual(A_DRIVE);
  });

  test('over a subway, with one fix a minute, is a drive', async () => {
    const sparse = journey.samples().gps.filter((_fix, second) => second % 60 === 0);

    expect(await ridesOf(sparse, [way(SUBWAY), way(ROAD)])).toEqual(A_DRIVE);
  });

  test('over a subway, with a bare position every 30 s, is a drive', async () => {
    const sparse = journey.samples().gps.filter((_fix, second) => second % 30 === 0);
    const bare = sparse.map((fix) => ({ ...fix, speedMps: null, headingDeg: null }));

    expect(await ridesOf(bare, [way(SUBWAY), way(ROAD)])).toEqual(A_DRIVE);
  });

  test('through a road tunnel beside a subway, between two red lights, is a drive', async () => {
    const atTheLights = wait(setOff().cruise({ kmh: 40, seconds: 20 }));
    const drive = wait(atTheLights.tunnel(hop));

    expect(await ridesOn(drive, [way(ROAD), way(SUBWAY, { eastM: 40 })])).toEqual(A_DRIVE);
  });
});

describe('at 120 km/h, by a street and a railway', () => {
  const journey = setOff().cruise({ kmh: 120, km: 8 }).stop();
  const between = (streetM, railsM) => [
    way(STREET, { eastM: -streetM }),
    way(RAILWAY, { eastM: railsM }),
  ];

  async function limitHalfway() {
    const track = cleanTrack(journey.samples().gps);
    const { speedLimits, ways } = await source.roadsAlong(track, 'car');
    return limitsOffRails(speedLimits, ways)[Math.floor(track.length / 2)];
  }

  test.each([
    [15, 0],
    [19, 6],
    [40, -15],
  ])('%d m from the street and %d m from the rails is a train ride', async (streetM, railsM) => {
    expect((await ridesOn(journey, between(streetM, railsM))).transitReason).toBe('train');
  });

  test('midway between them is a drive that the street’s limit does not bind', async () => {
    expect(await ridesOn(journey, between(10, 10))).toEqual(A_DRIVE);
    expect(await limitHalfway()).toBeNull();
  });

  test('on the street is a drive under its limit', async () => {
    expect(await ridesOn(journey, between(0, 15))).toEqual(A_DRIVE);
    expect(await limitHalfway()).toMatchObject({ kmh: 50 });
  });
});

test('a train ride is whole though its fixes are far out on both sides of a long gap', async () => {
  const hop = (drive) => drive.cruise({ kmh: 80, km: 3.8 }).stop({ seconds: 30 });
  const ride = hop(hop(hop(setOff()).tunnel(hop).stop({ seconds: 10 })));
  const ways = [way(RAILWAY, { toKm: 3.6 }), way(RAILWAY, { fromKm: 8.4 })];

  expect(await ridesOn(ride, ways)).toEqual({ transitReason: 'train', leftOut: [] });
});

test('positions that stray onto the rails for 4 km, with no stop to board, are a drive', async () => {
  const ways = [way(ROAD, { eastM: 25 }), way(RAILWAY, { fromKm: 4, toKm: 8 })];

  expect(await ridesOn(setOff().cruise({ kmh: 80, km: 12 }), ways)).toEqual(A_DRIVE);
});

describe('between two drives of 3 km', () => {
  const drive = (before) => before.cruise({ kmh: 50, km: 2.91 }).stop({ seconds: 60 });
  const cross = (before) => before.cruise({ kmh: 36, km: 5.95 }).stop();
  const boarded = drive(setOff());
  const landed = cross(boarded);
  const onwards = (crossed) => drive(crossed.stop({ seconds: 60 }));
  const SHORES = [way(ROAD, { toKm: 3 }), way(ROAD, { fromKm: 9 })];
  const across = (tags, eastM = 0) => way(tags, { fromKm: 3, toKm: 9, eastM });

  describe.each([
    ['with fixes', onwards(landed)],
    ['with no fixes', onwards(boarded.tunnel(cross))],
  ])('a crossing %s', (_fixes, day) => {
    test.each([
      ['ferry', FERRY],
      ['car_train', CAR_TRAIN],
    ])('by %s is left out', async (reason, tags) => {
      expect(await ridesOn(day, [...SHORES, across(tags)])).toEqual(
        leftOutBetween(reason, boarded, landed),
      );
    });

    test('by a ferry that sails 2 km wide of its route is left out', async () => {
      const spots = [
        [0, 3000],
        [0, 3400],
        [2000, 6000],
        [0, 8600],
        [0, 9000],
      ];

      expect(await ridesOn(day, [...SHORES, { tags: FERRY, spots }])).toEqual(
        leftOutBetween('ferry', boarded, landed),
      );
    });

    test('by a bridge or tunnel beside a ferry route is driving', async () => {
      expect(await ridesOn(day, [...SHORES, across(ROAD), across(FERRY, 20)])).toEqual(A_DRIVE);
    });
  });

  test('a train ride is left out', async () => {
    expect(await ridesOn(onwards(landed), [...SHORES, across(RAILWAY)])).toEqual(
      leftOutBetween('train', boarded, landed),
    );
  });

  test('a ferry across a river is left out', async () => {
    const overTheRiver = boarded.cruise({ kmh: 12, km: 0.3 }).stop();
    const ways = [
      way(ROAD, { toKm: 3 }),
      way(FERRY, { fromKm: 3, toKm: 3.3 }),
      way(ROAD, { fromKm: 3.3 }),
    ];

    expect(await ridesOn(onwards(overTheRiver), ways)).toEqual(
      leftOutBetween('ferry', boarded, overTheRiver),
    );
  });
});

test('a crossing with no driving around it is no drive', async () => {
  const crossing = setOff().cruise({ kmh: 36, km: 6 }).stop();

  expect(await ridesOn(crossing, [way(FERRY, { toKm: 90 })])).toEqual({
    transitReason: 'ferry',
    leftOut: [],
  });
});
