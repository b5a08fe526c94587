import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import {
  generateSigningKeyText,
  parseSigningKey,
  type SigningKey,
} from '../src/platform/signingKeys.ts';

const KEY_FILE = new URL('.signing-key', import.meta.url);

/** Made on the first start and kept out of git, so that tokens outlive a restart. */
export function devSigningKey(): SigningKey {
  if (!existsSync(KEY_FILE)) writeFileSync(KEY_FILE, generateSigningKeyText(), { mode: 0o600 });
  return parseSigningKey(readFileSync(KEY_FILE, 'utf8'));
}
