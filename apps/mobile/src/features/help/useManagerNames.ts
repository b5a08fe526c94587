import { MOST_NAMED_MANAGERS } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../useProfile';

/** Null for someone who has no manager. */
export function useManagerNames(): string | null {
  const { t } = useTranslation();
  const { managerNames = [] } = useProfile();
  if (managerNames.length === 0) return null;
  const names = managerNames.join(', ');
  return managerNames.length < MOST_NAMED_MANAGERS ? names : t('help.ask.andMore', { names });
}
