import { describe, expect, test } from 'vitest';
import { aClosingFleet, times } from '../../test/closingFleet.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { freezeResults } from './challenges/freezeResults.ts';

const backend = await useTestBackend();

/** The best of so many drivers joins, after the challenge's first week has closed. */
async function aLateEntry(drivers) {
  const fleet = await aClosingFleet(backend);
  const [late] = await fleet.addDrivers([{}, ...times(drivers - 1, { safetyScore: 4 })]);
  const path = `/challenges/${(await fleet.addChallenge([])).id}`;
  await fleet.close();
  const phone = backend.as(late);
  const manager = backend.as(fleet.manager);
  const readAsManager = () =>
    Promise.all([path, `${path}/leaderboard`].map((at) => manager.read(at)));
  const seenBefore = await readAsManager();
  await phone.put(`${path}/entry`);
  return { late, path, phone, readAsManager, seenBefore };
}

describe('an entry that covers trips in a closed week’s figures', () => {
  test('changes nothing that a manager sees', async () => {
    const { readAsManager, seenBefore } = await aLateEntry(5);

    expect(await readAsManager()).toEqual(seenBefore);
  });

  test('counts those trips for its driver, with no rank', async () => {
    const { path, phone } = await aLateEntry(5);

    const { entry } = await phone.read(path);

    expect(entry).toMatchObject({ isPrivate: true, score: 10, distanceKm: 20, rank: null });
  });

  test('cannot claim the prize', async () => {
    const { path, phone } = await aLateEntry(5);
    backend.setClock('2027-02-01T00:00:00Z');
    await freezeResults(backend.services);

    expect((await phone.put(`${path}/claim`)).status).toBe(409);
  });

  test('is not counted among the participants, on joining or on leaving', async () => {
    const { path, phone } = await aLateEntry(5);
    expect(await phone.read('/challenges')).toMatchObject([{ participants: 0 }]);

    await phone.delete(`${path}/entry`);

    expect(await phone.read('/challenges')).toMatchObject([{ participants: 0 }]);
  });

  test('is not taken for one that managers saw, when its driver leaves the company', async () => {
    const { late } = await aLateEntry(5);
    const { db } = backend;
    await db.updateTable('users').set('status', 'deactivated').where('id', '=', late.id).execute();
    backend.setClock('2027-02-01T00:00:00Z');

    await freezeResults(backend.services);

    const withdrawn = db.selectFrom('withdrawnEntries').selectAll().where('userId', '=', late.id);
    expect(await withdrawn.execute()).toEqual([]);
  });
});

test('a late entry is ranked if its trips are in no figure', async () => {
  const { path, phone } = await aLateEntry(4);

  expect((await phone.read(path)).entry).toMatchObject({ isPrivate: false, rank: 1 });
});
