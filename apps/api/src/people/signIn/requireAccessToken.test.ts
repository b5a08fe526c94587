import { HOUR_MS } from '@fleet/domain';
import * as fc from 'fast-check';
import Fastify from 'fastify';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { addCompany, addDriver, addManager } from '../../../test/people.ts';
import { aSigningKey, issueAccessToken } from '../../../test/signInStandIn.ts';
import { testServices } from '../../../test/testServices.ts';
import { eraseUser } from '../../account/eraseUser.ts';
import { replyWithError } from '../../platform/http/replyWithError.ts';
import { requireAccessToken } from './requireAccessToken.ts';

const database = await createTestDatabase();
afterAll(database.drop);
const { db } = database;
const [currentKey, previousKey] = [aSigningKey(), aSigningKey()];
const services = await testServices(database, { signingKeys: [currentKey, previousKey] });

const app = Fastify().setErrorHandler(replyWithError);
requireAccessToken(app, services);
app.get('/caller', async ({ user }) => user);

async function callWith(token: string) {
  const reply = await app.inject({ url: '/caller', headers: { authorization: `Bearer ${token}` } });
  return { status: reply.statusCode, ...reply.json() };
}

test('a route learns who is calling', async () => {
  const driver = await addDriver(db);

  const caller = await callWith(await issueAccessToken(services, driver));

  expect(caller).toMatchObject({ id: driver.id, companyId: driver.companyId, role: 'driver' });
});

test('a call with no token is asked for one', async () => {
  const reply = await app.inject({ url: '/caller' });

  expect(reply.statusCode).toBe(401);
  expect(reply.headers['www-authenticate']).toBe('Bearer');
});

test('an expired token is refused', async () => {
  const now = () => new Date(Date.now() - 2 * HOUR_MS);
  const token = await issueAccessToken({ ...services, now }, await addDriver(db));

  expect(await callWith(token)).toMatchObject({ status: 401, code: 'unauthorized' });
});

test('a token that names our key but was signed with another is refused', async () => {
  const otherKey = { ...aSigningKey(), id: currentKey.id };
  const token = await issueAccessToken(
    { ...services, signingKeys: [otherKey] },
    await addDriver(db),
  );

  expect(await callWith(token)).toMatchObject({ status: 401 });
});

test('an unsigned token is refused', async () => {
  const claims = decodeJwt(await issueAccessToken(services, await addDriver(db)));

  expect(await callWith(new UnsecuredJWT(claims).encode())).toMatchObject({ status: 401 });
});

test('a token from another deployment is refused', async () => {
  const staging = { ...services, publicUrl: 'https://staging.fleet.example' };
  const token = await issueAccessToken(staging, await addDriver(db));

  expect(await callWith(token)).toMatchObject({ status: 401 });
});

test('a token signed with the previous key still works', async () => {
  const driver = await addDriver(db);
  const token = await issueAccessToken({ ...services, signingKeys: [previousKey] }, driver);

  expect(await callWith(token)).toMatchObject({ status: 200 });
});

test('junk in the shape of a token is a 401', async () => {
  const header = fc.record({
    alg: fc.constantFrom('ES256', 'HS256'),
    kid: fc.constant(currentKey.id),
  });
  const part = fc
    .oneof(fc.jsonValue(), header)
    .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'));

  await fc.assert(
    fc.asyncProperty(fc.tuple(part, part, part), async (parts) => {
      expect(await callWith(parts.join('.'))).toMatchObject({ status: 401 });
    }),
  );
});

test('a change of role takes effect on the next call', async () => {
  const manager = await addManager(db);
  const token = await issueAccessToken(services, manager);
  await callWith(token);

  await db.updateTable('users').set({ role: 'driver' }).where('id', '=', manager.id).execute();

  expect(await callWith(token)).toMatchObject({ role: 'driver' });
});

test('a driver of a suspended company is refused', async () => {
  const company = await addCompany(db, { status: 'suspended' });
  const token = await issueAccessToken(services, await addDriver(db, { companyId: company.id }));

  expect(await callWith(token)).toMatchObject({ status: 403, code: 'company_suspended' });
});

test('a deactivated driver is refused', async () => {
  const token = await issueAccessToken(services, await addDriver(db, { status: 'deactivated' }));

  expect(await callWith(token)).toMatchObject({ status: 403, code: 'account_inactive' });
});

test('an erased driver is told that the account was deleted', async () => {
  const driver = await addDriver(db);
  const token = await issueAccessToken(services, driver);

  await eraseUser(db, driver.id, new Date());

  expect(await callWith(token)).toMatchObject({ status: 410, code: 'account_deleted' });
});

test('a driver who is absent but was never erased is not told to wipe the phone', async () => {
  const driver = await addDriver(db);
  const token = await issueAccessToken(services, driver);

  await db.deleteFrom('users').where('id', '=', driver.id).execute();

  expect(await callWith(token)).toMatchObject({ code: 'account_inactive' });
});
