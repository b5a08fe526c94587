import type { ChallengeForm } from '@fleet/domain';
import { PHONE_FREE_WEEKS } from './demoDrives.ts';

export type DemoChallenge = Pick<
  ChallengeForm,
  'title' | 'metric' | 'minDistanceKm' | 'rewardText'
> & {
  /** The first and the last, counted from the current week. */
  weeks: [number, number];
  /** The team's manager makes it for that team alone. */
  madeBy: 'manager' | 'teamManager';
  story: 'many join' | 'left for the demo driver to join' | 'prize claimed' | 'cancelled' | 'draft';
};

export const DEMO_CHALLENGES: DemoChallenge[] = [
  {
    title: 'Steady hands',
    metric: 'safety',
    minDistanceKm: 100,
    rewardText: 'A weekend away for two',
    weeks: [-11, -9],
    madeBy: 'manager',
    story: 'prize claimed',
  },
  {
    title: 'Eyes on the road',
    metric: 'distraction',
    minDistanceKm: 80,
    rewardText: 'Dinner for two at the Old Mill',
    weeks: PHONE_FREE_WEEKS,
    madeBy: 'teamManager',
    story: 'many join',
  },
  {
    title: 'Smooth operator',
    metric: 'smooth',
    minDistanceKm: 80,
    rewardText: 'An extra day of holiday for the winner',
    weeks: [-2, 2],
    madeBy: 'manager',
    story: 'many join',
  },
  {
    title: 'Phone-free month',
    metric: 'distraction',
    minDistanceKm: 40,
    rewardText: 'A £50 voucher',
    weeks: [-1, 2],
    madeBy: 'teamManager',
    story: 'left for the demo driver to join',
  },
  {
    title: 'All-round cup',
    metric: 'combined',
    minDistanceKm: 322,
    rewardText: 'The cup, and first pick of the new vans',
    weeks: [3, 8],
    madeBy: 'manager',
    story: 'many join',
  },
  {
    title: 'Depot derby',
    metric: 'combined',
    minDistanceKm: 80,
    rewardText: 'Breakfast on the company',
    weeks: [-16, -15],
    madeBy: 'teamManager',
    story: 'cancelled',
  },
  {
    title: 'Gentle braking fortnight',
    metric: 'safety',
    minDistanceKm: 80,
    rewardText: '',
    weeks: [9, 10],
    madeBy: 'manager',
    story: 'draft',
  },
];
