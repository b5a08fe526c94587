import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services.ts';

/** A feature's routes: a Fastify plugin whose options are the services. */
export type Routes = FastifyPluginAsyncZod<Services>;
