import { KMH_PER_MPS, type TrackPoint, type TransitReason } from '@fleet/domain';
import type { LeftOutStretch } from '../leftOut/leftOutStretch.ts';
import { ferryRides } from './ferryRides.ts';
import { isTooFastToDrive, type Limit } from './isTooFastToDrive.ts';
import { isUnseen, metresOf, metresOn, movesOf, type Move, type Way } from './moves.ts';
import { railRides } from './railRides.ts';

/** With less than this before and after its rides, a trip holds no drive. */
const SHORTEST_DRIVE_M = 500;
/** Faster than the walk to a platform. */
const DRIVING_KMH = 10;

interface Rides {
  /** Set where the trip was no drive at all. */
  transitReason: TransitReason | null;
  /** The rides within a drive. Any other trip has none, so it counts whole if its driver objects. */
  leftOut: LeftOutStretch[];
}

interface Ride {
  reason: 'ferry' | 'car_train' | 'train';
  moves: Move[];
}

/** Finds where the phone was carried and nobody drove. Takes a way and a limit for each point. */
export function findRides(track: TrackPoint[], ways: Way[], limits: Limit[]): Rides {
  const all = movesOf(track, ways);
  if (isTooFastToDrive(all, limits)) return { transitReason: 'too_fast', leftOut: [] };

  const rides: Ride[] = [
    ...railRides(all).map((moves) => ({ reason: kindOfTrain(moves), moves })),
    ...ferryRides(all).map((moves): Ride => ({ reason: 'ferry', moves })),
  ];
  if (rides.length > 0 && isAllRidden(all, rides))
    return { transitReason: rides[0].reason, leftOut: [] };
  return { transitReason: null, leftOut: rides.map(stretchOf) };
}

function kindOfTrain(moves: Move[]): Ride['reason'] {
  return metresOn(moves, 'car_train') > metresOn(moves, 'railway') ? 'car_train' : 'train';
}

function isAllRidden(all: Move[], rides: Ride[]): boolean {
  const ridden = new Set(rides.flatMap(({ moves }) => moves));
  const rest = all.filter((move) => !ridden.has(move));
  return (
    metresOf(rest.filter(showsDriving)) < SHORTEST_DRIVE_M && metresOf(rest) < metresOf(all) / 2
  );
}

function showsDriving(move: Move): boolean {
  const kmh = Math.min(move.from.speedMps, move.to.speedMps) * KMH_PER_MPS;
  return kmh > DRIVING_KMH && !isUnseen(move);
}

function stretchOf({ reason, moves }: Ride): LeftOutStretch {
  return { reason, startAt: moves[0].from.t, endAt: moves[moves.length - 1].to.t };
}
