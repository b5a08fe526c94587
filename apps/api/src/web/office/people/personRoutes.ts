import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { listTeams } from '../../../people/teams/management.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { idInPath } from '../access/guards.ts';
import { inviteeSchema } from '../invitations/invitePeople.ts';
import { redirectWithNotice } from '../pages/notices.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { peoplePath } from '../paths.ts';
import { erasePerson, resendInvitation, setPlacement, setStatus } from './changePerson.ts';
import { teamsChosenIn, versionOf } from './placement.ts';
import { protectionOf } from './protectionOf.ts';
import { type PersonKey, readPerson } from './readPeople.ts';

const ROUTE = `${peoplePath(':companyId')}/:personId`;

const roleSchema = { body: inviteeSchema.pick({ role: true }).catchall(z.string()) };

const CHANGED_MEANWHILE =
  'Nothing was saved, because this person was changed after you opened the page. It now shows that change. Make yours again.';

export const personRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(ROUTE, (_request, reply) => showPerson(db, reply));

  app.post(`${ROUTE}/role`, { schema: roleSchema }, async (request, reply) => {
    const { administrator, body } = request;
    const chosen = { role: body.role, ...teamsChosenIn(body) };
    const isSaved = await setPlacement(db, administrator, keyOf(request), chosen, body.was);
    if (!isSaved) return showPerson(db, reply.code(409), { role: CHANGED_MEANWHILE });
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

async function showPerson(db: Db, reply: FastifyReply, problems = {}): Promise<string> {
  const key = keyOf(reply.request);
  const person = await readPerson(db, key);
  const teams = await listTeams(db, key.companyId);
  return showOfficePage(reply, 'people/personPage', {
    title: person.displayName,
    section: 'people',
    person,
    teams,
    version: versionOf(person, teams),
    protection: await protectionOf(db, { ...key, ...person }, reply.request.administrator),
    form: { typed: person, problems },
  });
}

function keyOf(request: FastifyRequest): PersonKey {
  return { companyId: request.company.id, personId: idInPath(request, 'personId') };
}

function pageOf(request: FastifyRequest): string {
  const { companyId, personId } = keyOf(request);
  return `${peoplePath(companyId)}/${personId}`;
}
