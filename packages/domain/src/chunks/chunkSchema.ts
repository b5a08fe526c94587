import { z } from 'zod';

export const CHUNK_VERSION = 1;

/** A real five-minute chunk is about 7 KB packed, 50 KB unpacked, and 3,000 rows. */
export const MAX_PACKED_CHUNK_BYTES = 256 * 1024;
export const MAX_UNPACKED_CHUNK_BYTES = 1024 * 1024;

/** How many stored steps make one unit of each measurement. */
export const STEPS_PER_UNIT = {
  degreeOfPosition: 100_000,
  speedMps: 100,
  headingDeg: 10,
  accuracyM: 1,
  accelMps2: 10,
};

/** Stands for `null` in the columns that cannot be negative. */
export const UNKNOWN = -1;

// Checked as a whole, because one error an element would make a reply of megabytes.
const column = z.custom<number[]>(isListOfIntegers, 'must be a list of integers');

/** The loop is five times as fast as `every`. */
function isListOfIntegers(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  for (let index = 0; index < value.length; index++) {
    if (!Number.isSafeInteger(value[index])) return false;
  }
  return true;
}

function haveOneLength(columns: Record<string, number[]>): boolean {
  return Object.values(columns).every((values) => values.length === columns.t.length);
}

const UNEVEN = 'columns differ in length';

/** Each column holds its first value, then the difference from one value to the next. */
export const chunkSchema = z.object({
  version: z.literal(CHUNK_VERSION),
  gps: z
    .object({
      t: column,
      lat: column,
      lon: column,
      speed: column,
      heading: column,
      accuracy: column,
    })
    .refine(haveOneLength, UNEVEN),
  accel: z.object({ t: column, x: column, y: column, z: column }).refine(haveOneLength, UNEVEN),
  screen: z
    .object({ t: column, unlocked: column, inCall: column, audioRoute: column })
    .refine(haveOneLength, UNEVEN),
  activity: z.object({ t: column, type: column, confidence: column }).refine(haveOneLength, UNEVEN),
});
export type Chunk = z.infer<typeof chunkSchema>;
