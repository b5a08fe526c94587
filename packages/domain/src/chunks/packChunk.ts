import { gzipSync, strToU8 } from 'fflate';
import { possibleFixes } from '../samples/possibleFixes.ts';
import { ACTIVITY_TYPES, AUDIO_ROUTES, type Samples } from '../samples/samples.ts';
import { accelMeans } from './accelMeans.ts';
import { CHUNK_VERSION, STEPS_PER_UNIT, UNKNOWN, type Chunk } from './chunkSchema.ts';

/** The bytes that the phone stores and uploads. The same samples always give the same bytes. */
export function packChunk(samples: Samples): Uint8Array {
  return gzipSync(strToU8(JSON.stringify(encodeChunk(samples))), { mtime: 0 });
}

function encodeChunk({ gps: fixes, accel, screen, activity }: Samples): Chunk {
  // One impossible value must not make the server refuse the whole chunk.
  const gps = possibleFixes(fixes);
  const means = accelMeans(accel);
  return {
    version: CHUNK_VERSION,
    gps: {
      t: toColumn(gps.map((fix) => fix.t)),
      lat: toColumn(
        gps.map((fix) => fix.lat),
        STEPS_PER_UNIT.degreeOfPosition,
      ),
      lon: toColumn(
        gps.map((fix) => fix.lon),
        STEPS_PER_UNIT.degreeOfPosition,
      ),
      speed: toColumn(
        gps.map((fix) => fix.speedMps),
        STEPS_PER_UNIT.speedMps,
      ),
      heading: toColumn(
        gps.map((fix) => fix.headingDeg),
        STEPS_PER_UNIT.headingDeg,
      ),
      accuracy: toColumn(
        gps.map((fix) => fix.accuracyM),
        STEPS_PER_UNIT.accuracyM,
      ),
    },
    accel: {
      t: toColumn(means.t),
      x: toColumn(means.x, STEPS_PER_UNIT.accelMps2),
      y: toColumn(means.y, STEPS_PER_UNIT.accelMps2),
      z: toColumn(means.z, STEPS_PER_UNIT.accelMps2),
    },
    screen: {
      t: toColumn(screen.map((state) => state.t)),
      unlocked: toColumn(screen.map((state) => state.unlocked)),
      inCall: toColumn(screen.map((state) => state.inCall)),
      audioRoute: toColumn(screen.map((state) => AUDIO_ROUTES.indexOf(state.audioRoute))),
    },
    activity: {
      t: toColumn(activity.map((reading) => reading.t)),
      type: toColumn(activity.map((reading) => ACTIVITY_TYPES.indexOf(reading.type))),
      confidence: toColumn(activity.map((reading) => reading.confidence)),
    },
  };
}

function toColumn(values: (number | boolean | null)[], stepsPerUnit = 1): number[] {
  const steps = values.map((value) =>
    value === null ? UNKNOWN : Math.round(Number(value) * stepsPerUnit),
  );
  return steps.map((step, index) => (index === 0 ? step : step - steps[index - 1]));
}
