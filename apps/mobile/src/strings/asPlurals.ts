import type { EventType } from '@fleet/domain';

type Plurals = Record<`${EventType}_${'one' | 'other'}`, string>;

/** The nouns that the server's tips use, in the form in which i18next chooses a plural. */
export function asPlurals(nouns: Record<EventType, { one: string; many: string }>): Plurals {
  const texts = Object.entries(nouns).flatMap(([type, { one, many }]) => [
    [`${type}_one`, `{{figure}} ${one}`],
    [`${type}_other`, `{{figure}} ${many}`],
  ]);
  return Object.fromEntries(texts);
}
