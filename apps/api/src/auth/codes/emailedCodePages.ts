import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../http/Routes.ts';
import { emailSchema } from '../../mail/emailSchema.ts';
import { pageTemplate, sendPage } from '../../pages/pageTemplate.ts';
import type { Services } from '../../services.ts';
import { askToWait } from '../askToWait.ts';
import { clientNetwork } from '../clientNetwork.ts';
import {
  CODE_DIGITS,
  CODE_LIFE_MIN,
  type CodeAttempt,
  type CodeRefusal,
  findSentCode,
  sendCode,
  type SendRefusal,
  tryCode,
} from './signInCodes.ts';

/** What differs between the places where people sign in with an e-mailed code. */
export interface CodeSignIn {
  heading: string;
  /** This browser's attempt, and the path of its first page. It throws if there is none. */
  findAttempt: (
    request: FastifyRequest,
    reply: FastifyReply,
  ) => Promise<{ attemptId: string; path: string }>;
  /** Called once the person has shown that `email` is theirs. It returns where to go next. */
  finish: (email: string, request: FastifyRequest, reply: FastifyReply) => Promise<string>;
}

interface Visit extends CodeAttempt {
  path: string;
  heading: string;
  reply: FastifyReply;
}

interface Form {
  email?: string;
  problem?: string;
  resent?: boolean;
}

const addressPage = pageTemplate(new URL('addressPage.eta', import.meta.url));
const codePage = pageTemplate(new URL('codePage.eta', import.meta.url));

const CODE_PROBLEMS: Record<CodeRefusal, string> = {
  wrong: 'That code is not right. Check the newest e-mail and try again.',
  no_tries_left: 'Too many wrong tries. Ask for a new code.',
  expired: 'That code has expired. Ask for a new one.',
  used: 'That code has already been used. Ask for a new one.',
};

const addressSchema = { body: z.object({ email: z.string() }) };
const codeSchema = { body: z.object({ code: z.string() }) };
const codePageSchema = { querystring: z.object({ resent: z.stringbool().optional() }) };

/** The address page and the code page. Register them with a prefix, after `setUpPages`. */
export function emailedCodePages({ heading, findAttempt, finish }: CodeSignIn): Routes {
  async function visitOf(request: FastifyRequest, reply: FastifyReply): Promise<Visit> {
    const attempt = await findAttempt(request, reply);
    return { ...attempt, client: clientNetwork(request.ip), heading, reply };
  }

  return async (app, services) => {
    app.get('/', async (request, reply) => {
      const visit = await visitOf(request, reply);
      const sent = await findSentCode(services.db, visit.attemptId);
      return showAddressPage(visit, { email: sent?.email });
    });

    app.post('/', { schema: addressSchema }, async (request, reply) =>
      submitAddress(services, await visitOf(request, reply), request.body.email),
    );

    app.get('/code', { schema: codePageSchema }, async (request, reply) =>
      showCodePage(services, await visitOf(request, reply), request.query),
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
): Promise<FastifyReply> {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) {
    visit.reply.code(400);
    const problem = 'Enter an e-mail address, such as name@company.com.';
    return showAddressPage(visit, { email: typed, problem });
  }

  const isResend = (await findSentCode(services.db, visit.attemptId))?.email === email;
  const refusal = await sendCode(services, visit, email);
  if (!refusal) {
    return visit.reply.redirect(`${visit.path}/code${isResend ? '?resent=true' : ''}`, 303);
  }
  // After a refused resend the earlier code still works, so its page stays.
  const problem = refuseSending(visit.reply, refusal);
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
    return { problem: `Enter the ${CODE_DIGITS} digits from the e-mail.` };
  }
  const outcome = await tryCode(services, visit, digits);
  return 'refusal' in outcome ? { problem: CODE_PROBLEMS[outcome.refusal] } : outcome;
}

function refuseSending(reply: FastifyReply, refusal: SendRefusal): string {
  if (refusal.reason === 'rate_limited') {
    return `Too many codes were requested. ${askToWait(reply, refusal.waitMs)}`;
  }
  reply.code(503);
  return 'The e-mail could not be sent. Check the address, then try again in a moment.';
}

function showAddressPage({ reply, path, heading }: Visit, form: Form): FastifyReply {
  return sendPage(reply, addressPage({ title: heading, path, ...form }));
}

async function showCodePage({ db }: Services, visit: Visit, form: Form): Promise<FastifyReply> {
  const { reply, path, attemptId } = visit;
  const sent = await findSentCode(db, attemptId);
  if (!sent) return reply.redirect(path, 303);
  const code = { email: sent.email, digits: CODE_DIGITS, lifeMin: CODE_LIFE_MIN };
  return sendPage(reply, codePage({ title: 'Check your inbox', path, ...code, ...form }));
}
