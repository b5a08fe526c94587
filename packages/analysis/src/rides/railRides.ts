import { splitWhere } from '@fleet/domain';
import { isUnseen, joinMoves, metresOf, metresOn, stands, type Move } from './moves.ts';

/** Poor fixes and streets beside the line leave up to two thirds of a real ride in doubt. */
const LEAST_SHARE_ON_RAILS = 1 / 3;
const MOST_SHARE_OFF_RAILS = 1 / 3;
/** A car's position can stray onto the rails beside it from one red light to the next. */
const SHORTEST_RIDE_M = 3000;
/** A ride may be shorter if it is this much of the trip. */
const WHOLE_TRIP_SHARE = 0.8;
/** Nobody finds a car between two trains for less than this. */
const SHORTEST_DRIVE_M = 3000;

/**
 * The rides on trains and car trains. Nobody boards a moving train, so all that lies between two
 * stops is on rails, or none of it is.
 */
export function railRides(moves: Move[]): Move[][] {
  const aboard = splitWhere(moves, ({ to }) => stands(to))
    .filter(isOnRails)
    .flat();
  const shortestM = Math.min(SHORTEST_RIDE_M, WHOLE_TRIP_SHARE * metresOf(moves));
  return joinMoves(moves, aboard, (between) => metresOffRails(between) >= SHORTEST_DRIVE_M).filter(
    (ride) => isOnRails(ride) && metresOf(ride) >= shortestM,
  );
}

function isOnRails(moves: Move[]): boolean {
  const wholeM = metresOf(moves);
  return (
    metresOn(moves, 'railway', 'car_train') > LEAST_SHARE_ON_RAILS * wholeM &&
    metresOffRails(moves) < MOST_SHARE_OFF_RAILS * wholeM
  );
}

function metresOffRails(moves: Move[]): number {
  return metresOn(
    moves.filter((move) => !isUnseen(move)),
    'road',
    'unmapped',
  );
}
