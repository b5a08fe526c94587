import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Kept natively, so that detection goes on after a restart with no JavaScript running. */
export type DetectionSettings = {
  userId: string;
  vehicleId: string;
  deviceModel: string;
  deviceOs: string;
  /** What the app's database leaves of the storage limit. Recording pauses at this size. */
  journalLimitBytes: number;
  /** Whether a missing permission raises a daily reminder. */
  remindersOn: boolean;
  /** Seven at most. With none, trips are recorded at any time. */
  shifts: Shift[];
  /** Nothing is recorded before this moment, in Unix milliseconds. */
  pausedUntil: number;
  texts: NotificationTexts;
};

type Shift = {
  /** The days on which a shift starts, from 1 for Monday to 7 for Sunday. */
  days: number[];
  /** Minutes after midnight, on the phone's local clock. */
  startMinute: number;
  /** Unless it is later than the start, the shift ends on the next day. */
  endMinute: number;
};

type NotificationTexts = {
  recordingChannel: string;
  probingTitle: string;
  recordingTitle: string;
  recordingBody: string;
  reminderChannel: string;
  reminderTitle: string;
  reminderBody: string;
  storageFullTitle: string;
  storageFullBody: string;
};

export type RecorderStatus = {
  state: 'off' | 'idle' | 'probing' | 'recording';
  /** Why detection is not working although it was started. */
  problem: 'none' | 'permission_missing' | 'wake_up_failed' | 'storage_full';
  /** Present while the driver's working hours or pause keep the state `off`. */
  pause?: Pause;
  journalBytes: number;
};

export type Pause = {
  reason: 'outside_working_hours' | 'until_tomorrow';
  /** Unix milliseconds. */
  resumesAt: number;
};

/** Whether each of the system's settings holds recording back. One that the phone lacks is left out. */
export type Restrictions = {
  /** For the whole phone, whatever the app's permission. */
  location_off?: boolean;

  // Android
  /** Also when they are switched off or out of date. */
  play_services_missing?: boolean;
  /** Google Location Accuracy, which the system calls network location. */
  location_accuracy_off?: boolean;
  background_restricted?: boolean;
  battery_optimised?: boolean;
  battery_saver?: boolean;
  /** The system may take the permissions away if the app is not opened for months. */
  hibernation?: boolean;

  // iOS, where "restricted" means that the app's own settings cannot change it
  /** Background App Refresh. */
  refresh_off?: boolean;
  refresh_restricted?: boolean;
  motion_restricted?: boolean;
  low_power_mode?: boolean;
};

export type TripStarted = {
  tripId: string;
  userId: string;
  vehicleId: string;
  /** Unix milliseconds. */
  startAt: number;
  timeZone: string;
  deviceModel: string;
  deviceOs: string;
  /** Left out if the recorder does not know it, or if the way from there may lie in a pause. */
  parkedAt?: ParkingPlace;
};

/** The recorder's last fix before the trip. Its speed is 0 unless the driver was on foot. */
type ParkingPlace = { t: number; lat: number; lon: number; speedMps: number };

/** What came of a wake-up, or of `count` in a row that ended alike. */
export type WakeUpNote = {
  startAt: number;
  endAt: number;
  outcome:
    | 'recorded'
    | 'on_foot'
    | 'no_drive'
    | 'no_fix'
    | 'paused'
    | 'permission_missing'
    | 'storage_full'
    | 'refused';
  count: number;
};

/** `seq` counts from zero. */
export type ChunkReady = { tripId: string; seq: number };

export type TripEnded = { tripId: string; endAt: number; chunkCount: number };

/** One event that waits to be acknowledged. It has exactly one of the three bodies. */
export type OutboxEntry = {
  id: string;
  tripStarted?: TripStarted;
  chunkReady?: ChunkReady;
  tripEnded?: TripEnded;
};

export interface Spec extends TurboModule {
  /** Safe to repeat. A trip in progress keeps its stamp. Another user or a pause ends it. */
  startDetection(settings: DetectionSettings): Promise<void>;
  /** Switches every sensor and wake-up off. A trip in progress ends, and is kept. */
  stopDetection(): Promise<void>;
  /** Starts a trip without waiting for the start rule. A pause or a problem still forbids it. */
  startRecording(): Promise<void>;
  /** The last 30, oldest first. They go when detection is switched off. */
  getWakeUpLog(): Promise<WakeUpNote[]>;
  getStatus(): Promise<RecorderStatus>;
  getRestrictions(): Promise<Restrictions>;

  /** One user's events that are not yet acknowledged, oldest first. */
  readOutbox(userId: string): Promise<OutboxEntry[]>;
  /** A chunk's decrypted journal records, in base64. */
  readChunk(tripId: string, seq: number): Promise<string>;
  /** Drops the event, and the samples of a `chunkReady`. Safe to repeat. */
  acknowledge(entryId: string): Promise<void>;
  /** Erases all that the journal holds for one user. */
  eraseUser(userId: string): Promise<void>;

  /**
   * Ends the background time that the system gave for a sync. While work is left, the system is
   * asked to wake the app again when there is a network.
   */
  reportSyncFinished(isWorkLeft: boolean): void;
  /** A native timer, because JavaScript's can stall in the background. */
  delay(milliseconds: number): Promise<void>;

  /** A lower-case version 4 UUID. React Native has no secure random source of its own. */
  randomUuid(): string;
  /** 32 secure random bytes, in hexadecimal. */
  randomKey(): string;

  // An event with no listener is dropped, so these three only say that the outbox has news.
  readonly tripStarted: CodegenTypes.EventEmitter<TripStarted>;
  readonly chunkReady: CodegenTypes.EventEmitter<ChunkReady>;
  readonly tripEnded: CodegenTypes.EventEmitter<TripEnded>;
  readonly statusChanged: CodegenTypes.EventEmitter<RecorderStatus>;
  /** The system has given background time. Answer with `reportSyncFinished`. */
  readonly syncRequested: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TripRecorder');
