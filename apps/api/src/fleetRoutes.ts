import rateLimit from '@fastify/rate-limit';
import { requireAccessToken } from './auth/requireAccessToken.ts';
import { challengeRoutes } from './challenges/challengeRoutes.ts';
import { managerChallengeRoutes } from './challenges/managerChallengeRoutes.ts';
import { coachingRoutes } from './coaching/coachingRoutes.ts';
import { disputeRoutes } from './disputes/disputeRoutes.ts';
import { exportRoutes } from './export/exportRoutes.ts';
import type { Routes } from './http/Routes.ts';
import { mapRoutes } from './maps/mapRoutes.ts';
import { meRoutes } from './people/meRoutes.ts';
import { recordingHealthRoutes } from './recordingHealth/recordingHealthRoutes.ts';
import { statsRoutes } from './stats/statsRoutes.ts';
import { tripRoutes } from './trips/tripRoutes.ts';
import { uploadRoutes } from './trips/upload/uploadRoutes.ts';
import { vehicleRoutes } from './vehicles/vehicleRoutes.ts';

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
  statsRoutes,
  challengeRoutes,
  managerChallengeRoutes,
  coachingRoutes,
  mapRoutes,
];

/** The routes that the app calls with an access token. */
export const fleetRoutes: Routes = async (app, services) => {
  requireAccessToken(app, services);
  await app.register(rateLimit, { max: CALLS_A_MINUTE, keyGenerator: ({ user }) => user.id });
  for (const routes of FEATURES) await app.register(routes, services);
};
