export * from './analyseTrip.ts';
export type { SpeedLimit } from './context/speedLimit.ts';
export type { Forces } from './forces/forces.ts';
export { vehicleForces } from './forces/vehicleForces.ts';
export type { LeftOutStretch } from './leftOut/CountedTime.ts';
export { rateStoredTrip } from './scores/rateStoredTrip.ts';
export { isKnown, timeOfStep, type Signal } from './signals/signal.ts';
export { spansWhere } from './signals/spans.ts';
