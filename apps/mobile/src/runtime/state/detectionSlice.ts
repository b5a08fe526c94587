import type { Pause, RecorderStatus } from '@fleet/recorder';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionName, PermissionStatus } from '../../services';

/** Why the app has told the recorder to stop. */
export type OffReason = 'not_set_up' | 'deletion_requested' | 'switched_off' | 'no_vehicle';

export type DetectionStatus =
  | { status: 'idle' | 'recording' | 'permission_missing' }
  | { status: 'paused'; reason: OffReason | 'storage_full' | 'starting' }
  | ({ status: 'paused' } & Pause);

interface DetectionState {
  offReason: OffReason | null;
  recorder: RecorderStatus;
  /** Null until first checked. */
  permissions: Record<PermissionName, PermissionStatus> | null;
}

const initialState: DetectionState = {
  offReason: null,
  recorder: { state: 'off', problem: 'none', journalBytes: 0 },
  permissions: null,
};

export const detectionSlice = createSlice({
  name: 'detection',
  initialState,
  reducers: {
    detectionChanged: (state, action: PayloadAction<Partial<DetectionState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { detectionChanged } = detectionSlice.actions;

export const selectDetectionStatus = createSelector(
  (state: { detection: DetectionState }) => state.detection,
  detectionStatus,
);

/** Idle promises that the next trip will be recorded, so it comes only when nothing is amiss. */
export function detectionStatus({
  offReason,
  recorder,
  permissions,
}: DetectionState): DetectionStatus {
  if (recorder.state === 'recording') return { status: 'recording' };
  if (offReason) return { status: 'paused', reason: offReason };
  if (!permissions) return { status: 'paused', reason: 'starting' };

  const isPermitted = permissions.location === 'granted' && permissions.motion === 'granted';
  if (!isPermitted || recorder.problem === 'permission_missing')
    return { status: 'permission_missing' };
  if (recorder.problem === 'storage_full') return { status: 'paused', reason: 'storage_full' };
  if (recorder.problem !== 'none') return { status: 'paused', reason: 'starting' };
  // After the faults, which the driver should see before their next shift.
  if (recorder.pause) return { status: 'paused', ...recorder.pause };
  if (recorder.state === 'off') return { status: 'paused', reason: 'starting' };
  return { status: 'idle' };
}
