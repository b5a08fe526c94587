import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The files are small, and keep the app's `no-store`, so that none is stale after an upgrade. */
export async function serveAssets(app: FastifyInstance, prefix: string, root: URL): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    prefix,
    wildcard: false,
    cacheControl: false,
    decorateReply: false,
  });
}
