import { expect, test } from 'vitest';
import { MAX_FILE_BYTES } from './limits.ts';
import { packedFileSchema, packFile } from './packedFile.ts';

test.each([
  ['is not compressed', 'Email\nsam@acme.example'],
  ['unpacks to more than may be uploaded', packFile(Buffer.alloc(MAX_FILE_BYTES + 1))],
])('a file that %s is refused', (_fault, packed) => {
  expect(() => packedFileSchema.parse(packed)).toThrow('damaged or too long');
});
