import { SECOND_MS } from '@fleet/domain';
import { z } from 'zod';
import type { ServiceSettings } from '../../production/settings.ts';
import type { Finding } from './Finding.ts';

const PATIENCE_MS = 10 * SECOND_MS;

/** It needs no sign-in, and names the address that the running API takes for its own. */
const DISCOVERY_PATH = '/.well-known/openid-configuration';
const apiReplySchema = z.object({ issuer: z.string(), message: z.string() }).partial().catch({});

export function checkLinks(settings: ServiceSettings['general']): Promise<Finding[]> {
  return Promise.all([
    checkPublicUrl(settings.PUBLIC_URL).catch(unreachable('PUBLIC_URL')),
    checkAppLink('IOS_APP_URL', settings.IOS_APP_URL).catch(unreachable('IOS_APP_URL')),
    checkAppLink('ANDROID_APP_URL', settings.ANDROID_APP_URL).catch(unreachable('ANDROID_APP_URL')),
  ]);
}

async function checkPublicUrl(url: string): Promise<Finding> {
  const reply = await fetch(url + DISCOVERY_PATH, { signal: AbortSignal.timeout(PATIENCE_MS) });
  const { issuer, message } = apiReplySchema.parse(await reply.json().catch(() => null));
  if (issuer === url) return { ok: 'PUBLIC_URL reaches the API.' };
  const remedy = message ?? 'Start the API with these settings, and point any proxy at it.';
  return { fix: `PUBLIC_URL does not serve this API (status ${reply.status}). ${remedy}` };
}

async function checkAppLink(setting: string, url?: string): Promise<Finding> {
  if (!url) return { fix: `Set ${setting}, so that invited drivers can find the app.` };
  const reply = await fetch(url, { signal: AbortSignal.timeout(PATIENCE_MS) });
  await reply.body?.cancel();
  if (reply.ok) return { ok: `${setting} answers.` };
  return { fix: `${setting} answers with status ${reply.status}: correct it.` };
}

function unreachable(setting: string): (error: Error) => Finding {
  return (error) => {
    const { message } = error.cause instanceof Error ? error.cause : error;
    return { fix: `${setting} cannot be reached from here (${message}): check it and its server.` };
  };
}
