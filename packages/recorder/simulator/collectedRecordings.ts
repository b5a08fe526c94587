import { joinSamples, type Samples } from '@fleet/domain';
import { decodeJournalChunk } from '../src/index.ts';
import type { Report } from './simulate.ts';

/** The samples of each recording that the simulated app read from the outbox. */
export function collectedRecordings(reports: Report[]): Samples[] {
  const chunks = reports.flatMap((report) =>
    report.kind === 'collected' && report.chunk
      ? [{ tripId: report.entry.chunkReady?.tripId, samples: decodeJournalChunk(report.chunk) }]
      : [],
  );
  const recordings = Map.groupBy(chunks, (chunk) => chunk.tripId).values();
  return Array.from(recordings, (parts) => joinSamples(parts.map((part) => part.samples)));
}
