import { erasureSchema } from '@fleet/domain';
import { isErased } from '../people/accounts.ts';
import type { Routes } from '../platform/http/Routes.ts';
import { idParams, replies } from '../platform/http/schemas.ts';

const schema = {
  summary: 'Say whether the account with this id has been erased',
  security: [],
  params: idParams,
  response: replies(erasureSchema),
};

/**
 * For a phone that still holds someone's data after their sign-in has ended. It takes no token,
 * since theirs may be revoked or long expired. An id in use gets the same answer as an unknown one.
 */
export const erasureRoutes: Routes = async (app, { db }) => {
  app.get('/erasures/:id', { schema }, async ({ params: { id } }) => ({
    id,
    isErased: await isErased(db, id),
  }));
};
