import { rateStoredTrip } from '@fleet/analysis';
import { smoothShare } from '@fleet/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { aDisputedDrive } from '../../../test/disputedDrive.ts';
import { restoreReleasedDatabase } from '../../../test/restoreReleasedDatabase.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { disputesOfTrip, withDisputes } from '../../platform/db/withDisputes.ts';

const backend = await useTestBackend();

const figuresOf = ({ smoothKm, measuredKm }) => [smoothKm.toFixed(6), measuredKm.toFixed(6)];

test('a week becomes all smooth when the dispute of its only event is accepted', async () => {
  const { driver, decide } = await aDisputedDrive(backend);
  const share = async () =>
    (await backend.as(driver).read('/stats/weekly')).weeks.at(-1).smoothShare;
  expect(await share()).toBeLessThan(1);

  await decide('accepted');

  expect(await share()).toBe(1);
});

describe('what the first release stored, with every sample and route gone', async () => {
  const { db, drop } = await restoreReleasedDatabase(
    'release-1',
    `delete from public.trip_chunks; update public.trips set route_polyline = ''`,
  );
  afterAll(drop);
  const rows = await db.selectFrom('trips').selectAll().select(disputesOfTrip).execute();
  const trips = rows.filter(({ details }) => details).map(withDisputes);

  test('each trip has the smooth distance that rating it again would give', () => {
    expect(trips.map(figuresOf)).toEqual(trips.map(rateStoredTrip).map(figuresOf));
  });

  test('they include trips that are all, partly and not at all smooth', () => {
    const shares = trips.map((trip) => smoothShare([trip]));

    expect(shares).toEqual(expect.arrayContaining([0, 1]));
    expect(shares.some((share) => share > 0 && share < 1)).toBe(true);
  });
});
