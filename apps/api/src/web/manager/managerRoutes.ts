import cookie from '@fastify/cookie';
import type { Routes } from '../../platform/http/Routes.ts';
import { refuseCrossSiteForms } from '../../platform/pages/refuseCrossSiteForms.ts';
import { serveAssets } from '../../platform/pages/serveAssets.ts';
import { setUpPages } from '../../platform/pages/setUpPages.ts';
import { wordsForBrowser } from '../../platform/pages/words/wordsForBrowser.ts';
import { pageNotFound } from '../office/access/guards.ts';
import { MANAGER_PATH } from '../office/paths.ts';
import { requireManager } from './pages/requireManager.ts';
import { showManagerRefusal } from './pages/showManagerPage.ts';
import { payrollRoutes } from './payroll/payrollRoutes.ts';
import { reportRoutes } from './report/reportRoutes.ts';

/** A manager's pages. They sign in and out through the back office's. */
export const managerRoutes: Routes = async (app, services) => {
  await setUpPages(app, [], wordsForBrowser);
  await app.register(cookie);
  refuseCrossSiteForms(app, services);
  await serveAssets(app, '/assets/manager', new URL('pages/assets', import.meta.url));
  await app.register(signedInRoutes, services);
};

const signedInRoutes: Routes = async (app, services) => {
  requireManager(app, services);
  app.setErrorHandler(showManagerRefusal);
  app.get(`${MANAGER_PATH}/`, async (_request, reply) => reply.redirect(MANAGER_PATH, 303));
  app.get(`${MANAGER_PATH}/*`, () => Promise.reject(pageNotFound()));
  await app.register(reportRoutes, services);
  await app.register(payrollRoutes, services);
};
