import { screen } from '@testing-library/react-native';
import { aDriverReadyToDrive, tripsOnServer } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { openTab, showApp } from '../../apps/mobile/test/showApp';
import { openNewestTrip } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

/** It is still Sunday in New York. */
const EARLY_MONDAY_UTC = Date.parse('2027-01-04T02:00:00Z');

// Hermes on iOS labels the pieces of a date by position, so an empty era shifts every label.
beforeAll(() => {
  const { prototype } = Intl.DateTimeFormat;
  const { formatToParts } = prototype;
  jest.spyOn(prototype, 'formatToParts').mockImplementation(function (date) {
    const parts = formatToParts
      .call(this, date)
      .filter(({ type }) => !['era', 'literal'].includes(type));
    const labels = ['era', ...parts.map(({ type }) => type)];
    return parts.map(({ value }, index) => ({ type: labels[index], value }));
  });
});

async function aPhoneAfterADriveInNewYork() {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  phone.handset.timeZone = () => 'America/New_York';
  await phone.drive(aShortDrive({ startAt: EARLY_MONDAY_UTC }));
  await phone.settle();
  return { driver, phone };
}

describe('promise: on a phone that mislabels the parts of a date', () => {
  test('a trip is kept in its own week, sent and scored', async () => {
    const { driver, phone } = await aPhoneAfterADriveInNewYork();

    expect(phone.faults).toEqual([]);
    expect(await phone.db.trips.list()).toMatchObject([{ weekStart: '2026-12-28' }]);
    expect(await tripsOnServer(driver)).toMatchObject([
      { status: 'scored', timeZone: 'America/New_York' },
    ]);
  });

  test('a trip is listed under its own day, and opens', async () => {
    const { phone } = await aPhoneAfterADriveInNewYork();
    await showApp(phone);

    expect(await screen.findByText(/^Sunday,? 3 Jan/)).toBeOnTheScreen();
    await openNewestTrip();

    expect(phone.faults).toEqual([]);
  });

  test('every tab opens', async () => {
    const { phone } = await aPhoneAfterADriveInNewYork();
    await showApp(phone);

    for (const tab of ['Stats', 'Challenges', 'Coaching', 'Profile']) {
      await openTab(tab);
      expect(screen.getByRole('tab', { name: new RegExp(`^${tab}`) })).toBeSelected();
    }

    expect(phone.faults).toEqual([]);
  });
});
