import { shiftAtOrAfter, type Period } from '@fleet/domain';
import type { DetectionSettings, Pause } from '../src/index.ts';

type Limits = Pick<DetectionSettings, 'workingHours' | 'pausedUntil'>;

export function pauseAt(now: number, limits: Limits, timeZone: string): Pause | undefined {
  const resumesAt = nextTimeOnDuty(now, limits, timeZone).startAt;
  if (resumesAt === now) return undefined;
  return {
    reason: limits.pausedUntil > now ? 'until_tomorrow' : 'outside_working_hours',
    resumesAt,
  };
}

/** Null if all of the period is private. */
export function firstPartOnDuty(period: Period, limits: Limits, timeZone: string): Period | null {
  const { startAt, endAt } = nextTimeOnDuty(period.startAt, limits, timeZone);
  return startAt < period.endAt ? { startAt, endAt: Math.min(endAt, period.endAt) } : null;
}

function nextTimeOnDuty(
  from: number,
  { workingHours, pausedUntil }: Limits,
  timeZone: string,
): Period {
  const earliest = Math.max(from, pausedUntil);
  if (!workingHours) return { startAt: earliest, endAt: Infinity };
  const shift = shiftAtOrAfter(earliest, workingHours, timeZone);
  return { startAt: Math.max(earliest, shift.startAt), endAt: shift.endAt };
}
