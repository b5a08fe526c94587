import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { queueRescoringOf } from './queueRescoring.ts';
import { queueScoring } from './queueScoring.ts';

const backend = await useTestBackend();
const { db } = backend;

/** Each driver drives at a latitude of their own, by which their trips are told apart. */
const LATITUDES = { ada: 10, ben: 20 };

async function aDriver(name) {
  const driver = await backend.addDriver();
  const from = { lat: LATITUDES[name], lon: 0 };
  const driveAt = (hour) =>
    aDrive({ from, startAt: Date.UTC(2027, 0, 5, hour) }).cruise({ kmh: 50, minutes: 4 });
  return {
    userId: driver.id,
    sendTrips: (length) =>
      Array.fromAsync({ length }, (_, hour) => backend.sendDrive(driver, driveAt(hour))),
  };
}

async function orderOfScoring() {
  const names = [];
  backend.setContext({
    async weather({ lat }) {
      names.push(Object.keys(LATITUDES).find((name) => LATITUDES[name] === Math.round(lat)));
      return 'clear';
    },
  });
  await backend.finishJobs();
  return names;
}

test('a colleague’s trip does not wait for a driver’s backlog', async () => {
  await (await aDriver('ada')).sendTrips(4);
  await (await aDriver('ben')).sendTrips(1);

  expect(await orderOfScoring()).toEqual(['ada', 'ben', 'ada', 'ada', 'ada']);
});

test('two backlogs take turns', async () => {
  await (await aDriver('ada')).sendTrips(3);
  await (await aDriver('ben')).sendTrips(3);

  expect(await orderOfScoring()).toEqual(['ada', 'ben', 'ada', 'ben', 'ada', 'ben']);
});

test('scored trips that a driver’s edits queue again are a backlog too', async () => {
  const { userId, sendTrips } = await aDriver('ada');
  const tripIds = await sendTrips(3);
  await backend.finishJobs();

  for (const tripId of tripIds) await queueScoring(db, { userId, tripId });
  await (await aDriver('ben')).sendTrips(1);

  expect(await orderOfScoring()).toEqual(['ada', 'ben', 'ada', 'ada']);
});

test('a bulk rescore waits for the last trip of a backlog', async () => {
  const { userId, sendTrips } = await aDriver('ada');
  await sendTrips(1);
  await backend.finishJobs();

  await queueRescoringOf(db, { userId });
  await (await aDriver('ben')).sendTrips(12);

  expect((await orderOfScoring()).indexOf('ada')).toBe(12);
});
