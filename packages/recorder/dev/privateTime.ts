import { nextTimeOnDuty, type Period } from '@fleet/domain';
import type { DetectionSettings, Pause } from '../src/index.ts';

type Limits = Pick<DetectionSettings, 'shifts' | 'pausedUntil'>;

export function pauseAt(
  now: number,
  { shifts, pausedUntil }: Limits,
  timeZone: string,
): Pause | undefined {
  const resumesAt = nextTimeOnDuty(Math.max(now, pausedUntil), shifts, timeZone).startAt;
  if (resumesAt === now) return undefined;
  return { reason: pausedUntil > now ? 'until_tomorrow' : 'outside_working_hours', resumesAt };
}

/** Null if all of the period is private. Shifts that meet or overlap run on as one. */
export function firstPartOnDuty(period: Period, limits: Limits, timeZone: string): Period | null {
  const from = Math.max(period.startAt, limits.pausedUntil);
  const { startAt, endAt } = nextTimeOnDuty(from, limits.shifts, timeZone);
  if (startAt >= period.endAt) return null;
  if (endAt >= period.endAt) return { startAt, endAt: period.endAt };
  const next = firstPartOnDuty({ startAt: endAt, endAt: period.endAt }, limits, timeZone);
  return { startAt, endAt: next?.startAt === endAt ? next.endAt : endAt };
}
