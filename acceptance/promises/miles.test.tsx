import { KM_PER_MILE } from '@fleet/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { enter } from '../../apps/mobile/test/aFleet';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { detailsWith, SPEEDING } from '../../apps/mobile/test/scoredTrips';
import { goOffline, openTab, press, showApp, typeInto } from '../../apps/mobile/test/showApp';
import { openNewestTrip } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

let user;

beforeEach(async () => {
  user = await aDriverReadyToDrive({ role: 'manager' });
});

async function showAppIn(region) {
  const phone = await aPhoneSignedInAs(user, { settings: { region } });
  await showApp(phone);
  return phone;
}

async function chooseUnits(name) {
  await openTab('Profile');
  await press(/^Distance and speed/);
  await press(name, 'radio');
}

function expectSavedChallenge(fields) {
  return waitFor(async () =>
    expect(await backend.as(user).read('/challenges')).toMatchObject([fields]),
  );
}

test.each([
  ['US', /12\.4 mi,/],
  ['GB', /12\.4 mi,/],
  ['FR', /20\.0 km,/],
])('promise: a phone in %s shows a trip in its own unit', async (region, distance) => {
  await backend.addScoredTrip(user, { distanceKm: 20 });

  await showAppIn(region);

  expect(await screen.findByLabelText(distance)).toBeOnTheScreen();
});

test('promise: the setting wins over the region, at once and offline', async () => {
  await backend.addScoredTrip(user, { distanceKm: 20 });
  await goOffline(await showAppIn('US'));

  await chooseUnits(/^Kilometres/);

  await openTab('Trips');
  expect(await screen.findByLabelText(/20\.0 km,/)).toBeOnTheScreen();
});

describe('promise: a trip in detail is in miles', () => {
  const speeding = { ...SPEEDING, speedKmh: 61, limitKmh: 30 * KM_PER_MILE };
  const details = detailsWith({ weightedEventsPer100Km: 5 });

  beforeEach(async () => {
    await backend.addScoredTrip(user, { events: [speeding], details, safetyScore: 5 });
    await showAppIn('GB');
    await openNewestTrip();
  });

  test('a 30 mph limit shows as 30', async () => {
    expect(await screen.findByText(/38 mph, limit 30/)).toBeOnTheScreen();
  });

  test('the score’s rate is told apart from a goal’s', async () => {
    await press('Behind the scores');

    expect(await screen.findByText(/Goals and tips .* 100 miles/)).toBeOnTheScreen();
  });

  test('the rate of events is the one that the score is made of', async () => {
    await screen.findByLabelText(/^Safety 5\.0 out of 10/);

    await press('Behind the scores');

    expect(
      await screen.findByLabelText(/per 62 miles, 5\.0, Safety is 10 minus this/),
    ).toBeOnTheScreen();
  });
});

test('promise: the week’s distance is in miles', async () => {
  await backend.addScoredTrip(user, { distanceKm: 20, durationMin: 0, timeZone: 'Europe/London' });
  await showAppIn('US');

  await openTab('Stats');

  expect(await screen.findByLabelText('Distance, 12.4 mi')).toBeOnTheScreen();
});

test('promise: a tip that is already written follows a change to miles', async () => {
  for (let trips = 0; trips < 5; trips++) await backend.addScoredTrip(user, { distanceKm: 20 });
  await showAppIn('FR');

  await chooseUnits(/^Miles/);

  await openTab('Coaching');
  expect(await screen.findByText(/you drove 62 miles/)).toBeOnTheScreen();
});

test('promise: the way to a challenge’s minimum is told in miles', async () => {
  const challenge = await backend.addChallenge(user, { minDistanceKm: 100 * KM_PER_MILE });
  await enter(user, challenge, { distanceKm: 120 });
  await showAppIn('US');

  await openTab('Challenges');

  expect(await screen.findByText('74 of 100 mi to qualify')).toBeOnTheScreen();
});

test('promise: a manager types a challenge’s minimum in miles', async () => {
  await showAppIn('US');
  await openTab('Challenges');
  await press('New challenge');
  await typeInto('Title', 'Fifty miles');
  await typeInto('Minimum distance (miles)', '50');

  await press('Publish');

  await expectSavedChallenge({ minDistanceKm: 50 * KM_PER_MILE });
});

test('promise: a minimum of 100 km stays so when its challenge is edited in miles', async () => {
  await backend.addChallenge(user, { title: 'Gentle January', minDistanceKm: 100 });
  await showAppIn('US');
  await openTab('Challenges');
  await press(/^Gentle January,/);
  await press(/^Edit/);
  await screen.findByDisplayValue('62.14');
  await typeInto('Title', 'Gentler January');

  await press('Save');

  await expectSavedChallenge({ title: 'Gentler January', minDistanceKm: 100 });
});
