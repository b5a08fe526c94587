import { z } from 'zod';
import { checkColumn, type Column } from './column.ts';

/** The format that phones write now. */
export const CHUNK_VERSION = 2;
/** Never raised: installed phones still write this format, and stored chunks are in it. */
const FIRST_RELEASED_CHUNK_VERSION = 2;

/** A real five-minute chunk is about 7 KB packed, 20 KB unpacked, and 3,000 rows. */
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

const NOT_A_COLUMN = 'must be a column of encoded integers';

const column = z
  .string(NOT_A_COLUMN)
  .transform(checkColumn)
  .pipe(z.custom<Column>((checked) => checked !== null, NOT_A_COLUMN));

function haveOneLength(columns: Record<string, Column>): boolean {
  return Object.values(columns).every(({ length }) => length === columns.t.length);
}

const UNEVEN = 'columns differ in length';

export const chunkSchema = z.object({
  version: z.int().min(FIRST_RELEASED_CHUNK_VERSION).max(CHUNK_VERSION),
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
export type ChunkJson = z.input<typeof chunkSchema>;
