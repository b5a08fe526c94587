// A wall time is what a zone's clocks show, counted in milliseconds as if that zone were UTC.
//
// Temporal could convert these, but its polyfill reads `formatToParts`, whose labels Hermes can
// shift on iOS. A trip could then not be stored, so this reads only the formatted digits.
import { DAY_MS, SECOND_MS } from './units.ts';

const clocks = new Map<string, Intl.DateTimeFormat>();

export function toWallMs(epochMs: number, timeZone: string): number {
  return epochMs + offsetMs(epochMs, timeZone);
}

/** A time that comes twice counts the first time, and one that is skipped moves on with the clocks. */
export function fromWallMs(wallMs: number, timeZone: string): number {
  const byOldOffset = wallMs - offsetMs(wallMs - DAY_MS, timeZone);
  const byNewOffset = wallMs - offsetMs(wallMs + DAY_MS, timeZone);
  return [byOldOffset, byNewOffset].find((at) => toWallMs(at, timeZone) === wallMs) ?? byOldOffset;
}

function offsetMs(epochMs: number, timeZone: string): number {
  const at = Math.floor(epochMs / SECOND_MS) * SECOND_MS;
  const digits = clockOf(timeZone).format(at).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute, second] = digits.map(Number);
  // Some engines write the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - at;
}

/** Writes `1/31/2027, 18:05:09`. Making one costs far more than using it. */
function clockOf(timeZone: string): Intl.DateTimeFormat {
  const name = timeZone.toLowerCase();
  const clock =
    clocks.get(name) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(name, clock);
  return clock;
}
