import type { TFunction } from 'i18next';
import type { SessionEnd } from '../api/errors';
import type { FleetApi } from '../api/FleetApi';
import type { LocalDatabase } from '../data/LocalDatabase';
import type { Services } from '../services';
import type { AppStore } from './state/store';

export interface AppParts {
  services: Services;
  store: AppStore;
  t: TFunction;
}

/** What recording and sync work with. The database and the API belong to the same one user. */
export interface AccountParts extends AppParts {
  userId: string;
  db: LocalDatabase;
  api: FleetApi;
  onSessionEnded(reason: SessionEnd): void;
}
