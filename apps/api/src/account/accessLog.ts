import type { Logger } from 'pino';

// A restore brings back whoever was erased, shut out or demoted, and an address that was given up.
// So each such change is logged too, as one word that names people only by their random ids, and
// that can be found however the logs are kept.

const KINDS = [
  'erased-by-self',
  'erased-by-company',
  'deactivated',
  'active',
  'new-address',
  'driver',
  'manager',
  'limited-manager',
  'admin-removed',
  'admin-erased',
] as const;

export interface AccessChange {
  kind: (typeof KINDS)[number];
  /** The user's, or the administrator's. */
  id: string;
  /** The user's new `signInGeneration` or `roleGeneration`, which puts their changes in order. */
  generation?: number;
  /** Those of a limited manager. */
  teamIds?: string[];
  /** A new address, from `sealAddress`. */
  sealedAddress?: string;
}

export const CHANGE_PREFIX = 'access-change:';
const AFTER_PREFIX = /^([\w+-]+):(\d{1,9}):([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/i;

export function wordFor(change: AccessChange): string {
  const { kind, teamIds = [], sealedAddress, generation = 0, id } = change;
  const details = sealedAddress ? [sealedAddress] : teamIds;
  return `${CHANGE_PREFIX}${[kind, ...details].join('+')}:${generation}:${id}`;
}

/** It is written at any `LOG_LEVEL`. Call it after the commit, since `erase-again` believes it. */
export function logAccessChange(log: Logger, change: AccessChange): void {
  log.child({}, { level: 'info' }).info(wordFor(change));
}

/** Null stands for one that is cut short or damaged. */
export function accessChangesIn(line: string): (AccessChange | null)[] {
  const [, ...mentions] = line.split(CHANGE_PREFIX);
  return mentions.map((mention) => {
    const [, kindAndDetails = '', generation, id] = AFTER_PREFIX.exec(mention) ?? [];
    const [name, ...details] = kindAndDetails.split('+');
    const kind = KINDS.find((known) => known === name);
    if (!kind) return null;
    const extra = kind === 'new-address' ? { sealedAddress: details[0] } : { teamIds: details };
    return { kind, id, generation: Number(generation), ...extra };
  });
}
