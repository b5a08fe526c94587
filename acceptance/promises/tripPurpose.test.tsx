/** @jest-environment-options {"backend": {"hasWorker": false}} */
import { WEEKDAYS } from '@fleet/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { swipeRow } from '../../apps/mobile/test/gestures';
import { goOffline, press, typeInto } from '../../apps/mobile/test/showApp';
import { openNewestTrip } from '../../apps/mobile/test/showHome';
import { monthsAgo, openMileage, showTrips } from '../../apps/mobile/test/showMileage';

const DAYTIME = { days: WEEKDAYS, startMinute: 8 * 60, endMinute: 18 * 60, recordsAnyTime: true };

async function purposesOnServer({ phone, server, trips }) {
  await act(() => phone.goOnline());
  return Promise.all(trips.map(async ({ id }) => (await server.read(`/trips/${id}`)).purpose));
}

describe('promise: a trip is business or private', () => {
  test('one swipe in the list changes it, with no network too', async () => {
    const shown = await showTrips([{ purpose: 'business' }, {}]);
    await goOffline(shown.phone);

    for (const { id } of shown.trips) await swipeRow(id, 'right');

    expect(await screen.findByRole('button', { name: /, Private,/ })).toBeOnTheScreen();
    expect(await purposesOnServer(shown)).toEqual(['private', 'business']);
  });

  test('a screen reader has an action for it', async () => {
    const shown = await showTrips([{}]);
    const row = await screen.findByTestId('trip-row');
    const { name } = row.props.accessibilityActions.find(
      ({ label }) => label === 'Mark as business',
    );

    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });

    await screen.findByRole('button', { name: /, Business,/ });
    expect(await purposesOnServer(shown)).toEqual(['business']);
  });

  test('its detail sets the purpose and a note', async () => {
    const { driver, phone } = await showTrips([{}]);
    await openNewestTrip();

    await press('Business', 'radio');
    await press(/^Add a note/);
    await typeInto('Note', ' Boiler repair ');
    await press('Save');
    await screen.findByRole('button', { name: 'Note: Boiler repair' });
    await act(() => phone.sync());

    expect(await tripsOnServer(driver)).toMatchObject([
      { purpose: 'business', note: 'Boiler repair' },
    ]);
  });

  test('all that are not sorted can be set at once, but for one', async () => {
    const shown = await showTrips([{}, {}, { distanceKm: 7 }, { purpose: 'private' }]);
    await openMileage();
    await screen.findByText(/^3 trips are neither business nor private/);
    await press('Sort trips');

    await press('Tick unsorted');
    await press(/ 7\.0\skm/, 'checkbox');
    await press('Mark as business');
    await press('Back');

    expect(await screen.findByLabelText(/^Business, 40\.0\skm, 2 trips/)).toBeOnTheScreen();
    expect(await purposesOnServer(shown)).toEqual(['business', 'business', null, 'private']);
  });

  test('the hours under which it was driven decide, though they change before it is sent', async () => {
    const { driver, phone } = await showTrips([], { workingHours: DAYTIME });
    phone.network.meddle(/\/end$/, (send) => send().finally(backend.finishJobs));
    await goOffline(phone);

    await act(async () => {
      await phone.drive(aShortDrive({ startAt: Date.parse(`${monthsAgo(1)}-15T10:00Z`) }));
      await phone.sync();
      await phone.account.edit({ type: 'changeWorkingHours', changes: { startMinute: 17 * 60 } });
      await phone.goOnline();
    });

    expect(await tripsOnServer(driver)).toMatchObject([{ purpose: 'business' }]);
  });

  test('a restored server gets the purpose and the note back', async () => {
    const { driver, phone, trips } = await showTrips([{ purpose: 'private' }]);
    const dump = await backend.dump();

    await act(async () => {
      await phone.account.setPurpose([trips[0].id], 'business');
      await phone.account.edit({ type: 'setNote', tripId: trips[0].id, note: 'Boiler' });
      await phone.sync();
      await dump.restore();
      await phone.settle();
      await phone.settle();
    });

    expect(await tripsOnServer(driver)).toMatchObject([{ purpose: 'business', note: 'Boiler' }]);
  });
});
