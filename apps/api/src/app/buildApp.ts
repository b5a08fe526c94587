import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { erasureRoutes } from '../account/erasureRoutes.ts';
import { signInRoutes } from '../people/signIn/signInRoutes.ts';
import { serveOpenApi } from '../platform/http/openApi.ts';
import { replyWithError } from '../platform/http/replyWithError.ts';
import { RequestLog } from '../platform/http/RequestLog.ts';
import { serveAssets } from '../platform/pages/serveAssets.ts';
import { unknownRoutes } from '../platform/pages/unknownRoutes.ts';
import type { Services } from '../platform/services.ts';
import { mapLibreFiles } from '../trips/maps/mapLibreFiles.ts';
import { managerRoutes } from '../web/manager/managerRoutes.ts';
import { officeRoutes } from '../web/office/officeRoutes.ts';
import { privacyRoutes } from '../web/privacy/privacyRoutes.ts';
import { welcomeRoutes } from '../web/welcome/welcomeRoutes.ts';
import { fleetRoutes } from './fleetRoutes.ts';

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
  // A phone's HTTP cache is not encrypted, and replies say where people have been.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await serveOpenApi(app);
  await serveAssets(app, '/assets', new URL('../platform/pages/assets', import.meta.url));
  if (services.mapStyleUrl) await app.register(mapLibreFiles);
  await app.register(signInRoutes, services);
  await app.register(fleetRoutes, services);
  await app.register(erasureRoutes, services);
  await app.register(officeRoutes, services);
  await app.register(managerRoutes, services);
  await app.register(privacyRoutes, services);
  await app.register(welcomeRoutes, services);
  await app.register(unknownRoutes, services);
  return app;
}
