import { InvalidArgumentError } from 'commander';
import { emailSchema } from '../../platform/mail/emailSchema.ts';

export function parseEmail(typed: string): string {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new InvalidArgumentError('It is not an e-mail address.');
  return email;
}
