import { SECOND_MS, type ScreenState } from '@fleet/domain';
import { spansWhere } from '../signals/spans.ts';

/** The app sends the system's own name and version, such as "iOS 26.1" or "iPadOS 18.4". */
const APPLE_SYSTEM = /^(iOS|iPadOS|iPhone OS)\b/;
/** An app there learns of a lock only when the system seals its files, this long afterwards. */
const APPLE_LOCK_DELAY_MS = 10 * SECOND_MS;

/** Puts each lock at the time when the driver locked the phone. Takes the states in time order. */
export function withTrueLockTimes(screen: ScreenState[], deviceOs: string): ScreenState[] {
  if (!APPLE_SYSTEM.test(deviceOs)) return screen;

  const lockTimes = comingLockTimes(screen);
  return screen.flatMap((state, index) => {
    const lockedAt = lockTimes[index];
    if (lockedAt < state.t) return [{ ...state, unlocked: false }];
    const nextAt = screen[index + 1]?.t ?? Infinity;
    return lockedAt < nextAt ? [state, { ...state, t: lockedAt, unlocked: false }] : [state];
  });
}

/** For each unlocked state, when the phone was next locked. Infinity for the rest, or if never. */
function comingLockTimes(screen: ScreenState[]): number[] {
  const lockTimes = screen.map(() => Infinity);
  const spells = spansWhere(screen.length, (index) => screen[index].unlocked === true);
  for (const { start, end } of spells) {
    if (screen[end]?.unlocked !== false) continue;
    // However soon the lock was reported, the unlock before it did happen.
    lockTimes.fill(Math.max(screen[start].t, screen[end].t - APPLE_LOCK_DELAY_MS), start, end);
  }
  return lockTimes;
}
