import { describe, expect, test } from 'vitest';
import { aClosingFleet, LAST_WEEK, times } from '../../../test/closingFleet.ts';
import { anEvent } from '../../../test/factories.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

const BRAKE = anEvent({ type: 'harsh_brake' });
const CALL = anEvent({ type: 'call' });
const A_WEEK_EARLIER = '2026-12-23T10:00:00Z';

/** Each trip is made last week, by a different driver of one company. */
async function figuresOf(...trips) {
  const fleet = await aClosingFleet(backend);
  await fleet.addDrivers(trips);
  const figures = await fleet.close();
  return { ...figures, week: figures.weeks.at(-1) };
}

describe('scores', () => {
  test('five drivers give means, weighted by distance', async () => {
    const { week } = await figuresOf(...times(4), { distanceKm: 80, safetyScore: 5, smoothKm: 40 });

    expect(week).toEqual({
      weekStart: LAST_WEEK,
      safetyScore: 7.5,
      distractionScore: 10,
      smoothShare: 0.75,
    });
  });

  test('a mean has one decimal', async () => {
    const { week } = await figuresOf(...times(4), { safetyScore: 6.1 });

    expect(week.safetyScore).toBe(9.2);
  });

  test('a score that only four phones measure has no mean', async () => {
    const { week } = await figuresOf(...times(4), { distractionScore: null });

    expect(week).toMatchObject({ safetyScore: 10, distractionScore: null });
  });

  test('a passenger does not make up the five', async () => {
    const { week } = await figuresOf(...times(4), { excludedReason: 'passenger' });

    expect(week.safetyScore).toBeNull();
  });

  test('a second trip does not make up the five', async () => {
    const fleet = await aClosingFleet(backend);
    const [driver] = await fleet.addDrivers(times(4));
    await fleet.drive(driver);

    expect((await fleet.close()).weeks.at(-1).safetyScore).toBeNull();
  });
});

describe('types of event', () => {
  test('are rated over everyone’s driving time, commonest first', async () => {
    const figures = await figuresOf(...times(5, { events: [BRAKE, CALL, CALL] }), ...times(5));

    expect(figures.eventTypes).toEqual([
      { name: 'call', eventsPer100Hours: 100 },
      { name: 'harsh_brake', eventsPer100Hours: 50 },
    ]);
  });

  test('are not rated over time in which they could not be measured', async () => {
    const figures = await figuresOf(
      ...times(5, { events: [CALL] }),
      ...times(5, { distractionScore: null }),
    );

    expect(figures.eventTypes).toEqual([{ name: 'call', eventsPer100Hours: 100 }]);
  });

  test('one that only four drivers had is in no rate, not even a context’s', async () => {
    const figures = await figuresOf(...times(4, { events: [BRAKE, CALL] }), { events: [BRAKE] });

    expect(figures.eventTypes).toEqual([{ name: 'harsh_brake', eventsPer100Hours: 100 }]);
    expect(figures.contexts).toContainEqual({ name: 'day', eventsPer100Hours: 100 });
  });

  test.each([
    ['accepted', 100],
    ['declined', 200],
  ])('with one of two brakes disputed and %s, the rate is %i', async (decision, rate) => {
    const fleet = await aClosingFleet(backend);
    const disputed = anEvent({ type: 'harsh_brake' });
    const manager = backend.as(fleet.manager);

    for (const driver of await fleet.addDrivers(times(5, { events: [BRAKE, disputed] }))) {
      const dispute = { eventId: disputed.id, reason: 'did_not_happen' };
      await backend.as(driver).post(`/trips/${driver.trip.id}/disputes`, dispute);
      const [{ id }] = await manager.read('/disputes');
      await manager.put(`/disputes/${id}/decision`, { decision });
    }

    expect((await fleet.close()).eventTypes).toEqual([
      { name: 'harsh_brake', eventsPer100Hours: rate },
    ]);
  });
});

describe('contexts', () => {
  test('each is rated over the time driven in it', async () => {
    const wet = { weather: 'rain', durationMin: 30, events: [BRAKE] };

    const { contexts } = await figuresOf(...times(5, wet), ...times(5, { durationMin: 90 }));

    expect(contexts).toEqual([
      { name: 'rain', eventsPer100Hours: 200 },
      { name: 'day', eventsPer100Hours: 50 },
      { name: 'weekday', eventsPer100Hours: 50 },
    ]);
  });

  test('the day is hidden where the whole less the day would be the one night driver', async () => {
    const { contexts, week } = await figuresOf(...times(5), { isNight: true, safetyScore: 4 });

    expect(contexts).toMatchObject([{ name: 'weekday' }]);
    expect(week.safetyScore).toBe(9);
  });

  test('the day is shown where it can spare four drivers to hide the night driver', async () => {
    const { contexts } = await figuresOf(...times(9), { isNight: true });

    expect(contexts).toMatchObject([{ name: 'day' }, { name: 'weekday' }]);
  });

  test('weekdays get no bar where only their nights could be told from the weekend', async () => {
    const fleet = await aClosingFleet(backend);
    const drivers = await fleet.addDrivers(times(6));
    for (const driver of drivers.slice(1)) await fleet.drive(driver, { isNight: true });
    await fleet.drive(drivers[0], { isWeekend: true });

    expect((await fleet.close()).contexts).toMatchObject([{ name: 'day' }, { name: 'night' }]);
  });

  test('a week that the night’s bar lacks is not in the day’s either', async () => {
    const fleet = await aClosingFleet(backend);
    const harsh = { startAt: A_WEEK_EARLIER, events: [BRAKE, BRAKE, BRAKE] };
    const drivers = await fleet.addDrivers([...times(9, harsh), { ...harsh, isNight: true }]);
    for (const startAt of ['2026-12-16T10:00:00Z', '2026-12-30T10:00:00Z']) {
      for (const [place, driver] of drivers.entries()) {
        await fleet.drive(driver, { startAt, events: [BRAKE], isNight: place < 5 });
      }
    }

    const { contexts, weeksCompared } = await fleet.close();

    expect(contexts).toContainEqual({ name: 'day', eventsPer100Hours: 100 });
    expect(contexts).toContainEqual({ name: 'night', eventsPer100Hours: 100 });
    expect(weeksCompared).toMatchObject({ contexts: 2, eventTypes: 3 });
  });
});

describe('teams', () => {
  async function twoDepots() {
    const fleet = await aClosingFleet(backend);
    const [north, south] = [await fleet.addTeam('North'), await fleet.addTeam('South')];
    const northerners = await fleet.addDrivers(times(5, { safetyScore: 8 }), { teamId: north.id });
    await fleet.addDrivers(times(5, { safetyScore: 4 }), { teamId: south.id });
    return { fleet, north, south, northerners };
  }

  const safetyOf = ({ weeks, teams }) => ({
    all: weeks.at(-1).safetyScore,
    ...Object.fromEntries(teams.map(({ name, safetyScore }) => [name, safetyScore])),
  });

  test('a company with none lists none', async () => {
    expect((await figuresOf(...times(5))).teams).toEqual([]);
  });

  test('the few in no team, or in a small one, are left out of the company’s figure', async () => {
    const { fleet } = await twoDepots();
    const { id: teamId } = await fleet.addTeam('Yard');
    await fleet.addDrivers(times(2, { safetyScore: 0 }));
    await fleet.addDrivers(times(2, { safetyScore: 0 }), { teamId });

    expect(safetyOf(await fleet.close())).toEqual({ all: 6, North: 8, South: 4, Yard: null });
  });

  test('once those are five, the company’s figure has them', async () => {
    const { fleet } = await twoDepots();
    const { id: teamId } = await fleet.addTeam('Yard');
    await fleet.addDrivers(times(3, { safetyScore: 0 }));
    await fleet.addDrivers(times(2, { safetyScore: 0 }), { teamId });

    expect(safetyOf(await fleet.close())).toEqual({ all: 4, North: 8, South: 4, Yard: null });
  });

  test('the company’s rate less a team’s does not leave the one driver who called', async () => {
    const fleet = await aClosingFleet(backend);
    const { id: teamId } = await fleet.addTeam('North');
    await fleet.addDrivers(times(5, { events: [CALL] }), { teamId });
    await fleet.addDrivers([...times(4), { events: times(9, CALL) }]);

    expect((await fleet.close()).eventTypes).toEqual([{ name: 'call', eventsPer100Hours: 100 }]);
  });

  test('they are compared over the same weeks', async () => {
    const { fleet, northerners } = await twoDepots();
    for (const driver of northerners) await fleet.drive(driver, { startAt: A_WEEK_EARLIER });

    expect(safetyOf(await fleet.close())).toMatchObject({ North: 8, South: 4 });
  });

  test('a score that lacks one of the compared weeks is not set beside the others', async () => {
    const { fleet, north, south } = await twoDepots();
    for (const [{ id: teamId }, distractionScore] of [
      [north, 1],
      [south, null],
    ]) {
      const trips = times(5, { startAt: A_WEEK_EARLIER, distractionScore });
      await fleet.addDrivers(trips, { teamId });
    }

    const { teams, weeksCompared } = await fleet.close();

    expect(weeksCompared.teams).toBe(2);
    expect(teams.map((team) => team.distractionScore)).toEqual([5.5, null]);
  });

  test('one team’s figures can be read alone', async () => {
    const { fleet, south } = await twoDepots();
    await fleet.close();

    expect(safetyOf(await fleet.read(fleet.manager, `?teamId=${south.id}`))).toEqual({ all: 4 });
  });

  test('a limited manager sees only their own teams', async () => {
    const { fleet, north, south } = await twoDepots();
    const limited = await fleet.addManager({ managedTeamIds: [north.id] });
    await fleet.close();

    expect(safetyOf(await fleet.read(limited))).toEqual({ all: 8 });
    expect((await backend.as(limited).get(`/fleet/averages?teamId=${south.id}`)).status).toBe(404);
  });

  test('a manager of two teams has them side by side', async () => {
    const { fleet, north, south } = await twoDepots();
    await fleet.addTeam('Yard');
    const limited = await fleet.addManager({ managedTeamIds: [north.id, south.id] });
    await fleet.close();

    expect(safetyOf(await fleet.read(limited))).toEqual({ all: 6, North: 8, South: 4 });
  });

  test('a manager whose last team was deleted sees nothing', async () => {
    const { fleet } = await twoDepots();
    const limited = await fleet.addManager({ managedTeamIds: [] });
    await fleet.close();

    expect(safetyOf(await fleet.read(limited))).toEqual({ all: null });
  });

  test('another company’s team is not found', async () => {
    const { north } = await twoDepots();
    const stranger = backend.as(await backend.addManager());

    expect((await stranger.get(`/fleet/averages?teamId=${north.id}`)).status).toBe(404);
  });
});
