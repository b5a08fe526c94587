import { recordingHealthSchema } from '@fleet/domain';
import type { Routes } from '../../platform/http/Routes.ts';
import { replies } from '../../platform/http/schemas.ts';
import { saveRecordingHealth } from './saveRecordingHealth.ts';

const schema = {
  summary: 'Say whether my phone would record a trip',
  body: recordingHealthSchema,
  response: replies(recordingHealthSchema),
};

export const recordingHealthRoutes: Routes = async (app, { db, now }) => {
  app.put('/me/recording-health', { schema }, async ({ user, body }) => {
    await saveRecordingHealth(db, user.id, { ...body, reportedAt: now() });
    return body;
  });
};
