import { HOUR_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { screen, within } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../apps/mobile/test/backend';
import { aShortDrive } from '../apps/mobile/test/drives';
import { openTab, press, showApp } from '../apps/mobile/test/showApp';
import { openNewestTrip } from '../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../apps/mobile/test/TestPhone';

function twentyKmWithTwoMediumBrakes() {
  return aDrive({ startAt: Date.now() - HOUR_MS })
    .cruise({ kmh: 80, km: 7 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, km: 7 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, km: 5.9 });
}

test('acceptance 6: two medium harsh brakes over 20 km show two markers and a safety score of 0.0', async () => {
  const driver = await aDriverReadyToDrive();
  const trip = await backend.addDrive(driver, twentyKmWithTwoMediumBrakes());
  const mediumBrake = { type: 'harsh_brake', intensity: 'medium' };
  expect(trip).toMatchObject({
    distanceKm: expect.closeTo(20, 0),
    events: [mediumBrake, mediumBrake],
  });
  await showApp(await aPhoneSignedInAs(driver));

  await openNewestTrip();

  expect(await screen.findAllByTestId('map-marker')).toHaveLength(2);
  expect(screen.getByLabelText(/^Safety 0\.0 out of 10/)).toBeOnTheScreen();
});

test('acceptance 7: a trip marked "passenger" is excluded, and the week is worked out without it', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  await phone.drive(aShortDrive({ startAt: Date.now() - 2 * HOUR_MS }));
  await phone.drive(twentyKmWithTwoMediumBrakes());
  await phone.settle();
  await showApp(phone);
  await within(await screen.findByTestId('week-scores')).findByLabelText(/^Safety 2\.6 out of 10/);
  await openNewestTrip();

  await press(/^Not a driver/);
  await press(/^Passenger/, 'radio');
  await phone.settle();
  await press('Back');
  await openTab('Stats');

  expect(await phone.tripStatuses()).toEqual(['scored', 'excluded']);
  const week = within(await screen.findByTestId('picked-week'));
  expect(await week.findByLabelText(/^Safety 10\.0 out of 10/)).toBeOnTheScreen();
  const { weeks } = await backend.as(driver).read('/stats/weekly');
  expect(weeks.at(-1)).toMatchObject({ trips: 1, safetyScore: 10 });
});

test('acceptance 8: deleting default vehicle A makes B the default, and its trips show "Deleted vehicle"', async () => {
  const driver = await backend.addDriver();
  await backend.addVehicle(driver, { name: 'A' });
  await backend.addVehicle(driver, { name: 'B' });
  await backend.addDrive(driver, aShortDrive());
  const dialogs = await showApp(await aPhoneSignedInAs(driver));
  await press(/^Active vehicle/);

  await press(/^Edit A,/);
  await press('Delete vehicle');
  await dialogs.answer(true);

  expect(await screen.findByLabelText(/^B is the default/)).toBeOnTheScreen();
  await press('Back');
  await openNewestTrip();
  expect(await screen.findByText('Deleted vehicle')).toBeOnTheScreen();
});
