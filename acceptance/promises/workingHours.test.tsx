import { addDays, HOUR_MS, localDate, MINUTE_MS, mondayOf, startOfDay } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { act, screen } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import {
  goOffline,
  openTab,
  pickTime,
  press,
  setSwitch,
  showApp,
} from '../../apps/mobile/test/showApp';
import { TestPhone } from '../../apps/mobile/test/TestPhone';

const ZONE = 'Europe/London';
const NINE_TO_FIVE = { days: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };
const MONDAY_NIGHT = { days: [1], startMinute: 22 * 60, endMinute: 6 * 60 };

/** A time on Tuesday of last week. Hours past 24 run on into the days after it. */
function tuesdayAt(hours, minutes = 0) {
  const tuesday = addDays(mondayOf(localDate(Date.now(), ZONE)), -6);
  return startOfDay(tuesday, ZONE) + hours * HOUR_MS + minutes * MINUTE_MS;
}

function setClock(phone, time) {
  phone.clock.skip(time - phone.clock.now());
  return phone.sync();
}

async function showHomeAt(time, workingHours = null) {
  const driver = await aDriverReadyToDrive({ workingHours });
  const phone = new TestPhone();
  await setClock(phone, time);
  await phone.signIn(driver);
  await showApp(phone);
  await screen.findByRole('button', { name: /^Active vehicle/ });
  return { driver, phone };
}

function driveAndSync(phone, drive) {
  return act(async () => {
    await phone.drive(drive);
    await phone.settle();
  });
}

async function openWorkingHours() {
  await openTab('Profile');
  await press(/^Working hours/);
}

async function pauseUntilTomorrow() {
  await openTab('Profile');
  await setSwitch(/^Pause until/, true);
  await screen.findByText(/^You paused recording/);
}

describe('promise: private life stays private outside working hours', () => {
  test('with no hours set, a drive at night is recorded', async () => {
    const { driver, phone } = await showHomeAt(tuesdayAt(23));

    await driveAndSync(phone, aShortDrive({ startAt: tuesdayAt(23) }));

    expect(await tripsOnServer(driver)).toHaveLength(1);
  });

  test('the days and times that the driver picks are kept with their profile', async () => {
    const { driver, phone } = await showHomeAt(tuesdayAt(12));
    await openWorkingHours();
    await setSwitch('Record only in working hours', true);
    await press('Friday', 'checkbox');
    await press(/^Start/);
    await pickTime(6, 30);

    await press('Save');
    await screen.findByText('Mon, Tue, Wed, Thu, 06:30 – 18:00');
    await act(() => phone.sync());

    expect((await backend.as(driver).read('/me')).workingHours).toEqual({
      days: [1, 2, 3, 4],
      startMinute: 6 * 60 + 30,
      endMinute: 18 * 60,
    });
  });

  test('hours with no day cannot be saved', async () => {
    await showHomeAt(tuesdayAt(12), MONDAY_NIGHT);
    await openWorkingHours();

    await press('Monday', 'checkbox');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('new hours hold at once with no network', async () => {
    const { phone } = await showHomeAt(tuesdayAt(20));
    await goOffline(phone);
    await openWorkingHours();
    await setSwitch('Record only in working hours', true);

    await press('Save');

    expect(await screen.findByText(/^Outside working hours/)).toBeOnTheScreen();
  });

  test('the status says paused, why and until when', async () => {
    await showHomeAt(tuesdayAt(20), NINE_TO_FIVE);

    expect(screen.getByTestId('detection-status')).toHaveTextContent('Paused');
    expect(
      screen.getByText('Outside working hours. Recording resumes tomorrow at 09:00.'),
    ).toBeOnTheScreen();
  });

  test('a drive after work is not stored, and nothing is sent', async () => {
    const { phone } = await showHomeAt(tuesdayAt(16), NINE_TO_FIVE);
    await act(() => phone.sync());
    phone.network.requests.length = 0;

    await act(() => setClock(phone, tuesdayAt(20)));
    await driveAndSync(phone, aShortDrive({ startAt: tuesdayAt(20) }));

    expect(await phone.tripStatuses()).toEqual([]);
    expect(phone.network.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
  });

  test('a drive that outlasts the shift is kept up to its end', async () => {
    const { driver, phone } = await showHomeAt(tuesdayAt(16, 50), NINE_TO_FIVE);
    const driveHome = aDrive({ startAt: tuesdayAt(16, 50) }).cruise({ kmh: 60, minutes: 25 });

    await driveAndSync(phone, driveHome);

    const [{ endAt }] = await tripsOnServer(driver);
    expect(Math.ceil((Date.parse(endAt) - tuesdayAt(16, 50)) / MINUTE_MS)).toBe(10);
  });

  test('its score waits for the next shift, since the driver is still at the wheel', async () => {
    const { phone } = await showHomeAt(tuesdayAt(16, 55), NINE_TO_FIVE);
    await goOffline(phone);
    await driveAndSync(phone, aShortDrive({ startAt: tuesdayAt(16, 55) }));

    await act(() => setClock(phone, tuesdayAt(17)).then(() => phone.goOnline()));
    expect(phone.notifications.shown).toEqual([]);

    await act(() => setClock(phone, tuesdayAt(24 + 9)));
    expect(phone.notifications.shown).toMatchObject([{ channel: 'trips' }]);
  });

  test('a night shift is recorded after midnight', async () => {
    const { driver, phone } = await showHomeAt(tuesdayAt(3), MONDAY_NIGHT);

    await driveAndSync(phone, aShortDrive({ startAt: tuesdayAt(3) }));

    expect(await tripsOnServer(driver)).toHaveLength(1);
  });

  test('detection comes back by itself with the next shift', async () => {
    const { phone } = await showHomeAt(tuesdayAt(20), NINE_TO_FIVE);

    await act(() => setClock(phone, tuesdayAt(24 + 9)));

    expect(screen.getByTestId('detection-status')).toHaveTextContent('Idle');
  });

  test('switching the hours off brings detection back at once', async () => {
    await showHomeAt(tuesdayAt(20), NINE_TO_FIVE);
    await press('Change');
    await setSwitch('Record only in working hours', false);

    await press('Save');

    expect(await screen.findByText('Idle')).toBeOnTheScreen();
  });
});

describe('promise: working hours can differ by day, and are remembered', () => {
  test('a day that ends early is private from then on', async () => {
    const { phone } = await showHomeAt(tuesdayAt(14), NINE_TO_FIVE);
    await openWorkingHours();
    await setSwitch('Times differ by day', true);
    await press(/^Tuesday end/);
    await pickTime(13);

    await press('Save');
    await screen.findByText(/^Mon, Wed, Thu, Fri, 09:00 – 17:00\sTue, 09:00 – 13:00$/);
    await act(() => phone.sync());
    await driveAndSync(phone, aShortDrive({ startAt: tuesdayAt(14) }));

    expect(await phone.tripStatuses()).toEqual([]);
  });

  test('hours that were switched off come back as they were', async () => {
    const { driver, phone } = await showHomeAt(tuesdayAt(12), MONDAY_NIGHT);

    for (const isOn of [false, true]) {
      await openWorkingHours();
      await setSwitch('Record only in working hours', isOn);
      await press('Save');
      await screen.findByText(isOn ? 'Paused' : 'Idle');
      await act(() => phone.sync());
    }

    expect((await backend.as(driver).read('/me')).workingHours).toEqual(MONDAY_NIGHT);
  });
});

describe('promise: a driver can pause until tomorrow', () => {
  test.each([
    ['Pause until tomorrow', null],
    ['Pause until tomorrow at 09:00', NINE_TO_FIVE],
    ['Pause until 22:00 today', { ...MONDAY_NIGHT, days: [1, 2] }],
    [/^Pause until \d+ \w+ at 22:00$/, MONDAY_NIGHT],
  ])('the switch says “%s” before and after it is used', async (label, hours) => {
    await showHomeAt(tuesdayAt(2), hours);
    await openTab('Profile');

    await setSwitch(label, true);
    await screen.findByText(/^You paused recording/);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('the status says paused, why and until when', async () => {
    await showHomeAt(tuesdayAt(12), NINE_TO_FIVE);

    await pauseUntilTomorrow();

    expect(screen.getByTestId('detection-status')).toHaveTextContent('Paused');
    expect(
      screen.getByText('You paused recording. It resumes tomorrow at 09:00.'),
    ).toBeOnTheScreen();
  });

  test('the server hears of neither the pause nor a drive during it', async () => {
    const { phone } = await showHomeAt(tuesdayAt(12));
    await act(() => phone.sync());
    phone.network.requests.length = 0;

    await pauseUntilTomorrow();
    await driveAndSync(phone, aShortDrive({ startAt: tuesdayAt(13) }));

    expect(phone.network.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
  });

  test('the pause outlasts the app', async () => {
    const { phone } = await showHomeAt(tuesdayAt(12));
    await pauseUntilTomorrow();
    await screen.unmount();

    await phone.relaunch();

    expect(await phone.recorder.getStatus()).toMatchObject({ pause: { resumesAt: tuesdayAt(24) } });
  });

  test('a drive on the next day is recorded', async () => {
    const { driver, phone } = await showHomeAt(tuesdayAt(12));
    await pauseUntilTomorrow();

    await driveAndSync(phone, aShortDrive({ startAt: tuesdayAt(24 + 7) }));

    expect(await tripsOnServer(driver)).toHaveLength(1);
  });

  test('the driver can resume sooner', async () => {
    await showHomeAt(tuesdayAt(12));
    await pauseUntilTomorrow();

    await press('Resume');

    expect(await screen.findByText('Idle')).toBeOnTheScreen();
  });
});
