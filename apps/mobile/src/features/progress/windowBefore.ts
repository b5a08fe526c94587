import { COACHING_WINDOW_DAYS, DAY_MS } from '@fleet/domain';

/** The four weeks up to an instant: what a tip is drawn from, and what is usual for a driver. */
export function windowBefore(instant: string): [from: string, before: string] {
  return [new Date(Date.parse(instant) - COACHING_WINDOW_DAYS * DAY_MS).toISOString(), instant];
}
