import { chosenName } from '@fleet/domain';
import type { TFunction } from 'i18next';
import type { Profile } from '../../replies';

/** Tells drivers what colleagues and managers see in place of them. */
export function leaderboardNameNote(t: TFunction, profile: Profile): string {
  const name = chosenName(profile);
  return name === null
    ? t('profile.leaderboards.seenAsNumber')
    : t('profile.leaderboards.seenAs', { name });
}
