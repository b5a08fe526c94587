import { DAY_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { screen } from '@testing-library/react-native';
import { aDisputedDrive } from '../../apps/api/test/disputedDrive.ts';
import { aFleet } from '../../apps/mobile/test/aFleet';
import { backend } from '../../apps/mobile/test/backend';
import { goOffline, openTab, press, showApp } from '../../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const aHardStop = (daysAgo = 1) =>
  aDrive({ startAt: Date.now() - daysAgo * DAY_MS })
    .cruise({ kmh: 80, minutes: 2 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, minutes: 2 });

async function openMyDisputes(phone) {
  await showApp(phone);
  await openTab('Profile');
  await press(/^My disputes/);
}

/** A new phone stops after its first page of fifty, since those reach back far enough. */
async function aDisputeOlderThanThePhoneHolds() {
  const disputed = await aDisputedDrive(backend, { drive: aHardStop(300) });
  for (let daysAgo = 200; daysAgo < 250; daysAgo++) {
    const startAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
    await backend.addScoredTrip(disputed.driver, { startAt });
  }
  const phone = await aPhoneSignedInAs(disputed.driver);
  expect(await phone.db.trips.find(disputed.trip.id)).toBeNull();
  return { ...disputed, phone };
}

describe('promise: Profile lists a driver’s disputes', () => {
  test('each has its outcome, and leads to its trip', async () => {
    const { driver, decide } = await aDisputedDrive(backend, { drive: aHardStop() });
    const phone = await aPhoneSignedInAs(driver);
    await decide('accepted');
    await openMyDisputes(phone);

    await press('Harsh braking, Yesterday, Accepted');
    await screen.findByText(/I avoided a hazard.* no longer counts/);
    await press('Open the trip');

    expect(await screen.findByLabelText(/^Safety 10\.0/)).toBeOnTheScreen();
  });

  test('one on a trip that the phone does not hold is there, until that trip is deleted', async () => {
    const { driver, trip, decide, phone } = await aDisputeOlderThanThePhoneHolds();
    await decide('declined');
    await openMyDisputes(phone);
    await screen.findByLabelText(/^Harsh braking, .* 2026, Declined$/);

    await backend.as(driver).delete(`/trips/${trip.id}`);
    await phone.sync();

    expect(await screen.findByText('You have no disputes')).toBeOnTheScreen();
  });

  test('one that was made offline is there at once', async () => {
    const { driver } = await aFleet();
    const { id: tripId, events } = await backend.addDrive(driver, aHardStop());
    const phone = await aPhoneSignedInAs(driver);
    await goOffline(phone);
    await phone.account.edit({
      type: 'disputeEvent',
      tripId,
      eventId: events[0].id,
      reason: 'did_not_happen',
    });

    await openMyDisputes(phone);

    expect(await screen.findByLabelText('Harsh braking, Yesterday, Waiting')).toBeOnTheScreen();
  });

  test('one whose trip is set aside is on hold', async () => {
    const { driver, trip } = await aDisputedDrive(backend, { drive: aHardStop() });
    await backend.as(driver).put(`/trips/${trip.id}/exclusion`, { reason: 'passenger' });
    await openMyDisputes(await aPhoneSignedInAs(driver));

    await press('Harsh braking, Yesterday, On hold');

    expect(await screen.findByText('Dispute on hold')).toBeOnTheScreen();
  });
});
