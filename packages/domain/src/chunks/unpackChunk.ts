import { gunzipSync, strFromU8 } from 'fflate';
import { ACTIVITY_CODES, AUDIO_ROUTE_CODES, kindOfCode } from '../samples/kindCodes.ts';
import type {
  AccelSeries,
  ActivityReading,
  GpsFix,
  Samples,
  ScreenState,
} from '../samples/samples.ts';
import { chunkSchema, STEPS_PER_UNIT, UNKNOWN, type Chunk } from './chunkSchema.ts';
import { decodeColumn, type Column } from './column.ts';

/** Its message names the cause and never quotes a sample, so it is safe to log and to send. */
export class InvalidChunkError extends Error {
  override name = 'InvalidChunkError';
}

/** The chunk may be sound, but only a later release can read it. */
export class NewerChunkError extends Error {
  override name = 'NewerChunkError';
}

/** For bytes that we packed ourselves. An upload must be inflated under a size limit. */
export function unpackChunk(packed: Uint8Array): Samples {
  return decodeChunk(parseChunk(strFromU8(gunzipSync(packed))));
}

/** Makes every check, so what it returns is sure to decode. */
export function parseChunk(json: string): Chunk {
  const { data: chunk, error } = chunkSchema.safeParse(parseJson(json));
  if (error) {
    const [{ path, code, message }] = error.issues;
    if (path[0] === 'version' && code === 'too_big') {
      throw new NewerChunkError('version: newer than this release can read');
    }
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
  return decodeColumn(column).some(
    (steps) => Math.abs(steps) > most * STEPS_PER_UNIT.degreeOfPosition,
  );
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The parser's own message quotes the text around the fault, which may be a position.
    throw new InvalidChunkError('chunk: not valid JSON');
  }
}

function decodeGps(gps: Chunk['gps']): GpsFix[] {
  const lat = decodeColumn(gps.lat, STEPS_PER_UNIT.degreeOfPosition);
  const lon = decodeColumn(gps.lon, STEPS_PER_UNIT.degreeOfPosition);
  const speedMps = decodeColumn(gps.speed, STEPS_PER_UNIT.speedMps);
  const headingDeg = decodeColumn(gps.heading, STEPS_PER_UNIT.headingDeg);
  const accuracyM = decodeColumn(gps.accuracy, STEPS_PER_UNIT.accuracyM);
  return decodeColumn(gps.t).map((t, row) => ({
    t,
    lat: lat[row],
    lon: lon[row],
    speedMps: knownOrNull(speedMps[row]),
    headingDeg: knownOrNull(headingDeg[row]),
    accuracyM: knownOrNull(accuracyM[row]),
  }));
}

function decodeAccel({ t, x, y, z }: Chunk['accel']): AccelSeries {
  return {
    t: decodeColumn(t),
    x: decodeColumn(x, STEPS_PER_UNIT.accelMps2),
    y: decodeColumn(y, STEPS_PER_UNIT.accelMps2),
    z: decodeColumn(z, STEPS_PER_UNIT.accelMps2),
  };
}

function decodeScreen(screen: Chunk['screen']): ScreenState[] {
  const unlocked = decodeColumn(screen.unlocked);
  const inCall = decodeColumn(screen.inCall);
  const audioRoute = decodeColumn(screen.audioRoute);
  return decodeColumn(screen.t).map((t, row) => ({
    t,
    unlocked: unlocked[row] === UNKNOWN ? null : unlocked[row] === 1,
    inCall: inCall[row] === 1,
    audioRoute: kindOfCode(AUDIO_ROUTE_CODES, audioRoute[row]),
  }));
}

function decodeActivity(activity: Chunk['activity']): ActivityReading[] {
  const type = decodeColumn(activity.type);
  const confidence = decodeColumn(activity.confidence);
  return decodeColumn(activity.t).map((t, row) => ({
    t,
    type: kindOfCode(ACTIVITY_CODES, type[row]),
    confidence: confidence[row],
  }));
}

function knownOrNull(value: number): number | null {
  return value < 0 ? null : value;
}
