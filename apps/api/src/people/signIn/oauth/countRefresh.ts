import { HOUR_MS } from '@fleet/domain';
import { errors } from 'oidc-provider';
import type { Services } from '../../../platform/services.ts';
import { countRequest } from '../rateLimits.ts';

/** For one sign-in. A phone needs one, and repeats it when the reply is lost. */
export const REFRESHES_AN_HOUR = 100;

/** Each refresh stores a token for a week or more. A refusal signs nobody out. */
export async function countRefresh(services: Services, grantId?: string): Promise<void> {
  const limit = { subject: `refreshes of ${grantId}`, max: REFRESHES_AN_HOUR, windowMs: HOUR_MS };
  if (await countRequest(services, [limit])) throw new errors.OIDCProviderError(429, 'slow_down');
}
