import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import mapLibrePackage from 'maplibre-gl/package.json' with { type: 'json' };

/** It names the version, so that a phone can keep the files for good. */
export const MAPLIBRE_PATH = `/assets/maplibre-${mapLibrePackage.version}`;

const FILES = ['/maplibre-gl.mjs', '/maplibre-gl-worker.mjs', '/maplibre-gl.css'];

/** The script sees a driver's route, so it comes from here and not from a third party. */
export const mapLibreFiles: FastifyPluginAsync = async (app) => {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(fastifyStatic, {
    root: new URL('dist', import.meta.resolve('maplibre-gl/package.json')),
    prefix: MAPLIBRE_PATH,
    allowedPath: (path) => FILES.includes(path),
    maxAge: '365d',
    immutable: true,
  });
};
