import { DAY_MS, HOUR_MS } from '@fleet/domain';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../apps/mobile/test/backend';
import { aBrake, aTripOfWeek, several, showAppAfter } from '../apps/mobile/test/drivenWeeks';
import { goOffline, openTab, press } from '../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../apps/mobile/test/TestPhone';

describe('a trip', () => {
  async function openTripAfter(earlierTrips, fields) {
    const { phone, trips } = await showAppAfter([...earlierTrips, aTripOfWeek(0, fields)]);
    await goOffline(phone);
    await act(() => phone.notifications.tap({ target: { tripId: trips.at(-1).id } }));
  }
  const atZero = () => ({
    safetyScore: 0,
    smoothKm: 17,
    events: [
      aBrake({ type: 'harsh_turn', cost: 4 }),
      aBrake({ cost: 2 }),
      aBrake({ cost: 4, peakG: 0.61 }),
    ],
  });

  test('with no safety score has a dash for its smooth distance', async () => {
    await openTripAfter([], { safetyScore: null });

    expect(await screen.findByLabelText('Smooth distance, —, Not measured')).toBeOnTheScreen();
  });

  test('at 0.0 is compared with the driver’s usual', async () => {
    await openTripAfter(
      several(3, () => aTripOfWeek(1, { smoothKm: 14 })),
      atZero(),
    );

    expect(await screen.findByText('Smoother than your usual')).toBeOnTheScreen();
    expect(screen.getByText('85%, against 70% in the four weeks before')).toBeOnTheScreen();
  });

  test('at 0.0 for distraction is compared by its phone use', async () => {
    const usual = several(3, () => aTripOfWeek(1, { phoneUseMin: 1 }));
    await openTripAfter(usual, { distractionScore: 0, phoneUseMin: 4 });

    expect(await screen.findByText(/^8 min an hour, against 2 min/)).toBeOnTheScreen();
  });

  test('at 0.0 names what cost most, and opens the worst of it', async () => {
    await openTripAfter([], atZero());

    await press(/^2 hard stops cost most.*60% of the safety points lost/);

    expect(await screen.findAllByText(/0\.61 g/)).not.toEqual([]);
  });
});

describe('Stats', () => {
  async function openStatsAfter(trips) {
    const { phone } = await showAppAfter(trips);
    await goOffline(phone);
    await openTab('Stats');
    return phone;
  }
  const halvedHardStops = () => [
    aTripOfWeek(1, { safetyScore: 0, smoothKm: 12, events: several(8, () => aBrake()) }),
    aTripOfWeek(0, { safetyScore: 0, smoothKm: 16, events: several(4, () => aBrake()) }),
  ];

  test('leads with the trend of a driver whose safety score stays at zero', async () => {
    await openStatsAfter(halvedHardStops());

    expect(await screen.findByText('Your driving is smoother')).toBeOnTheScreen();
  });

  test('says what changed since the week before', async () => {
    await openStatsAfter(halvedHardStops());

    expect(await screen.findByLabelText('Hard stops, 20.0, Down from 40.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Smooth distance, 80%, Up from 60%')).toBeOnTheScreen();
  });

  test('has streaks and bests from trips that a new phone does not hold', async () => {
    const longAgo = several(60, () => aTripOfWeek(30, { safetyScore: 7 }));
    const phone = await openStatsAfter([aTripOfWeek(40, { safetyScore: 9 }), ...longAgo]);

    expect(await screen.findByLabelText('Without the phone, 61, Your best yet')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Safest week, 9\.0, 30 Mar/)).toBeOnTheScreen();
    expect(await phone.db.trips.count()).toBeLessThan(61);
  });

  test('calls no week a personal best before it is over', async () => {
    await openStatsAfter([aTripOfWeek(1, { safetyScore: 6 }), aTripOfWeek(0, { safetyScore: 9 })]);

    expect(await screen.findByLabelText(/^Safest week, 6\.0/)).toBeOnTheScreen();
  });

  test('opens last week’s recap, with its personal best', async () => {
    await openStatsAfter([aTripOfWeek(2, { safetyScore: 6 }), aTripOfWeek(1, { safetyScore: 9 })]);

    await press(/^Week in review/);

    expect(await screen.findByLabelText('Safest week, 9.0, A new personal best')).toBeOnTheScreen();
  });

  test('has a recap that praises the share of clean trips, and not their number', async () => {
    await openStatsAfter([
      ...several(3, () => aTripOfWeek(1)),
      aTripOfWeek(1, { distractionScore: 4 }),
    ]);

    await press(/^Week in review/);

    expect(await screen.findByLabelText('Without the phone, 75%, 3 of 4 trips')).toBeOnTheScreen();
  });
});

describe('the week’s recap', () => {
  const TO_MONDAY_NOON = 4 * DAY_MS;
  const RECAP = { channel: 'recap', title: 'Your week in review' };

  async function aPhoneAfter(...trips) {
    const driver = await aDriverReadyToDrive();
    for (const trip of trips) await backend.addScoredTrip(driver, trip);
    return aPhoneSignedInAs(driver);
  }

  async function syncAfter(phone, milliseconds) {
    phone.clock.skip(milliseconds);
    await phone.sync();
  }

  test('opens from its notification', async () => {
    const { phone } = await showAppAfter([aTripOfWeek(0, { safetyScore: 7, smoothKm: 19 })]);
    await act(() => syncAfter(phone, TO_MONDAY_NOON));

    await act(() => phone.notifications.tap(phone.notifications.shown[0]));

    const figures = within(await screen.findByTestId('recap-figures'));
    expect(figures.getByLabelText(/^Safety 7\.0/)).toBeOnTheScreen();
    expect(figures.getByLabelText(/^Smooth distance, 95%/)).toBeOnTheScreen();
  });

  test('is announced once', async () => {
    const phone = await aPhoneAfter(aTripOfWeek(0));

    await syncAfter(phone, TO_MONDAY_NOON);
    await phone.relaunch();
    await syncAfter(phone, DAY_MS);

    expect(phone.notifications.shown).toMatchObject([RECAP]);
  });

  test.each([
    ['for a week off', [aTripOfWeek(1)], TO_MONDAY_NOON],
    ['in the night', [aTripOfWeek(0)], TO_MONDAY_NOON - 10 * HOUR_MS],
    [
      'while a trip awaits its scores',
      [aTripOfWeek(0), aTripOfWeek(0, { analysisStatus: 'analysing' })],
      TO_MONDAY_NOON,
    ],
  ])('is not announced %s', async (_when, trips, milliseconds) => {
    const phone = await aPhoneAfter(...trips);

    await syncAfter(phone, milliseconds);

    expect(phone.notifications.shown).toEqual([]);
  });

  test('waits until the trip that is being recorded is over', async () => {
    const phone = await aPhoneAfter(aTripOfWeek(0));
    await phone.recorder.startRecording();
    await syncAfter(phone, TO_MONDAY_NOON);
    expect(phone.notifications.shown).toEqual([]);

    await phone.account.edit({ type: 'changeProfile', changes: { autoDetect: false } });

    await waitFor(() => expect(phone.notifications.shown).toMatchObject([RECAP]));
  });
});
