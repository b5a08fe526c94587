import type { Language } from '../locale/language.ts';
import { chosenName } from '../people/chosenName.ts';
import type { Profile } from '../people/profile.ts';

type Entrant = Pick<Profile, 'displayName' | 'alias' | 'leaderboardOptOut'> & {
  driverNumber: number;
};

const BEFORE_NUMBER: Record<Language, string> = { en: 'Driver #', fr: 'Conducteur nº\u00A0' };

export function leaderboardName(entrant: Entrant, language: Language): string {
  return chosenName(entrant) ?? `${BEFORE_NUMBER[language]}${entrant.driverNumber}`;
}
