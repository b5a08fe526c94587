import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema, readableAddress } from './emailSchema.ts';

test.each([
  'dana@müller.example',
  'Dana@MÜLLER.Example',
  'dana@mu\u0308ller.example',
  'dana@müller。example',
  'dana@XN--MLLER-KVA.example',
])('%s is stored in the one spelling', (typed) => {
  expect(emailSchema.parse(typed)).toBe('dana@xn--mller-kva.example');
});

test('“ß” is another domain than “ss”', () => {
  expect(emailSchema.parse('dana@straße.example')).toBe('dana@xn--strae-oqa.example');
});

test.each([
  'dana@müller.example/sam',
  'dana@müller.example?x',
  'dana@mül%6cer.example',
  'dana@müller.example, sam@müller.example',
  'dana@mül\nler.example',
  'zoë@acme.example',
])('%j is refused', (typed) => {
  expect(emailSchema.safeParse(typed).success).toBe(false);
});

test('an address that is shown and typed again is the same address', async () => {
  const label = fc.string({ unit: fc.constantFrom(...'aZ1-üßẞΣςİя中', 'xn--'), minLength: 1 });

  await fc.assert(
    fc.property(label, label, (name, ending) => {
      const { data: email } = emailSchema.safeParse(`dana@${name}.${ending}`);
      fc.pre(email !== undefined);

      expect(emailSchema.parse(readableAddress(email))).toBe(email);
    }),
  );
});
