import {
  isGap,
  metresBetween,
  secondsBetween,
  splitWhere,
  WALKING_MPS,
  WORST_ACCURACY_M,
  type TrackPoint,
} from '@fleet/domain';

/** What the phone went along, by the map. `doubtful` is near a railway, but not clearly on it. */
export type Way = 'road' | 'railway' | 'car_train' | 'ferry' | 'doubtful' | 'unmapped';

/** From one point of a track to the next. */
export interface Move {
  index: number;
  from: TrackPoint;
  to: TrackPoint;
  /** Along the straight line. */
  metres: number;
  mps: number;
  way: Way;
}

/** Takes the way from each point to the next. */
export function movesOf(track: TrackPoint[], ways: Way[]): Move[] {
  return track.slice(1).map((to, index) => {
    const from = track[index];
    const straightM = metresBetween(from, to);
    const isWander = stands(from) && stands(to) && straightM < WORST_ACCURACY_M;
    const metres = isWander ? 0 : straightM;
    return { index, from, to, metres, mps: metres / secondsBetween(from, to), way: ways[index] };
  });
}

export function stands({ speedMps }: TrackPoint): boolean {
  return speedMps < WALKING_MPS;
}

/** A gap off the roads says nothing against a ride: trains lose the sky for kilometres. */
export function isUnseen({ from, to, way }: Move): boolean {
  return isGap(from, to) && way !== 'road';
}

export function metresOf(moves: Move[]): number {
  return moves.reduce((sum, { metres }) => sum + metres, 0);
}

export function metresOn(moves: Move[], ...ways: Way[]): number {
  return metresOf(moves.filter(({ way }) => ways.includes(way)));
}

/** From the first of some moves aboard to the last, unless what lies between two of them parts them. */
export function joinMoves(
  moves: Move[],
  aboard: Move[],
  parts: (between: Move[]) => boolean,
): Move[][] {
  return splitWhere(aboard, (last, next) => parts(moves.slice(last.index + 1, next.index))).map(
    (ride) => moves.slice(ride[0].index, ride[ride.length - 1].index + 1),
  );
}
