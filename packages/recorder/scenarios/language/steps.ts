import { HOUR_MS, MINUTE_MS, SECOND_MS, type ActivityType, type ScreenState } from '@fleet/domain';
import type { RecorderStatus } from '../../src/index.ts';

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
  | 'kill'
  | 'reboot'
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
  | 'tearJournal'
  | 'stopDetection'
  | 'collect'
  | 'syncLeavesWork';

/** What can be seen on the phone. Counts run from the scenario's start. */
export interface PhoneState extends RecorderStatus {
  sensors: 'off' | 'probing' | 'recording';
  hasWakeUps: boolean;
  /** How far along the road the exit geofence lies, to a tenth of a kilometre. */
  fenceKm: number | null;
  reminders: number;
  storageNotices: number;
  syncRequests: number;
  files: number;
}

export interface Settings {
  userId: 'ada' | 'ben';
  vehicleId: string;
  journalLimitBytes: number;
  remindersOn: boolean;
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
  | { kind: 'eraseUser'; userId: Settings['userId'] }
  | { kind: 'shiftClock'; byMs: number }
  | { kind: 'happen'; what: Happening }
  | { kind: 'look'; expected: Partial<PhoneState> };

export type Step = Travel | StrayFix | { kind: 'wait'; durationMs: number } | Instant;

/** Speed changes gently to `kmh`, within the step's time. */
export function drive({
  kmh,
  gps,
  accel,
  ...duration
}: { kmh: number } & Duration & SensorFaults): Step {
  return { kind: 'travel', kmh, gps, accel, durationMs: toMs(duration) };
}

export function stand(options: Duration & SensorFaults): Step {
  return drive({ kmh: 0, ...options });
}

/** Time passes with no reading from any sensor. */
export function wait(duration: Duration): Step {
  return { kind: 'wait', durationMs: toMs(duration) };
}

/** One fix that lies beside the road. A negative age dates it in the future. */
export function strayFix(fix: { kmAway: number; accuracyM: number; age?: Duration }): Step {
  return {
    kind: 'strayFix',
    kmAway: fix.kmAway,
    accuracyM: fix.accuracyM,
    ageMs: toMs(fix.age ?? {}),
  };
}

export function activity(type: ActivityType, confidence: 30 | 70 | 100): Instant {
  return { kind: 'activity', type, confidence };
}

export function screen(state: Partial<Omit<ScreenState, 't'>>): Instant {
  return { kind: 'screen', unlocked: false, inCall: false, audioRoute: 'unknown', ...state };
}

export function startDetection(settings: Partial<Settings> = {}): Instant {
  const usual: Settings = {
    userId: 'ada',
    vehicleId: 'van',
    journalLimitBytes: 50_000_000,
    remindersOn: true,
  };
  return { kind: 'startDetection', ...usual, ...settings };
}

export function eraseUser(userId: Settings['userId']): Instant {
  return { kind: 'eraseUser', userId };
}

export function shiftClock(by: Duration): Instant {
  return { kind: 'shiftClock', byMs: toMs(by) };
}

export function happen(what: Happening): Instant {
  return { kind: 'happen', what };
}

export function look(expected: Partial<PhoneState>): Instant {
  return { kind: 'look', expected };
}

function toMs({ hours = 0, minutes = 0, seconds = 0 }: Duration): number {
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}
