import { byteLength } from 'base64-js';
import type { OutboxEntry } from '../src/index.ts';

interface Stored {
  userId: string;
  entry: OutboxEntry;
  chunk: string;
}

export class MemoryOutbox {
  private stored: Stored[] = [];
  private addedCount = 0;

  add(userId: string, event: Omit<OutboxEntry, 'id'>, chunk = ''): void {
    this.addedCount += 1;
    this.stored.push({ userId, entry: { id: String(this.addedCount), ...event }, chunk });
  }

  entries(userId: string): OutboxEntry[] {
    return this.stored.filter((item) => item.userId === userId).map((item) => item.entry);
  }

  chunk(tripId: string, seq: number): string {
    const found = this.stored.find(
      ({ entry }) => entry.chunkReady?.tripId === tripId && entry.chunkReady.seq === seq,
    );
    if (!found) throw new Error(`Trip ${tripId} has no chunk ${seq} in the outbox`);
    return found.chunk;
  }

  acknowledge(entryId: string): void {
    this.stored = this.stored.filter((item) => item.entry.id !== entryId);
  }

  erase(userId: string): void {
    this.stored = this.stored.filter((item) => item.userId !== userId);
  }

  bytes(): number {
    return this.stored.reduce((sum, item) => sum + byteLength(item.chunk), 0);
  }
}
