import { randomBytes } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';

export interface RandomCookie {
  read: (request: FastifyRequest) => string | undefined;
  /** Gives the browser a new value, random by default, and returns it. */
  renew: (reply: FastifyReply, value?: string) => string;
  /** Gives the same value throughout a request, also to a browser that came with none. */
  readOrRenew: (reply: FastifyReply) => string;
  clear: (reply: FastifyReply) => void;
}

/** A cookie that holds an unguessable id. Production's `publicUrl` is always https. */
export function randomCookie(plainName: string, publicUrl: string): RandomCookie {
  const secure = new URL(publicUrl).protocol === 'https:';
  // The prefix keeps a sibling subdomain from planting a value of its own.
  const name = secure ? `__Host-${plainName}` : plainName;
  const options = { secure, httpOnly: true, sameSite: 'lax', path: '/' } as const;

  function renew(reply: FastifyReply, value = randomBytes(32).toString('base64url')): string {
    reply.setCookie(name, value, options);
    return value;
  }

  return {
    read: (request) => request.cookies[name],
    renew,
    readOrRenew: (reply) => (reply.request.cookies[name] ||= renew(reply)),
    clear: (reply) => reply.clearCookie(name, options),
  };
}
