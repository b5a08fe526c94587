/** An OpenStreetMap way's tags. */
export type Tags = Partial<Record<string, string>>;
export type Direction = 'forward' | 'backward';

/** A value that names a law in place of a figure, such as `DE:urban` or `BE-VLG:rural`. */
export const IMPLICIT_VALUE = /^(?<place>[a-z]{2}(?:-[a-z\d]+)?):(?<word>.*)/i;

export function isBeingBuilt(tags: Tags): boolean {
  return tags.highway === 'construction';
}

export function oneWayDirection({ oneway, highway, junction }: Tags): Direction | null {
  if (oneway === '-1') return 'backward';
  if (oneway !== undefined) return ['yes', 'true', '1'].includes(oneway) ? 'forward' : null;
  return highway === 'motorway' || junction === 'roundabout' ? 'forward' : null;
}

export function differsByDirection(tags: Tags): boolean {
  return Object.keys(tags).some((key) => /:(forward|backward)/.test(key));
}

export function hasKeyStarting(start: string, tags: Tags): boolean {
  return Object.keys(tags).some((key) => key.startsWith(start));
}

/** What the keys hold for both directions, then for this one alone. An ending follows the direction. */
export function valuesOf(
  keys: string[],
  { tags, direction }: { tags: Tags; direction: Direction },
  ending = '',
): string[] {
  // A way has few of the keys, and making up each of their forms is slow.
  const used = keys.filter((key) => hasKeyStarting(key, tags));
  return [...used, ...used.map((key) => `${key}:${direction}`)]
    .map((key) => tags[key + ending])
    .filter((value) => value !== undefined);
}
