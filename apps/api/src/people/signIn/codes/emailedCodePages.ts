import type { IncomingMessage } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../../platform/http/Routes.ts';
import { emailSchema } from '../../../platform/mail/emailSchema.ts';
import { carryOutFormsOnce } from '../../../platform/pages/carryOutFormsOnce.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import type { PageWords } from '../../../platform/pages/words/en.ts';
import type { Services } from '../../../platform/services.ts';
import { askToWait } from '../askToWait.ts';
import { clientNetwork } from '../clientNetwork.ts';
import {
  CODE_DIGITS,
  CODE_LIFE_MIN,
  type CodeAttempt,
  findSentCode,
  sendCode,
  type SendRefusal,
  tryCode,
} from './signInCodes.ts';

/** What differs between the places where people sign in with an e-mailed code. */
export interface CodeSignIn {
  wordsFor: (request: IncomingMessage) => PageWords;
  /** This browser's attempt, and the path of its first page. It throws if there is none. */
  findAttempt: (
    request: FastifyRequest,
    reply: FastifyReply,
  ) => Promise<{ attemptId: string; path: string; suggestedEmail?: string }>;
  /**
   * Called when the person has shown that `email` is theirs. It returns where to go next. A second
   * press calls it again, and must lead to the same sign-in rather than make another.
   */
  finish: (email: string, request: FastifyRequest, reply: FastifyReply) => Promise<string>;
}

interface Visit extends CodeAttempt {
  path: string;
  suggestedEmail?: string;
  reply: FastifyReply;
}

interface Form {
  email?: string;
  problem?: string;
}

const ADDRESS_PAGE = 'src/people/signIn/codes/addressPage';
const CODE_PAGE = 'src/people/signIn/codes/codePage';

const addressSchema = { body: z.object({ email: z.string() }) };
const codeSchema = { body: z.object({ code: z.string() }) };

/** The address page and the code page. Register them with a prefix, after `setUpPages`. */
export function emailedCodePages({ wordsFor, findAttempt, finish }: CodeSignIn): Routes {
  async function visitOf(request: FastifyRequest, reply: FastifyReply): Promise<Visit> {
    const attempt = await findAttempt(request, reply);
    return { ...attempt, client: clientNetwork(request.ip), words: wordsFor(request.raw), reply };
  }

  return async (app, services) => {
    // For the forms that mail a code. That of the code has no `formId`: each press must `finish`.
    carryOutFormsOnce(app, services, async (reply) => {
      const { attemptId } = await findAttempt(reply.request, reply);
      return attemptId;
    });

    app.get('/', async (request, reply) => {
      const visit = await visitOf(request, reply);
      const sent = await findSentCode(services.db, visit.attemptId);
      return showAddressPage(visit, { email: visit.suggestedEmail ?? sent?.email });
    });

    app.post('/', { schema: addressSchema }, async (request, reply) =>
      submitAddress(services, await visitOf(request, reply), request.body.email),
    );

    app.get('/code', async (request, reply) =>
      showCodePage(services, await visitOf(request, reply), {}),
    );

    app.post('/code', { schema: codeSchema }, async (request, reply) => {
      const visit = await visitOf(request, reply);
      const outcome = await submitCode(services, visit, request.body.code);
      if ('email' in outcome) {
        return reply.redirect(await finish(outcome.email, request, reply), 303);
      }
      reply.code(400);
      return showCodePage(services, visit, outcome);
    });
  };
}

async function submitAddress(
  services: Services,
  visit: Visit,
  typed: string,
): Promise<FastifyReply | string> {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) {
    visit.reply.code(400);
    return showAddressPage(visit, { email: typed, problem: visit.words.address.malformed });
  }

  const isResend = (await findSentCode(services.db, visit.attemptId))?.email === email;
  const outcome = await sendCode(services, visit, email);
  const codePath = `${visit.path}/code`;
  const { slowNotice, resentNotice } = visit.words.code;
  if (outcome === 'under_way') return redirectWithNotice(visit.reply, codePath, slowNotice);
  if (outcome === 'sent') {
    return redirectWithNotice(visit.reply, codePath, isResend ? resentNotice : null);
  }
  // After a refused resend the earlier code still works, so its page stays.
  const problem = refuseSending(visit, outcome);
  return isResend
    ? showCodePage(services, visit, { problem })
    : showAddressPage(visit, { email, problem });
}

async function submitCode(
  services: Services,
  visit: Visit,
  typed: string,
): Promise<{ email: string } | { problem: string }> {
  const digits = typed.replace(/\D/g, '');
  if (digits.length !== CODE_DIGITS) {
    return { problem: visit.words.code.malformed(CODE_DIGITS) };
  }
  const outcome = await tryCode(services, visit, digits);
  return 'refusal' in outcome ? { problem: visit.words.code.refusals[outcome.refusal] } : outcome;
}

function refuseSending({ reply, words }: Visit, refusal: SendRefusal): string {
  if (refusal.reason === 'rate_limited') {
    return words.address.tooMany(askToWait(reply, refusal.waitMs, words.language));
  }
  reply.code(503);
  return words.address.mailFailed;
}

function showAddressPage({ reply, path, words }: Visit, form: Form): Promise<string> {
  return reply.viewAsync(ADDRESS_PAGE, {
    language: words.language,
    ...words.address,
    path,
    ...form,
  });
}

async function showCodePage(
  { db }: Services,
  visit: Visit,
  form: Form,
): Promise<FastifyReply | string> {
  const { reply, path, attemptId, words } = visit;
  const sent = await findSentCode(db, attemptId);
  if (!sent) return reply.redirect(path, 303);
  const code = { email: sent.email, digits: CODE_DIGITS, lifeMin: CODE_LIFE_MIN };
  return reply.viewAsync(CODE_PAGE, {
    language: words.language,
    ...words.code,
    path,
    notice: reply.notice,
    ...code,
    ...form,
  });
}
