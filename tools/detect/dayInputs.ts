import { HOUR_MS, type Samples } from '@fleet/domain';
import {
  collect,
  happen,
  startDetection,
  wakeLateBy,
  type TimedInput,
} from '@fleet/recorder/simulator';

/**
 * A recorded day as the recorder's inputs. With a delay, only leaving its geofence wakes the phone.
 * With none, every reading does, which tests the rules alone.
 */
export function dayInputs(
  { gps, activity }: Pick<Samples, 'gps' | 'activity'>,
  wakeDelaySec?: number,
): TimedInput[] {
  const readings = [
    ...gps.map((fix): TimedInput => ({ at: fix.t, input: { kind: 'fix', ...fix } })),
    ...activity.map(({ t, ...reading }): TimedInput => ({
      at: t,
      input: { kind: 'activity', ...reading },
    })),
  ].sort((first, second) => first.at - second.at);
  const startAt = readings.at(0)?.at ?? 0;

  return [
    { at: startAt, input: startDetection({ journalLimitBytes: Number.MAX_SAFE_INTEGER }) },
    ...(wakeDelaySec === undefined
      ? readings.flatMap((reading) => [{ at: reading.at, input: happen('wakeUp') }, reading])
      : [{ at: startAt, input: wakeLateBy({ seconds: wakeDelaySec }) }, ...readings]),
    { at: (readings.at(-1)?.at ?? 0) + HOUR_MS, input: collect('ada') },
  ];
}
