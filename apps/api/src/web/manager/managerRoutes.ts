import cookie from '@fastify/cookie';
import type { Routes } from '../../platform/http/Routes.ts';
import { refuseCrossSiteForms } from '../../platform/pages/refuseCrossSiteForms.ts';
import { serveAssets } from '../../platform/pages/serveAssets.ts';
import { setUpPages } from '../../platform/pages/setUpPages.ts';
import { pageNotFound, requireCompany, requireRole } from '../office/access/guards.ts';
import { showRefusal } from '../office/pages/showRefusal.ts';
import { MANAGER_PATH } from '../office/paths.ts';
import { administratorDisputeRoutes, managerDisputeRoutes } from './disputes/disputeRoutes.ts';
import { helpRoutes } from './help/helpRoutes.ts';
import { requireManager } from './pages/requireManager.ts';
import { showManagerRefusal } from './pages/showManagerPage.ts';
import { payrollRoutes } from './payroll/payrollRoutes.ts';
import { reportRoutes } from './report/reportRoutes.ts';
import { stopRoutes } from './weeklyMail/stopRoutes.ts';
import { weeklyMailRoutes } from './weeklyMail/weeklyMailRoutes.ts';

/** A manager's pages. They sign in and out through the back office's. */
export const managerRoutes: Routes = async (app, services) => {
  await setUpPages(app);
  await serveAssets(app, '/assets/manager', new URL('pages/assets', import.meta.url));
  await app.register(stopRoutes, services);
  await app.register(cookieRoutes, services);
};

const cookieRoutes: Routes = async (app, services) => {
  await app.register(cookie);
  refuseCrossSiteForms(app, services);
  await app.register(signedInRoutes, services);
  await app.register(administratorRoutes, services);
};

const signedInRoutes: Routes = async (app, services) => {
  requireManager(app, services);
  app.setErrorHandler(showManagerRefusal);
  app.get(`${MANAGER_PATH}/`, async (_request, reply) => reply.redirect(MANAGER_PATH, 303));
  app.get(`${MANAGER_PATH}/*`, () => Promise.reject(pageNotFound()));
  await app.register(reportRoutes, services);
  await app.register(payrollRoutes, services);
  await app.register(managerDisputeRoutes, services);
  await app.register(helpRoutes, services);
  await app.register(weeklyMailRoutes, services);
};

/** The one page that the back office borrows, behind its own guards. */
const administratorRoutes: Routes = async (app, services) => {
  requireRole(app, services, 'administrator');
  requireCompany(app, services);
  app.setErrorHandler(showRefusal);
  await app.register(administratorDisputeRoutes, services);
};
