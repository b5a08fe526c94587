import { screen } from '@testing-library/react-native';
import { backend } from '../../apps/mobile/test/backend';
import { openTab, press, showApp } from '../../apps/mobile/test/showApp';
import { showHome } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs, TestPhone } from '../../apps/mobile/test/TestPhone';

async function readItWhileOnboarding() {
  const newcomer = await backend.addDriver({ onboardedAt: null });
  await showApp(await aPhoneSignedInAs(newcomer, { permissions: { location: 'not_asked' } }));
  await press(/^Who sees what/);
}

describe('promise: a driver is told who sees what', () => {
  test('a newcomer can read it before allowing their location', async () => {
    await readItWhileOnboarding();

    expect(await screen.findByText(/at least 5 drivers and names nobody/)).toBeOnTheScreen();
  });

  test('it names each thing that a driver can choose to share', async () => {
    await readItWhileOnboarding();

    const choices = await screen.findAllByText(/^If you /);

    expect(choices.map(({ props }) => props.children)).toEqual([
      'If you join a challenge',
      'If you claim a prize',
      'If you dispute an event',
      'If you submit mileage',
      'If you ask for help',
    ]);
  });

  test('onboarding then goes on where it was', async () => {
    await readItWhileOnboarding();

    await press('Back');

    expect(await screen.findByRole('button', { name: /^Continue, Location/ })).toBeOnTheScreen();
  });

  test('Profile links to the server’s privacy page', async () => {
    const { phone } = await showHome();
    await openTab('Profile');

    await press(/^Privacy policy/, 'link');

    expect(phone.handset.openedUrls).toEqual([`${backend.url}/privacy?lang=en`]);
  });

  test('that page opens from Sign-in too, in the app’s language', async () => {
    const phone = new TestPhone({ settings: { locale: 'fr-FR' } });
    await showApp(phone);

    await press('Politique de confidentialité');

    const page = await fetch(phone.handset.openedUrls[0]);
    expect(await page.text()).toContain('Supprimer vos données');
  });

  test('it is in Profile, and says what a dispute shares', async () => {
    await showHome();
    await openTab('Profile');

    await press(/^Who sees what/);

    expect(await screen.findByText(/that one event.*Never the route/)).toBeOnTheScreen();
  });
});
