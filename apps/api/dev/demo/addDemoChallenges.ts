import { randomUUID } from 'node:crypto';
import { addDays, KM_PER_UNIT } from '@fleet/domain';
import type { UserRow } from '../../src/platform/db/tables/people.ts';
import type { Services } from '../../src/platform/services.ts';
import { cancelChallenge } from '../../src/progress/challenges/closeChallenge.ts';
import { freezeResults } from '../../src/progress/challenges/freezeResults.ts';
import { joinChallenge } from '../../src/progress/challenges/joinChallenge.ts';
import { claimPrize } from '../../src/progress/challenges/prizes.ts';
import { createChallenge } from '../../src/progress/challenges/saveChallenge.ts';
import { storeRanks } from '../../src/progress/challenges/storeRanks.ts';
import { setExclusion } from '../../src/trips/editTrip.ts';
import { DEMO_CHALLENGES, type DemoChallenge } from './demoChallenges.ts';
import { DEMO_EMAILS, userOf, type AddedPerson } from './demoPeople.ts';
import { mondayOfWeek } from './demoWeeks.ts';

/** Each is announced and joined this long before it starts. */
const NOTICE_WEEKS = 9;

export async function addDemoChallenges(services: Services, people: AddedPerson[]): Promise<void> {
  await setLastWeekAside(services, userOf(people, 'oftenPassenger').id);
  for (const challenge of DEMO_CHALLENGES) await runChallenge(services, people, challenge);
  await storeRanks(services);
}

/** It takes their entry in the running challenge over its limit. */
async function setLastWeekAside({ db, now }: Services, userId: string): Promise<void> {
  const trips = await db
    .selectFrom('trips')
    .select(['userId', 'id as tripId'])
    .where((eb) => eb.and({ userId, weekStart: mondayOfWeek(-1, now()) }))
    .execute();
  for (const key of trips) await setExclusion(db, key, 'passenger', now());
}

async function runChallenge(
  services: Services,
  people: AddedPerson[],
  { weeks: [first, last], minMiles, madeBy, story, ...form }: DemoChallenge,
): Promise<void> {
  const { db } = services;
  const id = randomUUID();
  const monday = (week: number): string => mondayOfWeek(week, services.now());
  const now = new Date(monday(first - NOTICE_WEEKS));
  const manager = { user: userOf(people, madeBy), now };
  const teamIds = manager.user.managedTeamIds;
  await createChallenge(db, manager, id, {
    ...form,
    startDate: monday(first),
    endDate: addDays(monday(last), 6),
    teamIds,
    minDistanceKm: minMiles * KM_PER_UNIT.miles,
    maxSetAsideShare: 0.2,
    isDraft: story === 'draft',
  });
  if (story === 'draft') return;

  for (const user of keenDrivers(people, teamIds)) {
    if (story === 'left for the demo driver to join' && user.email === DEMO_EMAILS.driver) continue;
    await joinChallenge(db, { user, now }, id);
  }
  if (story === 'cancelled') await cancelChallenge(db, manager, id);
  await freezeResults(services);
  if (story === 'prize claimed') await claimAsWinner(services, id);
}

/** Five in seven of those whom a challenge is for. */
function keenDrivers(people: AddedPerson[], teamIds: string[] | null): UserRow[] {
  return people
    .filter(({ vehicles, user }) => vehicles.length > 0 && user.role === 'driver')
    .filter((_, place) => place % 7 < 5)
    .map(({ user }) => user)
    .filter(({ teamId }) => teamIds?.some((id) => id === teamId) ?? true);
}

async function claimAsWinner({ db, now }: Services, challengeId: string): Promise<void> {
  const user = await db
    .selectFrom('challengeEntries')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .where((eb) => eb.and({ challengeId, rank: 1 }))
    .executeTakeFirstOrThrow();
  await claimPrize(db, { user, now: now() }, challengeId);
}
