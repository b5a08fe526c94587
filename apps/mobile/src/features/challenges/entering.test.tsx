import { DAY_MS } from '@fleet/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { aFleet, enter, inDays, openChallenges } from '../../../test/aFleet';
import { backend } from '../../../test/backend';
import { serverError } from '../../../test/replies';
import { goOffline, goOnline, press } from '../../../test/showApp';

const CARD = /^Smooth fortnight,/;

const group = (name) => screen.findByTestId(`${name}-challenges`);
const entrant = (name) => screen.findByRole('listitem', { name });

describe('the list', () => {
  test('says who starts a challenge when there is none', async () => {
    await openChallenges((await aFleet()).driver);

    expect(await screen.findByText(/When your fleet manager starts one/)).toBeOnTheScreen();
  });

  test('opens although this phone does not know the company’s time zone', async () => {
    const { driver } = await aFleet();
    await backend.changeCompany(driver, { timeZone: 'Europe/Newtown' });

    await openChallenges(driver);

    expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
  });

  test('puts those open to join above the driver’s own', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge({ startDate: inDays(3) }));
    await enter(driver, await addChallenge());
    await addChallenge();

    await openChallenges(driver);

    const headings = await screen.findAllByRole('heading');
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Open to join',
      'Active',
      'Upcoming',
    ]);
  });

  test('shows the first five of a long group, and more on request', async () => {
    const { driver, addChallenge } = await aFleet();
    for (let count = 0; count < 7; count++) await addChallenge();
    await openChallenges(driver);
    expect(await screen.findAllByRole('button', { name: CARD })).toHaveLength(5);

    await press('Show 2 more');

    expect(screen.getAllByRole('button', { name: CARD })).toHaveLength(7);
  });

  test('moves a challenge on by its dates, also offline', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge({ endDate: inDays(1) }));
    const { phone } = await openChallenges(driver);
    await group('active');

    await goOffline(phone);
    phone.clock.skip(3 * DAY_MS);

    expect(await group('finished')).toHaveTextContent(/Provisional results/);
  });

  test('shows the way to the minimum distance, never rounded up to all of it', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge({ minDistanceKm: 100 }), { distanceKm: 99.97 });

    await openChallenges(driver);

    expect(await screen.findByText('99 of 100 km to qualify')).toBeOnTheScreen();
  });
});

describe('joining', () => {
  test('moves the challenge to the driver’s own', async () => {
    const { driver, addChallenge } = await aFleet();
    await addChallenge();
    await openChallenges(driver);

    await press(/^Join challenge/);

    expect(await group('active')).toHaveTextContent(/Smooth fortnight/);
  });

  test('puts the driver on the open leaderboard, with their earlier trips', async () => {
    const { driver, addChallenge } = await aFleet();
    await addChallenge();
    await backend.addScoredTrip(driver, { safetyScore: 7.5 });
    await openChallenges(driver);
    await press(CARD);
    await screen.findByText('Nobody has joined yet.');

    await press(/^Join challenge/);

    expect(await entrant(/^1st, Dana Driver \(you\), Safety 7.5/)).toBeOnTheScreen();
  });

  test('offline says that it needs a connection', async () => {
    const { driver, addChallenge } = await aFleet();
    await addChallenge();
    const { phone, dialogs } = await openChallenges(driver);
    await goOffline(phone);

    await press(/^Join challenge/);

    await waitFor(() => expect(dialogs.alerts).toMatchObject([{ title: 'No connection' }]));
  });

  test('can be undone by leaving', async () => {
    const { driver, addChallenge } = await aFleet();
    await enter(driver, await addChallenge());
    const { dialogs } = await openChallenges(driver);
    await press(CARD);

    await press('Leave challenge');
    await dialogs.answer(true);

    expect(await screen.findByText('Nobody has joined yet.')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  /** The driver is second, behind a colleague who goes by an alias. */
  async function aCloseRace() {
    const { manager, driver, addDriver, addChallenge } = await aFleet();
    const challenge = await addChallenge({ minDistanceKm: 15 });
    await enter(driver, challenge, { safetyScore: 8 });
    await enter(await addDriver({ leaderboardOptOut: true, alias: 'Night Owl' }), challenge, {
      safetyScore: 9,
    });
    return { manager, driver, challenge, ...(await openChallenges(driver)) };
  }

  test('gives the rules and the reward', async () => {
    await aCloseRace();

    await press(CARD);

    expect(await screen.findByText('The best safety score wins')).toBeOnTheScreen();
    expect(screen.getByText('Drive at least 15.0 km')).toBeOnTheScreen();
    expect(screen.getByText('A day off')).toBeOnTheScreen();
  });

  test('shows the driver’s rank and who leads', async () => {
    await aCloseRace();

    await press(CARD);

    expect(await entrant(/^1st, Night Owl/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^You are 2nd of 2/)).toBeOnTheScreen();
  });

  test('brings the rank up to date on opening', async () => {
    const { driver } = await aCloseRace();
    await group('active');
    await backend.addScoredTrip(driver, { distanceKm: 200, safetyScore: 10 });

    await press(CARD);

    expect(await screen.findByLabelText(/^You are 1st of 2/)).toBeOnTheScreen();
  });

  test('offers a driver none of a manager’s actions', async () => {
    await aCloseRace();

    await press(CARD);
    await entrant(/Night Owl/);

    expect(screen.queryByRole('button', { name: /Edit|End now|Cancel/ })).toBeNull();
  });

  test('shows no results once the challenge is cancelled', async () => {
    const { manager, challenge } = await aCloseRace();
    await group('active');
    await backend.as(manager).post(`/challenges/${challenge.id}/cancel`);

    await press(CARD);

    expect(await screen.findByText(/was cancelled, so it has no results/)).toBeOnTheScreen();
    expect(screen.queryByText('Your standing')).toBeNull();
  });

  test('keeps the leaderboard for offline, and says that it is a copy', async () => {
    const { phone } = await aCloseRace();
    await press(CARD);
    await entrant(/Night Owl/);
    await press('Back');
    await goOffline(phone);

    await press(CARD);

    expect(await screen.findByText(/last copy on this phone/)).toBeOnTheScreen();
    expect(await entrant(/Night Owl/)).toBeOnTheScreen();
  });

  test('loads the leaderboard by itself when the network returns', async () => {
    const { phone } = await aCloseRace();
    await goOffline(phone);
    await press(CARD);
    await screen.findByText('This loads when you are back online.');

    await goOnline(phone);

    expect(await entrant(/Night Owl/)).toBeOnTheScreen();
  });

  test('lets the driver try a failed leaderboard again', async () => {
    const { phone } = await aCloseRace();
    const mendServer = phone.network.meddle(/leaderboard/, serverError);
    await press(CARD);
    await screen.findByText('This could not be loaded');
    mendServer();

    await press('Try again');

    expect(await entrant(/Night Owl/)).toBeOnTheScreen();
  });
});

describe('a long leaderboard', () => {
  async function openAsLastOfThirteen() {
    const { driver, addDriver, addChallenge } = await aFleet();
    const challenge = await addChallenge();
    await enter(driver, challenge, { safetyScore: 1 });
    for (let rival = 0; rival < 12; rival += 1)
      await enter(await addDriver(), challenge, { safetyScore: 9 });
    await openChallenges(driver);
    await press(CARD);
    return within(await screen.findByTestId('leaderboard'));
  }

  test('begins with the first ten and the driver', async () => {
    const rows = (await openAsLastOfThirteen()).getAllByRole('listitem');

    expect(rows).toHaveLength(11);
    expect(rows[10]).toHaveAccessibleName(/^13th, Dana Driver \(you\)/);
  });

  test('opens out to everyone', async () => {
    const leaderboard = await openAsLastOfThirteen();

    await press('Show 2 more');

    expect(leaderboard.getAllByRole('listitem')).toHaveLength(13);
  });
});
