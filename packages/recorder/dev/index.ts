export { acceptance3, acceptance4 } from '../scenarios/acceptance.ts';
export { createReplayRecorder, type ReplayRecorder } from './createReplayRecorder.ts';
export type { Failure } from './playback.ts';
