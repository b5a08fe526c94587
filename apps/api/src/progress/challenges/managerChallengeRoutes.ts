import {
  challengeFormSchema,
  challengeSchema,
  deletedReplySchema,
  newChallengeSchema,
} from '@fleet/domain';
import { managersOnly } from '../../people/managersOnly.ts';
import type { Routes } from '../../platform/http/Routes.ts';
import { idParams, replies } from '../../platform/http/schemas.ts';
import { cancelChallenge, deleteDraft, endChallenge } from './closeChallenge.ts';
import { markPrizeGiven } from './prizes.ts';
import { readChallenge } from './readChallenges.ts';
import { createChallenge, editChallenge } from './saveChallenge.ts';

const oneChallenge = { params: idParams, response: replies(challengeSchema) };
const schemas = {
  create: {
    summary: 'Create a challenge (managers)',
    body: newChallengeSchema,
    response: replies(challengeSchema),
  },
  edit: {
    ...oneChallenge,
    summary: 'Edit or publish a challenge (managers)',
    body: challengeFormSchema,
  },
  end: { ...oneChallenge, summary: 'Finish a running challenge now (managers)' },
  cancel: { ...oneChallenge, summary: 'Cancel a challenge (managers)' },
  give: { ...oneChallenge, summary: 'Mark a claimed prize as given (managers)' },
  delete: {
    summary: 'Delete a draft (managers)',
    params: idParams,
    response: replies(deletedReplySchema),
  },
};

export const managerChallengeRoutes: Routes = async (app, { db, now }) => {
  app.addHook('onRequest', managersOnly);

  app.post('/challenges', { schema: schemas.create }, async ({ user, body: { id, ...form } }) => {
    const caller = { user, now: now() };
    await createChallenge(db, caller, id, form);
    return readChallenge(db, caller, id);
  });

  app.put('/challenges/:id', { schema: schemas.edit }, async ({ user, params, body }) => {
    const caller = { user, now: now() };
    await editChallenge(db, caller, params.id, body);
    return readChallenge(db, caller, params.id);
  });

  app.post('/challenges/:id/end', { schema: schemas.end }, async ({ user, params }) => {
    const caller = { user, now: now() };
    await endChallenge(db, caller, params.id);
    return readChallenge(db, caller, params.id);
  });

  app.post('/challenges/:id/cancel', { schema: schemas.cancel }, async ({ user, params }) => {
    const caller = { user, now: now() };
    await cancelChallenge(db, caller, params.id);
    return readChallenge(db, caller, params.id);
  });

  app.put('/prizes/:id/given', { schema: schemas.give }, async ({ user, params }) => {
    const caller = { user, now: now() };
    return readChallenge(db, caller, await markPrizeGiven(db, caller, params.id));
  });

  app.delete('/challenges/:id', { schema: schemas.delete }, async ({ user, params }) => {
    await deleteDraft(db, { user, now: now() }, params.id);
    return { deletedId: params.id };
  });
};
