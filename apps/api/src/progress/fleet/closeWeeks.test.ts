import { describe, expect, test } from 'vitest';
import { aClosingFleet, LAST_WEEK, times } from '../../../test/closingFleet.ts';
import { addHelpRequest } from '../../../test/helpRequests.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';
import { eraseUser } from '../../account/eraseUser.ts';

const backend = await useTestBackend();

const POOR = { safetyScore: 4 };

const safetyOf = ({ weeks }) =>
  weeks.find(({ weekStart }) => weekStart === LAST_WEEK)?.safetyScore ?? null;

function change({ id }, fields) {
  return backend.db.updateTable('users').set(fields).where('id', '=', id).execute();
}

/** Five drivers with a safety score of 10, and one with 4. Together they have 9. */
async function aFleetOfSix() {
  const fleet = await aClosingFleet(backend);
  const [sixth, ...five] = await fleet.addDrivers([POOR, ...times(5)]);
  return { fleet, five, sixth };
}

describe('when a week closes', () => {
  test.each([
    ['Europe/London', '2027-01-06T23:59:00Z', null],
    ['Europe/London', '2027-01-07T00:00:00Z', 9],
    ['America/Denver', '2027-01-07T06:59:00Z', null],
    ['America/Denver', '2027-01-07T07:00:00Z', 9],
  ])('in %s at %s, last week’s score is %s', async (timeZone, now, score) => {
    const { fleet } = await aFleetOfSix();
    await backend.changeCompany(fleet.manager, { timeZone });

    await backend.closeWeeks(now);

    expect(safetyOf(await fleet.read())).toBe(score);
  });

  test('it waits for the scores of a trip that arrived in time', async () => {
    const { fleet, sixth } = await aFleetOfSix();
    const trip = backend.db.updateTable('trips').where('id', '=', sixth.trip.id);
    await trip.set({ analysisStatus: 'analysing' }).execute();
    await fleet.close();

    await trip.set({ analysisStatus: 'scored' }).execute();

    expect(safetyOf(await fleet.close())).toBe(9);
  });

  test('workers that were stopped for a month close every week that they missed', async () => {
    const { fleet } = await aFleetOfSix();
    await fleet.close('2026-12-14');

    expect(safetyOf(await fleet.close('2027-01-18'))).toBe(9);
  });

  test('two workers at once close it once', async () => {
    const { fleet } = await aFleetOfSix();

    const replies = await Promise.all([fleet.close(), fleet.close()]);

    expect(replies.map(safetyOf)).toEqual([9, 9]);
  });
});

describe('a closed week', () => {
  test.each(
    Object.entries({
      'a late upload': (fleet, driver) => fleet.drive(driver, POOR),
      'a deleted trip': (_fleet, driver) => backend.as(driver).delete(`/trips/${driver.trip.id}`),
      'an erasure': (_fleet, driver) => eraseUser(backend.db, driver.id, backend.services.now()),
    }),
  )('does not move with %s', async (_what, happen) => {
    const { fleet, sixth } = await aFleetOfSix();
    const before = await fleet.close();

    await happen(fleet, sixth);

    expect(await fleet.close()).toEqual(before);
  });

  test('keeps nothing of a driver who is erased', async () => {
    const { fleet, sixth } = await aFleetOfSix();
    await fleet.close();

    await eraseUser(backend.db, sixth.id, backend.services.now());

    await backend.db.deleteFrom('erasedUsers').execute();
    expect(await backend.dump()).not.toContain(sixth.id);
  });

  test('is hidden from a driver in it who becomes a manager', async () => {
    const { fleet, sixth } = await aFleetOfSix();
    await fleet.close();

    await change(sixth, { role: 'manager' });

    const figures = await fleet.read({ ...sixth, role: 'manager' });
    expect([safetyOf(figures), figures.ownWeeks]).toEqual([null, 1]);
  });
});

describe('what a manager knows', () => {
  test('the one driver who did not enter is left out', async () => {
    const { fleet, five } = await aFleetOfSix();

    await fleet.addChallenge(five);

    expect(safetyOf(await fleet.close())).toBe(10);
  });

  test('five who entered and five who did not all count', async () => {
    const fleet = await aClosingFleet(backend);
    await fleet.addDrivers(times(5, POOR));

    await fleet.addChallenge(await fleet.addDrivers(times(5)));

    expect(safetyOf(await fleet.close())).toBe(7);
  });

  test('a driver who entered and left is left out', async () => {
    const { fleet, sixth } = await aFleetOfSix();
    const { id } = await fleet.addChallenge([sixth]);

    await backend.as(sixth).delete(`/challenges/${id}/entry`);

    expect(safetyOf(await fleet.close())).toBe(10);
  });

  test('a driver who left and came back does not hide four who joined late', async () => {
    const fleet = await aClosingFleet(backend);
    const drivers = await fleet.addDrivers(times(10));
    const { id } = await fleet.addChallenge(drivers.slice(0, 5));
    const late = drivers.slice(4, 9);
    for (const driver of late) await fleet.drive(driver, { startAt: '2027-01-05' });
    await fleet.close();

    await backend.as(late[0]).delete(`/challenges/${id}/entry`);
    for (const driver of late) await backend.as(driver).put(`/challenges/${id}/entry`);

    expect((await fleet.close('2027-01-04')).weeks.at(-1).safetyScore).toBeNull();
  });

  test('a trip from before an entrant’s challenge counts', async () => {
    const { fleet, sixth } = await aFleetOfSix();

    await fleet.addChallenge([sixth], { startDate: '2026-12-31' });

    expect(safetyOf(await fleet.close())).toBe(9);
  });

  test('any manager’s driving is left out', async () => {
    const { fleet, sixth } = await aFleetOfSix();

    await change(sixth, { role: 'manager' });

    expect(safetyOf(await fleet.close())).toBe(10);
  });

  test('a week that was shared to ask for help is left out, though sharing has stopped', async () => {
    const { fleet, sixth } = await aFleetOfSix();

    await addHelpRequest(backend.db, sixth, LAST_WEEK, '2027-01-06T12:00:00Z');

    expect(safetyOf(await fleet.close())).toBe(10);
  });
});

describe('a week that the first release showed with everyone in it', () => {
  async function aFirstReleaseFleet() {
    const six = await aFleetOfSix();
    const week = { companyId: six.sixth.companyId, weekStart: LAST_WEEK };
    await backend.db.insertInto('firstReleaseWeeks').values(week).execute();
    return six;
  }

  test('keeps a manager’s driving, since the change would give it away', async () => {
    const { fleet, sixth } = await aFirstReleaseFleet();

    await change(sixth, { role: 'manager' });

    expect(safetyOf(await fleet.close())).toBe(9);
  });

  test('is hidden where it would have to leave a driver out', async () => {
    const { fleet, five } = await aFirstReleaseFleet();

    await fleet.addChallenge(five);

    expect(safetyOf(await fleet.close())).toBeNull();
  });
});

describe('recording health', () => {
  async function aFleetReporting(healthy, faulty) {
    const fleet = await aClosingFleet(backend);
    const drivers = await fleet.addDrivers(times(healthy + faulty));
    for (const [place, driver] of drivers.entries()) {
      await backend.as(driver).put('/me/recording-health', { isHealthy: place < healthy });
    }
    return { fleet, drivers };
  }

  test.each([
    [5, 0, 'high'],
    [4, 1, 'high'],
    [3, 2, 'middle'],
    [1, 4, 'low'],
    [0, 5, 'low'],
    [4, 0, null],
  ])('%i healthy phones and %i others give the band %s', async (healthy, faulty, band) => {
    const { fleet } = await aFleetReporting(healthy, faulty);

    expect(await fleet.close()).toMatchObject({ recordingBand: band, recording: null });
  });

  test('it does not tell that all are healthy who did not enter', async () => {
    const bands = await Array.fromAsync([4, 5], async (healthy) => {
      const { fleet, drivers } = await aFleetReporting(3 + healthy, 7 - healthy);
      await fleet.addChallenge([...drivers.slice(0, 3), ...drivers.slice(-2)]);
      return (await fleet.close()).recordingBand;
    });

    expect(bands).toEqual(['middle', 'middle']);
  });

  test('it is hidden from one of the five who becomes a manager, though nobody drove', async () => {
    const { fleet, drivers } = await aFleetReporting(1, 4);
    await fleet.close('2027-01-04');

    await change(drivers[0], { role: 'manager' });

    expect((await fleet.read({ ...drivers[0], role: 'manager' })).recordingBand).toBeNull();
  });

  test('it does not move when drivers switch recording off', async () => {
    const { fleet, drivers } = await aFleetReporting(4, 1);
    await fleet.close();

    await backend.as(drivers[0]).put('/me/recording-health', { isHealthy: false });

    expect((await fleet.close()).recordingBand).toBe('high');
  });

  test.each([
    ['2027-01-03T00:01:00Z', 'high'],
    ['2027-01-03T00:00:00Z', 'low'],
  ])('phones last heard at %s give the band %s, as four days are silence', async (at, band) => {
    backend.setClock(at);
    const { fleet } = await aFleetReporting(5, 0);

    expect((await fleet.close()).recordingBand).toBe(band);
  });

  test.each([{ onboardedAt: null }, { status: 'deactivated' }, { role: 'manager' }])(
    'a person with %o does not make up the five',
    async (fields) => {
      const { fleet, drivers } = await aFleetReporting(5, 0);

      await change(drivers[0], fields);

      expect((await fleet.close()).recordingBand).toBeNull();
    },
  );
});
