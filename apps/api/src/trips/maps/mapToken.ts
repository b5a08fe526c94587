import { MINUTE_MS, type MapToken } from '@fleet/domain';
import { SignJWT } from 'jose';
import type { MapKey } from '../../platform/services.ts';

const LIFETIME_MS = 30 * MINUTE_MS;

export async function signMapToken(
  { teamId, keyId, privateKey, origin }: MapKey,
  now: Date,
): Promise<MapToken> {
  const expiresAt = new Date(now.getTime() + LIFETIME_MS);
  const token = await new SignJWT({ origin, scope: 'mapkit_js' })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(teamId)
    .setIssuedAt(now)
    .setExpirationTime(expiresAt)
    .sign(privateKey);
  return { token, expiresAt: expiresAt.toISOString() };
}
