import {
  deletedReplySchema,
  historyPageSchema,
  instantSchema,
  splitHistoryKey,
  summaryPageSchema,
  tripExclusionSchema,
  tripExtentSchema,
  tripPageSchema,
  tripSchema,
  tripVehicleSchema,
  type Trip,
} from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Account } from '../people/accounts.ts';
import { editOnce } from '../people/editOnce.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey } from '../platform/db/tables/trips.ts';
import type { Routes } from '../platform/http/Routes.ts';
import { asOfQuery, idParams, replies } from '../platform/http/schemas.ts';
import { deleteTrip } from './deleteTrip.ts';
import { assignVehicle, denyRides, retryAnalysis, setExclusion } from './editTrip.ts';
import { holdEditedDrive } from './holdDrive.ts';
import { readHistoryPage } from './readHistory.ts';
import { readTrip } from './readTrip.ts';
import { CHANGES_PER_PAGE, readTripPage } from './readTripPage.ts';

const SUMMARIES_PER_PAGE = 200;

const cursorSchema = z.string().regex(/^\d{0,15}$/, 'must be the cursor of an earlier page');
const rangeSchema = z.object({
  from: instantSchema.optional(),
  before: z
    .string()
    .transform(splitHistoryKey)
    .pipe(z.object({ startAt: instantSchema, id: z.uuid().optional() }))
    .optional(),
});

const oneTrip = { params: idParams, response: replies(tripSchema) };
const oneMark = { ...oneTrip, querystring: asOfQuery };
const schemas = {
  page: {
    summary: 'List my trips that changed or were deleted after a cursor',
    querystring: z.object({ since: cursorSchema.default('0') }),
    response: replies(tripPageSchema),
  },
  history: {
    summary: 'List my trips, newest first',
    querystring: rangeSchema,
    response: replies(historyPageSchema),
  },
  summaries: {
    summary: 'List my trips without routes or events, newest first',
    querystring: rangeSchema,
    response: replies(summaryPageSchema),
  },
  read: { ...oneTrip, summary: 'Read a trip' },
  delete: {
    summary: 'Erase a trip and its copies. The body stands in for one that the server lacks',
    params: idParams,
    body: tripExtentSchema.nullish(),
    response: replies(deletedReplySchema),
  },
  assignVehicle: { ...oneMark, summary: 'Change the vehicle of a trip', body: tripVehicleSchema },
  exclude: { ...oneMark, summary: 'Mark a trip as "not a driver"', body: tripExclusionSchema },
  include: { ...oneMark, summary: 'Undo "not a driver"' },
  denyRides: { ...oneTrip, summary: 'Count the stretches that were taken for a train or a ferry' },
  retry: { ...oneTrip, summary: 'Analyse a failed trip again' },
};

export const tripRoutes: Routes = async (app, { db, now }) => {
  /** For an edit that can change what a trip counts for. */
  function editCounting(
    request: FastifyRequest<{ Params: { id: string } }>,
    edit: (trx: Db) => Promise<Trip>,
  ): Promise<Trip> {
    return editOnce(db, request, async (trx) => {
      await holdEditedDrive(trx, keyOf(request), now());
      return edit(trx);
    });
  }

  app.get('/trips', { schema: schemas.page }, ({ user, query }) =>
    readTripPage(db, user.id, Number(query.since)),
  );

  app.get('/trips/history', { schema: schemas.history }, ({ user, query }) =>
    readHistoryPage(db, user.id, query, CHANGES_PER_PAGE),
  );

  app.get('/trips/summaries', { schema: schemas.summaries }, ({ user, query }) =>
    readHistoryPage(db, user.id, query, SUMMARIES_PER_PAGE),
  );

  app.get('/trips/:id', { schema: schemas.read }, (request) => readTrip(db, keyOf(request)));

  app.delete('/trips/:id', { schema: schemas.delete }, async (request) => {
    await editOnce(db, request, (trx) => deleteTrip(trx, keyOf(request), now(), request.body));
    return { deletedId: request.params.id };
  });

  app.put('/trips/:id/vehicle', { schema: schemas.assignVehicle }, (request) =>
    editCounting(request, (trx) =>
      assignVehicle(trx, keyOf(request), request.body.vehicleId, now(), request.query.asOf),
    ),
  );

  app.put('/trips/:id/exclusion', { schema: schemas.exclude }, (request) =>
    editCounting(request, (trx) =>
      setExclusion(trx, keyOf(request), request.body.reason, now(), request.query.asOf),
    ),
  );

  app.delete('/trips/:id/exclusion', { schema: schemas.include }, (request) =>
    editCounting(request, (trx) =>
      setExclusion(trx, keyOf(request), null, now(), request.query.asOf),
    ),
  );

  app.delete('/trips/:id/rides', { schema: schemas.denyRides }, (request) =>
    editCounting(request, (trx) => denyRides(trx, keyOf(request), now())),
  );

  app.post('/trips/:id/retry', { schema: schemas.retry }, (request) =>
    editOnce(db, request, (trx) => retryAnalysis(trx, keyOf(request))),
  );
};

function keyOf({ user, params }: { user: Account; params: { id: string } }): TripKey {
  return { userId: user.id, tripId: params.id };
}
