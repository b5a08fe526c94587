export { decodeJournalChunk, InvalidJournalChunkError } from './decodeJournalChunk.ts';
export type {
  ChunkReady,
  DetectionSettings,
  OutboxEntry,
  Pause,
  Spec as Recorder,
  RecorderStatus,
  Restrictions,
  TripEnded,
  TripStarted,
  WakeUpNote,
} from './NativeTripRecorder.ts';
