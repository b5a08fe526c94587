import type { ChallengeForm } from '@fleet/domain';
import { PHONE_FREE_WEEKS } from './demoDrives.ts';

export type DemoChallenge = Pick<ChallengeForm, 'title' | 'metric' | 'rewardText'> & {
  minMiles: number;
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
    minMiles: 75,
    rewardText: 'A weekend away for two',
    weeks: [-11, -9],
    madeBy: 'manager',
    story: 'prize claimed',
  },
  {
    title: 'Eyes on the road',
    metric: 'distraction',
    minMiles: 50,
    rewardText: 'Dinner for two at the Old Mill',
    weeks: PHONE_FREE_WEEKS,
    madeBy: 'teamManager',
    story: 'many join',
  },
  {
    title: 'Smooth operator',
    metric: 'smooth',
    minMiles: 50,
    rewardText: 'An extra day of holiday for the winner',
    weeks: [-2, 2],
    madeBy: 'manager',
    story: 'many join',
  },
  {
    title: 'Phone-free month',
    metric: 'distraction',
    minMiles: 25,
    rewardText: 'A £50 voucher',
    weeks: [0, 3],
    madeBy: 'teamManager',
    story: 'left for the demo driver to join',
  },
  {
    title: 'All-round cup',
    metric: 'combined',
    minMiles: 200,
    rewardText: 'The cup, and first pick of the new vans',
    weeks: [3, 8],
    madeBy: 'manager',
    story: 'many join',
  },
  {
    title: 'Depot derby',
    metric: 'combined',
    minMiles: 50,
    rewardText: 'Breakfast on the company',
    weeks: [-16, -15],
    madeBy: 'teamManager',
    story: 'cancelled',
  },
  {
    title: 'Gentle braking fortnight',
    metric: 'safety',
    minMiles: 50,
    rewardText: '',
    weeks: [9, 10],
    madeBy: 'manager',
    story: 'draft',
  },
];
