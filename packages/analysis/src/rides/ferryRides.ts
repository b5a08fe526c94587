import { isGap } from '@fleet/domain';
import { joinMoves, metresOf, stands, type Move } from './moves.ts';

/** 45 knots, which not even a fast catamaran keeps up. */
const FASTEST_FERRY_MPS = 23;
/** A ship passes this much of quay or bridge closely enough to seem to be on it. */
const ALONGSIDE_M = 1000;
/** From its berth until it is clear of the quay's roads. */
const BERTHING_M = 300;
/** The width of a river. */
const SHORTEST_CROSSING_M = 100;
/** No car's position strays from its road onto the water for this far. */
const OPEN_WATER_M = 2000;

/**
 * The crossings by ferry, each from its stop at one quay to that at the other. A ship keeps to its
 * mapped route only near the ports, so a crossing goes on for as long as it meets no road.
 */
export function ferryRides(moves: Move[]): Move[][] {
  const aboard = moves.filter((move) => move.way === 'ferry' && !isDriven(move));
  return joinMoves(moves, aboard, (between) => metresOf(between.filter(isDriven)) > ALONGSIDE_M)
    .filter((ride) => metresOf(ride.filter((move) => !isDriven(move))) >= SHORTEST_CROSSING_M)
    .flatMap((ride) => {
      const [first, last] = [ride[0].index, ride[ride.length - 1].index];
      const [departure, arrival] = [quayBeyond(moves, first, -1), quayBeyond(moves, last, 1)];
      const hasQuays = departure !== null && arrival !== null;
      if (!hasQuays && metresOf(ride) < OPEN_WATER_M) return [];
      return [moves.slice(departure ?? first, (arrival ?? last) + 1)];
    });
}

function isDriven({ way, mps }: Move): boolean {
  return way === 'road' || mps > FASTEST_FERRY_MPS;
}

/** The last move in this direction before a stop, a gap or the track's end, if that is close by. */
function quayBeyond(moves: Move[], start: number, direction: 1 | -1): number | null {
  let [metres, drivenM] = [0, 0];
  for (let index = start; metres <= OPEN_WATER_M && drivenM <= BERTHING_M; index += direction) {
    const next: Move | undefined = moves[index + direction];
    if (!next || isGap(next.from, next.to) || (stands(next.from) && stands(next.to))) return index;
    metres += next.metres;
    if (isDriven(next)) drivenM += next.metres;
  }
  return null;
}
