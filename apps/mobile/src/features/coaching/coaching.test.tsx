import { DAY_MS } from '@fleet/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { serverError } from '../../../test/replies';
import { goOffline, openTab, press, showApp } from '../../../test/showApp';
import { aPhoneSignedInAs } from '../../../test/TestPhone';

async function addTrips(driver, count, fields = {}) {
  for (let trip = 0; trip < count; trip += 1) await backend.addScoredTrip(driver, fields);
}

function aReviewWithSix(eventType) {
  const overall = { events: 6, per100Km: 2, trips: 10 };
  return { trips: 10, distanceKm: 300, weakness: { eventType, overall } };
}

function addTip({ id: userId }, weekStart, fields = {}) {
  const tip = {
    focus: 'braking',
    context: 'rain',
    review: aReviewWithSix('harsh_brake'),
  };
  return backend.db
    .insertInto('coachingTips')
    .values({ ...tip, userId, weekStart, createdAt: `${weekStart}T03:00:00Z`, ...fields })
    .execute();
}

async function openCoaching(prepare) {
  const driver = await aDriverReadyToDrive();
  await prepare(driver);
  const phone = await aPhoneSignedInAs(driver);
  await showApp(phone);
  await openTab('Coaching');
  return { driver, phone };
}

test('before five trips the screen shows how many are done', async () => {
  await openCoaching((driver) => addTrips(driver, 3));

  expect(await screen.findByText('Coaching starts after 5 trips.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibleName(/^3 of 5 scored trips/);
});

test.each([
  ['older than four weeks', { startAt: new Date(Date.now() - 29 * DAY_MS).toISOString() }],
  ['made as a passenger', { excludedReason: 'passenger' }],
])('trips %s do not count towards the five', async (_case, fields) => {
  await openCoaching((driver) => addTrips(driver, 5, fields));

  expect(await screen.findByRole('progressbar')).toHaveAccessibleName(/^0 of 5/);
});

test('between the fifth trip and the first tip, the driver is told that it is coming', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  phone.network.meddle(/GET \/me\/overview/, serverError);
  await addTrips(driver, 5);
  await phone.sync();

  await showApp(phone);
  await openTab('Coaching');

  expect(await screen.findByText('Your first tip is on its way')).toBeOnTheScreen();
});

test('a driver with no events gets no made-up fault', async () => {
  await openCoaching((driver) => addTrips(driver, 5));

  expect(await screen.findByText('Clean driving')).toBeOnTheScreen();
});

test('a tip sets the thing to try apart from the figures', async () => {
  await openCoaching((driver) => addTip(driver, '2026-06-01'));

  expect(await screen.findByText(/^In the last four weeks .* per 100 km\.$/)).toBeOnTheScreen();
  expect(screen.getByText(/^A wet road/)).toBeOnTheScreen();
});

test('marking a tip read reaches the server', async () => {
  const { driver } = await openCoaching((driver) => addTip(driver, '2026-06-01'));

  await press('Mark as read');

  await waitFor(async () => {
    const { tips } = await backend.as(driver).read('/me/overview');
    expect(tips[0].readAt).not.toBeNull();
  });
});

test('a tip can be marked read offline', async () => {
  const { phone } = await openCoaching((driver) => addTip(driver, '2026-06-01'));
  await goOffline(phone);

  await press('Mark as read');

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test('an earlier tip opens in full', async () => {
  await openCoaching(async (driver) => {
    await addTip(driver, '2026-06-01', { focus: 'phone', review: aReviewWithSix('call') });
    await addTip(driver, '2026-06-08');
  });

  await press(/^Phone use/);

  expect(await screen.findByText(/6 calls on the move/)).toBeOnTheScreen();
});

test('a driver back from a long break is told why there is no new tip', async () => {
  await openCoaching((driver) => addTip(driver, '2026-06-01'));

  expect(await screen.findByText('New tips return once you have driven more')).toBeOnTheScreen();
});
