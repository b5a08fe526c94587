import type { FixFault, LeftOutReason, TransitReason } from '@fleet/domain';
import type { AnalysedDrive } from './analyseDrive.ts';
import { clockTime } from './wording.ts';

const REASONS: Record<LeftOutReason | TransitReason, string> = {
  too_fast: 'faster than any road vehicle',
  train: 'on a train',
  car_train: 'on a car train',
  ferry: 'on a ferry',
  stop: 'at a stop of a round',
  other_phone: 'recorded by another phone',
  not_a_driver: 'marked "not a driver"',
  deleted: 'part of a deleted trip',
};

const FAULTS: Record<FixFault, string> = {
  inaccurate: 'too inaccurate',
  stray: 'off the course of the fixes before',
  network: 'a leap aside with no speed behind it',
  unreachable: 'where the vehicle could not have been',
};

/** What the scores do not rest on, and why. */
export function leftOutLines({ input, analysis, transitReason, dropped }: AnalysedDrive): string[] {
  const times = (from: number | string, to: number | string): string =>
    `${clockTime(from, input.timeZone)} to ${clockTime(to, input.timeZone)}`;
  const wholeTrip = transitReason && [
    `The whole trip: ${REASONS[transitReason]}. Its scores count only if the driver says that they drove`,
  ];
  const stretches = (analysis.details.leftOut ?? []).map(
    ({ reason, startAt, endAt, distanceKm }) =>
      `${times(startAt, endAt)}: ${distanceKm.toFixed(1)} km ${REASONS[reason]}, which count for nothing`,
  );
  const gps = dropped.map(({ fixes, faults }) => {
    const count = fixes.length === 1 ? '1 GPS fix' : `${fixes.length} GPS fixes`;
    const why = faults.map((fault) => FAULTS[fault]).join(', or ');
    return `${times(fixes[0].t, fixes[fixes.length - 1].t)}: ${count}, ${why}`;
  });
  return [...(wholeTrip ?? []), ...stretches, ...gps];
}
