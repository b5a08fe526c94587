import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountClosed } from './sessionSlice';

interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** The last sync left something undone. It is tried again by itself. */
  hasFailed: boolean;
  /** The server no longer serves this version of the app. */
  needsUpdate: boolean;
  /** Unsent trips are close to filling the phone's store. */
  isStorageLow: boolean;
}

const initialState: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  hasFailed: false,
  needsUpdate: false,
  isStorageLow: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (state, action: PayloadAction<Partial<SyncStatus>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, ({ isOnline }) => ({ ...initialState, isOnline })),
});

export const { syncStatusChanged } = syncSlice.actions;
