import type { Routes } from '../../../platform/http/Routes.ts';
import { SECTIONS } from '../pages/sections.ts';
import { showManagerPage } from '../pages/showManagerPage.ts';

export const reportRoutes: Routes = async (app) => {
  app.get(SECTIONS.report.path, async ({ reader }, reply) =>
    showManagerPage(reply, 'report/reportPage', {
      title: SECTIONS.report.name[reader.language],
      section: 'report',
    }),
  );
};
