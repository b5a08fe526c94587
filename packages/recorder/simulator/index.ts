export type { TimedInput } from '../scenarios/language/timeline.ts';
export { collect, happen, startDetection, wakeLateBy } from '../scenarios/language/verbs.ts';
export { collectedRecordings } from './collectedRecordings.ts';
export { kotlinCore } from './cores.ts';
export { sensorPeriods } from './sensorPeriods.ts';
export { simulate, type Report } from './simulate.ts';
