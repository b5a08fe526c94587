export type Direction = 'up' | 'down' | 'level';

/** Two figures that read the same are level, so that the words never contradict them. */
export function directionOf(
  before: number,
  after: number,
  write: (value: number) => string,
): Direction {
  if (write(before) === write(after)) return 'level';
  return after > before ? 'up' : 'down';
}
