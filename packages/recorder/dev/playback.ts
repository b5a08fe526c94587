import { chunkPeriods, MINUTE_MS, sliceSamples, type Period, type Samples } from '@fleet/domain';
import type {
  ChunkReady,
  DetectionSettings,
  Pause,
  RecorderStatus,
  TripEnded,
  TripStarted,
  WakeUpNote,
} from '../src/index.ts';
import { createEmitter } from './createEmitter.ts';
import { encodeJournalChunk } from './encodeJournalChunk.ts';
import { MemoryOutbox } from './memoryOutbox.ts';
import { firstPartOnDuty, pauseAt } from './privateTime.ts';

export interface PlayOptions {
  timeZone: string;
  /** How many times faster than real time. Left out, the drive is played at once. */
  speed?: number;
  parkedAt?: TripStarted['parkedAt'];
}

/** What the phone does to the recorder: refuse its wake-ups, or fail its writes. */
export type Failure = Exclude<RecorderStatus['problem'], 'permission_missing'>;

export interface LocalClock {
  now(): number;
  timeZone(): string;
}

type OpenTrip = TripEnded & { userId: string; startAt: number };

const MOST_WAKE_UP_NOTES = 30;
/** As long as a real recorder waits for a standing vehicle to move. */
const IDLE_TRIP_MS = 3 * MINUTE_MS;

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
  wakeUpLog: WakeUpNote[] = [];

  private readonly clock: LocalClock;
  private settings: DetectionSettings | null = null;
  private failure: Failure = 'none';
  private isPermissionMissing = false;
  private trip: OpenTrip | null = null;
  /** Set while a trip that was started by hand waits for a drive to be played. */
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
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
    const isNewUser = settings?.userId !== this.settings?.userId;
    this.settings = settings;
    if (this.pause()?.reason === 'until_tomorrow') this.endTrip();
    this.refresh();
    if (isNewUser) this.wakeUpLog = [];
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

  startByHand(tripId: string): void {
    if (!this.settings || this.status().state !== 'idle') return;
    this.startTrip(tripId, this.settings, this.clock.now(), { timeZone: this.clock.timeZone() });
    this.idleTimer = setTimeout(() => {
      this.endTrip();
      this.refresh();
    }, IDLE_TRIP_MS);
  }

  async record(
    tripId: string,
    samples: Samples,
    period: Period,
    options: PlayOptions,
  ): Promise<void> {
    if (this.idleTimer) this.endTrip();
    if (this.trip) throw new Error('Another drive is still playing');
    if (!this.settings) return;
    const problem = this.problem();
    if (problem === 'wake_up_failed') return this.noteWakeUp('refused', period);
    if (problem !== 'none') return this.noteWakeUp(problem, period);
    const onDuty = firstPartOnDuty(period, this.settings, options.timeZone);
    if (!onDuty) return this.noteWakeUp('paused', period);

    const trip = this.startTrip(tripId, this.settings, onDuty.startAt, options);
    for (const chunk of chunkPeriods(onDuty)) {
      if (options.speed) await delay((chunk.endAt - chunk.startAt) / options.speed);
      if (this.trip !== trip) return;
      this.addChunk(trip, sliceSamples(samples, chunk), chunk);
    }
    this.endTrip();
    this.refresh();
  }

  private noteWakeUp(outcome: WakeUpNote['outcome'], { startAt, endAt }: Period): void {
    const note = { startAt, endAt, outcome, count: 1 };
    this.wakeUpLog = [...this.wakeUpLog, note].slice(-MOST_WAKE_UP_NOTES);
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
    { timeZone, parkedAt }: PlayOptions,
  ): OpenTrip {
    const { userId, vehicleId, deviceModel, deviceOs } = settings;
    const tripStarted = {
      tripId,
      userId,
      vehicleId,
      startAt,
      timeZone,
      deviceModel,
      deviceOs,
      parkedAt,
    };
    const trip = { tripId, userId, startAt, endAt: startAt, chunkCount: 0 };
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
    const { userId, startAt, ...tripEnded } = this.trip;
    clearTimeout(this.idleTimer);
    this.idleTimer = undefined;
    this.noteWakeUp('recorded', { startAt, endAt: tripEnded.endAt });
    this.trip = null;
    this.outbox.add(userId, { tripEnded });
    this.tripEnded.emit(tripEnded);
  }
}
