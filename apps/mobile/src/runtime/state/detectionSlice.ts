import type { RecorderStatus, Restrictions } from '@fleet/recorder';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionName, PermissionStatus } from '../../services';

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
});

export const { detectionChanged } = detectionSlice.actions;
