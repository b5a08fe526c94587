import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { aClosingFleet, LAST_WEEK, times } from '../../../../test/closingFleet.ts';
import { useTestBackend } from '../../../../test/useTestBackend.ts';
import { eraseUser } from '../../../account/eraseUser.ts';
import { readDrivers } from './readDrivers.ts';
import { readPools } from './readPools.ts';

const backend = await useTestBackend();
const { db } = backend;

/** Each has 21 trips. */
async function addAThousandDrivers({ manager }, teamId) {
  await sql`
    with driver as (
      insert into users (company_id, team_id, email, display_name, role)
      select ${manager.companyId}, ${teamId}, gen_random_uuid() || '@acme.example', 'Dana', 'driver'
      from generate_series(1, 1000)
      returning id
    )
    insert into trips (user_id, id, revision, received_at, start_at, end_at, time_zone, week_start,
      chunk_count, device_model, device_os, analysis_status, distance_km, duration_min, safety_score)
    select id, gen_random_uuid(), 1, at, at, at, 'UTC', ${LAST_WEEK}, 1, '', '', 'scored', 20, 60, 10
    from driver, generate_series(timestamptz '2026-12-30T01:00Z', '2026-12-30T21:00Z', '1 hour') as at
  `.execute(db);
}

async function startReading({ manager }) {
  const drivers = await readDrivers(db, manager.companyId, LAST_WEEK, backend.services.now());
  return readPools(db, drivers, LAST_WEEK);
}

const countDrivers = (trips) => new Set(trips.map(({ driver }) => driver.id)).size;

async function poolSizes(reading) {
  return (await Array.fromAsync(reading)).flat().map(countDrivers);
}

describe('more drivers than are read together', () => {
  test('with no team, they are pooled a part at a time, and nobody is left out', async () => {
    const fleet = await aClosingFleet(backend);
    await addAThousandDrivers(fleet, null);
    await fleet.addDrivers(times(1));
    await fleet.addDrivers(times(2), { teamId: (await fleet.addTeam('Yard')).id });

    const sizes = await poolSizes(await startReading(fleet));

    expect(sizes).toHaveLength(2);
    expect(sizes[0] + sizes[1]).toBe(1003);
  });

  test('five entrants among them still make a pool', async () => {
    const fleet = await aClosingFleet(backend);
    const { id: teamId } = await fleet.addTeam('North');
    await addAThousandDrivers(fleet, teamId);

    await fleet.addChallenge(await fleet.addDrivers(times(5), { teamId }));

    expect(await poolSizes(await startReading(fleet))).toContain(5);
  });
});

describe('when one of two teams of five has been pooled', () => {
  async function halfWay() {
    const fleet = await aClosingFleet(backend);
    const teams = await Array.fromAsync(['North', 'South'], async (name) =>
      fleet.addDrivers(times(5), { teamId: (await fleet.addTeam(name)).id }),
    );
    const reading = await startReading(fleet);
    const [[{ driver: pooled }]] = (await reading.next()).value;
    const waiting = teams.flat().find(({ teamId }) => teamId !== pooled.teamId);
    return { fleet, reading, pooled, waiting };
  }

  test('a driver who moves to the other is not pooled twice', async () => {
    const { reading, pooled, waiting } = await halfWay();

    await db
      .updateTable('users')
      .set('teamId', waiting.teamId)
      .where('id', '=', pooled.id)
      .execute();

    expect(await poolSizes(reading)).toEqual([5]);
  });

  test('an erasure in the other leaves no pool of four', async () => {
    const { reading, waiting } = await halfWay();

    await eraseUser(db, waiting.id, backend.services.now());

    expect(await poolSizes(reading)).toEqual([]);
  });

  test('a newcomer to the other is passed over', async () => {
    const { fleet, reading, waiting } = await halfWay();

    await fleet.addDrivers(times(1), { teamId: waiting.teamId });

    expect(await poolSizes(reading)).toEqual([5]);
  });
});
