/** @jest-environment-options {"backend": {"hasWorker": false}} */
import { DAY_MS } from '@fleet/domain';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { aFleet, enter, inDays, openChallenges } from '../../../test/aFleet';
import { backend, tripsOnServer } from '../../../test/backend';
import { aShortDrive } from '../../../test/drives';
import { openTab, press, showApp } from '../../../test/showApp';
import { openNewestTrip } from '../../../test/showHome';
import { aPhoneWithAnUnsentTrip } from '../../../test/TestPhone';

const CARD = /^Smooth fortnight,/;

const entrant = (name) => screen.findByRole('listitem', { name });

async function openLeaderboard() {
  await openTab('Challenges');
  await press(CARD);
}

function endDaysAgo({ id }, days) {
  const end = {
    endDate: inDays(-days),
    endsAt: new Date(Date.now() - days * DAY_MS).toISOString(),
  };
  return backend.db.updateTable('challenges').set(end).where('id', '=', id).execute();
}

describe('deleting a trip', () => {
  async function deleteTrip(dialogs, phone) {
    await userEvent.longPress(await screen.findByRole('button', { name: /\d\skm/ }));
    const question = await dialogs.answer(true);
    await screen.findByText(/^No trips yet/);
    await act(() => phone.goOnline());
    return question;
  }

  test('says that its scores stay, and the entry keeps them', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge(), { safetyScore: 2 });
    const { dialogs, phone } = await openChallenges(driver);
    await openTab('Trips');

    const { message } = await deleteTrip(dialogs, phone);
    await openLeaderboard();

    expect(message).toContain('Its date, distance and scores stay');
    expect(await tripsOnServer(driver)).toEqual([]);
    expect(await entrant(/Safety 2.0/)).toBeOnTheScreen();
  });

  test('between leaving and joining again changes nothing', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge(), { safetyScore: 2 });
    const { dialogs, phone } = await openChallenges(driver);
    await press(CARD);
    await press('Leave challenge');
    await dialogs.answer(true);
    await screen.findByText('Nobody has joined yet.');
    await press('Back');
    await openTab('Trips');

    await deleteTrip(dialogs, phone);
    await openLeaderboard();
    await press(/^Join challenge/);

    expect(await entrant(/Safety 2.0/)).toBeOnTheScreen();
  });

  test('that awaits its scores erases it, and has it set aside', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge());
    await backend.sendDrive(driver, aShortDrive());
    const { dialogs, phone } = await openChallenges(driver);
    await openTab('Trips');

    await deleteTrip(dialogs, phone);
    await openLeaderboard();

    expect(await entrant(/100% set aside/)).toBeOnTheScreen();
    expect(await tripsOnServer(driver)).toEqual([]);
  });

  test('whose scores a restore then loses has it set aside', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge());
    const { dialogs, phone } = await openChallenges(driver);
    const dump = await backend.dump();
    await backend.addScoredTrip(driver);
    await act(() => phone.sync());
    await openTab('Trips');
    await deleteTrip(dialogs, phone);

    await dump.restore();
    await act(() => phone.settle());
    await openLeaderboard();

    expect(await entrant(/100% set aside/)).toBeOnTheScreen();
  });

  test('that was never sent says that it is set aside, and the entry shows that', async () => {
    const { phone, driver } = await aPhoneWithAnUnsentTrip();
    const challenge = await backend.addChallenge(driver);
    await enter(driver, challenge);

    const { message } = await deleteTrip(await showApp(phone), phone);

    const { entry } = await backend.as(driver).read(`/challenges/${challenge.id}`);
    expect(message).toContain('challenges count it as set aside');
    expect(entry.setAsideShare).toBe(1);
  });
});

describe('after the end', () => {
  test.each([
    ['of the last 48 hours takes it out', -2, /100% set aside/],
    ['from before those changes nothing', -4, /Safety 2.0/],
  ])('marking a trip %s', async (_name, day, row) => {
    const { driver, addChallenge } = await aFleet();
    const challenge = await addChallenge();
    await enter(driver, challenge, { safetyScore: 2, startAt: `${inDays(day)}T12:00:00Z` });
    await endDaysAgo(challenge, 1);
    const { phone } = await openChallenges(driver);
    await openTab('Trips');
    await openNewestTrip();

    await press(/^Not a driver/);
    await press(/^Passenger/, 'radio');
    await act(() => phone.settle());
    await press('Back');
    await openLeaderboard();

    expect(await tripsOnServer(driver)).toMatchObject([{ status: 'excluded' }]);
    expect(await entrant(row)).toBeOnTheScreen();
  });

  test('results stay provisional until a trip that came in time is scored', async () => {
    const { driver, addChallenge } = await aFleet();
    const challenge = await addChallenge({ rewardText: '' });
    await enter(driver, challenge);
    const id = await backend.sendDrive(driver, aShortDrive({ startAt: Date.now() - 5 * DAY_MS }));
    const inTime = { receivedAt: inDays(-2) };
    await backend.db.updateTable('trips').set(inTime).where('id', '=', id).execute();
    await endDaysAgo(challenge, 4);
    await backend.freezeResults();
    const { phone } = await openChallenges(driver);
    expect(await screen.findByText('Provisional results')).toBeOnTheScreen();

    await backend.finishJobs();
    await backend.freezeResults();
    await act(() => phone.sync());

    expect(await screen.findByText('You came 1st of 1')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  async function openEntry(fields, trips, rivalsTrip?) {
    const { driver, addDriver, addChallenge } = await aFleet();
    const challenge = await addChallenge(fields);
    for (const trip of trips) await enter(driver, challenge, trip);
    if (rivalsTrip) await enter(await addDriver(), challenge, rivalsTrip);
    await openChallenges(driver);
    await press(CARD);
  }

  test('made after its trips went into the fleet’s figures is told why it has no rank', async () => {
    const { driver, addChallenge } = await aFleet();
    await addChallenge();
    const { weekStart, startAt: lastTripAt } = await backend.addScoredTrip(driver);
    const pooled = { userId: driver.id, weekStart, lastTripAt };
    await backend.db.insertInto('pooledWeeks').values(pooled).execute();
    await openChallenges(driver);

    await press(/^Join challenge/);

    expect(await screen.findByText(/^Not ranked: you joined late/)).toBeOnTheScreen();
  });

  test('just over the limit on distance set aside is told why it has no rank', async () => {
    const marked = { distanceKm: 20.3, excludedReason: 'passenger' };

    await openEntry({ maxSetAsideShare: 0.2 }, [{ distanceKm: 79.7 }, marked]);

    expect(await entrant(/20.3% set aside, over the limit/)).toBeOnTheScreen();
    expect(screen.getByTestId('standing')).toHaveTextContent(
      /20.3% of your distance, and the limit is 20%/,
    );
  });

  test('names the trips that it leaves out, and why', async () => {
    await openEntry({ metric: 'combined' }, [{}, { distanceKm: 31, distractionScore: null }]);

    const name = /31.0\skm.*did not report when it was unlocked/;
    expect(await screen.findByText('1 trip left out (31.0 km)')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('just under the minimum shows the digits that it lacks', async () => {
    await openEntry({ minDistanceKm: 100 }, [{ distanceKm: 99.97 }]);

    expect(await entrant(/99.97\skm of 100.00\skm, not qualified/)).toBeOnTheScreen();
  });

  test.each([
    ['score', { safetyScore: 8.441 }, { safetyScore: 8.444 }, /^2nd.*Score 8.441/],
    ['distance', { distanceKm: 120.1 }, { distanceKm: 120.4 }, /^2nd.*120.1\skm/],
  ])('just behind on %s shows the digits that decide', async (_name, mine, theirs, row) => {
    await openEntry({}, [mine], theirs);

    expect(await entrant(row)).toBeOnTheScreen();
  });

  test('by smooth distance is a percentage', async () => {
    await openEntry({ metric: 'smooth' }, [{ distanceKm: 20, smoothKm: 17 }]);

    expect(await entrant(/Smooth distance 85\.0%/)).toBeOnTheScreen();
    expect(screen.getByTestId('standing')).toHaveTextContent(/85\.0%$/);
  });
});

describe('a prize', () => {
  async function aShyWinner() {
    const { manager, addDriver, addChallenge } = await aFleet();
    const winner = await addDriver({ displayName: 'Sam Secret', leaderboardOptOut: true });
    const { id } = await addChallenge();
    await enter(winner, { id }, { startAt: `${inDays(-6)}T12:00:00Z`, receivedAt: inDays(-5) });
    const finish = () => endDaysAgo({ id }, 4).then(backend.freezeResults);
    return { manager, winner, finish, path: `/challenges/${id}` };
  }

  test('is announced to its winner, whose claim tells the manager their name', async () => {
    const { manager, winner, finish, path } = await aShyWinner();
    const { phone, dialogs } = await openChallenges(winner);
    await finish();
    await act(() => phone.sync());
    await press(/Prize to claim/);

    await press('Claim my prize');
    await dialogs.answer(true);

    await screen.findByText(/You have claimed your prize/);
    expect(phone.notifications.shown).toContainEqual(
      expect.objectContaining({ title: 'You won your challenge' }),
    );
    expect((await backend.as(manager).read(path)).prizes).toMatchObject([{ name: 'Sam Secret' }]);
  });

  test('that was claimed is marked given by a manager', async () => {
    const { manager, winner, finish, path } = await aShyWinner();
    await finish();
    await backend.as(winner).put(`${path}/claim`);
    const { dialogs } = await openChallenges(manager);
    await press(/Prize to give/);
    await screen.findByText('Sam Secret');

    await press('Mark as given');
    await dialogs.answer(true);

    expect(await screen.findByText('Has been given the prize')).toBeOnTheScreen();
  });
});

test('an entrant is told of a change', async () => {
  const { manager, driver, addChallenge } = await aFleet();
  const challenge = await addChallenge();
  await enter(driver, challenge);
  const { phone } = await openChallenges(driver);
  const edited = { ...challenge, isDraft: false, minDistanceKm: 500 };
  await backend.as(manager).put(`/challenges/${challenge.id}`, edited);

  await act(() => phone.sync());
  await press(CARD);

  expect(await screen.findByText(/^The minimum distance, on/)).toBeOnTheScreen();
  expect(phone.notifications.shown).toMatchObject([{ title: 'Your challenge has changed' }]);
});

test('a refused step names its cause, and the screen catches up', async () => {
  const { manager, addChallenge } = await aFleet();
  const { id } = await addChallenge();
  const { dialogs } = await openChallenges(manager);
  await backend.as(manager).post(`/challenges/${id}/cancel`);

  await press(/^Join challenge/);

  await waitFor(() =>
    expect(dialogs.alerts).toMatchObject([{ message: 'This challenge was cancelled.' }]),
  );
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
