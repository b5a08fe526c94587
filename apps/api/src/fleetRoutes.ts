import { requireAccessToken } from './auth/requireAccessToken.ts';
import type { Routes } from './http/Routes.ts';

const FEATURES: Routes[] = [];

/** The routes that the app calls with an access token. */
export const fleetRoutes: Routes = async (app, services) => {
  requireAccessToken(app, services);
  for (const routes of FEATURES) await app.register(routes, services);
};
