import type { Instant } from './columns.ts';

export interface RecordingHealthTables {
  /** Only the latest report is kept, so there is no history of when a driver switched off. */
  recordingHealth: { userId: string; isHealthy: boolean; reportedAt: Instant };
}
