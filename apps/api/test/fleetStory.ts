import { addDays, CHALLENGE_METRICS } from '@fleet/domain';
import * as fc from 'fast-check';
import { aTipRow } from './closingFleet.ts';
import { anEvent } from './factories.ts';
import { addHelpRequest } from './helpRequests.ts';
import { addTeam } from './teams.ts';

const FIRST_MONDAY = '2026-12-21';
const WEEKS = [0, 1];
/** The Thursday on which the second week closes. */
const LAST_DAY = 17;
const MOST_PEOPLE = 25;
const MOST_CHALLENGES = 2;
const TRIPS_A_WEEK = 2;

const dateOf = (day: number) => addDays(FIRST_MONDAY, day);
const seldom = (arbitrary, usual = undefined, oneIn = 8) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: oneIn - 1 }, { arbitrary, weight: 1 });
const listOf = (arbitrary, minLength: number, maxLength = minLength) =>
  fc.array(arbitrary, { minLength, maxLength, size: 'max' });

const aDay = fc.nat(13);

const aTrip = fc.record({
  weekday: fc.nat(6),
  daysLate: seldom(fc.nat(6), 0),
  isNight: seldom(fc.constant(true), false, 3),
  weather: seldom(fc.constantFrom('rain', 'unknown'), 'clear', 4),
  distractionScore: seldom(fc.constant(null), 10),
  types: fc.subarray(['harsh_brake', 'call']),
});

const anEntry = fc.record({
  /** They join a challenge whose appeal is greater. */
  reluctance: fc.nat(9),
  joinsOn: seldom(fc.integer({ min: 8, max: 13 }), 0, 4),
  leavesOn: seldom(aDay, undefined, 4),
});

const aPerson = fc.record({
  role: seldom(fc.constant('manager'), 'driver', 15),
  team: seldom(fc.nat(2), 0, 2),
  movesOn: seldom(aDay),
  sharesFromWeek: seldom(fc.constantFrom(...WEEKS), undefined, 15),
  tips: listOf(seldom(fc.constant('phone'), 'braking'), WEEKS.length + 1),
  entries: listOf(anEntry, MOST_CHALLENGES),
  weeks: listOf(listOf(aTrip, 1, TRIPS_A_WEEK), WEEKS.length),
});

const aChallenge = fc.record({
  metric: fc.constantFrom(...CHALLENGE_METRICS),
  appeal: fc.constantFrom(2, 5, 9),
  /** Nobody joins sooner. */
  noticedOn: seldom(fc.constant(11), 0, 3),
  startsOn: seldom(fc.nat(4), 0, 2),
  endsOn: seldom(fc.integer({ min: 5, max: 12 }), 13, 4),
  cancelledOn: seldom(aDay),
  /** Its entrants all leave, and join again. */
  rejoinedOn: seldom(fc.constant(13), undefined, 3),
});

/** Two weeks in the life of a company. */
export const aFleetStory = fc.noBias(
  fc.record({
    // A small fleet is nearer to a leak, and a large one has more figures.
    people: fc.oneof(
      listOf(aPerson, 5, 7),
      listOf(aPerson, 5, 9),
      listOf(aPerson, 10, MOST_PEOPLE),
    ),
    challenges: listOf(aChallenge, 1, MOST_CHALLENGES),
    firstClosingOn: seldom(fc.integer({ min: LAST_DAY - 7, max: LAST_DAY }), LAST_DAY - 7, 4),
  }),
);

/**
 * Lives through the story, with a manager who reads every leaderboard each day. Gives each trip
 * with the metrics that they saw of it.
 */
export async function liveThrough(backend, story) {
  const fleet = await addFleet(backend, story);
  const manager = backend.as(fleet.manager);
  const trips = fleet.people.flatMap(tripsOf);
  for (let day = 0; day <= LAST_DAY; day++) {
    backend.setClock(`${dateOf(day)}T20:00:00.000Z`);
    const arriving = trips.filter(({ arrivesOn }) => arrivesOn === day);
    await Promise.all(arriving.map(({ user, row }) => backend.addScoredTrip(user, row)));
    for (const person of fleet.people) await act(backend, fleet, person, day);
    for (const { id, metric, cancelledOn } of fleet.challenges) {
      const { rows } = await manager.read(`/challenges/${id}/leaderboard`);
      for (const trip of await tripsBehind(backend.db, id, rows, trips)) trip.shown.add(metric);
      if (cancelledOn === day) await manager.post(`/challenges/${id}/cancel`);
    }
    if (day === story.firstClosingOn || day === LAST_DAY) await backend.closeWeeks();
  }
  return { ...fleet, trips };
}

/** Even a rank tells something of a score, so a row shows every trip that its entry counts. */
async function tripsBehind(db, challengeId: string, rows, trips) {
  const entries = db.selectFrom('challengeEntries').where('challengeId', '=', challengeId);
  const listed = trips.filter(({ user }) => rows.some(({ name }) => name === user.displayName));
  return (await entries.selectAll().execute()).flatMap(({ userId, distanceKm }) => {
    const theirs = listed.filter(({ user }) => user.id === userId);
    return tripsIn(distanceKm, theirs);
  });
}

/** A trip's kilometres and minutes are a power of two, so a total tells which trips are in it. */
export function tripsIn(total: number, trips) {
  return trips.filter(({ row }) => Math.floor(total / row.distanceKm) % 2 === 1);
}

/** No two trips of a week, or of a driver, have the same size. */
function tripsOf({ user, weeks, sharesFromWeek }, place: number) {
  return weeks.flatMap((trips, week) =>
    trips.map(({ weekday, daysLate, types, ...conditions }, slot) => {
      const size = 64 / 2 ** (((place + week) % MOST_PEOPLE) * TRIPS_A_WEEK + slot);
      const day = 7 * week + weekday;
      const row = {
        ...conditions,
        isWeekend: weekday >= 5,
        startAt: `${dateOf(day)}T1${slot * 2}:00:00Z`,
        weekStart: dateOf(7 * week),
        distanceKm: size,
        durationMin: size,
        events: types.map((type) => anEvent({ type })),
      };
      const isKnown = user.role === 'manager' || week >= sharesFromWeek;
      return { user, row, types, isKnown, arrivesOn: day + daysLate, shown: new Set() };
    }),
  );
}

async function addFleet(backend, story) {
  const { db } = backend;
  const manager = await backend.addManager();
  const { companyId } = manager;
  const teams = [await addTeam(db, companyId, 'North'), await addTeam(db, companyId, 'South')];
  const people = await Array.fromAsync(story.people, async (person, place) => {
    const { role, team, sharesFromWeek, tips } = person;
    const fields = { companyId, role, teamId: teams[team]?.id, displayName: `Person ${place}` };
    const user = await backend.addDriver(fields);
    if (sharesFromWeek !== undefined) await addHelpRequest(db, user, dateOf(7 * sharesFromWeek));
    const rows = tips.map((focus, week) => aTipRow(user, focus, dateOf(7 * week)));
    await db.insertInto('coachingTips').values(rows).execute();
    return { ...person, user };
  });
  const challenges = await Array.fromAsync(story.challenges, async (challenge) => {
    const { metric, startsOn, endsOn } = challenge;
    const fields = { metric, startDate: dateOf(startsOn), endDate: dateOf(endsOn) };
    return { ...challenge, id: (await backend.addChallenge(manager, fields)).id };
  });
  return { manager, teams, people, challenges };
}

/** The server refuses whatever comes too late. */
async function act(backend, { teams, challenges }, { user, entries, movesOn }, day: number) {
  for (const [place, { id, appeal, noticedOn, rejoinedOn }] of challenges.entries()) {
    const { reluctance, joinsOn, leavesOn } = entries[place];
    if (appeal <= reluctance) continue;
    const entry = `/challenges/${id}/entry`;
    if (Math.max(joinsOn, noticedOn) === day) await backend.as(user).put(entry);
    if (leavesOn === day || rejoinedOn === day) await backend.as(user).delete(entry);
    if (rejoinedOn === day) await backend.as(user).put(entry);
  }
  if (movesOn !== day) return;
  const move = backend.db.updateTable('users').set({ teamId: teams[1].id });
  await move.where('id', '=', user.id).execute();
}
