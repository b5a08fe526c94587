import type { Period } from '../samples/samples.ts';
import type { TrackPoint } from './trackPoint.ts';

export function pointsIn(track: TrackPoint[], { startAt, endAt }: Period): TrackPoint[] {
  return track.slice(
    countLeading(track, ({ t }) => t < startAt),
    countLeading(track, ({ t }) => t < endAt),
  );
}

/** How many items pass a test, where those that do all come first. Found by halving. */
export function countLeading<Item>(items: Item[], passes: (item: Item) => boolean): number {
  let least = 0;
  let most = items.length;
  while (least < most) {
    const middle = Math.floor((least + most) / 2);
    if (passes(items[middle])) least = middle + 1;
    else most = middle;
  }
  return least;
}
