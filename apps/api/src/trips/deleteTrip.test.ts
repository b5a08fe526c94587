import { metresBetween, MINUTE_MS, sliceSamples } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { exportedFiles } from '../../test/exportedFiles.ts';
import {
  aDriverWhoRecorded,
  aDriverWithTwoPhones,
  DRIVE,
  ELSEWHERE,
  FIRST_HALF,
  NOON,
  SECOND_HALF,
  WHOLE,
} from '../../test/twoPhones.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { readTrip } from './readTrip.ts';

const backend = await useTestBackend();
const { db } = backend;

const aDriver = () => aDriverWithTwoPhones(backend);
const aDriverWith = (...recordings) => aDriverWhoRecorded(backend, recordings);

test('a deletion erases every copy and part, and tells the phones', async () => {
  const [driver, ...ids] = await aDriverWith(WHOLE, WHOLE, FIRST_HALF);

  await driver.delete(ids[1]);

  const { trips, deletedTripIds } = await driver.phone.read('/trips');
  expect(trips).toEqual([]);
  expect(deletedTripIds.sort()).toEqual(ids.sort());
  expect(await driver.weekKm()).toBe(0);
});

test('a deletion erases a copy that arrives later, and keeps no place', async () => {
  const [driver, first] = await aDriverWith(WHOLE);
  await driver.delete(first);

  await driver.record(SECOND_HALF);

  const files = await exportedFiles(driver.phone);
  expect(files.map(({ name }) => name)).toEqual(['README.txt', 'account.json']);
  const [{ odometer }] = JSON.parse(files[1].bytes).deletedDrives;
  expect(new Set(odometer.flatMap(Object.keys))).toEqual(new Set(['t', 'metres']));
});

test('a deletion of each part erases the whole that arrives later', async () => {
  const [driver, ...halves] = await aDriverWith(FIRST_HALF, SECOND_HALF);
  for (const half of halves) await driver.delete(half);

  await driver.record(WHOLE);

  expect(await driver.tripIds()).toEqual([]);
});

test('a deletion before either copy is scored erases both', async () => {
  const driver = await aDriver();
  const first = await driver.send(WHOLE);
  await driver.send(WHOLE);

  await driver.delete(first);

  expect(await driver.tripIds()).toEqual([]);
});

test('a deletion of a short part takes only that stretch from the whole', async () => {
  const [driver, , part] = await aDriverWith(WHOLE, [0, 3]);

  await driver.delete(part);

  expect(await driver.weekKm()).toBe(9);
});

test('a deletion of a short part leaves no place of it in the whole', async () => {
  const [driver, whole, part] = await aDriverWith(WHOLE, [0, 3]);
  const [start] = sliceSamples(DRIVE, { startAt: NOON, endAt: NOON + MINUTE_MS }).gps;

  await driver.delete(part);

  const { routePolyline, waypoints } = await readTrip(db, {
    userId: driver.user.id,
    tripId: whole,
  });
  const places = [
    ...polyline.decode(routePolyline).map(([lat, lon]) => ({ lat, lon })),
    ...waypoints.flatMap(({ place }) => place ?? []),
  ];
  expect(places.filter((place) => metresBetween(start, place) < 2500)).toEqual([]);
});

test('a deletion spares a trip with the same times and distance elsewhere', async () => {
  const [driver, first] = await aDriverWith(WHOLE);
  const elsewhere = await driver.record(WHOLE, ELSEWHERE);

  await driver.delete(first);
  await driver.score(elsewhere);

  expect(await driver.weekKm()).toBe(12);
});

test('a deletion spares another drive of the same time that arrives later', async () => {
  const [driver, first] = await aDriverWith(WHOLE);
  await driver.delete(first);

  await driver.record(WHOLE, aDrive({ startAt: NOON }).cruise({ kmh: 50, km: 11 }).samples());

  expect(await driver.weekKm()).toBe(10);
});
