import { deflateSync, inflateSync } from 'node:zlib';
import { z } from 'zod';
import { type Invitee, inviteeSchema } from '../invitations/invitePeople.ts';
import { MAX_FILE_BYTES, MAX_PEOPLE } from './limits.ts';

/** UTF-8 spells a byte of Windows-1252 with up to three. */
const MAX_LIST_BYTES = 3 * MAX_FILE_BYTES;

/**
 * A preview carries its people in its own form, so the server stores nothing of a file that is
 * never confirmed. It is compressed, so that a proxy that passed the file passes the form too.
 * No field can hold a tab or a line break.
 */
export function writeInviteeList(invitees: Invitee[]): string {
  const lines = invitees.map(({ email, displayName, role }) => `${email}\t${displayName}\t${role}`);
  return deflateSync(lines.join('\n')).toString('base64url');
}

export const inviteeListSchema = z
  .string()
  .transform(unpack)
  .transform((list) => list.split('\n', MAX_PEOPLE + 1).map(readLine))
  .pipe(z.array(inviteeSchema).max(MAX_PEOPLE));

function unpack(packed: string, context: z.RefinementCtx): string {
  try {
    const bytes = Buffer.from(packed, 'base64url');
    return inflateSync(bytes, { maxOutputLength: MAX_LIST_BYTES }).toString();
  } catch {
    context.addIssue('The list is damaged or too long');
    return z.NEVER;
  }
}

function readLine(line: string): unknown {
  const [email, displayName, role] = line.split('\t', 3);
  return { email, displayName, role };
}
