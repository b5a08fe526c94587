import { exportPageSchema } from '@fleet/domain';
import { z } from 'zod';
import type { Routes } from '../../platform/http/Routes.ts';
import { replies } from '../../platform/http/schemas.ts';
import { exportCursorSchema, readExportPage } from './readExportPage.ts';

const schema = {
  summary: 'Read all that is held on me, a page of files at a time',
  querystring: z.object({ page: exportCursorSchema.optional() }),
  response: replies(exportPageSchema),
};

export const exportRoutes: Routes = async (app, { db }) => {
  app.get('/me/export', { schema }, ({ user, query }) => readExportPage(db, user.id, query.page));
};
