import {
  chunkPeriods,
  joinSamples,
  overlapOf,
  sliceSamples,
  type Period,
  type Samples,
} from '@fleet/domain';

/**
 * The chunks of a trip, cut from those of its recordings. Only the periods of driving are kept, so
 * that the walks before, between and after them never leave the phone.
 */
export function trimChunks(recorded: Samples[], driving: Period[]): Samples[] {
  const sources = recorded.map((samples) => ({ samples, ...spanOf(samples) }));
  // A state holds until the next, so the one in force may lie in any earlier chunk.
  const screen = recorded.flatMap((chunk) => chunk.screen);
  const activity = recorded.flatMap((chunk) => chunk.activity);

  function samplesOf(period: Period): Samples {
    const near = within(period, sources).map(({ samples }) => samples);
    return sliceSamples({ ...joinSamples(near), screen, activity }, period);
  }

  const whole = { startAt: driving[0].startAt, endAt: driving[driving.length - 1].endAt };
  return chunkPeriods(whole)
    .map((chunk) => within(chunk, driving))
    .filter((parts) => parts.length > 0)
    .map((parts) => joinSamples(parts.map(samplesOf)));
}

function spanOf({ gps, accel }: Samples): Period {
  const times = [...gps.map(({ t }) => t), ...accel.t];
  return { startAt: Math.min(...times), endAt: Math.max(...times) + 1 };
}

/** The parts that reach into the frame, cut to it. */
function within<Part extends Period>(frame: Period, parts: Part[]): Part[] {
  return parts.flatMap((part) => {
    const overlap = overlapOf(part, frame);
    return overlap ? [{ ...part, ...overlap }] : [];
  });
}
