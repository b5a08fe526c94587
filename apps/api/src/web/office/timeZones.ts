import { knownZoneOrUtc } from '@fleet/domain';
import { timeZonesNames } from '@vvo/tzdb';

// `Intl` never renames a zone: it lists Europe/Kiev. That name is stored, since a phone with an
// older list knows no other. Pages show today's.

const STORED_NAMES = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC']);

const RENAMED = new Map(
  timeZonesNames
    .filter((name) => !STORED_NAMES.has(knownZoneOrUtc(name)))
    .map((name) => [storedZoneName(name), name]),
);

export const TIME_ZONES = [...STORED_NAMES].map((name) => RENAMED.get(name) ?? name).toSorted();

export function storedZoneName(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

export function todaysZoneName(timeZone: string): string {
  return RENAMED.get(timeZone) ?? timeZone;
}
