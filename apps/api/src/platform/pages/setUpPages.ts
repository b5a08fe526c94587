import { join } from 'node:path';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import view from '@fastify/view';
import { ERROR_STATUS } from '@fleet/domain';
import { Eta } from 'eta';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError.ts';
import { readableAddress } from '../mail/emailSchema.ts';
import { failurePage } from './failurePage.ts';
import type { PageWords } from './words/en.ts';
import { wordsForBrowser } from './words/wordsForBrowser.ts';

/** A template is named by its path from here. It reads its values as `it`, and `<%= %>` escapes. */
const API_FOLDER = join(import.meta.dirname, '../../..');

/**
 * Prepares a plugin to serve HTML: templates, security headers, form bodies, and errors as pages.
 * `formRedirectUrls` are the places outside this site to which a form's answer may redirect.
 */
export async function setUpPages(
  app: FastifyInstance,
  formRedirectUrls: string[] = [],
): Promise<void> {
  await app.register(view, {
    engine: { eta: new Eta() },
    root: API_FOLDER,
    layout: 'src/platform/pages/layout.eta',
    defaultContext: { language: 'en', stylesheets: [], readableAddress },
    production: true,
  });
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
  app.setErrorHandler(showError);
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
}

/** An app's own scheme has no origin. */
function policySource(url: string): string {
  const { origin, protocol } = new URL(url);
  return origin === 'null' ? protocol : origin;
}

function showError(
  error: FastifyError,
  { raw }: FastifyRequest,
  reply: FastifyReply,
): Promise<string> {
  const words = wordsForBrowser(raw);
  const { status, message } = explain(error, words);
  if (status >= 500) reply.log.error({ err: error }, 'Page failed');
  reply.code(status).type('text/html; charset=utf-8');
  return failurePage(reply.server, words, message);
}

function explain(error: FastifyError, { failure }: PageWords): { status: number; message: string } {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError)
    return { status: ERROR_STATUS[error.code], message: error.message };
  if (status < 500) return { status, message: failure.badForm };
  return { status, message: failure.ourFault };
}
