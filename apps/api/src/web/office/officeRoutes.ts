import cookie from '@fastify/cookie';
import type { Routes } from '../../platform/http/Routes.ts';
import { refuseCrossSiteForms } from '../../platform/pages/refuseCrossSiteForms.ts';
import { serveAssets } from '../../platform/pages/serveAssets.ts';
import { setUpPages } from '../../platform/pages/setUpPages.ts';
import { pageNotFound, requireCompany, requireRole } from './access/guards.ts';
import { officeSignInRoutes } from './access/officeSignInRoutes.ts';
import { newAddressRoutes } from './addresses/newAddressRoutes.ts';
import { administratorRoutes } from './administrators/administratorRoutes.ts';
import { companyAuditRoutes, wholeAuditRoutes } from './audit/auditRoutes.ts';
import { companyListRoutes } from './companies/companyListRoutes.ts';
import { settingsRoutes } from './companies/settingsRoutes.ts';
import { heldAddressRoutes } from './heldAddresses/heldAddressRoutes.ts';
import { importRoutes } from './import/importRoutes.ts';
import { reminderRoutes } from './invitations/reminderRoutes.ts';
import { showRefusal } from './pages/showRefusal.ts';
import { COMPANIES_PATH, OFFICE_PATH, peoplePath } from './paths.ts';
import { peopleRoutes } from './people/peopleRoutes.ts';
import { personRoutes } from './people/personRoutes.ts';
import { teamRoutes } from './teams/teamRoutes.ts';

/** The back office. Each level below adds a guard to those of the level above. */
export const officeRoutes: Routes = async (app, services) => {
  await setUpPages(app);
  await app.register(cookie);
  refuseCrossSiteForms(app, services);
  await serveAssets(app, '/assets/office', new URL('pages/assets', import.meta.url));
  await app.register(officeSignInRoutes, services);
  await app.register(newAddressRoutes, services);
  await app.register(signedInRoutes, services);
};

const signedInRoutes: Routes = async (app, services) => {
  requireRole(app, services, 'administrator');
  app.setErrorHandler(showRefusal);
  app.get(OFFICE_PATH, async ({ administrator: { companyId } }, reply) =>
    reply.redirect(companyId ? peoplePath(companyId) : COMPANIES_PATH, 303),
  );
  app.get(`${OFFICE_PATH}/`, async (_request, reply) => reply.redirect(OFFICE_PATH, 303));
  app.get(`${OFFICE_PATH}/*`, () => Promise.reject(pageNotFound()));
  await app.register(companyListRoutes, services);
  await app.register(heldAddressRoutes, services);
  await app.register(wholeAuditRoutes, services);
  await app.register(companyRoutes, services);
};

const companyRoutes: Routes = async (app, services) => {
  requireCompany(app, services);
  await app.register(peopleRoutes, services);
  await app.register(personRoutes, services);
  await app.register(reminderRoutes, services);
  await app.register(teamRoutes, services);
  await app.register(importRoutes, services);
  await app.register(administratorRoutes, services);
  await app.register(settingsRoutes, services);
  await app.register(companyAuditRoutes, services);
};
