import { randomUUID } from 'node:crypto';
import { addDays, type ChallengeForm, type IsoDate } from '@fleet/domain';
import type { Db } from '../../src/platform/db/database.ts';
import type { UserRow } from '../../src/platform/db/tables/people.ts';
import { cancelChallenge } from '../../src/progress/challenges/closeChallenge.ts';
import { joinChallenge } from '../../src/progress/challenges/joinChallenge.ts';
import type { Caller } from '../../src/progress/challenges/readChallenges.ts';
import { createChallenge } from '../../src/progress/challenges/saveChallenge.ts';
import { DEMO_EMAILS } from './demoPeople.ts';

type DemoChallenge = Pick<ChallengeForm, 'title' | 'metric' | 'minDistanceKm' | 'rewardText'> & {
  /** The first and the last, counted from the current week. */
  weeks: [number, number];
  story: 'all join' | 'left for the demo driver to join' | 'cancelled' | 'draft';
};

const DEMO_CHALLENGES: DemoChallenge[] = [
  {
    title: 'Eyes on the road',
    metric: 'distraction',
    minDistanceKm: 150,
    rewardText: 'Dinner for two at the Old Mill',
    weeks: [-8, -5],
    story: 'all join',
  },
  {
    title: 'Smooth operator',
    metric: 'safety',
    minDistanceKm: 150,
    rewardText: 'An extra day of holiday for the winner',
    weeks: [-3, 2],
    story: 'all join',
  },
  {
    title: 'Phone-free month',
    metric: 'distraction',
    minDistanceKm: 100,
    rewardText: 'A £50 voucher',
    weeks: [-1, 2],
    story: 'left for the demo driver to join',
  },
  {
    title: 'All-round cup',
    metric: 'combined',
    minDistanceKm: 300,
    rewardText: 'The cup, and first pick of the new vans',
    weeks: [3, 8],
    story: 'all join',
  },
  {
    title: 'Depot derby',
    metric: 'combined',
    minDistanceKm: 100,
    rewardText: 'Breakfast on the company',
    weeks: [-10, -9],
    story: 'cancelled',
  },
  {
    title: 'Gentle braking fortnight',
    metric: 'safety',
    minDistanceKm: 100,
    rewardText: '',
    weeks: [9, 10],
    story: 'draft',
  },
];

/** `manager.now` is before the first of them starts. */
export async function addDemoChallenges(
  db: Db,
  manager: Caller,
  drivers: UserRow[],
  thisMonday: IsoDate,
): Promise<void> {
  const colleagues = drivers.filter(({ email }) => email !== DEMO_EMAILS.driver);
  for (const { weeks, story, ...form } of DEMO_CHALLENGES) {
    const id = randomUUID();
    const [firstMonday, lastMonday] = weeks.map((week) => addDays(thisMonday, week * 7));
    const dates = { startDate: firstMonday, endDate: addDays(lastMonday, 6) };
    const isDraft = story === 'draft';
    await createChallenge(db, manager, id, { ...form, ...dates, maxSetAsideShare: 0.2, isDraft });
    if (story === 'draft') continue;

    const entrants = story === 'left for the demo driver to join' ? colleagues : drivers;
    for (const user of entrants) await joinChallenge(db, { user, now: manager.now }, id);
    if (story === 'cancelled') await cancelChallenge(db, manager, id);
  }
}
