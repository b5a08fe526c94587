export * from './stories/aCommute.ts';
export * from './stories/aDrive.ts';
export * from './stories/seededRandom.ts';
export type { DriveOptions } from './stories/story.ts';
export { turnPhone } from './stories/phoneAngle.ts';
export * from './packDrive.ts';
export * from './shiftSamples.ts';
export * from './shiftToFreeTime.ts';
