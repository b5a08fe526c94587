import type { Logger } from 'pino';

// A restore takes the database's own record of an erasure back with it. So each is logged too, as
// one word that holds only a random id, and that can be found however the logs are kept.

export interface Erasure {
  userId: string;
  by: 'self' | 'company';
}

export const ERASURE_PREFIX = 'erased-by-';
const AFTER_PREFIX = /^(self|company):([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/;

/** It is written at any `LOG_LEVEL`. Call it before the commit, so that no crash leaves one out. */
export function logErasure(log: Logger, { userId, by }: Erasure): void {
  log.child({}, { level: 'info' }).info(`${ERASURE_PREFIX}${by}:${userId}`);
}

/** Null stands for one that is cut short or damaged. */
export function erasuresIn(line: string): (Erasure | null)[] {
  const [, ...mentions] = line.split(ERASURE_PREFIX);
  return mentions.map((mention) => {
    const [, by, userId] = AFTER_PREFIX.exec(mention) ?? [];
    return by === 'self' || by === 'company' ? { userId, by } : null;
  });
}
