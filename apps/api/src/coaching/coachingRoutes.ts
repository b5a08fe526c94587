import { coachingTipSchema } from '@fleet/domain';
import type { Routes } from '../http/Routes.ts';
import { idParams, replies } from '../http/schemas.ts';
import { listTips, markTipRead } from './tips.ts';

const schemas = {
  list: { summary: 'List my latest tips', response: replies(coachingTipSchema.array()) },
  markRead: {
    summary: 'Mark a tip as read',
    params: idParams,
    response: replies(coachingTipSchema),
  },
};

export const coachingRoutes: Routes = async (app, { db, now }) => {
  app.get('/coaching/tips', { schema: schemas.list }, ({ user }) => listTips(db, user.id));

  app.put('/coaching/tips/:id/read', { schema: schemas.markRead }, ({ user, params }) =>
    markTipRead(db, { userId: user.id, id: params.id }, now()),
  );
};
