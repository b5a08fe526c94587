import {
  ACTIVITY_CODES,
  AUDIO_ROUTE_CODES,
  type AccelSeries,
  type GpsFix,
  type Samples,
} from '@fleet/domain';
import { fromByteArray } from 'base64-js';
import {
  JOURNAL_VERSION,
  RECORD_KINDS,
  STEPS_PER_UNIT,
  UNKNOWN_MEASURE,
  UNLOCKED_VALUES,
} from '../src/journalFormat.ts';

const LARGEST_BYTE = 255;

/** What `readChunk` answers for these samples. */
export function encodeJournalChunk(samples: Samples, startAt: number): string {
  const bytes = [JOURNAL_VERSION, ...int32(Math.floor(startAt / 2 ** 32)), ...int32(startAt)];
  const head = (kind: number, t: number): number[] => [kind, ...int32(t - startAt)];

  for (const fix of samples.gps) bytes.push(...head(RECORD_KINDS.fix, fix.t), ...fixBody(fix));
  for (const run of accelRuns(samples.accel)) {
    bytes.push(...head(RECORD_KINDS.accel, run.firstAt), run.count, ...run.readings);
  }
  for (const { t, unlocked, inCall, audioRoute } of samples.screen) {
    bytes.push(...head(RECORD_KINDS.screen, t));
    bytes.push(UNLOCKED_VALUES.indexOf(unlocked), Number(inCall), AUDIO_ROUTE_CODES[audioRoute]);
  }
  for (const { t, type, confidence } of samples.activity) {
    bytes.push(...head(RECORD_KINDS.activity, t), ACTIVITY_CODES[type], confidence);
  }
  return fromByteArray(Uint8Array.from(bytes));
}

function fixBody(fix: GpsFix): number[] {
  return [
    ...int32(fix.lat * STEPS_PER_UNIT.degreeOfPosition),
    ...int32(fix.lon * STEPS_PER_UNIT.degreeOfPosition),
    ...measure(fix.speedMps, STEPS_PER_UNIT.speedMps),
    ...measure(fix.headingDeg, STEPS_PER_UNIT.headingDeg),
    ...measure(fix.accuracyM, STEPS_PER_UNIT.accuracyM),
  ];
}

interface AccelRun {
  firstAt: number;
  lastAt: number;
  count: number;
  readings: number[];
}

function accelRuns({ t, x, y, z }: AccelSeries): AccelRun[] {
  const runs: AccelRun[] = [];
  const axis = (mps2: number): number[] => int16(mps2 * STEPS_PER_UNIT.accelMps2);
  t.map(Math.round).forEach((at, index) => {
    let run = runs.at(-1);
    if (!run || run.count === LARGEST_BYTE || at < run.lastAt || at - run.lastAt > LARGEST_BYTE) {
      run = { firstAt: at, lastAt: at, count: 0, readings: [] };
      runs.push(run);
    }
    run.readings.push(at - run.lastAt, ...axis(x[index]), ...axis(y[index]), ...axis(z[index]));
    run.lastAt = at;
    run.count += 1;
  });
  return runs;
}

function measure(value: number | null, stepsPerUnit: number): number[] {
  return int16(
    value === null ? UNKNOWN_MEASURE : Math.min(value * stepsPerUnit, UNKNOWN_MEASURE - 1),
  );
}

function int16(value: number): number[] {
  return int32(value).slice(2);
}

function int32(value: number): number[] {
  const whole = Math.round(value);
  return [(whole >> 24) & 0xff, (whole >> 16) & 0xff, (whole >> 8) & 0xff, whole & 0xff];
}
