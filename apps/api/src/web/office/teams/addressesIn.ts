import { emailSchema } from '../../../platform/mail/emailSchema.ts';

const BETWEEN_WORDS = /[\s\p{C},;:<>()"]+/u;

/** Those in a spreadsheet's rows or a mail's "To" line. A mistyped one is kept, to be reported. */
export function addressesIn(pasted: string): string[] {
  const words = pasted.split(BETWEEN_WORDS).filter((word) => word.includes('@'));
  return [...new Set(words)].map((word) => emailSchema.safeParse(word).data ?? word);
}
