import { newAddressPath } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { logAccessChange, type AccessChange } from '../../../account/accessLog.ts';
import { sealAddress } from '../../../account/sealedAddress.ts';
import { findAdministrator } from '../../../people/administrators.ts';
import { recordChange, THEMSELVES } from '../../../people/recordChange.ts';
import { emailedCodePages } from '../../../people/signIn/codes/emailedCodePages.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { languageOfBrowser } from '../../../platform/pages/words/wordsForBrowser.ts';
import { idInPath } from '../access/guards.ts';
import { replaceAddresses, whyUnavailable } from './changeAddresses.ts';
import { ADDRESS_WORDS } from './words/addressWords.ts';
import type { AddressWords } from './words/en.ts';

/** A link that was cut short matches no route, and so is told to be copied whole. */
const ROUTE = newAddressPath(':token(^[0-9a-f-]{36}$)');

const tokenOf = (request: FastifyRequest): string => idInPath(request, 'token');

/** The link shows that the account is theirs, and the code that the new mailbox is. */
export const newAddressRoutes: Routes = async (app, services) => {
  const { db, log } = services;

  app.addHook('preHandler', async (request, reply) => {
    const person = await holderOf(db, tokenOf(request)).executeTakeFirst();
    if (!person?.newEmail) return reply.send(await showOutcome(reply, person ? 'done' : 'closed'));
  });

  const codePages = emailedCodePages({
    wordsFor: (request) => ADDRESS_WORDS[languageOfBrowser(request)].forms,
    async findAttempt(request) {
      const token = tokenOf(request);
      const person = await holderOf(db, token).executeTakeFirst();
      const suggestedEmail = person?.newEmail ?? undefined;
      return { attemptId: `new address ${token}`, path: newAddressPath(token), suggestedEmail };
    },
    async finish(email, request) {
      const token = tokenOf(request);
      const { isDone, change } = await db
        .transaction()
        .execute((trx) => confirm(trx, token, email));
      if (change) logAccessChange(log, change);
      return newAddressPath(token) + (isDone ? '' : '/refused');
    },
  });
  await app.register(codePages, { ...services, prefix: ROUTE });

  app.get(`${ROUTE}/refused`, (_request, reply) => showOutcome(reply, 'refused'));
};

/** It is done if `email` is now the address of the person who was given this token. */
async function confirm(
  trx: Db,
  token: string,
  email: string,
): Promise<{ isDone: boolean; change?: AccessChange }> {
  const person = await holderOf(trx, token).forUpdate().executeTakeFirst();
  if (person?.newEmail !== email) return { isDone: person?.email === email && !person.newEmail };
  const { id, companyId } = person;
  const administers = (await findAdministrator(trx, person.email))?.companyId === companyId;
  if (administers || (await whyUnavailable(trx, companyId, email))) return { isDone: false };

  await replaceAddresses(trx, companyId, [{ id, email: person.email, newEmail: email }]);
  await recordChange(trx, THEMSELVES, {
    companyId,
    action: 'new_address_confirmed',
    subject: email,
  });
  const generation = person.signInGeneration + 1;
  const sealedAddress = await sealAddress(email, person.logKey);
  return { isDone: true, change: { kind: 'new-address', id, generation, sealedAddress } };
}

function holderOf(db: Db, token: string) {
  return db
    .selectFrom('users')
    .select(['id', 'companyId', 'email', 'newEmail', 'signInGeneration', 'logKey'])
    .where('newEmailToken', '=', token)
    .where('status', '=', 'active');
}

function showOutcome(
  reply: FastifyReply,
  outcome: keyof AddressWords['outcomes'],
): Promise<string> {
  const language = languageOfBrowser(reply.request.raw);
  const words = ADDRESS_WORDS[language].outcomes[outcome];
  return reply.viewAsync('src/platform/pages/messagePage', { language, ...words });
}
