import { aDrive } from '@fleet/drives';
import { act, screen, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aDisputedDrive } from '../../apps/api/test/disputedDrive.ts';
import { aFleet } from '../../apps/mobile/test/aFleet';
import { backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { SPEEDING } from '../../apps/mobile/test/scoredTrips';
import { goOffline, goOnline, openTab, press, showApp } from '../../apps/mobile/test/showApp';
import { openNewestTrip } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

function aDriveWith(lapse = (drive) => drive.brake({ g: 0.45 })) {
  const cruising = aDrive({ startAt: Date.now() }).cruise({ kmh: 80, minutes: 2 });
  return lapse(cruising).cruise({ kmh: 80, minutes: 2 });
}

const aDisputedBrake = () => aDisputedDrive(backend, { drive: aDriveWith() });

/** The driver opens the one event of a trip whose chunks have expired. */
async function openEvent(name = /^Harsh braking,/, drive = aDriveWith()) {
  const { driver, manager } = await aFleet();
  await backend.addVehicle(driver);
  await backend.addDrive(driver, drive);
  await backend.db.deleteFrom('tripChunks').where('userId', '=', driver.id).execute();
  const phone = await aPhoneSignedInAs(driver);
  await showApp(phone);
  await openNewestTrip();
  await press(name);
  return { phone, readWaiting: () => backend.as(manager).read('/disputes') };
}

async function dispute(reason) {
  await press('Dispute this event');
  await press(reason, 'radio');
  await press('Send to my managers');
}

async function openProfile(user) {
  const phone = await aPhoneSignedInAs(user);
  const dialogs = await showApp(phone);
  await openTab('Profile');
  return { phone, dialogs };
}

async function openWaitingBrake(manager) {
  const opened = await openProfile(manager);
  await press(/^Disputes\s*1 waiting/);
  await press(/^Harsh braking/);
  return opened;
}

test('promise: tapping a harsh event shows its ten-second trace, though the chunks are gone', async () => {
  await openEvent();

  expect(await screen.findByLabelText(/^Speed, from \d/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Braking force, peak 0\.4\d\sg\. Harsh from 0\.30\sg/),
  ).toBeOnTheScreen();
});

test('promise: a driver is told what a dispute shares before anything is sent', async () => {
  const { phone, readWaiting } = await openEvent();

  await press('Dispute this event');
  await press('I avoided a hazard', 'radio');
  await phone.settle();

  expect(screen.getByText(/^Your name, your reason and this one event/)).toBeOnTheScreen();
  expect(screen.getByText(/even if you hide your name/)).toBeOnTheScreen();
  expect(await readWaiting()).toHaveLength(0);
});

test('promise: a driver can dispute phone use, because a passenger had the phone', async () => {
  const drive = aDriveWith((cruising) => cruising.unlockPhone({ seconds: 20 }));
  const { phone, readWaiting } = await openEvent(/^Phone handling,/, drive);

  await dispute('A passenger had the phone');
  await phone.settle();

  expect(await readWaiting()).toMatchObject([{ reason: 'passenger_had_phone' }]);
});

test('promise: a manager is told when a disputed limit was the legal one', async () => {
  const { driver, manager } = await aFleet();
  const event = { ...SPEEDING, id: randomUUID(), limitSource: 'legal' };
  const trip = await backend.addScoredTrip(driver, { events: [event] });
  await backend
    .as(driver)
    .post(`/trips/${trip.id}/disputes`, { eventId: event.id, reason: 'wrong_limit' });

  await openProfile(manager);
  await press(/^Disputes\s*1 waiting/);
  await press(/^Speeding/);

  expect(await screen.findByLabelText(/^Legal limit, 50/)).toBeOnTheScreen();
});

test('promise: a dispute made offline shows at once, and is sent when the network returns', async () => {
  const { phone, readWaiting } = await openEvent();
  await goOffline(phone);

  await dispute('I avoided a hazard');
  expect(await screen.findByText(/counts until a manager accepts/)).toBeOnTheScreen();
  await goOnline(phone);
  await phone.settle();

  expect(await readWaiting()).toMatchObject([{ reason: 'avoided_hazard' }]);
});

test('promise: a manager sees the disputed event’s trace', async () => {
  const { manager } = await aDisputedBrake();

  await openWaitingBrake(manager);

  expect(await screen.findByLabelText(/^Braking force, peak/)).toBeOnTheScreen();
});

test('promise: a manager is sent neither the route, the position nor the trip’s id', async () => {
  const { manager, trip } = await aDisputedBrake();

  const sent = JSON.stringify(await backend.as(manager).read('/me/overview'));

  const secrets = [trip.id, trip.routePolyline, trip.events[0].lat, trip.events[0].lon];
  expect(sent).toContain('avoided_hazard');
  expect(secrets.filter((secret) => sent.includes(JSON.stringify(secret)))).toEqual([]);
});

test('promise: a manager is notified of a dispute, and the notification opens the list', async () => {
  const { driver, manager } = await aFleet();
  const phone = await aPhoneSignedInAs(manager);
  await showApp(phone);
  const trip = await backend.addDrive(driver, aDriveWith());
  const request = { eventId: trip.events[0].id, reason: 'avoided_hazard' };
  await backend.as(driver).post(`/trips/${trip.id}/disputes`, request);

  await phone.sync();
  await act(() => phone.notifications.tap(phone.notifications.shown[0]));

  expect(await screen.findByText(/I avoided a hazard/)).toBeOnTheScreen();
});

test.each([
  ['Accept', 'rescores the trip', 10],
  ['Decline', 'leaves the score', 0],
])('promise: a manager’s "%s" %s', async (button, _effect, safetyScore) => {
  const { manager, readTrip } = await aDisputedBrake();
  const { dialogs } = await openWaitingBrake(manager);

  await press(button);
  await dialogs.answer(true);

  expect(await screen.findByText('No disputes are waiting')).toBeOnTheScreen();
  expect(await readTrip()).toMatchObject({ safetyScore });
});

test('promise: a manager is told when another has decided first', async () => {
  const { manager, decide } = await aDisputedBrake();
  const { dialogs } = await openWaitingBrake(manager);
  await decide('accepted', await backend.addManager({ companyId: manager.companyId }));

  await press('Decline');
  await dialogs.answer(true);

  await screen.findByText('No disputes are waiting');
  expect(dialogs.alerts).toMatchObject([{ title: 'This dispute is no longer waiting' }]);
});

test('promise: a manager is not offered their own dispute', async () => {
  const { driver } = await aDisputedBrake();
  await backend.db
    .updateTable('users')
    .set('role', 'manager')
    .where('id', '=', driver.id)
    .execute();

  await openProfile(driver);

  expect(await screen.findByRole('button', { name: /^Disputes\s*None waiting/ })).toBeOnTheScreen();
});

test('promise: accepting rescores the driver’s week', async () => {
  const { driver, decide } = await aDisputedBrake();
  const phone = await aPhoneSignedInAs(driver);
  await showApp(phone);
  const week = within(await screen.findByTestId('week-scores'));
  await week.findByLabelText(/^Safety 0\.0 out of 10/);

  await decide('accepted');
  await phone.sync();

  expect(await week.findByLabelText(/^Safety 10\.0 out of 10/)).toBeOnTheScreen();
});

test('promise: accepting rescores an open challenge', async () => {
  const { driver, manager, decide } = await aDisputedBrake();
  const path = `/challenges/${(await backend.addChallenge(manager)).id}`;
  expect((await backend.as(driver).put(`${path}/entry`)).body.entry.score).toBe(0);

  await decide('accepted');

  expect((await backend.as(driver).read(path)).entry.score).toBe(10);
});

test.each(['accepted', 'declined'])(
  'promise: a driver is notified once that a dispute was %s',
  async (decision) => {
    const { driver, trip, decide } = await aDisputedBrake();
    const phone = await aPhoneSignedInAs(driver);

    await decide(decision);
    await phone.sync();
    await phone.sync();

    expect(phone.notifications.shown).toMatchObject([
      { title: `Dispute ${decision}`, target: { tripId: trip.id } },
    ]);
  },
);

test('promise: an accepted dispute survives a later rescore', async () => {
  const { driver, trip, decide } = await aDisputedBrake();
  await decide('accepted');
  const truck = await backend.addVehicle(driver, { type: 'truck' });

  await backend.as(driver).put(`/trips/${trip.id}/vehicle`, { vehicleId: truck.id });
  await backend.finishJobs();
  await showApp(await aPhoneSignedInAs(driver));
  await openNewestTrip();

  expect(await screen.findByRole('button', { name: /Dispute accepted/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Safety 10\.0 out of 10/)).toBeOnTheScreen();
});

/** Opens the event of a company's only manager, after `prepare` has had their trip. */
async function openSoleManagersEvent(prepare?) {
  const manager = await backend.addManager();
  const { companyId } = manager;
  const administrator = { email: `${randomUUID()}@acme.example`, companyId };
  await backend.db.insertInto('administrators').values(administrator).execute();
  await backend.addVehicle(manager);
  const trip = await backend.addDrive(manager, aDriveWith());
  await prepare?.(backend.as(manager), trip);
  const phone = await aPhoneSignedInAs(manager);
  const dialogs = await showApp(phone);
  await openNewestTrip();
  await press(/^Harsh braking,/);
  const readDispute = async () => (await tripsOnServer(manager))[0].events[0].dispute;
  return { phone, dialogs, readDispute };
}

const disputeAsFirstRelease = (server, { id, events }) =>
  server.post(`/trips/${id}/disputes`, { eventId: events[0].id, reason: 'avoided_hazard' });

test('promise: a sole manager is told first that their dispute goes to the administrators', async () => {
  const { phone, readDispute } = await openSoleManagersEvent();

  await press('Dispute this event');
  expect(screen.getByText('It goes to your company’s administrators')).toBeOnTheScreen();
  await press('I avoided a hazard', 'radio');
  await press('Send to the administrators');
  await phone.settle();

  expect(await readDispute()).toMatchObject({ mayGoToAdministrators: true });
});

test('promise: a dispute that was for managers only, and reaches none, can be sent on', async () => {
  const { phone, dialogs, readDispute } = await openSoleManagersEvent(disputeAsFirstRelease);

  await press('Send to the administrators');
  await dialogs.answer(true);
  await screen.findByText(/until an administrator accepts/);
  await phone.settle();

  expect(await readDispute()).toMatchObject({ mayGoToAdministrators: true });
});
