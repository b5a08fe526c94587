import { coachingTipSchema } from '@fleet/domain';
import { editOnce } from '../../people/editOnce.ts';
import { readProfile } from '../../people/profiles.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { idParams, localeQuery, replies } from '../../platform/http/schemas.ts';
import { listTips, markTipRead, wordTips } from './tips.ts';

const schemas = {
  list: {
    summary: 'List my latest tips',
    querystring: localeQuery,
    response: replies(coachingTipSchema.array()),
  },
  markRead: {
    summary: 'Mark a tip as read',
    params: idParams,
    querystring: localeQuery,
    response: replies(coachingTipSchema),
  },
};

export const coachingRoutes: Routes = async (app, { db, now }) => {
  app.get('/coaching/tips', { schema: schemas.list }, async ({ user, query }) => {
    const { units } = await readProfile(db, user.id);
    return wordTips(await listTips(db, user.id), units, query);
  });

  app.put('/coaching/tips/:id/read', { schema: schemas.markRead }, async (request) => {
    const { user, params, query } = request;
    const { units } = await readProfile(db, user.id);
    const tip = await editOnce(db, request, (trx) =>
      markTipRead(trx, { userId: user.id, id: params.id }, now()),
    );
    return wordTips([tip], units, query)[0];
  });
};
