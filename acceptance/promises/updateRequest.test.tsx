import { APP_VERSION, APP_VERSION_HEADER } from '@fleet/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { aFleet, openChallenges } from '../../apps/mobile/test/aFleet';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { press, showApp } from '../../apps/mobile/test/showApp';
import { showHome } from '../../apps/mobile/test/showHome';
import {
  aPhoneSignedInAs,
  aPhoneWithAnUnsentTrip,
  TestPhone,
} from '../../apps/mobile/test/TestPhone';

const BANNER = /^Update the app to sync again/;

/** The real API then refuses the phone, until the returned function is called. */
function makeTooOld(phone) {
  return phone.network.meddle(/./, (send, { headers }) =>
    send({ headers: { ...headers, [APP_VERSION_HEADER]: '0' } }),
  );
}

test('promise: every call says which version of the app makes it', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();
  await phone.stayOfflineUntilTokenExpires();
  const versions = new Set();
  phone.network.meddle(/./, (send, { headers }) => {
    versions.add(headers[APP_VERSION_HEADER]);
    return send();
  });

  await phone.goOnline();

  expect([...versions]).toEqual([String(APP_VERSION)]);
});

test('promise: the app asks for an update for as long as it is not served', async () => {
  const { phone } = await showHome();
  const serveAgain = makeTooOld(phone);

  await act(() => phone.sync());
  expect(screen.getByText(BANNER)).toBeOnTheScreen();

  serveAgain();
  await act(() => phone.sync());
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('promise: a driver who does not open the app is notified, once', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  makeTooOld(phone);

  await phone.sync();
  await phone.relaunch();

  expect(phone.notifications.shown).toMatchObject([{ title: 'Please update the app' }]);
});

test('promise: trips and edits made meanwhile are kept, and sent once the app is served', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  const serveAgain = makeTooOld(phone);
  await phone.sync();

  await phone.drive(aShortDrive());
  await phone.sync();
  await phone.account.edit({ type: 'changeProfile', changes: { alias: 'Ace' } });
  await phone.sync();
  expect(await phone.tripStatuses()).toEqual(['pending_upload']);

  serveAgain();
  await phone.settle();
  expect(await phone.tripStatuses()).toEqual(['scored']);
  expect(await backend.as(driver).read('/me')).toMatchObject({ alias: 'Ace' });
  expect(phone.faults).toEqual([]);
});

test('promise: a first sign-in with an app that is too old asks for the update', async () => {
  const phone = new TestPhone();
  makeTooOld(phone);
  await phone.signIn(await aDriverReadyToDrive());

  await showApp(phone);

  expect(await screen.findByText(/^This version is too old/)).toBeOnTheScreen();
});

test('promise: what needs the server at once asks for the update', async () => {
  const { driver, addChallenge } = await aFleet();
  await addChallenge();
  const { phone, dialogs } = await openChallenges(driver);
  makeTooOld(phone);

  await press(/^Join/);

  await waitFor(() => expect(dialogs.alerts).toMatchObject([{ title: 'Please update the app' }]));
});
