import { HOUR_MS, MINUTE_MS, SECOND_MS, type ActivityType, type ScreenState } from '@fleet/domain';
import type {
  Duration,
  Happening,
  Instant,
  PhoneState,
  SensorFaults,
  Settings,
  Step,
} from './step.ts';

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

/** The system reports roughly where the phone is. */
export function locationChange(): Step {
  return { kind: 'locationChange' };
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
    shifts: [],
    pausedUntil: 0,
  };
  return { kind: 'startDetection', ...usual, ...settings };
}

/** The app reads and acknowledges the user's whole outbox. */
export function collect(userId: Settings['userId']): Instant {
  return { kind: 'collect', userId };
}

export function eraseUser(userId: Settings['userId']): Instant {
  return { kind: 'eraseUser', userId };
}

export function shiftClock(by: Duration): Instant {
  return { kind: 'shiftClock', byMs: toMs(by) };
}

export function changeZone(zone: string): Instant {
  return { kind: 'changeZone', zone };
}

/** From now on the phone wakes the recorder by itself, this long after it leaves the geofence. */
export function wakeLateBy(delay: Duration): Instant {
  return { kind: 'watchFence', delayMs: toMs(delay) };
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
