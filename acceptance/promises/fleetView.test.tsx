import { addDays, DAY_MS, mondayOf } from '@fleet/domain';
import { act, screen, within } from '@testing-library/react-native';
import { addTeam } from '../../apps/api/test/teams.ts';
import { selectVerdict } from '../../apps/mobile/src/runtime/state/verdict';
import { inDays, openChallenges } from '../../apps/mobile/test/aFleet';
import { aShiftOnAnotherDay } from '../../apps/mobile/test/aShiftOnAnotherDay';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { lostReply } from '../../apps/mobile/test/replies';
import { openTab, press, setSwitch, showApp, typeInto } from '../../apps/mobile/test/showApp';
import { showHome } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const BRAKE = { type: 'harsh_brake' };
const CALL = { type: 'call' };
const REPORT = 'PUT /me/recording-health';

const times = (count, trip) => Array(count).fill(trip);

/** Each trip took an hour today, and was made by a different driver. */
async function addDrivers({ companyId }, trips, fields = {}) {
  const startAt = `${inDays(0)}T12:00:00Z`;
  for (const trip of trips) {
    const driver = await backend.addDriver({ companyId, ...fields });
    await backend.addScoredTrip(driver, { startAt, durationMin: 60, ...trip });
    const report = { userId: driver.id, isHealthy: true, reportedAt: closingTime() };
    await backend.db.insertInto('recordingHealth').values(report).execute();
  }
}

const closingTime = () => `${addDays(mondayOf(inDays(0)), 10)}T12:00:00Z`;

async function openFleetAfter(...trips) {
  const manager = await backend.addManager();
  await addDrivers(manager, trips);
  return openFleet(manager);
}

/** Once this week has closed. A manager with no vehicle starts on the fleet. */
async function openFleet(manager) {
  await backend.closeWeeks(closingTime());
  const phone = await aPhoneSignedInAs(manager);
  await showApp(phone);
  return phone;
}

async function aManagerOfTwoDepots() {
  const manager = await backend.addManager();
  for (const [name, safetyScore] of Object.entries({ North: 8, South: 4 })) {
    const { id: teamId } = await addTeam(backend.db, manager.companyId, name);
    await addDrivers(manager, times(5, { safetyScore }), { teamId });
  }
  return manager;
}

async function aReportingPhone() {
  const driver = await aDriverReadyToDrive();
  const report = backend.db.selectFrom('recordingHealth').where('userId', '=', driver.id);
  const isHealthy = async () => (await report.selectAll().executeTakeFirst()).isHealthy;
  return { phone: await aPhoneSignedInAs(driver), isHealthy };
}

async function changeProfile(phone, changes) {
  await phone.account.edit({ type: 'changeProfile', changes });
  await phone.sync();
}

function goOffDuty(phone) {
  return changeProfile(phone, { workingHours: aShiftOnAnotherDay() });
}

describe('promise: managers get a Fleet view that keeps the five-driver rule', () => {
  test('it shows last week’s mean of five drivers', async () => {
    await openFleetAfter(...[5, 6, 7, 8, 9].map((safetyScore) => ({ safetyScore })));

    const lastWeek = within(await screen.findByTestId('picked-week'));
    expect(lastWeek.getByLabelText('Safety 7.0 out of 10, Fair')).toBeOnTheScreen();
  });

  test('it shows the week’s smooth distance', async () => {
    await openFleetAfter(...times(5, { smoothKm: 15 }));

    expect(await screen.findByLabelText(/^Smooth distance, 75%/)).toBeOnTheScreen();
  });

  test('it says of five healthy phones no more than a band', async () => {
    await openFleetAfter(...times(5, {}));

    expect(await screen.findByText('Healthy on about 80% of phones or more')).toBeOnTheScreen();
  });

  test('a team opens on its own figures', async () => {
    await openFleet(await aManagerOfTwoDepots());

    await press(/^South/);

    await screen.findByRole('heading', { name: 'South' });
    const lastWeek = within(await screen.findByTestId('picked-week'));
    expect(lastWeek.getByLabelText('Safety 4.0 out of 10, Needs work')).toBeOnTheScreen();
  });

  test('it leads to the report on the web', async () => {
    const phone = await openFleetAfter();

    await press(/^Full report/, 'link');

    expect(phone.handset.openedUrls).toEqual([expect.stringMatching(/\/manager\?lang=en$/)]);
  });

  test('it charts twelve weeks, and says nothing of teams where there are none', async () => {
    await openFleetAfter(...times(5, {}));

    const chart = within(await screen.findByLabelText('Scores by week'));
    expect(chart.getAllByRole('button')).toHaveLength(12);
    expect(screen.queryByText('Teams')).toBeNull();
  });

  test.each([
    ['an event type', 'Harsh braking', 'Call'],
    ['a context', 'Rain', 'Night'],
  ])('it shows %s that five drivers share, and not one that four do', async (_, shown, hidden) => {
    const wet = { weather: 'rain', events: [BRAKE] };
    await openFleetAfter(...times(4, { ...wet, isNight: true, events: [BRAKE, CALL] }), wet);

    expect(await screen.findByLabelText(`${shown}, 100 per 100 hours of driving`)).toBeVisible();
    expect(screen.queryByText(hidden)).toBeNull();
  });

  test('a fleet of four gets no figure at all, and is told why', async () => {
    await openFleetAfter(...times(4, { events: [BRAKE] }));

    expect(await screen.findByText('No averages yet')).toBeOnTheScreen();
    expect(screen.getByText(/^This needs a closed week in which 5 drivers/)).toBeOnTheScreen();
  });

  test('it opens from Challenges too', async () => {
    await openChallenges(await aDriverReadyToDrive({ role: 'manager' }));

    await press(/^Fleet/);

    expect(await screen.findByText('No averages yet')).toBeOnTheScreen();
  });

  test('a driver is not offered it', async () => {
    await showHome();

    await openTab('Profile');

    await screen.findByRole('button', { name: 'Sign out' });
    expect(screen.queryByRole('button', { name: /^Fleet/ })).toBeNull();
  });
});

describe('promise: a manager with no vehicle starts on the fleet', () => {
  test('onboarding ends there, and nothing asks for a vehicle', async () => {
    await openFleet(await backend.addManager({ onboardedAt: null }));

    await press('Continue');

    expect(await screen.findByRole('tab', { name: 'Fleet', selected: true })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Trips' })).toBeNull();
  });

  test('adding a vehicle gives them a driver’s Home', async () => {
    await openFleetAfter();
    await press(/^Do you drive too/);

    await typeInto('Name', 'Pool car');
    await press('Save');

    expect(await screen.findByRole('tab', { name: 'Trips', selected: true })).toBeOnTheScreen();
  });
});

describe('promise: each phone tells the server whether its recording is healthy', () => {
  test('a phone that loses a permission stops being counted', async () => {
    const { phone, isHealthy } = await aReportingPhone();

    phone.permissions.statuses.location = 'while_using';
    await phone.sync();

    expect(await isHealthy()).toBe(false);
  });

  test('a closed app that the recorder wakes reports a lost permission', async () => {
    const { phone, isHealthy } = await aReportingPhone();

    await phone.relaunch(async () => phone.recorder.setPermissionMissing(true));

    expect(await isHealthy()).toBe(false);
  });

  test('a phone with detection switched off is not healthy', async () => {
    const { phone, isHealthy } = await aReportingPhone();

    await changeProfile(phone, { autoDetect: false });

    expect(await isHealthy()).toBe(false);
  });

  test('a phone that is restricted in the background is not healthy', async () => {
    const { phone, isHealthy } = await aReportingPhone();

    phone.recorder.setRestrictions({ background_restricted: true });
    await phone.account.sync();

    expect(await isHealthy()).toBe(false);
  });

  test('a phone whose disk is full still says so', async () => {
    const { phone, isHealthy } = await aReportingPhone();

    await phone.setDiskFull(true);

    expect(await isHealthy()).toBe(false);
  });

  test('a phone counts again once its disk has room', async () => {
    const { phone, isHealthy } = await aReportingPhone();
    await phone.setDiskFull(true);

    await phone.setDiskFull(false);

    expect(await isHealthy()).toBe(true);
  });

  test('a phone outside working hours stays healthy', async () => {
    const { phone, isHealthy } = await aReportingPhone();

    await goOffDuty(phone);

    expect(selectVerdict(phone.state).pause).toMatchObject({ reason: 'outside_working_hours' });
    expect(await isHealthy()).toBe(true);
  });

  test('location that is switched off after work is not reported', async () => {
    const { phone, isHealthy } = await aReportingPhone();
    await goOffDuty(phone);

    phone.recorder.setPermissionMissing(true);
    await phone.sync();

    expect(await isHealthy()).toBe(true);
  });

  test('location that is still off at work is reported', async () => {
    const { phone, isHealthy } = await aReportingPhone();
    await goOffDuty(phone);
    phone.recorder.setPermissionMissing(true);
    await phone.sync();

    await changeProfile(phone, { workingHours: null });

    expect(await isHealthy()).toBe(false);
  });

  test('a phone that is paused until tomorrow stays healthy', async () => {
    const { phone, isHealthy } = await aReportingPhone();
    await showApp(phone);
    await openTab('Profile');

    await setSwitch('Pause until tomorrow', true);
    await screen.findByText(/^You paused recording/);
    await act(() => phone.sync());

    expect(await isHealthy()).toBe(true);
  });

  test('a phone that is put right counts again, even after a lost reply', async () => {
    const { phone, isHealthy } = await aReportingPhone();
    const stopMeddling = phone.network.meddle(/recording-health/, lostReply);
    await changeProfile(phone, { autoDetect: false });
    stopMeddling();

    await changeProfile(phone, { autoDetect: true });

    expect(await isHealthy()).toBe(true);
  });

  test('a sync with nothing new sends no report', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    phone.network.requests.length = 0;

    await phone.relaunch();

    expect(phone.network.requests).not.toContain(REPORT);
  });

  test('the report is renewed a day later', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    phone.network.requests.length = 0;

    phone.clock.skip(DAY_MS);
    await phone.sync();

    expect(phone.network.requests).toContain(REPORT);
  });
});
