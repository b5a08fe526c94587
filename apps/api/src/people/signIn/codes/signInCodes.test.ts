import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@fleet/domain';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createTestDatabase } from '../../../../test/createTestDatabase.ts';
import { aSigningKey, FIXED_CODE } from '../../../../test/signInStandIn.ts';
import { testServices } from '../../../../test/testServices.ts';
import { en } from '../../../platform/pages/words/en.ts';
import { findSentCode, randomSignInCode, sendCode, tryCode } from './signInCodes.ts';

const database = await createTestDatabase();
afterAll(database.drop);
afterEach(() => vi.useRealTimers());
const { db } = database;
const services = await testServices(database);
const mailIsDown = { ...services, sendMail: () => Promise.reject(new Error('No connection')) };

const anAddress = () => `${randomUUID()}@acme.example`;
const anAttempt = (client: string = randomUUID()) => ({
  attemptId: randomUUID(),
  client,
  words: en,
});

function atOnce(count: number, action) {
  return Promise.all(Array.from({ length: count }, action));
}

async function countSent(requests: number, send) {
  return (await atOnce(requests, send)).filter((outcome) => outcome === 'sent').length;
}

async function countSentEachQuarterHour(quarters: number, send) {
  const counts = [];
  for (let quarter = 0; quarter < quarters; quarter++) {
    counts.push(await countSent(12, send));
    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);
  }
  return counts;
}

test('a random code always has six digits', () => {
  const codes = Array.from({ length: 500 }, randomSignInCode);

  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
});

test('the database holds no code', async () => {
  await sendCode(services, anAttempt(), 'dana@acme.example');

  const rows = await db.selectFrom('signInCodes').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(FIXED_CODE);
});

test('fifty guesses at once get five tries', async () => {
  const attempt = anAttempt();
  await sendCode(services, attempt, anAddress());

  await atOnce(50, () => tryCode(services, attempt, '000000'));

  expect(await findSentCode(db, attempt.attemptId)).toMatchObject({ tries: 5 });
});

test('repeating a used code wins the address no more codes', async () => {
  const [attempt, email] = [anAttempt('one client'), anAddress()];
  const send = () => sendCode(services, anAttempt('one client'), email);
  await sendCode(services, attempt, email);
  await countSent(4, send);

  await atOnce(3, () => tryCode(services, attempt, FIXED_CODE));

  expect(await countSent(3, send)).toBe(1);
});

test('a code that was mailed before a key rotation works after it', async () => {
  const [attempt, email] = [anAttempt(), anAddress()];
  await sendCode(services, attempt, email);

  const rotated = { ...services, signingKeys: [aSigningKey(), ...services.signingKeys] };

  expect(await tryCode(rotated, attempt, FIXED_CODE)).toEqual({ email });
});

test('one client can send an address five codes a quarter hour, and ten a day', async () => {
  const email = anAddress();
  const send = () => sendCode(services, anAttempt('one client'), email);

  expect(await countSentEachQuarterHour(3, send)).toEqual([5, 5, 0]);
});

test('many clients can send an address ten codes a quarter hour, and twenty a day', async () => {
  const email = anAddress();
  const send = () => sendCode(services, anAttempt(), email);

  expect(await countSentEachQuarterHour(3, send)).toEqual([10, 10, 0]);
});

test('one client cannot lock an address’s owner out', async () => {
  const email = anAddress();
  await countSentEachQuarterHour(5, () => sendCode(services, anAttempt('stranger'), email));

  expect(await sendCode(services, anAttempt('owner'), email)).toBe('sent');
});

test('one network gets codes for a depot of 500 drivers, and no more', async () => {
  const send = () => sendCode(services, anAttempt('depot'), anAddress());

  expect(await countSent(510, send)).toBe(500);
});

test('codes that were used do not count against the address', async () => {
  const [attempt, email] = [anAttempt(), anAddress()];
  for (let signIns = 0; signIns < 10; signIns++) {
    await sendCode(services, attempt, email);
    await tryCode(services, attempt, FIXED_CODE);
  }

  expect(await sendCode(services, attempt, email)).toBe('sent');
});

test('codes that could not be mailed do not count against the address', async () => {
  const [attempt, email] = [anAttempt(), anAddress()];
  for (let requests = 0; requests < 10; requests++) await sendCode(mailIsDown, attempt, email);

  expect(await sendCode(services, attempt, email)).toBe('sent');
});

test('a code works before the mail server has answered', async () => {
  const [attempt, email] = [anAttempt(), anAddress()];
  let outcome;
  const sendMail = async () => (outcome = await tryCode(services, attempt, FIXED_CODE));

  await sendCode({ ...services, sendMail }, attempt, email);

  expect(outcome).toEqual({ email });
});

test('a code works when the mail server took it and then hung up', async () => {
  const [attempt, email] = [anAttempt(), anAddress()];
  async function sendMail(_mail, onHandedOver) {
    onHandedOver();
    throw new Error('Connection closed');
  }

  await sendCode({ ...services, sendMail }, attempt, email);

  expect(await tryCode(services, attempt, FIXED_CODE)).toEqual({ email });
});

test('a code that could not be mailed leaves the earlier one working', async () => {
  const [attempt, email] = [anAttempt(), anAddress()];
  await sendCode(services, attempt, email);

  await sendCode({ ...mailIsDown, newSignInCode: () => '135791' }, attempt, email);

  expect(await tryCode(services, attempt, FIXED_CODE)).toEqual({ email });
});

test('a code that could not be mailed brings back none for another address', async () => {
  const attempt = anAttempt();
  await sendCode(services, attempt, anAddress());

  await sendCode(mailIsDown, attempt, anAddress());

  expect(await tryCode(services, attempt, FIXED_CODE)).toEqual({ refusal: 'expired' });
});

test('a code that was guessed at counts against the address, even if its mail fails', async () => {
  const email = anAddress();
  for (let requests = 0; requests < 5; requests++) {
    const attempt = anAttempt('guesser');
    const sendMail = () => tryCode(services, attempt, '000000').then(mailIsDown.sendMail);
    await sendCode({ ...services, sendMail }, attempt, email);
  }

  const outcome = await sendCode(services, anAttempt('guesser'), email);

  expect(outcome).toMatchObject({ reason: 'rate_limited' });
});
