import type { WeeklyStat } from '@fleet/domain';

/** What a driver's week and the fleet's have in common. */
export type WeekScores = Pick<WeeklyStat, 'weekStart' | 'safetyScore' | 'distractionScore'> &
  Partial<Pick<WeeklyStat, 'smoothShare'>>;
