import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { Mail } from '../../../platform/mail/smtpSender.ts';
import { tryToMail } from '../../../platform/mail/tryToMail.ts';
import type { PageWords } from '../../../platform/pages/words/en.ts';
import type { Services } from '../../../platform/services.ts';
import type { SigningKey } from '../../../platform/signingKeys.ts';
import { waitAtMost } from '../../../platform/waitAtMost.ts';
import { hashGuessable, hashToken } from '../hashes.ts';
import { mailPace } from '../mailPace.ts';
import { countRequest, type RateLimit, uncountRequest } from '../rateLimits.ts';
import { storeCode } from './storeCode.ts';

export const CODE_DIGITS = 6;
export const CODE_LIFE_MIN = 10;
const MAX_TRIES = 5;
/** A browser drops the answer to the first of two presses, so the second must get it too. */
const SECOND_PRESS_MS = MINUTE_MS;
/** Someone is waiting for the next page. */
const MAIL_PATIENCE_MS = 10 * SECOND_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export interface CodeAttempt {
  /** Random, and tied to one browser and purpose. A code works only in the attempt that asked. */
  attemptId: string;
  /** From `clientNetwork`. */
  client: string;
  words: PageWords;
}

export type SendRefusal = { reason: 'rate_limited'; waitMs: number } | { reason: 'mail_failed' };
export type CodeRefusal = 'wrong' | 'no_tries_left' | 'expired' | 'used';

export function randomSignInCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/**
 * Mails a code, which replaces the attempt's earlier one. It never looks at accounts, so neither
 * its answer nor its timing can tell who has one. Slow mail is left `under_way`.
 */
export async function sendCode(
  services: Services,
  { attemptId, client, words }: CodeAttempt,
  email: string,
): Promise<SendRefusal | 'sent' | 'under_way'> {
  const limits = [...clientLimits(client), ...addressLimits(email, client)];
  const limited = await countRequest(services, limits);
  if (limited) return { reason: 'rate_limited', ...limited };

  const code = services.newSignInCode();
  // Stored first, since mail can arrive long before its server says that it took it.
  const stored = await storeCode(services.db, {
    attemptHash: hashToken(attemptId),
    email,
    codeHash: hashCode(services.signingKeys[0], attemptId, code),
    expiresAt: new Date(services.now().getTime() + CODE_LIFE_MIN * MINUTE_MS),
  });
  await countRequest(services, [mailPace(services)]);

  async function mail(): Promise<SendRefusal | 'sent'> {
    if ((await tryToMail(services, codeMail(words, email, code))) === 'sent') return 'sent';
    if (await stored.withdraw()) await uncountRequest(services, addressLimits(email, client));
    return { reason: 'mail_failed' };
  }
  return waitAtMost(MAIL_PATIENCE_MS, mail(), services.log);
}

/** The right code gives the address that it was mailed to. A wrong one spends a try. */
export async function tryCode(
  services: Services,
  { attemptId, client }: CodeAttempt,
  code: string,
): Promise<{ email: string } | { refusal: CodeRefusal }> {
  const hashes = services.signingKeys.map((key) => hashCode(key, attemptId, code));
  const now = services.now();
  const isRight = sql<boolean>`(code_hash = any(${hashes}))`;
  const lastPressAt = new Date(now.getTime() + SECOND_PRESS_MS);
  // One statement counts and compares, so that guesses sent together still get five tries in all.
  const tried = await services.db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + (not ${isRight})::integer` })
    .where('attemptHash', '=', hashToken(attemptId))
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', now.toISOString())
    .returning(['attemptHash', 'codeHash', 'email', 'tries', isRight.as('isRight')])
    .executeTakeFirst();
  if (!tried) return { refusal: await whyClosed(services.db, attemptId) };
  if (!tried.isRight) return { refusal: tried.tries < MAX_TRIES ? 'wrong' : 'no_tries_left' };

  const firstUse = await services.db
    .updateTable('signInCodes')
    .set({ used: true, expiresAt: lastPressAt })
    .where('attemptHash', '=', tried.attemptHash)
    .where('codeHash', '=', tried.codeHash)
    .where('used', '=', false)
    .returning('email')
    .executeTakeFirst();
  if (firstUse) await uncountRequest(services, addressLimits(tried.email, client));
  return { email: tried.email };
}

/** The latest code of an attempt, if one was mailed. */
export function findSentCode(
  db: Db,
  attemptId: string,
): Promise<{ email: string; used: boolean; tries: number } | undefined> {
  return db
    .selectFrom('signInCodes')
    .select(['email', 'used', 'tries'])
    .where('attemptHash', '=', hashToken(attemptId))
    .executeTakeFirst();
}

async function whyClosed(db: Db, attemptId: string): Promise<CodeRefusal> {
  const sent = await findSentCode(db, attemptId);
  if (sent?.used) return 'used';
  return sent?.tries === MAX_TRIES ? 'no_tries_left' : 'expired';
}

/** Wide enough for a depot whose drivers all sign in on its Wi-Fi on the first morning. */
function clientLimits(client: string): RateLimit[] {
  return [
    { subject: `codes from ${client}`, max: 500, windowMs: QUARTER_HOUR_MS },
    { subject: `codes from ${client}`, max: 3000, windowMs: DAY_MS },
  ];
}

/**
 * These count codes that were mailed and not used, which bounds both guessing and unwanted mail.
 * One client gets half of an address's allowance, so that it cannot lock the owner out.
 */
function addressLimits(email: string, client: string): RateLimit[] {
  return [
    { subject: `codes to ${email} from ${client}`, max: 5, windowMs: QUARTER_HOUR_MS },
    { subject: `codes to ${email} from ${client}`, max: 10, windowMs: DAY_MS },
    { subject: `codes to ${email}`, max: 10, windowMs: QUARTER_HOUR_MS },
    { subject: `codes to ${email}`, max: 20, windowMs: DAY_MS },
  ];
}

function hashCode(key: SigningKey, attemptId: string, code: string): string {
  return hashGuessable(key, `code ${code} for ${attemptId}`);
}

/** The code stays out of the subject, which mail servers write to their logs. */
function codeMail({ mail }: PageWords, to: string, code: string): Mail {
  const text = [mail.code(code), mail.life(CODE_LIFE_MIN), mail.unasked].join('\n\n');
  return { to, subject: mail.subject, text };
}
