import type { SpeedLimit } from '@fleet/analysis';
import type { Position } from '@fleet/domain';
import { conditionHolds } from './conditionHolds.ts';
import { NO_LIMIT } from './countryLimits.ts';
import { topLimitsAround } from './lawsAround.ts';
import { highestLimit } from './parseLimit.ts';
import type { Limit, LimitedVehicle, Limits } from './road.ts';

/**
 * A vehicle's limit at one place and moment. Off the mapped roads, or where the road's limit is
 * unknown, it is the country's highest. Null where no speed is sure to be illegal.
 */
export function limitAt(
  point: Position & { t: number },
  limits: Limits | undefined,
  vehicle: LimitedVehicle,
): SpeedLimit | null {
  return (limits && roadLimit(point.t, limits, vehicle)) ?? countryTopLimit(point, vehicle);
}

/** The most that a limit allows at any time. */
export function highestKmh({ kmh, exceptions }: Limit): number | null {
  return exceptions.reduce((most, exception) => highestLimit([most, exception.kmh]), kmh);
}

/** The most that the map allows cars. Null where it does not say. */
export function mappedKmh({ isMapped, car }: Limits): number | null {
  return isMapped ? highestKmh(car) : null;
}

function roadLimit(t: number, limits: Limits, vehicle: LimitedVehicle): SpeedLimit | null {
  const forCars = inForce(limits.car, t, limits.timeZone);
  const own = inForce(limits[vehicle] ?? limits.car, t, limits.timeZone);
  return own && own.kmh < (forCars?.kmh ?? NO_LIMIT) ? own : forCars;
}

/** An exception that holds replaces the limit. One that may hold can only raise it. */
function inForce(limit: Limit, t: number, timeZone = 'UTC'): SpeedLimit | null {
  let { kmh, source } = limit;
  for (const exception of limit.exceptions) {
    const answer = conditionHolds(exception.condition, t, timeZone);
    const isHigher = highestLimit([kmh, exception.kmh]) !== kmh;
    if (answer === 'yes' || (answer === 'maybe' && isHigher))
      [kmh, source] = [exception.kmh, 'road'];
  }
  return kmh === null ? null : { kmh, source };
}

function countryTopLimit(position: Position, vehicle: LimitedVehicle): SpeedLimit | null {
  const top = topLimitsAround(position);
  const kmh = top ? Math.min(top.car, top[vehicle]) : NO_LIMIT;
  return kmh === NO_LIMIT ? null : { kmh, source: 'highest_legal' };
}
