import { z } from 'zod';
import { visibleText } from './visibleText.ts';

// PostgreSQL cannot store NUL or half a surrogate pair, and no label needs a control character.
const PRINTABLE = /^[^\p{Cc}\p{Cs}]*$/u;

/** One line typed by a person. Messages are codes, which the app's catalogue turns into words. */
export function lineOfText({ min, max }: { min: number; max: number }): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, 'too_short')
    .max(max, 'too_long')
    .regex(PRINTABLE, 'not_printable')
    .refine((text) => min === 0 || visibleText(text) !== '', {
      error: 'too_short',
      when: ({ issues }) => issues.length === 0,
    });
}
