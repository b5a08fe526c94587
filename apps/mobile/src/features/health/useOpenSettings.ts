import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import type { Fix } from './CheckRow';

export function useOpenSettings(): Fix {
  const { t } = useTranslation();
  const { permissions } = useRuntime().services;
  return { label: t('permissions.openSettings'), run: () => permissions.openSettings() };
}
