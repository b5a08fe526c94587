import { HOUR_MS } from '@fleet/domain';
import { acceptance3, acceptance4 } from '@fleet/recorder/dev';
import { screen } from '@testing-library/react-native';
import { aDriverReadyToDrive, tripsOnServer } from '../apps/mobile/test/backend';
import { showApp } from '../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../apps/mobile/test/TestPhone';

// `npm run test:native` shows that both native cores detect what these scenarios play back.

let driver;
let phone;

beforeEach(async () => {
  driver = await aDriverReadyToDrive();
  phone = await aPhoneSignedInAs(driver);
  await showApp(phone);
  await screen.findByText(/No trips yet/);
});

function replay(scenario) {
  const options = { startAt: Date.now() - HOUR_MS, timeZone: 'Europe/London' };
  return phone.recorder.playScenario(scenario, options);
}

test('acceptance 3: a 15-minute drive gives one trip, pending upload and then scored', async () => {
  const slowNetwork = Promise.withResolvers();
  phone.network.meddle(/chunks/, (send) => slowNetwork.promise.then(() => send()));

  await replay(acceptance3);

  await screen.findByRole('button', { name: /Waiting to be sent/ });
  expect(await phone.tripStatuses()).toEqual(['pending_upload']);

  slowNetwork.resolve();

  await screen.findByRole('button', { name: /Safety 10\.0 out of 10.*Synced/ });
  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test('acceptance 4: a 2-minute drive stores no trip', async () => {
  await replay(acceptance4);
  await phone.settle();

  expect(await screen.findByText(/No trips yet/)).toBeOnTheScreen();
  expect([await phone.db.trips.count(), await phone.db.chunks.count()]).toEqual([0, 0]);
  expect(await tripsOnServer(driver)).toEqual([]);
});

test('acceptance 5: a trip made in airplane mode shows unsynced, then is scored by itself', async () => {
  phone.network.setAirplaneMode(true);

  await replay(acceptance3);

  expect(await screen.findByRole('button', { name: /Not synced yet/ })).toBeOnTheScreen();

  phone.network.setAirplaneMode(false);

  expect(
    await screen.findByRole('button', { name: /Safety 10\.0 out of 10.*Synced/ }),
  ).toBeOnTheScreen();
});
