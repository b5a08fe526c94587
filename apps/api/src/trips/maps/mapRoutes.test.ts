import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { startTestBackend } from '../../../test/startTestBackend.ts';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const origin = 'https://fleet.example';
const mapKey = { teamId: 'TEAM123456', keyId: 'KEY1234567', privateKey, origin };
const mapStyleUrl = 'https://tiles.example/style.json';

async function ask(path, settings) {
  const backend = await startTestBackend({ hasWorker: false, ...settings });
  onTestFinished(backend.stop);
  return backend.as(await backend.addDriver()).get(path);
}

async function fetchLibraryFile(name) {
  const { body } = await ask('/maps/source', { mapStyleUrl });
  const reply = await fetch(`${body.origin}${body.libraryPath}/${name}`);
  await reply.arrayBuffer();
  return { status: reply.status, ...Object.fromEntries(reply.headers) };
}

test.each(['maplibre-gl.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css'])(
  '%s comes compressed, to be kept for good',
  async (name) => {
    expect(await fetchLibraryFile(name)).toMatchObject({
      status: 200,
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  },
);

test('the rest of MapLibre’s package is not served', async () => {
  expect(await fetchLibraryFile('maplibre-gl.d.ts')).toMatchObject({ status: 404 });
});

test('the map token has the claims that MapKit JS asks for, and lasts half an hour', async () => {
  const { body } = await ask('/maps/token', { mapKey });

  const { protectedHeader, payload } = await jwtVerify(body.token, publicKey);
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567', typ: 'JWT' });
  expect(payload).toEqual({
    iss: 'TEAM123456',
    origin,
    scope: 'mapkit_js',
    iat: payload.iat,
    exp: payload.iat + 1800,
  });
});

test('the map is MapKit unless a style is set', async () => {
  expect((await ask('/maps/source', { mapKey })).body).toEqual({ provider: 'mapkit', origin });
});

test('a style takes the place of MapKit', async () => {
  const { body } = await ask('/maps/source', { mapKey, mapStyleUrl });

  expect(body).toMatchObject({ provider: 'maplibre', styleUrl: mapStyleUrl });
});

test.each(['/maps/source', '/maps/token'])('a server with no map says so at %s', async (path) => {
  expect(await ask(path, {})).toMatchObject({ status: 404, body: { code: 'map_unavailable' } });
});
