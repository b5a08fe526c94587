import { DAY_MS, mondayOf } from '@fleet/domain';
import { act, screen, within } from '@testing-library/react-native';
import { selectVerdict } from '../../apps/mobile/src/runtime/state/verdict';
import { aFleet, inDays, openChallenges } from '../../apps/mobile/test/aFleet';
import { aShiftOnAnotherDay } from '../../apps/mobile/test/aShiftOnAnotherDay';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { lostReply } from '../../apps/mobile/test/replies';
import { openTab, press, setSwitch, showApp } from '../../apps/mobile/test/showApp';
import { showHome } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const BRAKE = { type: 'harsh_brake' };
const CALL = { type: 'call' };
const REPORT = 'PUT /me/recording-health';

const times = (count, trip) => Array(count).fill(trip);

/** Each trip took an hour last week, and was made by a different driver. */
async function openFleetAfter(...trips) {
  const manager = await backend.addManager();
  const startAt = `${mondayOf(inDays(-7))}T12:00:00Z`;
  for (const trip of trips) {
    const driver = await backend.addDriver({ companyId: manager.companyId });
    await backend.addScoredTrip(driver, { startAt, durationMin: 60, ...trip });
  }
  await openFleet(manager);
}

async function openFleet(manager) {
  await showApp(await aPhoneSignedInAs(manager));
  await openTab('Profile');
  await press(/^Fleet/);
}

/** A real phone, among four colleagues whose recording is healthy. */
async function aPhoneInAFleetOfFive() {
  const { manager, driver, addDriver } = await aFleet();
  for (let count = 0; count < 4; count++) {
    await backend.as(await addDriver()).put('/me/recording-health', { isHealthy: true });
  }
  await backend.addVehicle(driver);
  const countHealthy = async () =>
    (await backend.as(manager).read('/fleet/averages')).recording.healthy;
  return { manager, phone: await aPhoneSignedInAs(driver), countHealthy };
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

  test('it charts twelve weeks', async () => {
    await openFleetAfter(...times(5, {}));

    const chart = within(await screen.findByLabelText('Scores by week'));
    expect(chart.getAllByRole('button')).toHaveLength(12);
  });

  test('it shows an event type that five drivers had, and not one that four had', async () => {
    await openFleetAfter(...times(4, { events: [BRAKE, CALL] }), { events: [BRAKE] });

    expect(
      await screen.findByLabelText('Harsh braking, 100 per 100 hours of driving'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Call')).toBeNull();
  });

  test('it shows a context that five drove in, and not one that four drove in', async () => {
    const wet = { weather: 'rain', events: [BRAKE, BRAKE] };
    await openFleetAfter(...times(4, { ...wet, isNight: true }), wet);

    expect(await screen.findByLabelText('Rain, 200 per 100 hours of driving')).toBeOnTheScreen();
    expect(screen.queryByText('Night')).toBeNull();
  });

  test('a fleet of four gets no figure at all, and is told why', async () => {
    await openFleetAfter(...times(4, { events: [BRAKE] }));

    expect(await screen.findByText('No averages yet')).toBeOnTheScreen();
    expect(screen.getByText('This appears once 5 drivers have set the app up.')).toBeOnTheScreen();
  });

  test('it opens from Challenges too', async () => {
    await openChallenges(await backend.addManager());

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

describe('promise: managers see how many drivers’ recording is healthy', () => {
  test('a phone that loses a permission stops being counted', async () => {
    const { manager, phone } = await aPhoneInAFleetOfFive();

    phone.permissions.statuses.location = 'while_using';
    await phone.sync();

    await openFleet(manager);
    expect(await screen.findByText('Healthy for 4 of 5 drivers')).toBeOnTheScreen();
  });

  test('a closed app that the recorder wakes reports a lost permission', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();

    await phone.relaunch(async () => phone.recorder.setPermissionMissing(true));

    expect(await countHealthy()).toBe(4);
  });

  test('a phone with detection switched off is not healthy', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();

    await changeProfile(phone, { autoDetect: false });

    expect(await countHealthy()).toBe(4);
  });

  test('a phone that is restricted in the background is not healthy', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();

    phone.recorder.setRestrictions({ background_restricted: true });
    await phone.account.sync();

    expect(await countHealthy()).toBe(4);
  });

  test('a phone whose disk is full still says so', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();

    await phone.setDiskFull(true);

    expect(await countHealthy()).toBe(4);
  });

  test('a phone counts again once its disk has room', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();
    await phone.setDiskFull(true);

    await phone.setDiskFull(false);

    expect(await countHealthy()).toBe(5);
  });

  test('a phone outside working hours stays healthy', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();

    await goOffDuty(phone);

    expect(selectVerdict(phone.state).pause).toMatchObject({ reason: 'outside_working_hours' });
    expect(await countHealthy()).toBe(5);
  });

  test('location that is switched off after work is not reported', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();
    await goOffDuty(phone);

    phone.recorder.setPermissionMissing(true);
    await phone.sync();

    expect(await countHealthy()).toBe(5);
  });

  test('location that is still off at work is reported', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();
    await goOffDuty(phone);
    phone.recorder.setPermissionMissing(true);
    await phone.sync();

    await changeProfile(phone, { workingHours: null });

    expect(await countHealthy()).toBe(4);
  });

  test('a phone that is paused until tomorrow stays healthy', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();
    await showApp(phone);
    await openTab('Profile');

    await setSwitch('Pause until tomorrow', true);
    await screen.findByText(/^You paused recording/);
    await act(() => phone.sync());

    expect(await countHealthy()).toBe(5);
  });

  test('a phone that is put right counts again, even after a lost reply', async () => {
    const { phone, countHealthy } = await aPhoneInAFleetOfFive();
    const stopMeddling = phone.network.meddle(/recording-health/, lostReply);
    await changeProfile(phone, { autoDetect: false });
    stopMeddling();

    await changeProfile(phone, { autoDetect: true });

    expect(await countHealthy()).toBe(5);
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
