import {
  createHash,
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  hkdfSync,
  type KeyObject,
} from 'node:crypto';

export const SIGNING_ALGORITHM = 'ES256';
const CURVE = 'prime256v1';
const PKCS8 = { type: 'pkcs8', format: 'der' } as const;

export interface SigningKey {
  id: string;
  privateKey: KeyObject;
  publicKey: KeyObject;
}

/** The first signs. All of them verify, so that a key can be replaced with nobody signed out. */
export type SigningKeys = [SigningKey, ...SigningKey[]];

/** A new private key as one word of text, which fits in an environment variable. */
export function generateSigningKeyText(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: CURVE });
  return privateKey.export(PKCS8).toString('base64url');
}

export function parseSigningKey(text: string): SigningKey {
  const privateKey = createPrivateKey({ key: Buffer.from(text, 'base64url'), ...PKCS8 });
  if (!isEs256Key(privateKey)) throw new Error('Not a P-256 key');
  const publicKey = createPublicKey(privateKey);
  const publicBytes = publicKey.export({ type: 'spki', format: 'der' });
  const id = createHash('sha256').update(publicBytes).digest('hex').slice(0, 16);
  return { id, privateKey, publicKey };
}

export function isEs256Key(key: KeyObject): boolean {
  return key.asymmetricKeyDetails?.namedCurve === CURVE;
}

/** A secret for one purpose, so that an operator has only the signing keys to keep and rotate. */
export function deriveSecret({ privateKey }: SigningKey, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', privateKey.export(PKCS8), '', purpose, 32));
}
