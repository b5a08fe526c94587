export * from './build/aCommute.ts';
export * from './build/aDrive.ts';
export * from './build/seededRandom.ts';
export type { DriveOptions } from './build/story.ts';
export { turnPhone, type PhoneAngle } from './build/phoneAngle.ts';
export * from './packDrive.ts';
export * from './shiftSamples.ts';
