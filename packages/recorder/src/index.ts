export { decodeJournalChunk, InvalidJournalChunkError } from './decodeJournalChunk.ts';
export type {
  BatteryRestrictions,
  ChunkReady,
  DetectionSettings,
  OutboxEntry,
  Pause,
  Spec as Recorder,
  RecorderStatus,
  TripEnded,
  TripStarted,
  WorkingHours,
} from './NativeTripRecorder.ts';
