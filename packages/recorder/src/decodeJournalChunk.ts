import {
  ACTIVITY_CODES,
  AUDIO_ROUTE_CODES,
  emptySamples,
  kindOfCode,
  type AccelSeries,
  type ActivityReading,
  type GpsFix,
  type Samples,
  type ScreenState,
} from '@fleet/domain';
import { toByteArray } from 'base64-js';
import {
  JOURNAL_VERSION,
  RECORD_KINDS,
  SIZE_BYTES,
  STEPS_PER_UNIT,
  UNKNOWN_MEASURE,
  UNLOCKED_VALUES,
} from './journalFormat.ts';

/** Its message never quotes a sample, so it is safe to report. */
export class InvalidJournalChunkError extends Error {
  override name = 'InvalidJournalChunkError';
}

/** Turns the answer of `readChunk` into samples. */
export function decodeJournalChunk(base64: string): Samples {
  const bytes = toByteArray(base64);
  try {
    return readChunk(new DataView(bytes.buffer));
  } catch (error) {
    if (error instanceof RangeError) throw new InvalidJournalChunkError('The chunk is cut short');
    throw error;
  }
}

function readChunk(view: DataView): Samples {
  const version = view.getUint8(0);
  if (version !== JOURNAL_VERSION) {
    throw new InvalidJournalChunkError(`Journal version ${version} is not known`);
  }
  const startAt = Number(view.getBigInt64(1));
  const samples = emptySamples();
  let offset = SIZE_BYTES.chunkHead;
  while (offset < view.byteLength) offset = readRecord(view, offset, startAt, samples);
  return samples;
}

/** Adds one record to `samples`, and returns the offset of the next. */
function readRecord(view: DataView, offset: number, startAt: number, samples: Samples): number {
  const kind = view.getUint8(offset);
  const t = startAt + view.getInt32(offset + 1);
  const body = offset + SIZE_BYTES.recordHead;
  switch (kind) {
    case RECORD_KINDS.fix:
      samples.gps.push(readFix(view, body, t));
      return body + SIZE_BYTES.fix;
    case RECORD_KINDS.accel:
      return readAccelRun(view, body, t, samples.accel);
    case RECORD_KINDS.screen:
      samples.screen.push(readScreen(view, body, t));
      return body + SIZE_BYTES.screen;
    case RECORD_KINDS.activity:
      samples.activity.push(readActivity(view, body, t));
      return body + SIZE_BYTES.activity;
    default:
      throw new InvalidJournalChunkError(`Record kind ${kind} is not known`);
  }
}

function readFix(view: DataView, offset: number, t: number): GpsFix {
  return {
    t,
    lat: view.getInt32(offset) / STEPS_PER_UNIT.degreeOfPosition,
    lon: view.getInt32(offset + 4) / STEPS_PER_UNIT.degreeOfPosition,
    speedMps: readMeasure(view, offset + 8, STEPS_PER_UNIT.speedMps),
    headingDeg: readMeasure(view, offset + 10, STEPS_PER_UNIT.headingDeg),
    accuracyM: readMeasure(view, offset + 12, STEPS_PER_UNIT.accuracyM),
  };
}

function readMeasure(view: DataView, offset: number, stepsPerUnit: number): number | null {
  const steps = view.getUint16(offset);
  return steps === UNKNOWN_MEASURE ? null : steps / stepsPerUnit;
}

function readAccelRun(view: DataView, offset: number, firstAt: number, accel: AccelSeries): number {
  const steps = STEPS_PER_UNIT.accelMps2;
  const size = SIZE_BYTES.accelReading;
  const end = offset + 1 + view.getUint8(offset) * size;
  let at = firstAt;
  for (let reading = offset + 1; reading < end; reading += size) {
    at += view.getUint8(reading);
    accel.t.push(at);
    accel.x.push(view.getInt16(reading + 1) / steps);
    accel.y.push(view.getInt16(reading + 3) / steps);
    accel.z.push(view.getInt16(reading + 5) / steps);
  }
  return end;
}

function readScreen(view: DataView, offset: number, t: number): ScreenState {
  return {
    t,
    unlocked: UNLOCKED_VALUES[view.getUint8(offset)] ?? null,
    inCall: view.getUint8(offset + 1) === 1,
    audioRoute: kindOfCode(AUDIO_ROUTE_CODES, view.getUint8(offset + 2)),
  };
}

function readActivity(view: DataView, offset: number, t: number): ActivityReading {
  return {
    t,
    type: kindOfCode(ACTIVITY_CODES, view.getUint8(offset)),
    confidence: view.getUint8(offset + 1),
  };
}
