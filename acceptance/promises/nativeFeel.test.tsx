import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { listenToScreenReader } from '../../apps/mobile/test/accessibility';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { findLastView } from '../../apps/mobile/test/findLastView';
import { drag, pressAndroidBack, pressAt } from '../../apps/mobile/test/gestures';
import {
  goOffline,
  openTab,
  press,
  setSwitch,
  showApp,
  typeInto,
} from '../../apps/mobile/test/showApp';
import { openNewestTrip, showHome } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const UNITS_ROW = /^Distance and speed/;
const HERE = { pageX: 200, pageY: 600 };
const ELSEWHERE = { pageX: 200, pageY: 700 };

const sheetCloses = () => waitFor(() => expect(screen.queryByTestId('sheet')).toBeNull());

async function showProfile() {
  const home = await showHome();
  await openTab('Profile');
  home.phone.clock.holdTimers();
  return home;
}

describe('promise: a sheet', () => {
  test('can be dragged away', async () => {
    await showProfile();
    await press(UNITS_ROW);

    await drag('sheet-body', { translationY: 1000 });

    await sheetCloses();
  });

  test('does not stay over the screen that a notification opens', async () => {
    const { phone } = await showProfile();
    await press(UNITS_ROW);

    await act(() => phone.notifications.tap({ target: { weekStart: '2027-01-04' } }));

    expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
  });
});

describe('promise: a double tap', () => {
  test('on a row opens its sheet, and chooses nothing there', async () => {
    const { phone } = await showProfile();

    await pressAt(HERE, UNITS_ROW);
    await pressAt(HERE, /^Miles/, 'radio');
    await phone.sync();

    expect(screen.getByRole('radio', { name: /^Miles/ })).not.toBeChecked();
  });

  test('on a choice in a sheet presses nothing below it', async () => {
    await showProfile();
    await press(UNITS_ROW);

    await pressAt(HERE, /^Miles/, 'radio');
    await sheetCloses();
    await pressAt(HERE, UNITS_ROW);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('on Back goes back once', async () => {
    const { phone } = await showVehicleForm();
    phone.clock.holdTimers();

    await pressAt(HERE, 'Back');
    await pressAt(HERE, 'Back');

    expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('on Android’s back button goes back once', async () => {
      const { phone } = await showVehicleForm();
      phone.clock.holdTimers();
      await act(() => phone.clock.skip(500));

      await pressAndroidBack();
      await pressAndroidBack();

      expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
    });
  }

  test.each([
    ['somewhere else', ELSEWHERE, 0],
    ['half a second later', HERE, 500],
  ])('is not a second tap %s', async (_how, spot, laterMs) => {
    const { phone } = await showProfile();

    await pressAt(HERE, UNITS_ROW);
    if (laterMs) phone.clock.skip(laterMs);
    await pressAt(spot, /^Miles/, 'radio');

    await sheetCloses();
  });

  test('on the arrow in Stats steps two weeks', async () => {
    const { phone } = await showHome((driver) =>
      backend.addScoredTrip(driver, { startAt: '2026-12-08T10:00:00Z' }),
    );
    await openTab('Stats');
    await screen.findByRole('button', { name: 'Earlier week', disabled: false });
    phone.clock.holdTimers();

    await pressAt(HERE, 'Earlier week');
    await pressAt(HERE, 'Earlier week');

    expect(await screen.findByText('2 weeks ago')).toBeOnTheScreen();
  });
});

describe('promise: the hand feels', () => {
  test('a choice', async () => {
    const { phone } = await showProfile();

    await press(UNITS_ROW);
    await press(/^Miles/, 'radio');

    expect(phone.haptics).toEqual(['tick']);
  });

  test('a saved form', async () => {
    const { phone } = await showVehicleForm();

    await typeInto('Name', 'Red van');
    await press('Save');

    await waitFor(() => expect(phone.haptics).toEqual(['success']));
  });

  test('a confirmation, and then its failure', async () => {
    const { phone, dialogs } = await showHome(backend.addScoredTrip);
    await openNewestTrip();
    phone.storage.disk.isFull = true;

    await press('Delete trip');
    await dialogs.answer(true);

    await waitFor(() => expect(phone.haptics).toEqual(['success', 'error']));
  });
});

test('promise: the keyboard goes when a form is dragged', async () => {
  await showVehicleForm();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await userEvent.scrollTo(await findLastView('RCTScrollView'), { y: 50 });

  expect(dismiss).toHaveBeenCalledTimes(1);
});

describe('promise: a screen reader says once', () => {
  test('each screen that comes to the front', async () => {
    await showProfile();
    const said = listenToScreenReader();

    await press(/^Vehicles/);
    await press('Back');

    expect(said).toEqual(['Vehicles', 'Profile']);
  });

  test('an error, with the name of its field', async () => {
    await showVehicleForm();
    const said = listenToScreenReader();

    await press('Save');
    await screen.findByText('Fill this in.');
    await press('Save');

    expect(said).toEqual(['Name. Fill this in.']);
  });

  test('a change in whether trips are detected', async () => {
    const { phone } = await showProfile();
    const said = listenToScreenReader();

    await setSwitch('Auto-detection', false);
    await screen.findByText('Auto-detection is off.');
    await phone.sync();

    expect(said).toEqual(['Paused. Not detecting trips', 'Auto-detection is off.']);
  });

  test('the news of a covered screen, when the driver is back there', async () => {
    const { phone } = await showProfile();
    await press(/^Vehicles/);
    await screen.findByRole('heading', { name: 'Vehicles' });
    const said = listenToScreenReader();

    await goOffline(phone);
    await press('Back');
    await press(/^Vehicles/);
    await press('Back');

    expect(said).toEqual(['Profile', 'Offline. Everything syncs later.', 'Vehicles', 'Profile']);
  });
});

async function showVehicleForm() {
  const home = await showHome();
  await press(/^Active vehicle/);
  await press(/^Add/);
  await screen.findByLabelText('Name');
  return home;
}

test('promise: a German phone gets English dates and numbers among its English words', async () => {
  const driver = await aDriverReadyToDrive();
  await backend.addScoredTrip(driver, { startAt: '2027-01-05T10:00:00Z', distanceKm: 12.5 });

  await showApp(await aPhoneSignedInAs(driver, { settings: { locale: 'de-DE', region: 'DE' } }));

  expect(await screen.findByText('Tuesday 5 Jan')).toBeOnTheScreen();
  expect(screen.getByTestId('trip-row')).toHaveAccessibleName(/12\.5\skm/);
});

test('promise: the wrong person can sign out from Permissions', async () => {
  const driver = await aDriverReadyToDrive({ onboardedAt: null });
  const phone = await aPhoneSignedInAs(driver, { permissions: { location: 'not_asked' } });
  const dialogs = await showApp(phone);
  await screen.findByText(`Signed in as ${driver.email}`);

  await press('Sign out');
  await dialogs.answer(true);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
