import type { RecorderStatus, Restrictions } from '@fleet/recorder';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionName, PermissionStatus } from '../../services';
import { accountClosed } from './sessionSlice';

/** Why the app has told the recorder to stop. */
export type OffReason = 'not_set_up' | 'deletion_requested' | 'switched_off' | 'no_vehicle';

export interface DetectionState {
  offReason: OffReason | null;
  recorder: RecorderStatus;
  /** As last given to the recorder. */
  journalLimitBytes: number;
  /** Null until first checked. */
  permissions: Record<PermissionName, PermissionStatus> | null;
  restrictions: Restrictions;
}

const initialState: DetectionState = {
  offReason: null,
  recorder: { state: 'off', problem: 'none', journalBytes: 0 },
  journalLimitBytes: 0,
  permissions: null,
  restrictions: {},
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
  extraReducers: (builder) =>
    builder.addCase(accountClosed, ({ permissions, restrictions }) => ({
      ...initialState,
      permissions,
      restrictions,
    })),
});

export const { detectionChanged } = detectionSlice.actions;

/** Also while the system refuses the wake-ups, which is when a driver needs it most. */
export function selectMayStartRecording({ detection }: { detection: DetectionState }): boolean {
  const { state, problem, pause } = detection.recorder;
  if (state !== 'off') return state !== 'recording';
  return problem === 'wake_up_failed' && !pause && !detection.offReason;
}
