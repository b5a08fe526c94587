import { z } from 'zod';

/** A text field always holds a string. Pipe this into the schema of a value that may be left out. */
export const blankAsNull = z.string().transform((text) => text.trim() || null);
