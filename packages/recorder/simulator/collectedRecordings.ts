import { joinSamples, type Recording, type Samples } from '@fleet/domain';
import { decodeJournalChunk } from '../src/index.ts';
import type { Report } from './simulate.ts';

/** Each recording that the simulated app read from the outbox. */
export function collectedRecordings(reports: Report[]): (Recording & Samples)[] {
  const collected = reports.filter((report) => report.kind === 'collected');
  const chunks = collected.flatMap(({ entry, chunk }) =>
    chunk ? [{ tripId: entry.chunkReady?.tripId, samples: decodeJournalChunk(chunk) }] : [],
  );
  const starts = collected.flatMap(({ entry }) => entry.tripStarted ?? []);
  return Array.from(
    Map.groupBy(chunks, (chunk) => chunk.tripId),
    ([tripId, parts]) => {
      const start = starts.find((started) => started.tripId === tripId);
      const samples = joinSamples(parts.map((part) => part.samples));
      return { ...samples, vehicleId: start?.vehicleId ?? null, parkedAt: start?.parkedAt };
    },
  );
}
