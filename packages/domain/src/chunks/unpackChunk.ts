import { gunzipSync, strFromU8 } from 'fflate';
import {
  ACTIVITY_TYPES,
  AUDIO_ROUTES,
  type AccelSeries,
  type ActivityReading,
  type GpsFix,
  type Samples,
  type ScreenState,
} from '../samples/samples.ts';
import { chunkSchema, STEPS_PER_UNIT, UNKNOWN, type Chunk } from './chunkSchema.ts';
import { decodeColumn, type Column } from './column.ts';

/** Its message names the cause and never quotes a sample, so it is safe to log and to send. */
export class InvalidChunkError extends Error {
  override name = 'InvalidChunkError';
}

/** For bytes that we packed ourselves. An upload must be inflated under a size limit. */
export function unpackChunk(packed: Uint8Array): Samples {
  return decodeChunk(parseChunk(strFromU8(gunzipSync(packed))));
}

/** Makes every check, so what it returns is sure to decode. */
export function parseChunk(json: string): Chunk {
  const { data: chunk, error } = chunkSchema.safeParse(parseJson(json));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new InvalidChunkError(`${path.join('.') || 'chunk'}: ${message}`);
  }
  if (exceedsDegrees(chunk.gps.lat, 90) || exceedsDegrees(chunk.gps.lon, 180)) {
    throw new InvalidChunkError('gps: a position is not on Earth');
  }
  return chunk;
}

export function decodeChunk(chunk: Chunk): Samples {
  return {
    gps: decodeGps(chunk.gps),
    accel: decodeAccel(chunk.accel),
    screen: decodeScreen(chunk.screen),
    activity: decodeActivity(chunk.activity),
  };
}

function exceedsDegrees(column: Column, most: number): boolean {
  const positions = decodeColumn(column, STEPS_PER_UNIT.degreeOfPosition);
  return positions.some((degrees) => Math.abs(degrees) > most);
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The parser's own message quotes the text around the fault, which may be a position.
    throw new InvalidChunkError('chunk: not valid JSON');
  }
}

function decodeGps(columns: Chunk['gps']): GpsFix[] {
  const lat = decodeColumn(columns.lat, STEPS_PER_UNIT.degreeOfPosition);
  const lon = decodeColumn(columns.lon, STEPS_PER_UNIT.degreeOfPosition);
  const speed = decodeColumn(columns.speed, STEPS_PER_UNIT.speedMps);
  const heading = decodeColumn(columns.heading, STEPS_PER_UNIT.headingDeg);
  const accuracy = decodeColumn(columns.accuracy, STEPS_PER_UNIT.accuracyM);
  return decodeColumn(columns.t).map((t, row) => ({
    t,
    lat: lat[row],
    lon: lon[row],
    speedMps: knownOrNull(speed[row]),
    headingDeg: knownOrNull(heading[row]),
    accuracyM: knownOrNull(accuracy[row]),
  }));
}

function decodeAccel(columns: Chunk['accel']): AccelSeries {
  return {
    t: decodeColumn(columns.t),
    x: decodeColumn(columns.x, STEPS_PER_UNIT.accelMps2),
    y: decodeColumn(columns.y, STEPS_PER_UNIT.accelMps2),
    z: decodeColumn(columns.z, STEPS_PER_UNIT.accelMps2),
  };
}

function decodeScreen(columns: Chunk['screen']): ScreenState[] {
  const unlocked = decodeColumn(columns.unlocked);
  const inCall = decodeColumn(columns.inCall);
  const audioRoute = decodeColumn(columns.audioRoute);
  return decodeColumn(columns.t).map((t, row) => ({
    t,
    unlocked: unlocked[row] === UNKNOWN ? null : unlocked[row] === 1,
    inCall: inCall[row] === 1,
    audioRoute: AUDIO_ROUTES[audioRoute[row]] ?? 'unknown',
  }));
}

function decodeActivity(columns: Chunk['activity']): ActivityReading[] {
  const type = decodeColumn(columns.type);
  const confidence = decodeColumn(columns.confidence);
  return decodeColumn(columns.t).map((t, row) => ({
    t,
    type: ACTIVITY_TYPES[type[row]] ?? 'unknown',
    confidence: confidence[row],
  }));
}

function knownOrNull(value: number): number | null {
  return value < 0 ? null : value;
}
