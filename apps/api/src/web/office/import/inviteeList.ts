import { z } from 'zod';
import { type Invitee, inviteeSchema } from '../invitations/invitePeople.ts';
import { MAX_PEOPLE } from './limits.ts';

/**
 * A preview carries its people in its own form, so the server stores nothing of a file that is
 * never confirmed. No field can hold a tab or a line break.
 */
export function writeInviteeList(invitees: Invitee[]): string {
  return invitees
    .map(({ email, displayName, role }) => `${email}\t${displayName}\t${role}`)
    .join('\n');
}

export const inviteeListSchema = z
  .string()
  .transform((list) => list.split(/\r?\n/, MAX_PEOPLE + 1).map(readLine))
  .pipe(z.array(inviteeSchema).max(MAX_PEOPLE));

function readLine(line: string): unknown {
  const [email, displayName, role] = line.split('\t', 3);
  return { email, displayName, role };
}
