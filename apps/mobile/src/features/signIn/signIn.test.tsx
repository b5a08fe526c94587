import { screen } from '@testing-library/react-native';
import { aDriverReadyToDrive, setCompanyStatus } from '../../../test/backend';
import { goOnline, press, showApp } from '../../../test/showApp';
import { showHome } from '../../../test/showHome';
import { aPhoneSignedInAs, TestPhone } from '../../../test/TestPhone';

test('signing in takes an onboarded driver to Home', async () => {
  const phone = new TestPhone();
  phone.emailToType = (await aDriverReadyToDrive()).email;
  await showApp(phone);

  await press('Sign in');

  expect(await screen.findByRole('tab', { name: 'Trips' })).toBeSelected();
});

test('a driver whose company is suspended is told why they were signed out', async () => {
  const { driver, phone } = await showHome();

  await setCompanyStatus(driver, 'suspended');
  await phone.sync();

  expect(await screen.findByText('Your company’s account is suspended')).toBeOnTheScreen();
});

test('a first sync that finds no network carries on when it returns', async () => {
  const phone = new TestPhone();
  phone.network.meddle(/token/, (send) =>
    send().finally(() => phone.network.setAirplaneMode(true)),
  );
  phone.emailToType = (await aDriverReadyToDrive()).email;
  await showApp(phone);
  await press('Sign in');
  await screen.findByText(/^You are offline/);

  await goOnline(phone);

  expect(await screen.findByRole('tab', { name: 'Trips' })).toBeOnTheScreen();
});

test('a locked keystore offers another try, and no new sign-in', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  phone.secrets.isLocked = true;
  await phone.relaunch();
  await showApp(phone);
  await screen.findByText('Your data could not be opened');

  phone.secrets.isLocked = false;
  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Trips' })).toBeOnTheScreen();
});
