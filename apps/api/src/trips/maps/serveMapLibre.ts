import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import mapLibrePackage from 'maplibre-gl/package.json' with { type: 'json' };

/** It names the version, so that a phone can keep the files for good. */
export const MAPLIBRE_PATH = `/assets/maplibre-${mapLibrePackage.version}`;

const FILE_TYPES = {
  'maplibre-gl.mjs': 'text/javascript',
  'maplibre-gl-worker.mjs': 'text/javascript',
  'maplibre-gl.css': 'text/css',
};

/** The script sees a driver's route, so it comes from here and not from a third party. */
export function serveMapLibre(app: FastifyInstance): void {
  for (const [name, type] of Object.entries(FILE_TYPES)) {
    const gzipped = gzipSync(
      readFileSync(new URL(import.meta.resolve(`maplibre-gl/dist/${name}`))),
    );
    app.get(`${MAPLIBRE_PATH}/${name}`, { schema: { hide: true } }, async (_request, reply) =>
      reply
        .type(`${type}; charset=utf-8`)
        .header('content-encoding', 'gzip')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(gzipped),
    );
  }
}
