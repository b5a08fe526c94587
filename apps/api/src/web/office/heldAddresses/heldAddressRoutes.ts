import type { FastifyReply } from 'fastify';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { idInPath, operatorsOnly, pageNotFound } from '../access/guards.ts';
import { formShowing } from '../pages/edits.ts';
import { checkAddress, formSchema, type FormState } from '../pages/forms.ts';
import { showOfficePage } from '../pages/showOfficePage.ts';
import { companyPath, OFFICE_PATH } from '../paths.ts';
import { readPerson } from '../people/readPeople.ts';
import { findHolder, lookUpAddress, releaseAddress } from './holders.ts';

const PATH = `${OFFICE_PATH}/addresses`;

export const heldAddressRoutes: Routes = async (app, services) => {
  const { db } = services;
  app.addHook('onRequest', operatorsOnly);

  app.get(PATH, (_request, reply) => showSearch(reply, { typed: {} }));

  app.post(PATH, { schema: formSchema }, async ({ administrator, body }, reply) => {
    const { values, form } = checkAddress(body);
    if (!values) return showSearch(reply.code(400), form);
    const holder = await lookUpAddress(db, administrator, values.email);
    if (!holder)
      return redirectWithNotice(reply, PATH, 'No company has that address. Any can invite it.');
    return reply.redirect(`${PATH}/${holder.id}`, 303);
  });

  app.get(`${PATH}/:holderId`, async (request, reply) => {
    const holder = await findHolder(db, 'id', idInPath(request, 'holderId'));
    if (!holder) throw pageNotFound();
    const { companyId, personId } = holder;
    return showOfficePage(reply, 'heldAddresses/holderPage', {
      title: `${holder.companyName} has this address`,
      section: 'addresses',
      holder,
      form: formShowing(holder),
      holderPath: companyPath(companyId),
      person: personId && (await readPerson(db, { companyId, personId })),
    });
  });

  app.post(`${PATH}/:holderId/release`, { schema: formSchema }, async (request, reply) => {
    const { administrator, body } = request;
    const holderId = idInPath(request, 'holderId');
    const notice = (await releaseAddress(services, administrator, holderId, body.shown))
      ? 'The address is released. Another company can now invite it.'
      : 'That page was out of date, so nothing was changed. Find the address again.';
    return redirectWithNotice(reply, PATH, notice);
  });
};

function showSearch(reply: FastifyReply, form: FormState): Promise<string> {
  return showOfficePage(reply, 'heldAddresses/searchPage', {
    title: 'Find an address',
    section: 'addresses',
    form,
  });
}
