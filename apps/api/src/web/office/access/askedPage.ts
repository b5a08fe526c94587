import { HOUR_MS, SECOND_MS } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MANAGER_PATH, OFFICE_PATH } from '../paths.ts';

const COOKIE = 'office-asked-page';
const COOKIE_OPTIONS = { httpOnly: true, sameSite: 'lax', secure: 'auto', path: '/' } as const;

/** Keeps the page that a visitor who is signed out has opened, to go there after the sign-in. */
export function rememberAskedPage(reply: FastifyReply): void {
  const { method, url } = reply.request;
  if (method !== 'GET' || !isInnerPage(url)) return;
  reply.setCookie(COOKIE, url, { ...COOKIE_OPTIONS, maxAge: HOUR_MS / SECOND_MS });
}

export function askedPageOf({ cookies }: FastifyRequest): string | undefined {
  const path = cookies[COOKIE];
  return path && isInnerPage(path) ? path : undefined;
}

/** On arriving rather than on signing in, whose answer a double click drops. */
export function forgetAskedPage(reply: FastifyReply): void {
  if (reply.request.cookies[COOKIE]) reply.clearCookie(COOKIE, COOKIE_OPTIONS);
}

function isInnerPage(path: string): boolean {
  return path.startsWith(`${OFFICE_PATH}/`) || path.startsWith(MANAGER_PATH);
}
