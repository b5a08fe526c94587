import type { FastifyRequest } from 'fastify';
import type { Routes } from '../../../platform/http/Routes.ts';
import { idInPath } from '../access/guards.ts';
import { inviteeSchema } from '../invitations/invitePeople.ts';
import { redirectWithNotice } from '../pages/notices.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { peoplePath } from '../paths.ts';
import { erasePerson, resendInvitation, setRole, setStatus } from './changePerson.ts';
import { protectionOf } from './protectionOf.ts';
import { type PersonKey, readPerson } from './readPeople.ts';

const ROUTE = `${peoplePath(':companyId')}/:personId`;

const roleSchema = { body: inviteeSchema.pick({ role: true }) };

export const personRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(ROUTE, async (request, reply) => {
    const key = keyOf(request);
    const person = await readPerson(db, key);
    const form = { typed: person };
    return showOfficePage(reply, 'people/personPage', {
      title: person.displayName,
      section: 'people',
      person,
      protection: await protectionOf(db, { ...key, ...person }, request.administrator),
      form,
    });
  });

  app.post(`${ROUTE}/role`, { schema: roleSchema }, async (request, reply) => {
    await setRole(db, request.administrator, keyOf(request), request.body.role);
    return redirectWithNotice(reply, pageOf(request), 'saved');
  });

  app.post(`${ROUTE}/resend`, async (request, reply) => {
    const isQueued = await resendInvitation(services, request.administrator, keyOf(request));
    return redirectWithNotice(reply, pageOf(request), isQueued ? 'invited' : 'invited_just_now');
  });

  app.post(`${ROUTE}/deactivate`, async (request, reply) => {
    await setStatus(services, request.administrator, keyOf(request), 'deactivated');
    return redirectWithNotice(reply, pageOf(request), 'person_deactivated');
  });

  app.post(`${ROUTE}/reactivate`, async (request, reply) => {
    await setStatus(services, request.administrator, keyOf(request), 'active');
    return redirectWithNotice(reply, pageOf(request), 'person_reactivated');
  });

  app.get(`${ROUTE}/erase`, async (request, reply) => {
    const person = await readPerson(db, keyOf(request));
    const title = `Erase ${person.displayName}?`;
    return showOfficePage(reply, 'people/erasePage', { title, section: 'people', person });
  });

  app.post(`${ROUTE}/erase`, async (request, reply) => {
    await erasePerson(services, request.administrator, keyOf(request));
    return redirectWithNotice(reply, peoplePath(request.company.id), 'person_erased');
  });
};

function keyOf(request: FastifyRequest): PersonKey {
  return { companyId: request.company.id, personId: idInPath(request, 'personId') };
}

function pageOf(request: FastifyRequest): string {
  const { companyId, personId } = keyOf(request);
  return `${peoplePath(companyId)}/${personId}`;
}
