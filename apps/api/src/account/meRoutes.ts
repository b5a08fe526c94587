import etag from '@fastify/etag';
import {
  asOneShift,
  deletionReplySchema,
  distanceUnitFor,
  overviewReplySchema,
  profileChangesSchema,
  profileSchema,
  workingHoursSchema,
  type Profile,
} from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import { editOnce } from '../people/editOnce.ts';
import { changeProfile, changeWorkingHours, readProfile } from '../people/profiles.ts';
import { listVehicles } from '../people/vehicles/vehicles.ts';
import type { Db } from '../platform/db/database.ts';
import { isFromFirstRelease } from '../platform/http/requireServedApp.ts';
import type { Routes } from '../platform/http/Routes.ts';
import { asOfQuery, localeQuery, replies } from '../platform/http/schemas.ts';
import { readableBy } from '../progress/challenges/readableBy.ts';
import { listChallenges } from '../progress/challenges/readChallenges.ts';
import { listTips, wordTips } from '../progress/coaching/tips.ts';
import { listHelpRequests, listOwnHelpRequests } from '../progress/help/listHelpRequests.ts';
import { readRecords } from '../progress/weeks/personalRecords.ts';
import { listWaitingDisputes } from '../trips/disputes/listWaitingDisputes.ts';
import { listClaims } from '../trips/mileage/listClaims.ts';
import { readFirstTripWeek } from '../trips/readHistory.ts';
import { readLatestRevision } from '../trips/readTripPage.ts';
import { eraseOwnAccount } from './eraseUser.ts';

const schemas = {
  read: { summary: 'Read my profile', response: replies(profileSchema) },
  change: {
    summary: 'Change my profile',
    querystring: asOfQuery,
    body: profileChangesSchema,
    response: replies(profileSchema),
  },
  changeHours: {
    summary: 'Change some fields of the working hours that I have set',
    body: workingHoursSchema.partial(),
    response: replies(profileSchema),
  },
  overview: {
    summary:
      'Read my profile, vehicles, challenges, tips and disputes to decide, or 304 if the ETag still holds',
    querystring: localeQuery,
    response: replies(overviewReplySchema),
  },
  erase: { summary: 'Erase my account and all my data', response: replies(deletionReplySchema) },
};

export const meRoutes: Routes = async (app, { db, log, now }) => {
  await app.register(etag);

  app.get('/me', { schema: schemas.read }, (request) => readCallersProfile(db, request));

  app.patch('/me', { schema: schemas.change }, (request) =>
    editOnce(db, request, (trx) =>
      changeProfile(trx, request.user.id, request.body, now(), request.query.asOf),
    ),
  );

  app.patch('/me/working-hours', { schema: schemas.changeHours }, (request) =>
    editOnce(db, request, (trx) => changeWorkingHours(trx, request.user.id, request.body, now())),
  );

  app.get('/me/overview', { schema: schemas.overview }, async (request) => {
    const { user, query } = request;
    const profile = await readCallersProfile(db, request);
    return {
      profile,
      vehicles: await listVehicles(db, user.id),
      challenges: readableBy(request, await listChallenges(db, { user, now: now() })),
      tips: wordTips(await listTips(db, user.id), profile.units, query),
      disputes: user.role === 'manager' ? await listWaitingDisputes(db, { manager: user }) : [],
      helpRequests: await listHelpRequests(db, user, {
        locale: query.locale,
        unit: distanceUnitFor(profile.units, query.region),
      }),
      ownHelpRequests: await listOwnHelpRequests(db, user.id),
      mileageClaims: await listClaims(db, user.id),
      latestTripsCursor: String(await readLatestRevision(db, user.id)),
      firstTripWeek: await readFirstTripWeek(db, user.id),
      records: await readRecords(db, user.id),
    };
  });

  app.post('/me/deletion', { schema: schemas.erase }, async ({ user }) => {
    const requestedAt = now();
    await eraseOwnAccount({ db, log }, user, requestedAt);
    return { deletionRequestedAt: requestedAt.toISOString() };
  });
};

async function readCallersProfile(
  db: Db,
  request: Pick<FastifyRequest, 'user' | 'headers'>,
): Promise<Profile> {
  const profile = await readProfile(db, request.user.id);
  if (!isFromFirstRelease(request)) return profile;
  return { ...profile, workingHours: asOneShift(profile.workingHours) };
}
