export { decodeJournalChunk, InvalidJournalChunkError } from './decodeJournalChunk.ts';
export type {
  ChunkReady,
  DetectionSettings,
  NotificationTexts,
  OutboxEntry,
  Spec as Recorder,
  RecorderStatus,
  TripEnded,
  TripStarted,
} from './NativeTripRecorder.ts';
