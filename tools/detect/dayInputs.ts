import { HOUR_MS, type Samples } from '@fleet/domain';
import { collect, happen, startDetection, type TimedInput } from '@fleet/recorder/simulator';

/**
 * A recorded day as the recorder's inputs. A recording cannot tell when the phone would have woken,
 * so a wake-up comes with every reading.
 */
export function dayInputs({ gps, activity }: Pick<Samples, 'gps' | 'activity'>): TimedInput[] {
  const readings = [
    ...gps.map((fix): TimedInput => ({ at: fix.t, input: { kind: 'fix', ...fix } })),
    ...activity.map(({ t, ...reading }): TimedInput => ({
      at: t,
      input: { kind: 'activity', ...reading },
    })),
  ].sort((first, second) => first.at - second.at);

  return [
    {
      at: readings.at(0)?.at ?? 0,
      input: startDetection({ journalLimitBytes: Number.MAX_SAFE_INTEGER }),
    },
    ...readings.flatMap((reading) => [{ at: reading.at, input: happen('wakeUp') }, reading]),
    { at: (readings.at(-1)?.at ?? 0) + HOUR_MS, input: collect('ada') },
  ];
}
