import { z } from 'zod';
import type { Secrets } from '../services';

const SECRET_NAME = 'tokens';

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export async function loadTokens(secrets: Secrets): Promise<Tokens | null> {
  const stored = await secrets.get(SECRET_NAME);
  return stored === null ? null : tokensSchema.parse(JSON.parse(stored));
}

export function saveTokens(secrets: Secrets, tokens: Tokens): Promise<void> {
  return secrets.set(SECRET_NAME, JSON.stringify(tokens));
}

export function forgetTokens(secrets: Secrets): Promise<void> {
  return secrets.remove(SECRET_NAME);
}
