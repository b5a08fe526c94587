import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Account } from '../../../people/accounts.ts';
import { isOperator } from '../../../people/administrators.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import type { CompanyRow } from '../../../platform/db/tables/people.ts';
import { ApiError } from '../../../platform/http/ApiError.ts';
import { carryOutFormsOnce } from '../../../platform/pages/carryOutFormsOnce.ts';
import type { Services } from '../../../platform/services.ts';
import { countWaitingDisputes } from '../../../trips/disputes/listWaitingDisputes.ts';
import { MANAGER_PATH, OFFICE_PATH, SIGN_IN_PATH } from '../paths.ts';
import { forgetAskedPage, rememberAskedPage } from './askedPage.ts';
import { findSignedIn, sessionCookie, type SignedIn } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** `requireRole` sets the one of these that it asks for, and the other for someone with both. */
    administrator: Administrator;
    manager: Account;
    /** The company in the path. Only routes behind `requireCompany` have one. */
    company: CompanyRow;
    /** How many of its disputes this administrator has to decide. */
    waitingDisputes: number;
  }
}

const SUSPENDED = 'Nothing has been erased. Ask the operator of this service to reactivate it.';

export const pageNotFound = (): ApiError =>
  new ApiError('not_found', 'The address is wrong, or what it showed has been erased.');

export function firstPageOf({ administrator, manager }: SignedIn): string | undefined {
  if (administrator) return OFFICE_PATH;
  return manager && MANAGER_PATH;
}

/** Lets in whoever is signed in with this role, and carries each of their forms out once. */
export function requireRole(app: FastifyInstance, services: Services, role: keyof SignedIn): void {
  app.decorateRequest('administrator');
  app.decorateRequest('manager');
  app.addHook('onRequest', async (request, reply) => {
    const signedIn = await findSignedIn(services, request);
    if (!signedIn[role]) return turnAway(reply, signedIn);
    forgetAskedPage(reply);
    Object.assign(request, signedIn);
  });
  carryOutFormsOnce(app, services, sessionCookie(services.publicUrl).readOrRenew);
}

/** To the pages of the role that they do have, or else to sign in. */
function turnAway(reply: FastifyReply, signedIn: SignedIn): FastifyReply {
  const firstPage = firstPageOf(signedIn);
  if (!firstPage) rememberAskedPage(reply);
  return reply.redirect(firstPage ?? SIGN_IN_PATH, 303);
}

/** Lets in operators, and the company's own administrators unless it is suspended. */
export function requireCompany(app: FastifyInstance, { db }: Services): void {
  app.decorateRequest('company');
  app.decorateRequest('waitingDisputes');
  app.addHook('onRequest', async (request) => {
    const { administrator } = request;
    const company = await db
      .selectFrom('companies')
      .selectAll()
      .where('id', '=', idInPath(request, 'companyId'))
      .executeTakeFirstOrThrow(pageNotFound);
    if (!isOperator(administrator)) {
      // 404 for another company too: 403 would reveal that it exists.
      if (company.id !== administrator.companyId) throw pageNotFound();
      if (company.status === 'suspended') throw new ApiError('company_suspended', SUSPENDED);
    }
    request.company = company;
    request.waitingDisputes = await countWaitingDisputes(db, {
      administrator,
      companyId: company.id,
    });
  });
}

export async function operatorsOnly({ administrator }: FastifyRequest): Promise<void> {
  if (!isOperator(administrator)) throw new ApiError('forbidden', 'Only an operator can do this.');
}

export function idInPath({ params }: FastifyRequest, name: string): string {
  const id = z.record(z.string(), z.uuid()).safeParse(params).data?.[name];
  if (!id) throw pageNotFound();
  return id;
}
