import * as fc from 'fast-check';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { makeCertificate } from '../../../test/certificate.ts';
import { SetupError } from '../../platform/SetupError.ts';
import { generateSigningKeyText } from '../../platform/signingKeys.ts';
import { readSettings } from './readSettings.ts';
import { API_SETTINGS } from './settings.ts';

const certificate = await makeCertificate();
afterAll(certificate.remove);

const VALID = {
  DATABASE_URL: 'postgres://fleet:secret@db.example/fleet',
  PUBLIC_URL: 'https://fleet.example',
  SMTP_URL: 'smtp://fleet:secret@mail.example:587',
  MAIL_FROM: 'Fleet <fleet@acme.example>',
  SIGNING_KEYS: generateSigningKeyText(),
  TRUSTED_PROXIES: '10.0.0.0/8, ::1',
};

function read(changes = {}) {
  return readSettings(API_SETTINGS, { ...VALID, ...changes });
}

function wrongSettings(environment) {
  try {
    readSettings(API_SETTINGS, environment);
    return [];
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    return error.message.match(/(?<=^ {2})\w+/gm).sort();
  }
}

test('with nothing set, every required setting is named at once', () => {
  expect(wrongSettings({})).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'SIGNING_KEYS',
    'SMTP_URL',
    'TLS_CERT_FILE',
  ]);
});

test.each([
  ['PUBLIC_URL', 'http://fleet.example'],
  ['PUBLIC_URL', 'https://acme.example/fleet'],
  ['DATABASE_URL', 'mysql://db.example/fleet'],
  ['SMTP_URL', 'mail.example:587'],
  ['MAIL_FROM', 'Fleet'],
  ['SIGNING_KEYS', 'secret'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TLS_CERT_FILE', 'absent.pem'],
  ['MAPKIT_KEY_FILE', 'absent.p8'],
  ['MAP_STYLE_URL', 'http://tiles.example/style.json'],
  ['IOS_APP_URL', 'javascript:alert(1)'],
  ['CHUNK_RETENTION_DAYS', '0'],
  ['LOG_LEVEL', 'loud'],
])('%s cannot be %j', (name, value) => {
  expect(wrongSettings({ ...VALID, [name]: value })).toEqual([name]);
});

test('a key that does not belong to the certificate is named', async () => {
  const other = await makeCertificate();
  onTestFinished(other.remove);
  const files = { TLS_CERT_FILE: certificate.certFile, TLS_KEY_FILE: other.keyFile };

  expect(wrongSettings({ ...VALID, ...files })).toEqual(['TLS_KEY_FILE']);
});

test('a MapKit key without its team and id is named', () => {
  const environment = { ...VALID, MAPKIT_KEY_FILE: certificate.keyFile };

  expect(wrongSettings(environment)).toEqual(['MAPKIT_KEY_FILE']);
});

test('a MapKit key is read from its file', () => {
  const { mapKit } = read({
    MAPKIT_TEAM_ID: 'TEAM',
    MAPKIT_KEY_ID: 'KEY',
    MAPKIT_KEY_FILE: certificate.keyFile,
  });

  expect(mapKit).toMatchObject({ teamId: 'TEAM', keyId: 'KEY', privateKey: { type: 'private' } });
});

test('the report never repeats a value, which may be a secret', () => {
  expect(() => read({ SMTP_URL: 'hunter2', SIGNING_KEYS: 'hunter2' })).toThrow(/^(?![^]*hunter2)/);
});

test('an empty setting counts as not set', () => {
  expect(read({ PORT: '' }).address.port).toBe(8080);
});

test('a slash after the public address does not change the issuer', () => {
  expect(read({ PUBLIC_URL: 'https://fleet.example/' }).general.PUBLIC_URL).toBe(
    'https://fleet.example',
  );
});

test.each([
  ['postgres://db.example/fleet', true],
  ['postgres://db.example/fleet?sslmode=disable', false],
  ['postgres://localhost/fleet', false],
  ['postgres:///fleet?host=/var/run/postgresql', false],
])('PostgreSQL at %s is reached with TLS: %s', (DATABASE_URL, usesTls) => {
  expect(new pg.Client(read({ DATABASE_URL }).database).ssl).toBe(usesTls);
});

test.each([
  ['smtp://mail.example:587', true],
  ['smtp://localhost:25', false],
])('the mail server at %s must offer TLS: %s', (SMTP_URL, requireTls) => {
  expect(read({ SMTP_URL }).smtp).toMatchObject({ requireTls });
});

test('junk in one setting is never blamed on another', async () => {
  const name = fc.constantFrom(...Object.keys(VALID), 'PORT', 'WEATHER_FEED_URL');
  const junk = fc.oneof(fc.string({ minLength: 1 }), fc.webUrl());

  await fc.assert(
    fc.property(name, junk, (name, junk) => {
      expect([[], [name]]).toContainEqual(wrongSettings({ ...VALID, [name]: junk }));
    }),
  );
});
