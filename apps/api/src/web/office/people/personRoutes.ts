import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { listTeams } from '../../../people/teams/management.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { idInPath } from '../access/guards.ts';
import { INVITED, inviteeSchema } from '../invitations/invitePeople.ts';
import { formShowing, savedNotice } from '../pages/edits.ts';
import { formSchema, type FormState } from '../pages/forms.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { peoplePath } from '../paths.ts';
import {
  erasePerson,
  resendInvitation,
  setDetails,
  setPlacement,
  setStatus,
  withdrawNewAddress,
} from './changePerson.ts';
import { checkDetails, detailsOf } from './details.ts';
import { placementOf, teamsChosenIn } from './placement.ts';
import { protectionOf } from './protectionOf.ts';
import { type PersonKey, readPerson } from './readPeople.ts';

const ROUTE = `${peoplePath(':companyId')}/:personId`;

const roleSchema = { body: inviteeSchema.pick({ role: true }).catchall(z.string()) };

const ASKED_TO_CONFIRM = 'They are asked to confirm the new address. Any other change is saved.';
const INVITED_JUST_NOW = 'An invitation was requested minutes ago, so no second one was sent.';

const STATUS_FORMS = [
  {
    action: 'deactivate',
    status: 'deactivated',
    done: 'This person is deactivated.',
    needless: 'This person was deactivated already.',
  },
  {
    action: 'reactivate',
    status: 'active',
    done: 'This person can sign in again.',
    needless: 'This person was active already.',
  },
] as const;

export const personRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(ROUTE, (_request, reply) => showPerson(db, reply));

  app.post(`${ROUTE}/details`, { schema: formSchema }, async (request, reply) => {
    const { administrator, body } = request;
    const { values, form } = checkDetails(body);
    if (!values) return showPerson(db, reply.code(400), form);
    const edit = await setDetails(services, administrator, keyOf(request), values, body.shown);
    if (edit.conflict) return showPerson(db, reply.code(409), edit.conflict);
    const notice = edit.isAskedToConfirm ? ASKED_TO_CONFIRM : savedNotice(edit.changes);
    return redirectWithNotice(reply, pageOf(request), notice);
  });

  app.post(`${ROUTE}/withdraw-address`, async (request, reply) => {
    const isWithdrawn = await withdrawNewAddress(db, request.administrator, keyOf(request));
    const notice = isWithdrawn ? 'The new address is withdrawn.' : 'No new address was waiting.';
    return redirectWithNotice(reply, pageOf(request), notice);
  });

  app.post(`${ROUTE}/role`, { schema: roleSchema }, async (request, reply) => {
    const { administrator, body } = request;
    const chosen = { role: body.role, ...teamsChosenIn(body) };
    const edit = await setPlacement(services, administrator, keyOf(request), chosen, body.shown);
    if (edit.conflict) return showPerson(db, reply.code(409), edit.conflict);
    return redirectWithNotice(reply, pageOf(request), savedNotice(edit.changes));
  });

  app.post(`${ROUTE}/resend`, async (request, reply) => {
    const isQueued = await resendInvitation(services, request.administrator, keyOf(request));
    return redirectWithNotice(reply, pageOf(request), isQueued ? INVITED : INVITED_JUST_NOW);
  });

  for (const { action, status, done, needless } of STATUS_FORMS) {
    app.post(`${ROUTE}/${action}`, async (request, reply) => {
      const isChanged = await setStatus(services, request.administrator, keyOf(request), status);
      return redirectWithNotice(reply, pageOf(request), isChanged ? done : needless);
    });
  }

  // Only deactivating oneself is confirmed.
  app.get(`${ROUTE}/deactivate`, async (request, reply) => {
    const person = await readPerson(db, keyOf(request));
    if (person.email !== request.administrator.email) return reply.redirect(pageOf(request), 303);
    const title = 'Deactivate yourself?';
    return showOfficePage(reply, 'people/deactivatePage', { title, section: 'people', person });
  });

  app.get(`${ROUTE}/erase`, async (request, reply) => {
    const person = await readPerson(db, keyOf(request));
    const title = `Erase ${person.displayName}?`;
    return showOfficePage(reply, 'people/erasePage', { title, section: 'people', person });
  });

  app.post(`${ROUTE}/erase`, async (request, reply) => {
    await erasePerson(services, request.administrator, keyOf(request));
    return redirectWithNotice(
      reply,
      peoplePath(request.company.id),
      'The person and all their data are erased.',
    );
  });
};

/** `refused` is one of the page's two forms, as it was sent. */
async function showPerson(db: Db, reply: FastifyReply, refused?: FormState): Promise<string> {
  const key = keyOf(reply.request);
  const person = await readPerson(db, key);
  const teams = await listTeams(db, key.companyId);
  const { typed } = formShowing({ ...detailsOf(person), ...placementOf(person, teams) });
  return showOfficePage(reply, 'people/personPage', {
    title: person.displayName,
    section: 'people',
    person,
    teams,
    protection: await protectionOf(db, { ...key, ...person }, reply.request.administrator),
    form: { ...refused, typed: { ...typed, ...refused?.typed } },
  });
}

function keyOf(request: FastifyRequest): PersonKey {
  return { companyId: request.company.id, personId: idInPath(request, 'personId') };
}

function pageOf(request: FastifyRequest): string {
  const { companyId, personId } = keyOf(request);
  return `${peoplePath(companyId)}/${personId}`;
}
