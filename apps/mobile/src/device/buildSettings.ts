// Babel writes these two into the bundle, and refuses a release whose address is not https.
declare const process: { env: { FLEET_API_URL?: string; FLEET_SENTRY_DSN?: string } };

const DEV_API_URL = 'http://localhost:3000';

export const buildSettings: { apiUrl: string; sentryDsn: string | null } = {
  apiUrl: (process.env.FLEET_API_URL || DEV_API_URL).replace(/\/$/, ''),
  sentryDsn: process.env.FLEET_SENTRY_DSN || null,
};
