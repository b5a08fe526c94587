import type { SpeedLimit } from '../context/speedLimit.ts';
import type { Way } from './moves.ts';

const MAY_BE_RAILS = new Set<Way>(['railway', 'car_train', 'doubtful']);

/** No road's limit holds where the phone may have been on the rails beside it. Takes one of each a point. */
export function limitsOffRails(limits: (SpeedLimit | null)[], ways: Way[]): (SpeedLimit | null)[] {
  return limits.map((limit, index) => (MAY_BE_RAILS.has(ways[index]) ? null : limit));
}
