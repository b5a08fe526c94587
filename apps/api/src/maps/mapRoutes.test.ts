import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { startTestBackend } from '../../test/startTestBackend.ts';

async function askForToken(mapKey) {
  const backend = await startTestBackend({ hasWorker: false, mapKey });
  onTestFinished(backend.stop);
  return backend.as(await backend.addDriver()).get('/maps/token');
}

test('the map token has the claims that MapKit JS asks for, and lasts half an hour', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const origin = 'https://fleet.example';

  const { body } = await askForToken({
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey,
    origin,
  });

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

test('a server with no map key says so', async () => {
  expect(await askForToken(null)).toMatchObject({ status: 404, body: { code: 'map_unavailable' } });
});
