import { compactDecrypt, CompactEncrypt } from 'jose';

// Logs hold no address, yet `erase-again` must learn a person's new one from them. So it is
// encrypted with a key that only the person's row holds, and that their erasure destroys.

export async function sealAddress(email: string, logKey: string): Promise<string> {
  const encrypted = await new CompactEncrypt(Buffer.from(email))
    .setProtectedHeader({ alg: 'dir', enc: 'A128GCM' })
    .encrypt(bytesOf(logKey));
  return Buffer.from(encrypted).toString('base64url');
}

/** It rejects if the key is another, or the text is damaged. */
export async function unsealAddress(sealed: string, logKey: string): Promise<string> {
  const { plaintext } = await compactDecrypt(Buffer.from(sealed, 'base64url'), bytesOf(logKey));
  return Buffer.from(plaintext).toString();
}

function bytesOf(uuid: string): Buffer {
  return Buffer.from(uuid.replaceAll('-', ''), 'hex');
}
