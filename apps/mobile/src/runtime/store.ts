import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { detectionSlice } from '../recording/detectionSlice';
import { sessionSlice } from '../session/sessionSlice';
import { syncSlice } from '../sync/syncSlice';

const reducer = combineSlices(sessionSlice, detectionSlice, syncSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

export function createStore(): AppStore {
  return configureStore({ reducer });
}
