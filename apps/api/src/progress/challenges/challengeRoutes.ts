import { challengeSchema, languageOf, leaderboardSchema } from '@fleet/domain';
import type { Routes } from '../../platform/http/Routes.ts';
import { idParams, localeQuery, replies } from '../../platform/http/schemas.ts';
import { joinChallenge, leaveChallenge } from './joinChallenge.ts';
import { claimPrize } from './prizes.ts';
import { readableBy } from './readableBy.ts';
import { listChallenges, readChallenge } from './readChallenges.ts';
import { readLeaderboard } from './readLeaderboard.ts';

const oneChallenge = { params: idParams, response: replies(challengeSchema) };
const schemas = {
  list: {
    summary: 'List the challenges that I may see',
    response: replies(challengeSchema.array()),
  },
  read: { ...oneChallenge, summary: 'Read a challenge, with my entry' },
  join: { ...oneChallenge, summary: 'Join a challenge' },
  leave: { ...oneChallenge, summary: 'Leave a challenge' },
  claim: { ...oneChallenge, summary: 'Claim my prize, which tells its managers my name' },
  leaderboard: {
    summary: 'Read a leaderboard',
    params: idParams,
    querystring: localeQuery,
    response: replies(leaderboardSchema),
  },
};

export const challengeRoutes: Routes = async (app, { db, now }) => {
  app.get('/challenges', { schema: schemas.list }, async (request) =>
    readableBy(request, await listChallenges(db, { user: request.user, now: now() })),
  );

  app.get('/challenges/:id', { schema: schemas.read }, ({ user, params }) =>
    readChallenge(db, { user, now: now() }, params.id),
  );

  app.get(
    '/challenges/:id/leaderboard',
    { schema: schemas.leaderboard },
    ({ user, params, query }) =>
      readLeaderboard(db, { user, now: now() }, params.id, languageOf(query.locale)),
  );

  app.put('/challenges/:id/entry', { schema: schemas.join }, async ({ user, params }) => {
    const caller = { user, now: now() };
    await joinChallenge(db, caller, params.id);
    return readChallenge(db, caller, params.id);
  });

  app.delete('/challenges/:id/entry', { schema: schemas.leave }, ({ user, params }) =>
    leaveChallenge(db, { user, now: now() }, params.id),
  );

  app.put('/challenges/:id/claim', { schema: schemas.claim }, async ({ user, params }) => {
    const caller = { user, now: now() };
    await claimPrize(db, caller, params.id);
    return readChallenge(db, caller, params.id);
  });
};
