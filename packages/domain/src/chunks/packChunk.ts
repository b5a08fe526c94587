import { gzipSync, strToU8 } from 'fflate';
import { ACTIVITY_CODES, AUDIO_ROUTE_CODES } from '../samples/kindCodes.ts';
import { possibleFixes } from '../samples/possibleFixes.ts';
import type { GpsFix, Samples } from '../samples/samples.ts';
import { accelMeans } from './accelMeans.ts';
import { CHUNK_VERSION, STEPS_PER_UNIT, UNKNOWN, type ChunkJson } from './chunkSchema.ts';
import { encodeColumn } from './column.ts';

/** The default of 6 saves under 1% of the bytes, and holds the phone's thread longer. */
const GZIP_LEVEL = 1;

/** The bytes that the phone stores and uploads. The same samples always give the same bytes. */
export function packChunk(samples: Samples): Uint8Array {
  return gzipSync(strToU8(JSON.stringify(encodeChunk(samples))), { level: GZIP_LEVEL, mtime: 0 });
}

function encodeChunk({ gps: fixes, accel, screen, activity }: Samples): ChunkJson {
  // One impossible value must not make the server refuse the whole chunk.
  const gps = possibleFixes(fixes);
  const means = accelMeans(accel);
  const gpsColumn = (field: keyof GpsFix, stepsPerUnit?: number): string =>
    toColumn(
      gps.map((fix) => fix[field]),
      stepsPerUnit,
    );
  return {
    version: CHUNK_VERSION,
    gps: {
      t: gpsColumn('t'),
      lat: gpsColumn('lat', STEPS_PER_UNIT.degreeOfPosition),
      lon: gpsColumn('lon', STEPS_PER_UNIT.degreeOfPosition),
      speed: gpsColumn('speedMps', STEPS_PER_UNIT.speedMps),
      heading: gpsColumn('headingDeg', STEPS_PER_UNIT.headingDeg),
      accuracy: gpsColumn('accuracyM', STEPS_PER_UNIT.accuracyM),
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
      audioRoute: toColumn(screen.map((state) => AUDIO_ROUTE_CODES[state.audioRoute])),
    },
    activity: {
      t: toColumn(activity.map((reading) => reading.t)),
      type: toColumn(activity.map((reading) => ACTIVITY_CODES[reading.type])),
      confidence: toColumn(activity.map((reading) => reading.confidence)),
    },
  };
}

function toColumn(values: (number | boolean | null)[], stepsPerUnit = 1): string {
  return encodeColumn(
    values.map((value) => (value === null ? UNKNOWN : Math.round(Number(value) * stepsPerUnit))),
  );
}
