import { joinSamples, sliceSamples, type Period, type Samples } from '@fleet/domain';

/** A recording's chunks cut to one trip, so that the walk before and after it never leaves the phone. */
export function trimChunks(chunks: Samples[], trip: Period): Samples[] {
  const slices = chunks.map((chunk) => sliceSamples(chunk, trip));
  // Chunks from before the trip still tell whether the screen was unlocked when it began.
  const openingCount = slices.findIndex((slice) => slice.gps.length > 0) + 1;
  const opening = sliceSamples(joinSamples(slices.slice(0, openingCount)), trip);
  return [opening, ...slices.slice(openingCount)].filter(hasSamples);
}

function hasSamples({ gps, accel, screen, activity }: Samples): boolean {
  return gps.length + accel.t.length + screen.length + activity.length > 0;
}
