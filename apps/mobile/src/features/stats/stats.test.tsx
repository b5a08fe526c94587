import { DAY_MS, historyKey, localDate, mondayOf } from '@fleet/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend } from '../../../test/backend';
import { serverError } from '../../../test/replies';
import { detailsWith } from '../../../test/scoredTrips';
import { openTab, pickDate, press, showApp } from '../../../test/showApp';
import { aPhoneSignedInAs, TestPhone } from '../../../test/TestPhone';
import { addWeeks } from './weeks';

const weeksAgo = (weeks) => addWeeks(mondayOf(localDate(Date.now(), 'Europe/London')), -weeks);

function aTrip(weeks, fields = {}) {
  return { weekStart: weeksAgo(weeks), startAt: `${weeksAgo(weeks)}T00:00:00Z`, ...fields };
}

async function openStats(trips) {
  const driver = await aDriverReadyToDrive();
  for (const trip of trips) await backend.addScoredTrip(driver, trip);
  const phone = await aPhoneSignedInAs(driver);
  await showApp(phone);
  await openTab('Stats');
  return { driver, phone };
}

const pickedWeek = async () => within(await screen.findByTestId('picked-week'));

async function chartedWeeks() {
  return within(await screen.findByLabelText('Scores by week')).getAllByRole('button');
}

describe('the phone agrees with the server', () => {
  const MIXED_TRIPS = [
    aTrip(0, { distanceKm: 12.3, durationMin: 21, safetyScore: 3.7, distractionScore: 9.1 }),
    aTrip(0, { distanceKm: 61.9, durationMin: 33, safetyScore: 8.8, distractionScore: null }),
    aTrip(0, { distanceKm: 40, safetyScore: 0, excludedReason: 'passenger' }),
    aTrip(2, { distanceKm: 7.7, safetyScore: 0, distractionScore: 6.4, isNight: true }),
    aTrip(11, { distanceKm: 130, safetyScore: 7.2, distractionScore: 2.9 }),
    aTrip(12, { distanceKm: 500, safetyScore: 1, distractionScore: 1 }),
  ];

  async function serversReport() {
    const { driver } = await openStats(MIXED_TRIPS);
    return backend.as(driver).read('/stats/weekly');
  }

  const spokenScores = (row) =>
    ['Safety', 'Distraction'].map(
      (name) => row.props.accessibilityLabel.match(`${name} ([\\d.]+)`)?.[1],
    );
  const scoresOf = (stat) => [stat.safetyScore?.toFixed(1), stat.distractionScore?.toFixed(1)];

  test('on the scores of all twelve weeks', async () => {
    const { weeks } = await serversReport();

    expect((await chartedWeeks()).map(spokenScores)).toEqual(weeks.map(scoresOf));
  });

  test('on the totals of the week', async () => {
    const { distanceKm, trips, drivingMin } = (await serversReport()).weeks.at(-1);

    expect(await screen.findByLabelText(`Distance, ${distanceKm.toFixed(1)} km`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Scored trips, ${trips}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Driving time, ${drivingMin} min`)).toBeOnTheScreen();
  });

  test('on the scores by condition', async () => {
    const day = (await serversReport()).contexts.find(({ context }) => context === 'day');
    const [safety, distraction] = scoresOf(day);

    expect(await screen.findByLabelText(/^Day,/)).toHaveAccessibleName(
      new RegExp(`${day.trips} trips. Safety ${safety} .* Distraction ${distraction} `),
    );
  });
});

test('a week’s score weighs each trip by its distance', async () => {
  await openStats([
    aTrip(0, { distanceKm: 30, safetyScore: 10 }),
    aTrip(0, { distanceKm: 10, safetyScore: 2 }),
  ]);

  expect((await pickedWeek()).getByLabelText('Safety 8.0 out of 10, Good')).toBeOnTheScreen();
});

test('a week with no scored trip shows a dash for each figure', async () => {
  await openStats([aTrip(1)]);

  expect((await pickedWeek()).getAllByText('—')).toHaveLength(3);
});

test('a score is compared with the week before', async () => {
  await openStats([aTrip(1, { safetyScore: 6.5 }), aTrip(0, { safetyScore: 9 })]);

  expect((await pickedWeek()).getByText('Up from 6.5')).toBeOnTheScreen();
});

test('the first week of the chart is compared too', async () => {
  await openStats([aTrip(12, { safetyScore: 9 }), aTrip(11, { safetyScore: 4 })]);

  await fireEvent.press((await chartedWeeks())[0]);

  expect((await pickedWeek()).getByText('Down from 9.0')).toBeOnTheScreen();
});

test('weighted events show progress while the score stays at zero', async () => {
  await openStats([
    aTrip(1, { safetyScore: 0, details: detailsWith({ weightedEventsPer100Km: 31 }) }),
    aTrip(0, { safetyScore: 0, details: detailsWith({ weightedEventsPer100Km: 14.5 }) }),
  ]);

  expect(await screen.findByLabelText(/^Points lost/)).toHaveAccessibleName(
    /14\.5.*31\.0 the week before/,
  );
});

describe('the week picker', () => {
  test('steps back to last week', async () => {
    await openStats([aTrip(1, { safetyScore: 6.5 })]);

    await press('Earlier week');

    expect((await pickedWeek()).getByText('Last week')).toBeOnTheScreen();
    expect((await pickedWeek()).getByText('6.5')).toBeOnTheScreen();
  });

  test('goes neither into the future nor before the first trip', async () => {
    await openStats([aTrip(0)]);

    expect(await screen.findByRole('button', { name: 'Later week' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Earlier week' })).toBeDisabled();
  });

  test('jumps by the calendar to a week before the last twelve', async () => {
    await openStats([aTrip(30, { safetyScore: 4.2 })]);

    await press(/Choose another week/);
    await pickDate(weeksAgo(30));

    expect(await (await pickedWeek()).findByText('4.2')).toBeOnTheScreen();
  });

  test('takes a day in the future as this week', async () => {
    await openStats([aTrip(1)]);

    await press(/Choose another week/);
    await pickDate(weeksAgo(-3));

    expect((await pickedWeek()).getByText('This week')).toBeOnTheScreen();
  });

  test('moves on when a new week begins', async () => {
    const { phone } = await openStats([aTrip(0)]);
    await pickedWeek();

    phone.clock.skip(7 * DAY_MS);

    expect(await screen.findByLabelText('Scored trips, 0')).toBeOnTheScreen();
  });
});

test('an old week gets the smooth distance that the first release did not store', async () => {
  const {
    phone: { db },
  } = await openStats([aTrip(30)]);
  const [trip] = await db.trips.list();
  await db.write(() => [
    db.trips.prepareSave([{ ...trip, smoothKm: undefined, measuredKm: undefined }]),
    db.bookmarks.prepareSave([{ id: 'heldFrom', value: historyKey({ ...trip, ...aTrip(14) }) }]),
  ]);

  await press(/Choose another week/);
  await pickDate(weeksAgo(30));

  expect(await (await pickedWeek()).findByText('100%')).toBeOnTheScreen();
});

test('a condition with fewer than three trips is hidden', async () => {
  const [byDay, byNight] = [aTrip(0), aTrip(0, { isNight: true })];
  await openStats([byDay, byDay, byDay, byNight, byNight]);

  expect(await screen.findByLabelText(/^Day, 3 trips/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Night/)).toBeNull();
});

test('a driver with no trips is told when stats begin', async () => {
  await openStats([]);

  expect(await screen.findByText('No stats yet')).toBeOnTheScreen();
});

test('trips that could not be fetched are not called no trips', async () => {
  const phone = new TestPhone();
  phone.network.meddle(/GET \/trips/, serverError);
  await phone.signIn(await aDriverReadyToDrive());
  await showApp(phone);
  await openTab('Stats');

  expect(await screen.findByText('Your trips are not on this phone yet')).toBeOnTheScreen();
});
