import { screen } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../apps/mobile/test/backend';
import { openTab, showApp } from '../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../apps/mobile/test/TestPhone';

test('acceptance 11: with 3 scored trips, Coaching says that it starts after 5', async () => {
  const driver = await aDriverReadyToDrive();
  for (let count = 0; count < 3; count += 1) await backend.addScoredTrip(driver);
  await backend.finishJobs();
  await showApp(await aPhoneSignedInAs(driver));

  await openTab('Coaching');

  expect(await screen.findByText('Coaching starts after 5 trips.')).toBeOnTheScreen();
});
