import { expect, test } from 'vitest';
import { aClosingFleet, aTipRow, LAST_WEEK, times } from '../../../test/closingFleet.ts';
import { anEvent } from '../../../test/factories.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

const brakes = (count) => times(count, anEvent({ type: 'harsh_brake' }));
const on = (date, fields = {}) => ({ startAt: `${date}T10:00:00Z`, ...fields });

function addTips(drivers, focus) {
  const rows = drivers.map((driver) => aTipRow(driver, focus, LAST_WEEK));
  return backend.db.insertInto('coachingTips').values(rows).execute();
}

/** Each driver braked hard three times in an hour, and in the next week once. */
async function anImprovingFleet(size) {
  const fleet = await aClosingFleet(backend);
  const drivers = await fleet.addDrivers(times(size, { events: brakes(1) }));
  for (const driver of drivers) {
    await fleet.drive(driver, on('2026-12-23', { events: brakes(3), safetyScore: 6 }));
  }
  return { fleet, drivers };
}

test('a period stands beside the one before', async () => {
  const { fleet } = await anImprovingFleet(5);
  await fleet.close();

  expect(await fleet.report({ weeks: 1 })).toMatchObject({
    period: { safetyScore: 10, weeks: [{ weekStart: LAST_WEEK, rates: { harsh_brake: 100 } }] },
    before: { safetyScore: 6, weeks: [{ weekStart: '2026-12-21', rates: { harsh_brake: 300 } }] },
    nextClosingAt: '2027-01-14T00:00:00.000Z',
  });
});

test('a week in which only four drove moves no figure of a longer period', async () => {
  const { fleet, drivers } = await anImprovingFleet(5);
  for (const driver of drivers.slice(1)) await fleet.drive(driver, on('2026-12-16'));
  await fleet.close();

  expect((await fleet.report({ weeks: 52 })).period).toMatchObject({
    safetyScore: 8,
    eventTypes: { rows: [{ name: 'harsh_brake', eventsPer100Hours: 200 }], weeks: 2 },
  });
});

test('a type of event that seldom has a figure does not cost the others their weeks', async () => {
  const { fleet, drivers } = await anImprovingFleet(5);
  const events = [anEvent({ type: 'call' })];
  for (const date of ['2026-12-24', '2026-12-31'])
    await fleet.drive(drivers[0], on(date, { events }));
  for (const driver of drivers) await fleet.drive(driver, on('2026-12-16', { events }));
  await fleet.close();

  const { eventTypes } = (await fleet.report()).period;

  expect(eventTypes).toMatchObject({ rows: [{ name: 'harsh_brake' }], weeks: 3 });
});

test.each([7, 8])('with %i of 8 drivers on the road, about ten take part', async (count) => {
  const fleet = await aClosingFleet(backend);
  await fleet.addDrivers([...times(count), ...times(8 - count, { excludedReason: 'passenger' })]);
  await fleet.close();

  expect((await fleet.report()).period.drivers).toBe(10);
});

test('a week that closes over a week late says nothing of recording health', async () => {
  const { fleet } = await anImprovingFleet(5);
  await fleet.close();

  const { weeks } = (await fleet.report({ weeks: 2 })).period;

  expect(weeks.map(({ recordingBand }) => recordingBand)).toEqual([null, 'low']);
});

test('the coached event is rated before and after a tip', async () => {
  const { fleet, drivers } = await anImprovingFleet(5);
  await fleet.addDrivers(times(5, { events: brakes(9) }));

  await addTips(drivers, 'braking');

  await fleet.close();
  expect((await fleet.report()).tips).toEqual([{ focus: 'braking', before: 300, after: 100 }]);
});

test('a tip has no figure where the whole less the coached would be one driver', async () => {
  const { fleet, drivers } = await anImprovingFleet(6);

  await addTips(drivers.slice(1), 'braking');

  await fleet.close();
  expect((await fleet.report()).tips).toEqual([]);
});

test('entrants are rated before, during and after a challenge, on what it judged', async () => {
  backend.setClock('2026-12-30T12:00:00.000Z');
  const { fleet, drivers } = await anImprovingFleet(5);
  await fleet.addDrivers(times(5, { events: brakes(9) }));
  const events = [...brakes(2), anEvent({ type: 'call' })];
  for (const driver of drivers) await fleet.drive(driver, on('2027-01-01', { events }));

  const { id } = await fleet.addChallenge(drivers, { endDate: '2026-12-31' });

  await fleet.close();
  expect((await fleet.report()).challenges).toMatchObject([
    { id, before: 300, during: 100, after: 200 },
  ]);
});
