import {
  claimRequestSchema,
  mileageClaimSchema,
  monthSchema,
  tripNoteSchema,
  tripPurposeSchema,
  tripSchema,
} from '@fleet/domain';
import { z } from 'zod';
import { editOnce } from '../../people/editOnce.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { asOfQuery, idParams, replies } from '../../platform/http/schemas.ts';
import { labelTrip } from '../labelTrip.ts';
import { submitClaim } from './submitClaim.ts';

const oneLabel = { params: idParams, querystring: asOfQuery, response: replies(tripSchema) };
const schemas = {
  purpose: {
    ...oneLabel,
    summary: 'Say whether a trip was business or private',
    body: tripPurposeSchema,
  },
  note: { ...oneLabel, summary: 'Set or remove my own note on a trip', body: tripNoteSchema },
  submit: {
    summary: 'Submit a month’s business distance for each vehicle, as I saw it',
    params: z.object({ month: monthSchema }),
    body: claimRequestSchema,
    response: replies(mileageClaimSchema),
  },
};

export const mileageRoutes: Routes = async (app, { db, now }) => {
  app.put('/trips/:id/purpose', { schema: schemas.purpose }, (request) => {
    const { user, params, body, query } = request;
    const key = { userId: user.id, tripId: params.id };
    return editOnce(db, request, (trx) => labelTrip(trx, key, 'purpose', body.purpose, query.asOf));
  });

  app.put('/trips/:id/note', { schema: schemas.note }, (request) => {
    const { user, params, body, query } = request;
    const key = { userId: user.id, tripId: params.id };
    return editOnce(db, request, (trx) => labelTrip(trx, key, 'note', body.note, query.asOf));
  });

  app.put('/mileage/:month', { schema: schemas.submit }, ({ user, params, body }) =>
    submitClaim(db, { userId: user.id, month: params.month }, body, now()),
  );
};
