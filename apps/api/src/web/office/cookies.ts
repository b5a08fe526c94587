import type { FastifyRequest } from 'fastify';
import { hashToken } from '../../people/signIn/hashes.ts';
import { randomCookie, type RandomCookie } from '../../platform/pages/randomCookie.ts';
import type { Services } from '../../platform/services.ts';

export function sessionCookie(publicUrl: string): RandomCookie {
  return randomCookie('office-session', publicUrl);
}

export function attemptCookie(publicUrl: string): RandomCookie {
  return randomCookie('office-attempt', publicUrl);
}

/** Until there is a session, the attempt to sign in stands for it. */
export function sessionHashOf({ publicUrl }: Services, request: FastifyRequest): string {
  const id = sessionCookie(publicUrl).read(request) ?? attemptCookie(publicUrl).read(request);
  return hashToken(id ?? '');
}
