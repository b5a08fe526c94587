export { acceptance3, acceptance4 } from '../scenarios/acceptance.ts';
export type { Scenario } from '../scenarios/language/scenario.ts';
export { createReplayRecorder, type ReplayRecorder } from './createReplayRecorder.ts';
export type { PlayOptions } from './playback.ts';
