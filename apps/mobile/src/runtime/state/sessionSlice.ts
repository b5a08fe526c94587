import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SignedOutReason } from '../../api/authorize';

export type SessionState =
  | { phase: 'starting' }
  /** The keystore or the database could not be opened. Nothing is lost; try again. */
  | { phase: 'unavailable' }
  | { phase: 'signed_out'; reason: SignedOutReason | null; isDeletionUndone?: boolean }
  | { phase: 'signing_in' }
  | { phase: 'signed_in'; userId: string }
  | { phase: 'signing_out' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ phase: 'starting' }),
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionState>) => action.payload,
  },
});

export const { sessionChanged } = sessionSlice.actions;

/** Each slice then forgets what was the user's, and keeps only what is the phone's. */
export const accountClosed = createAction('session/accountClosed');
