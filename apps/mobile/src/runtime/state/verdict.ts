import type { Pause } from '@fleet/recorder';
import { createSelector } from '@reduxjs/toolkit';
import type { DetectionState, OffReason } from './detectionSlice';
import { phoneSettings, type PhoneSetting, type RestrictionName } from './restrictions';

/** The recorder stops a chunk short of its limit. With more room than this, a write has failed. */
const ROOM_TO_SPARE_BYTES = 1_000_000;

export type Fault =
  | OffReason
  | RestrictionName
  | 'permission_missing'
  | 'permission_restricted'
  | 'store_full'
  | 'disk_full'
  | 'wake_ups_refused'
  | 'starting';

const PERMISSION_FAULTS: Fault[] = ['permission_missing', 'permission_restricted', 'location_off'];

export interface Verdict {
  status: 'idle' | 'recording' | 'paused' | 'permission_missing';
  /** The first thing to put right. Recording is healthy when there is none. */
  fault?: Fault;
  /** Present when the driver's own time is the reason for `paused`. That is no fault. */
  pause?: Pause;
}

/** What Home and Recording health say, and what the server is told. */
export const selectVerdict = createSelector(
  (state: { detection: DetectionState }) => state.detection,
  verdictOn,
);

function verdictOn(detection: DetectionState): Verdict {
  const { state, pause } = detection.recorder;
  const blocker = findBlocker(detection);
  const fault = blocker ?? findRestriction(detection, 'at_risk');

  if (state === 'recording') return { status: 'recording', fault };
  // Before the pause, so that the driver sees it ahead of their next shift.
  if (blocker) {
    return { status: PERMISSION_FAULTS.includes(blocker) ? 'permission_missing' : 'paused', fault };
  }
  return { status: pause ? 'paused' : 'idle', fault, pause };
}

/** What keeps the next trip from being recorded. Each cause comes before those that it brings. */
function findBlocker(detection: DetectionState): Fault | undefined {
  const { offReason, permissions } = detection;
  if (offReason) return offReason;
  if (!permissions) return 'starting';

  const needed = [permissions.location, permissions.motion];
  if (needed.includes('restricted')) return 'permission_restricted';
  const restriction = findRestriction(detection, 'missed');
  if (restriction) return restriction;
  if (needed.some((status) => status !== 'granted')) return 'permission_missing';
  return findRecorderFault(detection);
}

function findRecorderFault(detection: DetectionState): Fault | undefined {
  const { recorder, restrictions } = detection;
  switch (recorder.problem) {
    case 'permission_missing':
      return 'permission_missing';
    case 'storage_full':
      return whatIsFull(detection);
    case 'wake_up_failed':
      // Without Location Accuracy, Android refuses every geofence.
      return restrictions.location_accuracy_off ? 'location_accuracy_off' : 'wake_ups_refused';
    case 'none':
      return recorder.state === 'off' && !recorder.pause ? 'starting' : undefined;
  }
}

/** For a recorder that has run out of room. Sending trips empties our store, but not the disk. */
export function whatIsFull(detection: DetectionState): 'store_full' | 'disk_full' {
  const roomBytes = detection.journalLimitBytes - detection.recorder.journalBytes;
  return roomBytes > ROOM_TO_SPARE_BYTES ? 'disk_full' : 'store_full';
}

function findRestriction(
  { restrictions }: DetectionState,
  nextTrip: PhoneSetting['nextTrip'],
): RestrictionName | undefined {
  const settings = phoneSettings(restrictions);
  return settings.find((setting) => setting.applies && setting.nextTrip === nextTrip)?.name;
}
