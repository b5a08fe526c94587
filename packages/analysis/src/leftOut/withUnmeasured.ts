import { SECOND_MS, type EstimatedLeg, type Unmeasured } from '@fleet/domain';
import type { LeftOutStretch } from './leftOutStretch.ts';

const ALL_MEASURED: Unmeasured = { stops: [], estimatedLegs: [] };

/** Adds a round's stops to the stretches that are left out. A leg that touches one of those goes with it. */
export function withUnmeasured(
  stretches: LeftOutStretch[],
  { stops, estimatedLegs }: Unmeasured = ALL_MEASURED,
): { leftOut: LeftOutStretch[]; legs: EstimatedLeg[] } {
  const leftOut = [...stretches, ...stops.map((stop) => ({ ...stop, reason: 'stop' as const }))];
  const legs: EstimatedLeg[] = [];
  for (const leg of estimatedLegs) {
    const touched = stretches.find(
      ({ startAt, endAt }) => startAt <= leg.endAt + SECOND_MS && leg.startAt <= endAt,
    );
    if (touched) leftOut.push({ startAt: leg.startAt, endAt: leg.endAt, reason: touched.reason });
    else legs.push(leg);
  }
  return { leftOut, legs };
}
