import { z } from 'zod';

/** The longest address that SMTP carries. */
const MAX_LENGTH = 254;

/** One address, in the form in which it is stored and compared. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\../));
