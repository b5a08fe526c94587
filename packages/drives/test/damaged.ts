import * as fc from 'fast-check';

/** The text with a few characters replaced by junk. */
export function damaged(text: string): fc.Arbitrary<string> {
  const junk = fc.string({ unit: fc.constantFrom(...'",;\n\r\0<>&/=-.e9x ') });
  return fc
    .tuple(fc.nat(text.length), fc.nat(5), junk)
    .map(([at, count, insert]) => text.slice(0, at) + insert + text.slice(at + count));
}
