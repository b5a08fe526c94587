export * from './analyseTrip.ts';
export type { SpeedLimit } from './context/speedLimit.ts';
