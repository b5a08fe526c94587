import { KM_PER_MILE, MINUTE_MS } from '@fleet/domain';
import { deliveryRound } from '@fleet/recorder/dev';
import { act, screen, waitFor } from '@testing-library/react-native';
import { backend } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { swipeRow } from '../../apps/mobile/test/gestures';
import { goOffline, goOnline, press, typeInto } from '../../apps/mobile/test/showApp';
import { monthsAgo, openMileage, showTrips } from '../../apps/mobile/test/showMileage';

const BUSINESS = { purpose: 'business', distanceKm: 120.46 };

async function showForm(...given) {
  const shown = await showTrips(...given);
  await openMileage();
  await press(/^Review and submit/);
  return shown;
}

async function correct(direction, distance, reason) {
  await press(direction, 'radio');
  await typeInto(/^Distance \(/, distance);
  await typeInto('Reason', reason);
}

async function submit({ dialogs }, total) {
  await press(`Submit ${total}`);
  return dialogs.answer(true);
}

const submitted = (total) => screen.findByLabelText(new RegExp(`^Submitted, ${total},`));

describe('promise: a month shows its business distance', () => {
  test('for each vehicle, without rides, copies or private trips', async () => {
    await showTrips([
      BUSINESS,
      { ...BUSINESS, vehicleId: null },
      { ...BUSINESS, excludedReason: 'passenger' },
      { ...BUSINESS, excludedReason: 'duplicate' },
      { purpose: 'private' },
    ]);

    await openMileage();

    expect(await screen.findByLabelText('Business, 241.0 km, 2 trips')).toBeOnTheScreen();
    expect(screen.getByLabelText('White van, 120.5 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('No vehicle, 120.5 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Private, 20.0 km, 1 trip')).toBeOnTheScreen();
  });

  test('one that the phone does not hold waits for the server, and can be sorted and submitted', async () => {
    const aPageOfNewer = Array(50).fill({
      startAt: `${monthsAgo(5)}-15T10:00:00Z`,
      durationMin: 1,
    });
    const shown = await showTrips([{ startAt: `${monthsAgo(6)}-15T10:00:00Z` }, ...aPageOfNewer]);
    await goOffline(shown.phone);
    await openMileage(6);
    await screen.findByText(/^Older trips/);
    await goOnline(shown.phone);

    await press('Sort trips');
    await swipeRow(`sort-${shown.trips[0].id}`, 'right');
    await press('Back');
    await press('Review and submit');
    await submit(shown, '20.0 km');

    expect(await submitted('20.0 km')).toBeOnTheScreen();
  });
});

describe('promise: payroll gets the total that the driver saw', () => {
  test('in miles, with a correction and its reason apart', async () => {
    const shown = await showForm([BUSINESS], { units: 'miles' });

    await correct('Add', '10,5', 'Flat battery');
    await submit(shown, '85.4 mi');
    await submitted('85.4 mi');

    expect(
      screen.getByText('74.9 mi recorded, correction +10.5 mi: Flat battery'),
    ).toBeOnTheScreen();
    expect(await shown.claims()).toMatchObject([
      { lines: [{ recordedKm: 120.46, correctionKm: 10.5 * KM_PER_MILE }] },
    ]);
  });

  test('the question says what managers get', async () => {
    const question = await submit(await showForm([BUSINESS]), '120.5 km');

    expect(question.message).toContain('get your name, e-mail address and employee number');
    await submitted('120.5 km');
  });

  test('a correction needs a reason, and cannot take off more than there is', async () => {
    await showForm([BUSINESS]);

    await correct('Take off', '121', ' ');
    await press(/^Submit /);

    expect(await screen.findByText('This is more than was recorded.')).toBeOnTheScreen();
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });

  test('a trip from a second phone stops it, and shows in the total with the typed correction', async () => {
    const shown = await showForm([BUSINESS]);
    const [{ startAt, vehicleId }] = shown.trips;
    await correct('Add', '1', 'Car park');
    await backend.addScoredTrip(shown.driver, { startAt, vehicleId, purpose: 'business' });

    await submit(shown, '121.5 km');

    await waitFor(() => expect(shown.dialogs.alerts).toMatchObject([{ title: 'Not submitted' }]));
    expect(await screen.findByRole('button', { name: 'Submit 141.5 km' })).toBeOnTheScreen();
    expect(await shown.claims()).toEqual([]);
  });

  test('it stays when a trip changes, until the driver submits again with their correction', async () => {
    const shown = await showForm([BUSINESS, { purpose: 'business' }]);
    await correct('Take off', '0.5', 'Lunch');
    await submit(shown, '140.0 km');
    await submitted('140.0 km');

    await shown.server.put(`/trips/${shown.trips[1].id}/purpose`, { purpose: 'private' });
    await act(() => shown.phone.sync());
    await screen.findByText(/^Your business trips have changed since/);
    await submitted('140.0 km');
    await press('Review and submit again');
    const question = await submit(shown, '120.0 km');

    expect(question.message).toMatch(/^It replaces the 140\.0\skm/);
    expect(await submitted('120.0 km')).toHaveTextContent(/Again on/);
  });

  test('with no network the driver is told, and nothing is sent later unseen', async () => {
    const shown = await showForm([BUSINESS]);
    await goOffline(shown.phone);

    await submit(shown, '120.5 km');
    await waitFor(() => expect(shown.dialogs.alerts).toHaveLength(1));
    await act(() => shown.phone.goOnline());

    expect(await shown.claims()).toEqual([]);
  });

  test('a business trip that is not sent yet holds it up until it is scored', async () => {
    const { phone } = await showForm([BUSINESS]);
    await goOffline(phone);
    await act(async () => {
      await phone.drive(aShortDrive({ startAt: Date.parse(`${monthsAgo(1)}-15T10:00Z`) }));
      await phone.sync();
      await phone.account.setPurpose(await phone.db.trips.ids(), 'business');
    });

    expect(await screen.findByText(/^1 business trip is still being sent/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Submit / })).toBeDisabled();
    await act(() => phone.goOnline());
    await waitFor(() => expect(screen.getByRole('button', { name: /^Submit / })).toBeEnabled());
  });

  test.each([
    ['a trip that is being recorded', ({ recorder }) => recorder.startRecording()],
    [
      'a round that may still go on',
      ({ recorder, clock }) =>
        recorder.playScenario(deliveryRound, {
          startAt: clock.now() - 24 * MINUTE_MS,
          timeZone: 'Europe/London',
        }),
    ],
  ])('%s holds it up, so that a leaver is paid for their last drive', async (_what, record) => {
    const { phone } = await showForm([BUSINESS]);
    phone.clock.skip(Date.parse(`${monthsAgo(1)}-15T10:00Z`) - phone.clock.now());

    await act(() => record(phone).then(() => phone.sync()));

    expect(await screen.findByText(/^A trip or round has not ended/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Submit / })).toBeDisabled();
  });

  test('the question says how many trips are left out for not being sorted', async () => {
    const shown = await showForm([BUSINESS, {}, {}]);

    const question = await submit(shown, '120.5 km');
    await submitted('120.5 km');

    expect(question.message).toMatch(/^2 trips are neither business nor private/);
  });
});

describe('promise: a month that a restored server lost is not forgotten', () => {
  const LOST = /^The server has lost your mileage for/;

  async function showAfterRestore(driverFields = {}) {
    const shown = await showTrips([], driverFields);
    const dump = await backend.dump();
    const line = { vehicleId: null, recordedKm: 0, correctionKm: 5, reason: 'Flat battery' };
    await shown.server.put(`/mileage/${monthsAgo(1)}`, { replaces: 0, lines: [line] });
    await act(async () => {
      await shown.phone.sync();
      await dump.restore();
      await shown.phone.settle();
    });
    return shown;
  }

  test('a notification asks for it again', async () => {
    const { phone } = await showAfterRestore();

    expect(phone.notifications.shown).toMatchObject([
      { title: 'Submit your mileage again', target: { mileageMonth: monthsAgo(1) } },
    ]);
  });

  test('with notifications off, Home asks until it is submitted again with its correction', async () => {
    const shown = await showAfterRestore({ notificationsOn: false });
    await screen.findByText(LOST);

    await press('Submit again');
    await submit(shown, '5.0 km');

    await waitFor(() => expect(screen.queryByText(LOST, { hidden: true })).toBeNull());
    expect(await shown.claims()).toMatchObject([{ lines: [{ reason: 'Flat battery' }] }]);
  });
});
