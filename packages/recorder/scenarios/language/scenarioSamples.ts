import { emptySamples, SECOND_MS, type AccelSeries, type Samples } from '@fleet/domain';
import type { Scenario } from './scenario.ts';
import { screen } from './verbs.ts';
import { timeline, type AccelSecond } from './timeline.ts';

/** All that the sensors give during a scenario, whether or not a recorder is listening. */
export function scenarioSamples(scenario: Scenario, startAt: number): Samples {
  const samples = emptySamples();
  for (const { at, input } of timeline([screen({}), ...scenario.steps], startAt)) {
    if (input.kind === 'fix') {
      const { t, lat, lon, speedMps, headingDeg, accuracyM } = input;
      samples.gps.push({ t, lat, lon, speedMps, headingDeg, accuracyM });
    } else if (input.kind === 'accel') {
      addAccel(samples.accel, input);
    } else if (input.kind === 'screen') {
      const { unlocked, inCall, audioRoute } = input;
      samples.screen.push({ t: at, unlocked, inCall, audioRoute });
    } else if (input.kind === 'activity') {
      samples.activity.push({ t: at, type: input.type, confidence: input.confidence });
    }
  }
  return samples;
}

function addAccel(accel: AccelSeries, { t, hertz, x, y, z }: AccelSecond): void {
  for (let reading = 0; reading < hertz; reading++) {
    accel.t.push(t + (reading * SECOND_MS) / hertz);
    accel.x.push(x);
    accel.y.push(y);
    accel.z.push(z);
  }
}
