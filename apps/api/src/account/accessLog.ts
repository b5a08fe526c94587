import type { Logger } from 'pino';

// A restore brings back whoever was erased or shut out. So each such change is logged too, as one
// word that holds only a random id, and that can be found however the logs are kept.

const KINDS = [
  'erased-by-self',
  'erased-by-company',
  'deactivated',
  'active',
  'admin-removed',
  'admin-erased',
] as const;

export interface AccessChange {
  kind: (typeof KINDS)[number];
  /** The user's, or the administrator's. */
  id: string;
  /** The user's new `signInGeneration`, which puts the changes of their status in order. */
  generation?: number;
}

export const CHANGE_PREFIX = 'access-change:';
const AFTER_PREFIX = /^([a-z-]+):(\d{1,9}):([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/i;

export function wordFor({ kind, generation = 0, id }: AccessChange): string {
  return `${CHANGE_PREFIX}${kind}:${generation}:${id}`;
}

/** It is written at any `LOG_LEVEL`. Call it after the commit, since `erase-again` believes it. */
export function logAccessChange(log: Logger, change: AccessChange): void {
  log.child({}, { level: 'info' }).info(wordFor(change));
}

/** Null stands for one that is cut short or damaged. */
export function accessChangesIn(line: string): (AccessChange | null)[] {
  const [, ...mentions] = line.split(CHANGE_PREFIX);
  return mentions.map((mention) => {
    const [, name, generation, id] = AFTER_PREFIX.exec(mention) ?? [];
    const kind = KINDS.find((known) => known === name);
    return kind ? { kind, id, generation: Number(generation) } : null;
  });
}
