import { hash } from 'node:crypto';
import { COUNTRY_TABLE } from './countryTable.ts';

/** Raise it when a change to the code gives the same tags another limit. */
export const TAG_READING_VERSION = 2;

/** A road's limits are worked out as it is imported. This tells the rules of one import from another's. */
export const LIMIT_RULES_FINGERPRINT = hash(
  'sha256',
  JSON.stringify([TAG_READING_VERSION, ...COUNTRY_TABLE]),
);
