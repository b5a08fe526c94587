import { expect, test } from 'vitest';
import { aClosingFleet, times } from '../../../test/closingFleet.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { blankLostWeeks } from './blankLostWeeks.ts';

const backend = await useTestBackend();

/** Its backup is from the Wednesday before last week closed, and is restored on the Friday. */
async function aRestoredFleet() {
  const fleet = await aClosingFleet(backend);
  const drivers = await fleet.addDrivers(times(5));
  await backend.closeWeeks();
  backend.setClock('2027-01-08T12:00:00Z');
  await blankLostWeeks(backend.db, backend.services.now());
  return { fleet, drivers };
}

test('the week that closed since the backup stays blank, and the next has figures', async () => {
  const { fleet, drivers } = await aRestoredFleet();
  for (const driver of drivers) await fleet.drive(driver, { startAt: '2027-01-08T10:00:00Z' });

  const { weeks } = await fleet.close('2027-01-04');

  expect(weeks.slice(-2).map(({ safetyScore }) => safetyScore)).toEqual([null, 10]);
});

test('an entry that covers the lost week is shown to nobody else', async () => {
  const { fleet, drivers } = await aRestoredFleet();

  const { id } = await fleet.addChallenge([drivers[0]]);

  const { rows } = await backend.as(fleet.manager).read(`/challenges/${id}/leaderboard`);
  expect(rows).toEqual([]);
});
