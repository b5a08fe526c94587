import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';

/** The longest address that SMTP carries. */
const MAX_LENGTH = 254;
/** No other ASCII, since `domainToASCII` would drop all that follows a slash, and decode a percent. */
const INTERNATIONAL_DOMAIN = /(?<=^|@)[\w.-]*\P{ASCII}[\w.\P{ASCII}-]*$/u;

/** One address, in the form in which it is stored and compared. */
export const emailSchema = z
  .string()
  .trim()
  .max(MAX_LENGTH)
  .transform((typed) => withAsciiDomain(typed).toLowerCase())
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email })
      .regex(/@.+\../)
      .max(MAX_LENGTH),
  );

/** Every spelling of "müller.de" becomes "xn--mller-kva.de". */
export function withAsciiDomain(text: string): string {
  return text.replace(INTERNATIONAL_DOMAIN, (domain) => domainToASCII(domain) || domain);
}

/** A stored address, as its owner writes it. */
export function readableAddress(email: string): string {
  return email.replace(/(?<=@).*\bxn--.*/, (domain) => domainToUnicode(domain) || domain);
}
