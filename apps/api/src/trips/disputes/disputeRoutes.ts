import {
  decisionReplySchema,
  decisionSchema,
  disputeSchema,
  newDisputeSchema,
  ownDisputesSchema,
  tripSchema,
} from '@fleet/domain';
import { z } from 'zod';
import { editOnce } from '../../people/editOnce.ts';
import { managersOnly } from '../../people/managersOnly.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { idParams, replies } from '../../platform/http/schemas.ts';
import { decideDispute } from './decideDispute.ts';
import { disputeEvent } from './disputeEvent.ts';
import { listOwnDisputes } from './listOwnDisputes.ts';
import { listWaitingDisputes } from './listWaitingDisputes.ts';

const schemas = {
  dispute: {
    summary: 'Dispute an event of my trip',
    params: idParams,
    body: newDisputeSchema,
    response: replies(tripSchema),
  },
  listOwn: {
    summary: 'List my latest disputes and their outcomes',
    response: replies(ownDisputesSchema),
  },
  list: {
    summary: 'List the disputes that wait for my decision (managers)',
    response: replies(z.array(disputeSchema)),
  },
  decide: {
    summary: 'Accept or decline a dispute (managers)',
    params: idParams,
    body: decisionSchema,
    response: replies(decisionReplySchema),
  },
};

export const disputeRoutes: Routes = async (app, { db, now }) => {
  app.post('/trips/:id/disputes', { schema: schemas.dispute }, (request) => {
    const key = { userId: request.user.id, tripId: request.params.id };
    return editOnce(db, request, (trx) => disputeEvent(trx, key, request.body, now()));
  });

  app.get('/me/disputes', { schema: schemas.listOwn }, async ({ user }) => ({
    disputes: await listOwnDisputes(db, user.id),
  }));

  app.get('/disputes', { schema: schemas.list, onRequest: managersOnly }, ({ user }) =>
    listWaitingDisputes(db, { manager: user }),
  );

  app.put(
    '/disputes/:id/decision',
    { schema: schemas.decide, onRequest: managersOnly },
    async ({ user, params, body }) => {
      const decided = { id: params.id, decision: body.decision };
      await decideDispute(db, { manager: user }, decided, now());
      return decided;
    },
  );
};
