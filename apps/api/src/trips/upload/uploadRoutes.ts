import {
  CHUNK_CONTENT_TYPE,
  chunkReceiptSchema,
  errorReplySchema,
  MAX_CHUNKS_PER_TRIP,
  MAX_PACKED_CHUNK_BYTES,
  tripEndSchema,
  tripStatusReplySchema,
} from '@fleet/domain';
import { z } from 'zod';
import type { Routes } from '../../platform/http/Routes.ts';
import { idParams, replies } from '../../platform/http/schemas.ts';
import { endTrip } from './endTrip.ts';
import { storeChunk } from './storeChunk.ts';

/** Room for the stops and estimated legs of the longest round. */
const MAX_END_BYTES = 256 * 1024;

const seqSchema = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number)
  .pipe(z.int().lt(MAX_CHUNKS_PER_TRIP));

const schemas = {
  chunk: {
    summary: 'Store one chunk of a trip',
    params: idParams,
    querystring: z.object({ seq: seqSchema }),
    consumes: [CHUNK_CONTENT_TYPE],
    body: z
      .instanceof(Buffer, { error: `must be sent as ${CHUNK_CONTENT_TYPE}` })
      .meta({ type: 'string', format: 'binary' }),
    response: { 202: chunkReceiptSchema, default: errorReplySchema },
  },
  end: {
    summary: 'End an upload and start its analysis',
    params: idParams,
    body: tripEndSchema,
    response: replies(tripStatusReplySchema),
  },
};

export const uploadRoutes: Routes = async (app, { db, now }) => {
  app.addContentTypeParser(
    CHUNK_CONTENT_TYPE,
    { parseAs: 'buffer', bodyLimit: MAX_PACKED_CHUNK_BYTES },
    (_request, bytes, done) => done(null, bytes),
  );

  app.post('/trips/:id/chunks', { schema: schemas.chunk }, async (request, reply) => {
    const key = { userId: request.user.id, tripId: request.params.id };
    const { seq } = request.query;
    await storeChunk(db, { ...key, seq, packed: request.body, receivedAt: now() });
    return reply.code(202).send({ tripId: key.tripId, seq });
  });

  const endOptions = { schema: schemas.end, bodyLimit: MAX_END_BYTES };
  app.post('/trips/:id/end', endOptions, async ({ user, params, body }) => ({
    id: params.id,
    status: await endTrip(db, { userId: user.id, tripId: params.id }, body, now()),
  }));
};
