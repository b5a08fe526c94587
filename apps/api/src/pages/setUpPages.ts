import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { ERROR_STATUS } from '@fleet/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError.ts';
import { messagePage, sendPage } from './pageTemplate.ts';

/**
 * Prepares a plugin to serve HTML: security headers, form bodies, and errors as pages.
 * `formRedirectUrls` are the places outside this site to which a form's answer may redirect.
 */
export async function setUpPages(
  app: FastifyInstance,
  formRedirectUrls: string[] = [],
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

function showError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, message } = explain(error);
  if (status >= 500) request.log.error({ err: error }, 'Page failed');
  sendPage(reply.code(status), messagePage({ title: 'That did not work', message }));
}

function explain(error: FastifyError): { status: number; message: string } {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError)
    return { status: ERROR_STATUS[error.code], message: error.message };
  if (status < 500)
    return { status, message: 'The form could not be read. Go back and try again.' };
  return { status, message: 'Something failed on our side. Try again in a moment.' };
}
