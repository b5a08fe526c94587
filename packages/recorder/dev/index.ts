export { acceptance3, acceptance4 } from '../scenarios/acceptance.ts';
export { deliveryRound } from '../scenarios/lateWakeUps.ts';
export { createReplayRecorder, drivePeriod, type ReplayRecorder } from './createReplayRecorder.ts';
export type { Failure } from './playback.ts';
