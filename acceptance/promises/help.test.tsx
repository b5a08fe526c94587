/** @jest-environment-options {"backend": {"hasWorker": false}} */
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aFleet } from '../../apps/mobile/test/aFleet';
import { backend } from '../../apps/mobile/test/backend';
import { SPEEDING } from '../../apps/mobile/test/scoredTrips';
import {
  goOffline,
  goOnline,
  openTab,
  press,
  showApp,
  typeInto,
} from '../../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const NOTE = 'Shall we look at your rounds?';
const TOPIC = { tipId: randomUUID(), focus: 'speeding', context: 'night' };

const seenBy = async (manager) => (await backend.as(manager).read('/me/overview')).helpRequests;

async function open(user, tab) {
  const phone = await aPhoneSignedInAs(user);
  const dialogs = await showApp(phone);
  await openTab(tab);
  return { phone, dialogs };
}

async function openATip() {
  const { driver, manager } = await aFleet();
  for (let count = 0; count < 5; count++)
    await backend.addScoredTrip(driver, { events: [SPEEDING] });
  await backend.finishJobs();
  return { manager, ...(await open(driver, 'Coaching')) };
}

async function ask(driver) {
  const requestId = randomUUID();
  await backend.as(driver).put(`/help-requests/${requestId}`, { ...TOPIC, timeZone: 'UTC' });
  return requestId;
}

async function aRequest() {
  const fleet = await aFleet();
  return { ...fleet, requestId: await ask(fleet.driver) };
}

async function openAsManager(manager) {
  const opened = await open(manager, 'Profile');
  await press(/^Requests for help\s*1 to answer/);
  await press(/^Dana Driver\s*Speed at night/);
  return opened;
}

test('promise: a driver is told what asking shares, and with whom, before anything is', async () => {
  const { phone, dialogs, manager } = await openATip();

  await press('Ask a manager for help');
  const { message } = await dialogs.answer(false);
  await phone.settle();

  expect(message).toMatch(
    /From this week on.*hide your name.*never see a trip, a place.*Morgan Manager/s,
  );
  expect(await seenBy(manager)).toEqual([]);
});

test('promise: a request made offline is sent when the network returns', async () => {
  const { phone, dialogs, manager } = await openATip();
  await goOffline(phone);

  await press('Ask a manager for help');
  await dialogs.answer(true);
  await screen.findByText(/will be sent when the phone is online/);
  await goOnline(phone);

  expect(await screen.findByText(/^Shared with Morgan Manager/)).toBeOnTheScreen();
  expect(await seenBy(manager)).toMatchObject([{ focus: 'speeding', advice: expect.any(String) }]);
});

test('promise: a manager is notified, with no name on the lock screen, and answers', async () => {
  const { driver, manager } = await aFleet();
  const { phone } = await open(manager, 'Profile');
  await ask(driver);
  await phone.sync();

  await act(() => phone.notifications.tap(phone.notifications.shown[0]));
  await press(/^Dana Driver/);
  await typeInto('Your note', NOTE);
  await press('Send note');

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  expect(JSON.stringify(phone.notifications.shown)).not.toContain('Dana');
});

test('promise: a note that cannot be sent stays typed', async () => {
  const { phone, dialogs } = await openAsManager((await aRequest()).manager);
  await goOffline(phone);

  await typeInto('Your note', NOTE);
  await press('Send note');

  await waitFor(() => expect(dialogs.alerts).toHaveLength(1));
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('promise: a driver is notified once of a note, which the notification opens', async () => {
  const { driver, manager, requestId } = await aRequest();
  const { phone } = await open(driver, 'Profile');
  await backend.as(manager).post(`/help-requests/${requestId}/notes`, { text: NOTE });
  await phone.sync();
  await phone.sync();

  await act(() => phone.notifications.tap(phone.notifications.shown[0]));

  expect(phone.notifications.shown).toMatchObject([{ title: 'A manager has answered you' }]);
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('promise: a manager sees the weeks that follow, until the driver stops', async () => {
  const { driver, manager, requestId } = await aRequest();
  const week = { userId: driver.id, weekStart: '2027-01-04', safetyScore: 6, eventsPer100Km: 4.2 };
  await backend.db.insertInto('sharedWeeks').values(week).execute();
  await backend.as(manager).patch('/me', { units: 'km' });
  const { phone } = await openAsManager(manager);
  expect(await screen.findByText(/^Spells of speeding: 4\.2 per 100/)).toBeOnTheScreen();

  await backend.as(driver).delete(`/help-requests/${requestId}`);
  await phone.sync();

  expect(await screen.findByText('This request is no longer shared')).toBeOnTheScreen();
  expect(await phone.db.helpRequests.list()).toEqual([]);
});

test('promise: a driver can stop offline, and is told that it waits for the network', async () => {
  const { driver, manager } = await aRequest();
  const { phone, dialogs } = await open(driver, 'Coaching');
  await goOffline(phone);

  await press('Stop sharing');
  await dialogs.answer(true);
  await screen.findByText('Sharing stops as soon as the phone is online.');
  await goOnline(phone);
  await phone.settle();

  expect(await seenBy(manager)).toEqual([]);
});

test('promise: a request that a restore lost is sent again', async () => {
  const { driver, manager } = await aFleet();
  const phone = await aPhoneSignedInAs(driver);
  const dump = await backend.dump();
  await ask(driver);
  await phone.sync();

  await dump.restore();
  await phone.settle();
  await phone.settle();

  expect(await seenBy(manager)).toHaveLength(1);
});

test('promise: no restore, and no second phone, starts again what was stopped', async () => {
  const { driver, manager } = await aFleet();
  const [phone, second] = [await aPhoneSignedInAs(driver), await aPhoneSignedInAs(driver)];
  const dump = await backend.dump();
  const requestId = await ask(driver);
  await Promise.all([phone.sync(), second.sync()]);
  await phone.account.edit({ type: 'stopHelp', requestId });
  await phone.settle();

  await dump.restore();
  for (const next of [phone, phone, second, second]) await next.settle();

  expect(await seenBy(manager)).toEqual([]);
});
