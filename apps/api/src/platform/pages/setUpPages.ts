import type { IncomingMessage } from 'node:http';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { ERROR_STATUS } from '@fleet/domain';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { ApiError } from '../http/ApiError.ts';
import { failurePage, sendPage } from './pageTemplate.ts';
import { en, type PageWords } from './words/en.ts';

/**
 * Prepares a plugin to serve HTML: security headers, form bodies, and errors as pages.
 * `formRedirectUrls` are the places outside this site to which a form's answer may redirect.
 */
export async function setUpPages(
  app: FastifyInstance,
  formRedirectUrls: string[] = [],
  wordsFor: (request: IncomingMessage) => PageWords = () => en,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        imgSrc: ['data:'],
        formAction: ["'self'", ...formRedirectUrls.map(policySource)],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut a sign-in window off from the page that opened it.
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: 'same-origin' },
  });
  await app.register(formBody);
  app.setErrorHandler((error: FastifyError, request, reply) =>
    showError(error, reply, wordsFor(request.raw)),
  );
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
}

/** An app's own scheme has no origin. */
function policySource(url: string): string {
  const { origin, protocol } = new URL(url);
  return origin === 'null' ? protocol : origin;
}

function showError(error: FastifyError, reply: FastifyReply, words: PageWords): void {
  const { status, message } = explain(error, words);
  if (status >= 500) reply.log.error({ err: error }, 'Page failed');
  sendPage(reply.code(status), failurePage(words, message));
}

function explain(error: FastifyError, { failure }: PageWords): { status: number; message: string } {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError)
    return { status: ERROR_STATUS[error.code], message: error.message };
  if (status < 500) return { status, message: failure.badForm };
  return { status, message: failure.ourFault };
}
