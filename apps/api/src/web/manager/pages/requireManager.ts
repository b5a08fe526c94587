import type { FastifyInstance } from 'fastify';
import type { Services } from '../../../platform/services.ts';
import { requireRole } from '../../office/access/guards.ts';
import { chooseLocale } from './chooseLocale.ts';
import { type Reader, readerFor } from './reader.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Only routes behind `requireManager` have one. It sets `company` too. */
    reader: Reader;
  }
}

export function requireManager(app: FastifyInstance, services: Services): void {
  requireRole(app, services, 'manager');
  app.decorateRequest('reader');
  app.decorateRequest('company');
  app.addHook('onRequest', async (request, reply) => {
    const { units, ...company } = await services.db
      .selectFrom('users')
      .innerJoin('companies', 'companies.id', 'companyId')
      .selectAll('companies')
      .select('units')
      .where('users.id', '=', request.manager.id)
      .executeTakeFirstOrThrow();
    request.company = company;
    request.reader = readerFor(chooseLocale(reply), units, company.timeZone);
  });
}
