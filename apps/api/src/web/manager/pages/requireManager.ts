import type { FastifyInstance } from 'fastify';
import type { Account } from '../../../people/accounts.ts';
import { carryOutFormsOnce } from '../../../platform/pages/carryOutFormsOnce.ts';
import type { Services } from '../../../platform/services.ts';
import { forgetAskedPage } from '../../office/access/askedPage.ts';
import { turnAway } from '../../office/access/guards.ts';
import { findSignedIn } from '../../office/access/sessions.ts';
import { sessionCookie } from '../../office/cookies.ts';
import { chooseLocale } from './chooseLocale.ts';
import { type Reader, readerFor } from './reader.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Only routes behind `requireManager` have these two. It sets `company` too. */
    manager: Account;
    reader: Reader;
  }
}

export function requireManager(app: FastifyInstance, services: Services): void {
  app.decorateRequest('manager');
  app.decorateRequest('reader');
  app.decorateRequest('company');
  app.decorateRequest('administrator');
  app.addHook('onRequest', async (request, reply) => {
    const signedIn = await findSignedIn(services, request);
    const { manager, administrator } = signedIn;
    if (!manager) return turnAway(reply, signedIn);
    forgetAskedPage(reply);

    const { units, ...company } = await services.db
      .selectFrom('users')
      .innerJoin('companies', 'companies.id', 'companyId')
      .selectAll('companies')
      .select('units')
      .where('users.id', '=', manager.id)
      .executeTakeFirstOrThrow();
    request.manager = manager;
    request.company = company;
    request.reader = readerFor(chooseLocale(reply), units, company.timeZone);
    if (administrator) request.administrator = administrator;
  });
  carryOutFormsOnce(app, services, sessionCookie(services.publicUrl).readOrRenew);
}
