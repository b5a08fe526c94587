import type { Logger } from 'pino';

// A restore brings back whoever was erased, shut out or demoted. So each such change is logged too,
// as one word that holds only random ids, and that can be found however the logs are kept.

const KINDS = [
  'erased-by-self',
  'erased-by-company',
  'deactivated',
  'active',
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
}

export const CHANGE_PREFIX = 'access-change:';
const AFTER_PREFIX = /^([\w+-]+):(\d{1,9}):([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/i;

export function wordFor({ kind, teamIds = [], generation = 0, id }: AccessChange): string {
  return `${CHANGE_PREFIX}${[kind, ...teamIds].join('+')}:${generation}:${id}`;
}

/** It is written at any `LOG_LEVEL`. Call it after the commit, since `erase-again` believes it. */
export function logAccessChange(log: Logger, change: AccessChange): void {
  log.child({}, { level: 'info' }).info(wordFor(change));
}

/** Null stands for one that is cut short or damaged. */
export function accessChangesIn(line: string): (AccessChange | null)[] {
  const [, ...mentions] = line.split(CHANGE_PREFIX);
  return mentions.map((mention) => {
    const [, kindAndTeams = '', generation, id] = AFTER_PREFIX.exec(mention) ?? [];
    const [name, ...teamIds] = kindAndTeams.split('+');
    const kind = KINDS.find((known) => known === name);
    return kind ? { kind, id, generation: Number(generation), teamIds } : null;
  });
}
