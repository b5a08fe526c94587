import * as fc from 'fast-check';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';
import { createLog } from './createLog.ts';

let written = '';
beforeEach(() => {
  written = '';
});

// The log's own clock readings look like coordinates, so they are left out.
const log = createLog('info', {
  write(line) {
    written += JSON.stringify({ ...JSON.parse(line), time: undefined, responseTime: undefined });
  },
});
const backend = await useTestBackend({ log });
const { pool } = backend.services;

const COORDINATE = /\d\.\d{3}/;

async function logFailureOf(work: () => unknown) {
  await Promise.try(work).catch((err) => log.error({ err }));
}

test('a row that PostgreSQL quotes stays out of the log', async () => {
  await pool.query('create table places (lat float constraint southern check (lat < 0))');

  await logFailureOf(() => pool.query('insert into places values (52.40681)'));

  expect(written).toContain('southern');
  expect(written).not.toMatch(COORDINATE);
});

test('a value that PostgreSQL quotes in its message stays out of the log', async () => {
  await logFailureOf(() => pool.query('select $1::uuid', ['_p~iF~ps|U_ulLnnqC']));

  expect(written).toContain('invalid input syntax for type uuid: [hidden]');
  expect(written).not.toContain('ulLnnqC');
});

test('text that JSON.parse quotes stays out of the log', async () => {
  await logFailureOf(() => JSON.parse('{"lat":[5240681,x]}'));

  expect(written).toContain('SyntaxError');
  expect(written).not.toContain('5240681');
});

test('an address that a mail server repeats stays out of the log', () => {
  log.error({ err: new Error('550 <dana@acme.example>: no such user') });

  expect(written).toContain('550 <[hidden]>: no such user');
});

test('no coordinate survives in an error or its cause', async () => {
  const degrees = fc.double({ min: -180, max: 180, noNaN: true }).map((value) => value.toFixed(5));

  await fc.assert(
    fc.property(degrees, degrees, fc.constantFrom(',', ', ', ' ', '/'), (lat, lon, separator) => {
      const cause = new Error(`No road at ${lat}${separator}${lon}.`);
      log.error({ err: new Error(cause.message, { cause }) });
    }),
  );

  expect(written).not.toMatch(COORDINATE);
});

test('a server’s address in an error is kept for the operator', () => {
  log.error({ err: new Error('connect ECONNREFUSED 192.168.100.200:5432') });

  expect(written).toContain('192.168.100.200:5432');
});

test('a scoring job that fails on its row logs no coordinate', async () => {
  await pool.query('alter table trips add constraint unplaced check (midpoint_lat is null)');
  onTestFinished(() => pool.query('alter table trips drop constraint unplaced'));

  await backend.addDrive(await backend.addDriver(), SHORT_DRIVE);

  expect(written).toContain('unplaced');
  expect(written).not.toMatch(COORDINATE);
});

test('a request is logged by its route, without its path or query', async () => {
  await fetch(`${backend.url}/auth/authorize/secret?state=secret`);

  expect(written).toContain('/auth/authorize/:attemptId');
  expect(written).not.toContain('secret');
});
