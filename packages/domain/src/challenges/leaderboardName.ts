import type { Language } from '../locale/language.ts';
import { chosenName, nameKey } from '../people/chosenName.ts';
import type { Profile } from '../people/profile.ts';

type Entrant = Pick<Profile, 'displayName' | 'alias' | 'leaderboardOptOut'> & {
  driverNumber: number;
};

const BEFORE_NUMBER: Record<Language, string> = { en: 'Driver #', fr: 'Conducteur nº\u00A0' };

/** The key of those names in any language, and of the look-alike with a degree sign. */
const NUMBERED_KEY = /^(DRIVER|CONDUCTEUR)(#|NO|N°)\d+$/;

export function leaderboardName(entrant: Entrant, language: Language): string {
  const name = chosenName(entrant);
  // The first release let a driver store such a name.
  if (name !== null && !isNumberedName(name)) return name;
  return `${BEFORE_NUMBER[language]}${entrant.driverNumber}`;
}

/** Whether it would pass for "Driver #n". */
export function isNumberedName(name: string): boolean {
  return NUMBERED_KEY.test(nameKey(name));
}
