export const REQUEST_FAULTS = [
  'request dropped',
  'reply dropped',
  'request repeated',
  'request reordered',
  'answered 500',
  'answered 429',
  'captive portal',
] as const;

const FAULTS = [
  'app killed',
  'API process killed',
  'worker killed',
  'worker paused',
  'database connection cut',
  'database connection silenced',
  ...REQUEST_FAULTS,
  'token expired',
  'phone clock moved',
  'user switched',
  'trip lost in a restore',
  'sign-in lost in a restore',
] as const;

export type Fault = (typeof FAULTS)[number];
export type Tally = Record<Fault, number>;

/** A fault is counted when it takes effect, not when it is planned. */
export function emptyTally(): Tally {
  return Object.fromEntries(FAULTS.map((fault) => [fault, 0]));
}
