import { act, screen } from '@testing-library/react-native';
import { aFleet, enter } from '../../apps/mobile/test/aFleet';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { openTab, press, showApp } from '../../apps/mobile/test/showApp';
import { showHome } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs, TestPhone } from '../../apps/mobile/test/TestPhone';

const IN_FRENCH = { settings: { locale: 'fr-FR', region: 'FR' } };

test.each([
  ['fr-FR', 'Se connecter'],
  ['fr-CA', 'Se connecter'],
  ['de-DE', 'Sign in'],
])('promise: a phone set to %s is greeted with "%s"', async (locale, name) => {
  await showApp(new TestPhone({ settings: { locale } }));

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('promise: the app follows a change of the phone’s language without a restart', async () => {
  const { phone } = await showHome();

  phone.handset.settings.locale = 'fr-FR';
  await act(() => phone.handset.bringAppToFront());

  expect(await screen.findByRole('tab', { name: /^Trajets/ })).toBeOnTheScreen();
});

test('promise: the recorder’s own notifications follow the phone into French', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  const startDetection = jest.spyOn(phone.recorder, 'startDetection');

  phone.handset.settings.locale = 'fr-FR';
  await phone.sync();

  const [{ texts }] = startDetection.mock.lastCall;
  expect(texts.recordingTitle).toBe('Enregistrement de votre trajet');
});

test('promise: the channels in Android’s settings follow the phone into French', async () => {
  const phone = new TestPhone();

  phone.handset.settings.locale = 'fr-FR';
  await phone.sync();

  expect(phone.notifications.channels).toMatchObject({
    trips: 'Notes des trajets',
    challenges: 'Défis',
  });
});

test('promise: a scored trip is announced in French, with a decimal comma', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive(), IN_FRENCH);

  await phone.drive(aShortDrive());
  await phone.settle();

  expect(phone.notifications.shown).toMatchObject([
    { title: 'Votre trajet est noté', body: expect.stringContaining('Sécurité 10,0') },
  ]);
});

test('promise: coaching tips are in French', async () => {
  const driver = await aDriverReadyToDrive();
  for (let trips = 0; trips < 5; trips++) await backend.addScoredTrip(driver, { distanceKm: 20 });
  await showApp(await aPhoneSignedInAs(driver, IN_FRENCH));

  await openTab('Conseils');

  expect(await screen.findByText(/vous avez parcouru 100 km en 5 trajets/)).toBeOnTheScreen();
});

test('promise: a driver who hides their name is "Conducteur nº n" in French', async () => {
  const { driver, addDriver, addChallenge } = await aFleet();
  const challenge = await addChallenge({ title: 'Janvier en douceur' });
  await enter(await addDriver({ leaderboardOptOut: true }), challenge, {});
  await showApp(await aPhoneSignedInAs(driver, IN_FRENCH));
  await openTab('Défis');

  await press(/^Janvier en douceur,/);

  expect(await screen.findByText(/^Conducteur nº \d+$/)).toBeOnTheScreen();
});
