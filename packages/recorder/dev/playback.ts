import { chunkPeriods, sliceSamples, type Period, type Samples } from '@fleet/domain';
import type {
  ChunkReady,
  DetectionSettings,
  Pause,
  RecorderStatus,
  TripEnded,
  TripStarted,
} from '../src/index.ts';
import { createEmitter } from './createEmitter.ts';
import { encodeJournalChunk } from './encodeJournalChunk.ts';
import { MemoryOutbox } from './memoryOutbox.ts';
import { firstPartOnDuty, pauseAt } from './privateTime.ts';

export interface PlayOptions {
  timeZone: string;
  /** How many times faster than real time. Left out, the drive is played at once. */
  speed?: number;
}

/** What the phone does to the recorder: refuse its wake-ups, or fail its writes. */
export type Failure = Exclude<RecorderStatus['problem'], 'permission_missing'>;

export interface LocalClock {
  now(): number;
  timeZone(): string;
}

type OpenTrip = TripEnded & { userId: string };

export function delay(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Turns periods that it is told are recordings into the events that a native core would give. */
export class Playback {
  readonly outbox = new MemoryOutbox();
  readonly tripStarted = createEmitter<TripStarted>();
  readonly chunkReady = createEmitter<ChunkReady>();
  readonly tripEnded = createEmitter<TripEnded>();
  readonly statusChanged = createEmitter<RecorderStatus>();

  private readonly clock: LocalClock;
  private settings: DetectionSettings | null = null;
  private failure: Failure = 'none';
  private isPermissionMissing = false;
  private trip: OpenTrip | null = null;
  private reportedStatus: string;

  constructor(clock: LocalClock) {
    this.clock = clock;
    this.reportedStatus = JSON.stringify(this.status());
  }

  status(): RecorderStatus {
    const problem = this.problem();
    const pause = this.pause();
    const restingState = this.settings && problem === 'none' && !pause ? 'idle' : 'off';
    const state = this.trip ? 'recording' : restingState;
    return { state, problem, pause, journalBytes: this.outbox.bytes() };
  }

  setSettings(settings: DetectionSettings | null): void {
    this.settings = settings;
    if (this.pause()?.reason === 'until_tomorrow') this.endTrip();
    this.refresh();
  }

  setPermissionMissing(isMissing: boolean): void {
    this.isPermissionMissing = isMissing;
    this.refresh();
  }

  setFailure(failure: Failure): void {
    this.failure = failure;
    this.refresh();
  }

  acknowledge(entryId: string): void {
    this.outbox.acknowledge(entryId);
    this.refresh();
  }

  eraseUser(userId: string): void {
    if (this.settings?.userId === userId) {
      this.settings = null;
      this.trip = null;
    }
    this.outbox.erase(userId);
    this.refresh();
  }

  async record(
    tripId: string,
    samples: Samples,
    period: Period,
    options: PlayOptions,
  ): Promise<void> {
    if (this.trip) throw new Error('Another drive is still playing');
    if (!this.settings || this.problem() !== 'none') return;
    const onDuty = firstPartOnDuty(period, this.settings, options.timeZone);
    if (!onDuty) return;

    const trip = this.startTrip(tripId, this.settings, onDuty.startAt, options.timeZone);
    for (const chunk of chunkPeriods(onDuty)) {
      if (options.speed) await delay((chunk.endAt - chunk.startAt) / options.speed);
      if (this.trip !== trip) return;
      this.addChunk(trip, sliceSamples(samples, chunk), chunk);
    }
    this.endTrip();
    this.refresh();
  }

  private pause(): Pause | undefined {
    if (!this.settings) return undefined;
    return pauseAt(this.clock.now(), this.settings, this.clock.timeZone());
  }

  private problem(): RecorderStatus['problem'] {
    if (!this.settings) return 'none';
    if (this.isPermissionMissing) return 'permission_missing';
    return this.outbox.bytes() >= this.settings.journalLimitBytes ? 'storage_full' : this.failure;
  }

  private refresh(): void {
    if (this.trip?.userId !== this.settings?.userId || this.problem() !== 'none') this.endTrip();
    const status = this.status();
    if (JSON.stringify(status) === this.reportedStatus) return;
    this.reportedStatus = JSON.stringify(status);
    this.statusChanged.emit(status);
  }

  private startTrip(
    tripId: string,
    settings: DetectionSettings,
    startAt: number,
    timeZone: string,
  ): OpenTrip {
    const { userId, vehicleId, deviceModel, deviceOs } = settings;
    const tripStarted = { tripId, userId, vehicleId, startAt, timeZone, deviceModel, deviceOs };
    const trip = { tripId, userId, endAt: startAt, chunkCount: 0 };
    this.trip = trip;
    this.outbox.add(userId, { tripStarted });
    this.tripStarted.emit(tripStarted);
    this.refresh();
    return trip;
  }

  private addChunk(trip: OpenTrip, samples: Samples, chunk: Period): void {
    const chunkReady = { tripId: trip.tripId, seq: trip.chunkCount };
    trip.chunkCount += 1;
    trip.endAt = chunk.endAt;
    this.outbox.add(trip.userId, { chunkReady }, encodeJournalChunk(samples, chunk.startAt));
    this.chunkReady.emit(chunkReady);
    this.refresh();
  }

  private endTrip(): void {
    if (!this.trip) return;
    const { userId, ...tripEnded } = this.trip;
    this.trip = null;
    this.outbox.add(userId, { tripEnded });
    this.tripEnded.emit(tripEnded);
  }
}
