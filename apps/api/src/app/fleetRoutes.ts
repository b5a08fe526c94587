import rateLimit from '@fastify/rate-limit';
import { exportRoutes } from '../account/export/exportRoutes.ts';
import { meRoutes } from '../account/meRoutes.ts';
import { vehicleRoutes } from '../account/vehicleRoutes.ts';
import { requireAccessToken } from '../people/signIn/requireAccessToken.ts';
import { takeTurns } from '../people/takeTurns.ts';
import { requireServedApp } from '../platform/http/requireServedApp.ts';
import type { Routes } from '../platform/http/Routes.ts';
import { challengeRoutes } from '../progress/challenges/challengeRoutes.ts';
import { managerChallengeRoutes } from '../progress/challenges/managerChallengeRoutes.ts';
import { coachingRoutes } from '../progress/coaching/coachingRoutes.ts';
import { helpRoutes } from '../progress/help/helpRoutes.ts';
import { recordingHealthRoutes } from '../progress/recordingHealth/recordingHealthRoutes.ts';
import { statsRoutes } from '../progress/statsRoutes.ts';
import { disputeRoutes } from '../trips/disputes/disputeRoutes.ts';
import { mapRoutes } from '../trips/maps/mapRoutes.ts';
import { mileageRoutes } from '../trips/mileage/mileageRoutes.ts';
import { tripRoutes } from '../trips/tripRoutes.ts';
import { uploadRoutes } from '../trips/upload/uploadRoutes.ts';

/** For one user at one process. A phone that uploads a long backlog stays well below it. */
export const CALLS_A_MINUTE = 3000;

const FEATURES: Routes[] = [
  meRoutes,
  exportRoutes,
  recordingHealthRoutes,
  vehicleRoutes,
  uploadRoutes,
  tripRoutes,
  disputeRoutes,
  mileageRoutes,
  statsRoutes,
  challengeRoutes,
  managerChallengeRoutes,
  coachingRoutes,
  helpRoutes,
  mapRoutes,
];

/** The routes that the app calls with an access token. */
export const fleetRoutes: Routes = async (app, services) => {
  requireAccessToken(app, services);
  // Second, so that an old app still stops recording when its account is closed.
  app.addHook('onRequest', requireServedApp);
  await app.register(rateLimit, { max: CALLS_A_MINUTE, keyGenerator: ({ user }) => user.id });
  takeTurns(app);
  for (const routes of FEATURES) await app.register(routes, services);
};
