import { HOUR_MS, MINUTE_MS } from '@fleet/domain';
import { acceptance3, acceptance4, deliveryRound } from '@fleet/recorder/dev';
import { screen } from '@testing-library/react-native';
import { aDriverReadyToDrive, tripsOnServer } from '../../apps/mobile/test/backend';
import { press, showApp } from '../../apps/mobile/test/showApp';
import { openNewestTrip } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const ROUND_JUST_ENDED = 24 * MINUTE_MS;

let driver;
let phone;

beforeEach(async () => {
  driver = await aDriverReadyToDrive();
  phone = await aPhoneSignedInAs(driver);
});

async function replay(scenario, agoMs = HOUR_MS) {
  const options = { startAt: phone.clock.now() - agoMs, timeZone: 'Europe/London' };
  await phone.recorder.playScenario(scenario, options);
  await phone.settle();
}

async function openHealth() {
  await showApp(phone);
  await press(/^Idle/);
}

describe('promise: a delivery round is logged whole', () => {
  test('it is one trip, whose stops are not driving time and whose doorsteps cost nothing', async () => {
    await replay(deliveryRound);

    const [trip, ...others] = await tripsOnServer(driver);
    expect(others).toEqual([]);
    expect(trip).toMatchObject({
      distanceKm: expect.closeTo(3.5, 1),
      distractionScore: 10,
      events: [],
    });
    expect(trip.durationMin).toBeLessThan(8);
  });

  test('the server agrees with the phone on its distance and time', async () => {
    phone.network.setAirplaneMode(true);
    await replay(deliveryRound);
    const [{ distanceKm, durationMin }] = await phone.db.trips.list();

    await phone.goOnline();

    expect(await tripsOnServer(driver)).toMatchObject([
      { distanceKm: expect.closeTo(distanceKm, 1), durationMin: expect.closeTo(durationMin) },
    ]);
  });

  test('while it may go on, it outlives the app and the Trips list says so', async () => {
    await replay(deliveryRound, ROUND_JUST_ENDED);
    await phone.relaunch();

    await showApp(phone);

    expect(await screen.findByText(/^Round in progress/)).toBeOnTheScreen();
    expect(await tripsOnServer(driver)).toEqual([]);
  });

  test('the system is asked to wake the app to send it', async () => {
    phone.recorder.reportSyncFinished = jest.fn();

    await replay(deliveryRound, ROUND_JUST_ENDED);

    expect(phone.recorder.reportSyncFinished).toHaveBeenLastCalledWith(true);
  });

  test('it waits beyond 15 minutes, since the van may have set off with the phone asleep', async () => {
    await replay(deliveryRound, ROUND_JUST_ENDED + 14 * MINUTE_MS);

    await showApp(phone);

    expect(await screen.findByText(/^Round in progress/)).toBeOnTheScreen();
  });

  test('it is sent after a stop of 15 minutes, and six more for a late wake-up', async () => {
    await replay(deliveryRound, ROUND_JUST_ENDED);
    const later = phone.clock.now() + 21 * MINUTE_MS;
    phone.clock.now = () => later;

    await phone.settle();

    expect(await phone.tripStatuses()).toEqual(['scored']);
  });

  test('Trip detail says which part is estimated, and how often the van stopped', async () => {
    await replay(deliveryRound);
    await showApp(phone);

    await openNewestTrip();

    expect(await screen.findByText(/^Dashed: about 0\.\d.* is not scored/)).toBeOnTheScreen();
    expect(screen.getByText('3 stops')).toBeOnTheScreen();
  });
});

describe('promise: a driver can help themselves when a trip is missed', () => {
  test('"Start recording now" starts a trip', async () => {
    await showApp(phone);

    await press('Start recording now');

    expect(await screen.findByText('Recording this trip')).toBeOnTheScreen();
    expect(screen.queryByText('Start recording now')).toBeNull();
    await phone.recorder.stopDetection();
  });

  test('Recording health tells a recording that was kept from one that was too short', async () => {
    await replay(acceptance3, 2 * HOUR_MS);
    await replay(acceptance4);

    await openHealth();

    expect(await screen.findByText(/^Not kept: too short/)).toBeOnTheScreen();
    expect(screen.getByText('Recorded')).toBeOnTheScreen();
  });

  test('Recording health names what stopped a wake-up', async () => {
    phone.recorder.setPermissionMissing(true);
    await replay(acceptance3);
    phone.recorder.setPermissionMissing(false);

    await openHealth();

    expect(await screen.findByText('A permission was missing')).toBeOnTheScreen();
  });
});
