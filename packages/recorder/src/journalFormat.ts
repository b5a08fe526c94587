// The form in which both native cores hand a chunk over. docs/recording.md has the layout.
export const JOURNAL_VERSION = 1;

export const RECORD_KINDS = { fix: 1, accel: 2, screen: 3, activity: 4 } as const;

export const SIZE_BYTES = {
  chunkHead: 9,
  recordHead: 5,
  fix: 14,
  accelReading: 7,
  screen: 3,
  activity: 2,
};

/** How many stored steps make one unit of each measurement. */
export const STEPS_PER_UNIT = {
  degreeOfPosition: 10_000_000,
  speedMps: 100,
  headingDeg: 100,
  accuracyM: 10,
  accelMps2: 100,
};

export const UNKNOWN_MEASURE = 0xffff;

/** A screen record holds a position in this list. */
export const UNLOCKED_VALUES = [false, true, null];
