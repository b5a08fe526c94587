import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { signInRoutes } from './auth/signInRoutes.ts';
import { fleetRoutes } from './fleetRoutes.ts';
import { ApiError } from './http/ApiError.ts';
import { serveOpenApi } from './http/openApi.ts';
import { replyWithError } from './http/replyWithError.ts';
import { RequestLog } from './http/RequestLog.ts';
import { serveMapLibre } from './maps/serveMapLibre.ts';
import { officeRoutes } from './office/officeRoutes.ts';
import { PAGE_STYLESHEET, serveStylesheet } from './pages/stylesheets.ts';
import type { Services } from './services.ts';

/** Routes that take a file set their own limit. */
const MAX_BODY_BYTES = 16 * 1024;

/** The whole HTTP service, not yet listening. */
export async function buildApp(
  services: Services,
  serverOptions: FastifyServerOptions = {},
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLog(),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: replyWithError,
    ...serverOptions,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route');
  });
  // A phone's HTTP cache is not encrypted, and replies say where people have been.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await serveOpenApi(app);
  serveStylesheet(app, PAGE_STYLESHEET);
  if (services.mapStyleUrl) serveMapLibre(app);
  await app.register(signInRoutes, services);
  await app.register(fleetRoutes, services);
  await app.register(officeRoutes, services);
  return app;
}
