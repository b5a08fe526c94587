import { MINUTE_MS } from '@fleet/domain';
import { seededRandom } from '@fleet/drives';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { countRecords, readRecords } from '../apps/api/src/progress/weeks/personalRecords.ts';
import { makeDrives } from './planTrips.ts';
import { DRIVES, runCalmly, runUnderFaults } from './runFleet.ts';
import { startCluster } from './startCluster.ts';
import { emptyTally } from './tally.ts';
import { resultOf, serverView } from './views.ts';

const SEED = Number(process.env.FAULTS_SEED ?? 1);
const DEADLINE_MS = 15 * MINUTE_MS;
const MARKS = { excluded: { status: 'excluded', excludedReason: 'passenger' } };

const tally = emptyTally();
const onServer = new Map();
let cluster, calmResults, fleet;

beforeAll(async () => {
  cluster = await startCluster();
  await cluster.untilReady();
  const run = { cluster, random: seededRandom(SEED), tally };
  const drives = makeDrives(run.random, DRIVES);
  calmResults = await runCalmly(run, drives);
  fleet = await runUnderFaults(run, drives);
  for (const driver of fleet.drivers) onServer.set(driver, await serverView(cluster, driver));
}, DEADLINE_MS);

afterAll(async () => {
  console.log(`Faults injected with FAULTS_SEED=${SEED}:`, tally);
  await cluster?.stop();
});

const remainingTrips = () => fleet.trips.filter(({ fate }) => fate !== 'deleted');
const tripsOf = (driver) => remainingTrips().filter((trip) => trip.driver === driver);
const idsOf = (trips) => trips.map(({ id }) => id).sort();

test('the fleet made at least 500 trips', () => {
  expect(remainingTrips().length).toBeGreaterThanOrEqual(500);
});

test('every kind of fault was injected', () => {
  expect(Object.keys(tally).filter((fault) => tally[fault] === 0)).toEqual([]);
});

test('the calm run scored every drive, and found events to compare', () => {
  const results = [...calmResults.values()];

  expect(results.filter(({ status }) => status !== 'scored')).toEqual([]);
  expect(results.flatMap(({ events }) => events).length).toBeGreaterThan(DRIVES);
});

test('the server has every trip once, under the driver who made it', () => {
  for (const [driver, { trips }] of onServer) expect(idsOf(trips)).toEqual(idsOf(tripsOf(driver)));
});

test('every trip has the scores, events and route of the calm run', () => {
  for (const { id, driver, samples, fate } of remainingTrips()) {
    const stored = onServer.get(driver).trips.filter((trip) => trip.id === id);

    expect(stored.map(resultOf)).toEqual([{ ...calmResults.get(samples), ...MARKS[fate] }]);
  }
});

test('the stored streaks and bests count each trip once', async () => {
  const { db } = cluster.database;
  for (const { id } of fleet.drivers) {
    const stored = await readRecords(db, id);

    await countRecords({ db }, { userId: id });

    expect(stored).toEqual(await readRecords(db, id));
  }
});

test('nobody was signed out by accident', () => {
  expect(fleet.accidentalSignOuts).toEqual([]);
});

test('every phone agrees with the server', () => {
  for (const { driver, view } of fleet.accounts) expect(view).toEqual(onServer.get(driver));
});

test('no phone has anything left to send', () => {
  expect(fleet.accounts.flatMap(({ leftovers }) => leftovers)).toEqual([]);
});

test('no API process or worker ended unless it was killed', () => {
  expect(cluster.crashes()).toEqual([]);
});
