import { z } from 'zod';
import { ROLES } from '../people/profile.ts';

/** The app's registration with the API's sign-in service. */
export const SIGN_IN_CLIENT = {
  clientId: 'fleet-app',
  redirectUrl: 'com.fleetdrivinganalysis:/signed-in',
  scopes: ['openid'],
};

export const SIGN_IN_PATHS = {
  authorize: '/auth/authorize',
  token: '/auth/token',
  logout: '/auth/logout',
};

/** The `error_description` beside `access_denied` when an account has no active company. */
export const ACCESS_RESERVED = 'Access is reserved for registered fleets';

export const tokenClaimsSchema = z.object({
  sub: z.uuid(),
  email: z.string(),
  companyId: z.uuid(),
  roles: z.array(z.enum(ROLES)),
});
export type TokenClaims = z.infer<typeof tokenClaimsSchema>;

export const tokenReplySchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  id_token: z.string(),
});

/** A refused refresh is `invalid_grant`. Its description is an `AccountRefusal` where one applies. */
export const tokenErrorSchema = z.object({
  error: z.string(),
  error_description: z.string().optional(),
});
