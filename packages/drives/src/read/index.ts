export { DriveFileError } from './driveFile.ts';
export * from './readDrive.ts';
