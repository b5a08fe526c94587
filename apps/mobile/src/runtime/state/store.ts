import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { detectionSlice } from './detectionSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const reducer = combineSlices(sessionSlice, detectionSlice, syncSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

export function createStore(): AppStore {
  return configureStore({ reducer });
}
