/** An OpenStreetMap way's tags. */
export type Tags = Partial<Record<string, string>>;
export type Direction = 'forward' | 'backward';

export function isBeingBuilt(tags: Tags): boolean {
  return tags.highway === 'construction';
}

export function mentions(part: string, tags: Tags): boolean {
  return Object.keys(tags).some((key) => key.includes(part));
}

export function valuesOf(keys: string[], direction: Direction, tags: Tags): string[] {
  return withDirection(keys, direction).flatMap((key) => tags[key] ?? []);
}

/** Each key as it is written for both directions, and for this one alone. */
export function withDirection(keys: string[], direction: Direction): string[] {
  return [...keys, ...keys.map((key) => `${key}:${direction}`)];
}
