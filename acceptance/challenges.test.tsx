import { addDays, localDate } from '@fleet/domain';
import { screen, within } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../apps/mobile/test/backend';
import { openTab, pickDate, press, showApp, typeInto } from '../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../apps/mobile/test/TestPhone';

let manager;
let driver;

beforeEach(async () => {
  manager = await aDriverReadyToDrive({ role: 'manager' });
  driver = await aDriverReadyToDrive({ companyId: manager.companyId });
});

test('acceptance 9: a driver sees no "New challenge" button', async () => {
  await backend.addChallenge(manager, { title: 'Gentle January' });
  await showApp(await aPhoneSignedInAs(driver));

  await openTab('Challenges');

  await screen.findByText('Gentle January');
  expect(screen.queryByRole('button', { name: 'New challenge' })).toBeNull();
});

test('acceptance 9: a manager who saves a challenge that ends before it starts sees an error', async () => {
  const today = localDate(Date.now(), 'Europe/London');
  await showApp(await aPhoneSignedInAs(manager));
  await openTab('Challenges');
  await press('New challenge');
  await typeInto('Title', 'Backwards');
  await press(/^Start date/);
  await pickDate(addDays(today, 10));
  await press(/^End date/);
  await pickDate(addDays(today, 5));

  await press('Publish');

  expect(await screen.findByText('The end date must be after the start date.')).toBeOnTheScreen();
  expect(await backend.as(manager).read('/challenges')).toEqual([]);
});

test('acceptance 10: a driver who opted out and has no alias appears to others as "Driver #n"', async () => {
  const challenge = await backend.addChallenge(manager, { title: 'Gentle January' });
  const optedOut = await backend.addDriver({
    companyId: manager.companyId,
    displayName: 'Sam Secret',
    leaderboardOptOut: true,
  });
  await backend.addScoredTrip(optedOut);
  await backend.as(optedOut).put(`/challenges/${challenge.id}/entry`);
  await showApp(await aPhoneSignedInAs(driver));
  await openTab('Challenges');

  await press(/^Gentle January,/);

  const leaderboard = within(await screen.findByTestId('leaderboard'));
  expect(await leaderboard.findByText(/^Driver #\d+$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Sam Secret/)).toBeNull();
});
