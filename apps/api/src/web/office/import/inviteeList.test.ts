import { deflateSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { inviteeListSchema } from './inviteeList.ts';
import { MAX_FILE_BYTES } from './limits.ts';

test.each([
  ['is not compressed', 'sam@acme.example\tSam\tdriver'],
  [
    'unpacks to more than any file holds',
    deflateSync(Buffer.alloc(4 * MAX_FILE_BYTES)).toString('base64url'),
  ],
])('a list that %s is refused', (_fault, list) => {
  expect(() => inviteeListSchema.parse(list)).toThrow('damaged or too long');
});
