import { screen, waitFor } from '@testing-library/react-native';
import { aFleet, inDays } from '../../apps/mobile/test/aFleet';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { detailsWith, SPEEDING } from '../../apps/mobile/test/scoredTrips';
import { openTab, press, showApp, typeInto } from '../../apps/mobile/test/showApp';
import { openNewestTrip } from '../../apps/mobile/test/showHome';
import { TestPhone } from '../../apps/mobile/test/TestPhone';

/** The newer server uses a word that no app knows wherever the real one uses these. */
const NEW_WORDS = new Map([
  ['speeding', 'tailgating'],
  ['distraction', 'fuel_use'],
  ['truck', 'tractor'],
  ['hybrid', 'hydrogen'],
  ['rain', 'hail'],
  ['transit', 'towed'],
]);
const REAL_WORDS = new Map([...NEW_WORDS].map(([real, word]) => [word, real]));

/** Passes every value of each request and of each reply through a function of `(key, value)`. */
function rewriting(inReply, inRequest?) {
  return async (send, { body }) => {
    const reply = await send(body && { body: JSON.stringify(JSON.parse(body, inRequest)) });
    if (reply.status !== 200) return reply;
    const headers = { etag: reply.headers.get('etag') ?? '' };
    return Response.json(JSON.parse(await reply.text(), inReply), { headers });
  };
}

/** It also adds a field to every object. */
const newerServer = rewriting(
  (_key, value) => {
    const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject ? { ...value, newField: 7 } : (NEW_WORDS.get(value) ?? value);
  },
  (_key, value) => REAL_WORDS.get(value) ?? value,
);

/** Of the item with this id, only the id and the position stay as they were. */
function serverThatReshapes(id) {
  return rewriting((_key, value) => (value?.id === id ? { id, lat: value.lat } : value));
}

async function aPhoneServedBy(server, user) {
  const phone = new TestPhone();
  const stopRewriting = phone.network.meddle(/^\w+ \/(?!auth)/, server);
  await phone.signIn(user);
  return { phone, stopRewriting };
}

async function aDriverWhoSped(events = [SPEEDING]) {
  const driver = await aDriverReadyToDrive();
  const details = detailsWith({ weightedEventsPer100Km: 5 });
  await backend.addScoredTrip(driver, { events, details, weather: 'rain' });
  return driver;
}

test('promise: a phone syncs on past an unknown event type, metric and field', async () => {
  const { driver, addChallenge } = await aFleet();
  await addChallenge({ metric: 'distraction' });
  await backend.addScoredTrip(driver, { events: [SPEEDING] });
  const { phone } = await aPhoneServedBy(newerServer, driver);
  await backend.addScoredTrip(driver);

  await phone.sync();
  await showApp(phone);

  expect(await screen.findAllByTestId('trip-row')).toHaveLength(2);
  await openTab('Challenges');
  expect(await screen.findByRole('button', { name: /Other score/ })).toBeOnTheScreen();
  expect(phone.state.sync.hasFailed).toBe(false);
  expect(phone.faults).toEqual([]);
});

test('promise: an unknown kind of event shows as “other”, with its cost and no guess at its score', async () => {
  const { phone } = await aPhoneServedBy(newerServer, await aDriverWhoSped());
  await showApp(phone);
  await openNewestTrip();

  await press(/^Other event,/);

  expect(await screen.findByText('It cost this trip 5.0 points.')).toBeOnTheScreen();
});

test('promise: an unknown kind of event can be disputed', async () => {
  const driver = await aDriverWhoSped([{ ...SPEEDING, id: crypto.randomUUID() }]);
  const { phone } = await aPhoneServedBy(newerServer, driver);
  await showApp(phone);
  await openNewestTrip();

  await press(/^Other event,/);
  await press('Dispute this event');
  await press('It did not happen', 'radio');
  await press(/^Send /);

  await waitFor(async () => {
    const { trips } = await backend.as(driver).read('/trips');
    expect(trips[0].events[0].dispute).toMatchObject({
      reason: 'did_not_happen',
      status: 'waiting',
    });
  });
});

test('promise: a trip set aside for an unknown reason is not called “not a driver”', async () => {
  const driver = await aDriverReadyToDrive();
  await backend.addScoredTrip(driver, { excludedReason: 'transit' });
  const { phone } = await aPhoneServedBy(newerServer, driver);

  await showApp(phone);

  expect(await screen.findByRole('button', { name: /Other status/ })).toBeOnTheScreen();
});

test('promise: the Fleet view lists unknown events and conditions as “other”', async () => {
  const { manager, addDriver } = await aFleet();
  const trip = {
    startAt: `${inDays(0)}T12:00:00Z`,
    events: [SPEEDING],
    weather: 'rain',
  };
  for (let count = 0; count < 5; count += 1) await backend.addScoredTrip(await addDriver(), trip);
  await backend.closeWeeks(`${inDays(14)}T12:00:00Z`);
  const { phone } = await aPhoneServedBy(newerServer, manager);

  await showApp(phone);

  expect(await screen.findByText('Other event')).toBeOnTheScreen();
  expect(screen.getByText('Other conditions')).toBeOnTheScreen();
});

test('promise: renaming a vehicle keeps a type and a fuel that the app does not know', async () => {
  const driver = await backend.addDriver();
  await backend.addVehicle(driver, { name: 'A', type: 'truck', fuel: 'hybrid' });
  const { phone } = await aPhoneServedBy(newerServer, driver);
  await showApp(phone);
  await press(/^Active vehicle/);

  await press('Edit A, Other vehicle, Other fuel');
  await typeInto('Name', 'B');
  await press('Save');

  await waitFor(async () =>
    expect(await backend.as(driver).read('/vehicles')).toMatchObject([
      { name: 'B', type: 'truck', fuel: 'hybrid' },
    ]),
  );
});

test('promise: editing a challenge keeps a metric that the app does not know', async () => {
  const { manager, addChallenge } = await aFleet();
  await addChallenge({ metric: 'distraction' });
  const { phone } = await aPhoneServedBy(newerServer, manager);
  await showApp(phone);
  await openTab('Challenges');
  await press(/Other score/);

  await press('Edit challenge');
  await typeInto('Reward', 'Two days off');
  await press('Save');
  await screen.findByText('Two days off');

  expect(await backend.as(manager).read('/challenges')).toMatchObject([
    { rewardText: 'Two days off', metric: 'distraction' },
  ]);
});

test('promise: an unreadable event is left out of its trip, and reported with no position', async () => {
  const driver = await aDriverWhoSped([SPEEDING, { ...SPEEDING, id: 'unreadable' }]);

  const { phone } = await aPhoneServedBy(serverThatReshapes('unreadable'), driver);

  expect(await phone.db.routes.list()).toMatchObject([{ events: [SPEEDING] }]);
  expect(phone.faults).toEqual([
    { area: 'sync', error: new Error('A reply could not be read at trips/0/events/1/type') },
  ]);
});

test('promise: an unreadable trip holds up no other', async () => {
  const driver = await aDriverReadyToDrive();
  const unreadable = await backend.addScoredTrip(driver);
  const next = await backend.addScoredTrip(driver);

  const { phone } = await aPhoneServedBy(serverThatReshapes(unreadable.id), driver);

  expect(await phone.db.trips.ids()).toEqual([next.id]);
  expect(phone.state.sync.hasFailed).toBe(false);
});

test('promise: an unreadable challenge holds up no other', async () => {
  const { driver, addChallenge } = await aFleet();
  const [unreadable, other] = [await addChallenge(), await addChallenge()];

  const { phone } = await aPhoneServedBy(serverThatReshapes(unreadable.id), driver);

  expect(await phone.db.challenges.ids()).toEqual([other.id]);
  expect(phone.state.sync.hasFailed).toBe(false);
});

test('promise: what an older app could not read appears once it is updated', async () => {
  const { driver, addChallenge } = await aFleet();
  await addChallenge({ metric: 'distraction' });
  await backend.addScoredTrip(driver, { events: [SPEEDING] });
  const { phone, stopRewriting } = await aPhoneServedBy(newerServer, driver);
  const { bookmarks } = phone.db;
  await phone.db.write(() => [bookmarks.prepareSave([{ id: 'pulledByVersion', value: '1' }])]);

  await phone.relaunch(async () => void stopRewriting());

  expect(await phone.db.routes.list()).toMatchObject([{ events: [{ type: 'speeding' }] }]);
  expect(await phone.db.challenges.list()).toMatchObject([{ metric: 'distraction' }]);
});
