export * from './readDrive.ts';
