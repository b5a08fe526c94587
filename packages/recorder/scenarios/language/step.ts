import type { ActivityType, ScreenState, Shift } from '@fleet/domain';
import type { RecorderStatus, WakeUpNote } from '../../src/index.ts';

export interface Duration {
  hours?: number;
  minutes?: number;
  seconds?: number;
}

export interface SensorFaults {
  /** `repeated` delivers the last fix again as it was; `restamped` gives it a new time. */
  gps?: 'missing' | 'without speed' | 'zero speed' | 'repeated' | 'restamped';
  /** `late` delivers the whole step's readings at its end. */
  accel?: 'late' | '200 Hz';
}

/** What can happen to a phone besides being moved. */
export type Happening =
  | 'wakeUp'
  | 'check'
  | 'kill'
  | 'reboot'
  | 'suspend'
  | 'resume'
  | 'launch'
  | 'revokePermission'
  | 'grantPermission'
  | 'refuseWakeUps'
  | 'allowWakeUps'
  | 'loseWakeUps'
  | 'refuseSensors'
  | 'lockKey'
  | 'unlockKey'
  | 'replaceKey'
  | 'fillDisk'
  | 'freeDisk'
  | 'startRecording'
  | 'stopDetection'
  | 'syncSucceeds'
  | 'syncLeavesWork';

/** What can be seen on the phone. Counts run from the scenario's start. */
export interface PhoneState extends RecorderStatus {
  sensors: 'off' | 'watching' | 'probing' | 'recording';
  hasWakeUps: boolean;
  /** How far along the road the exit geofence lies, to a tenth of a kilometre. */
  fenceKm: number | null;
  reminders: number;
  storageNotices: number;
  /** Of the last request for a background sync. Null once the app has collected or synced. */
  syncDelayMs: number | null;
  files: number;
  /** What the log says of each wake-up. */
  outcomes: WakeUpNote['outcome'][];
}

export interface Settings {
  userId: 'ada' | 'ben';
  vehicleId: string;
  journalLimitBytes: number;
  remindersOn: boolean;
  shifts: Shift[];
  pausedUntil: number;
}

export interface Travel extends SensorFaults {
  kind: 'travel';
  kmh: number;
  durationMs: number;
}

export interface StrayFix {
  kind: 'strayFix';
  kmAway: number;
  accuracyM: number;
  ageMs: number;
}

/** A step that takes no time, and that reaches the phone as it is. */
export type Instant =
  | { kind: 'activity'; type: ActivityType; confidence: number }
  | ({ kind: 'screen' } & Omit<ScreenState, 't'>)
  | ({ kind: 'startDetection' } & Settings)
  | { kind: 'collect' | 'eraseUser'; userId: Settings['userId'] }
  | { kind: 'acknowledge'; entryId: string }
  | { kind: 'dieAfter'; diskChanges: number | null }
  | { kind: 'damageJournal'; how: 'cut' | 'zero' | 'flip'; bytesFromEnd: number }
  | { kind: 'shiftClock'; byMs: number }
  | { kind: 'watchFence'; delayMs: number }
  | { kind: 'changeZone'; zone: string }
  | { kind: 'happen'; what: Happening }
  | { kind: 'look'; expected: Partial<PhoneState> };

export type Step =
  Travel | StrayFix | { kind: 'locationChange' } | { kind: 'wait'; durationMs: number } | Instant;
