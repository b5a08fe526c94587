import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import type { SettingsPage } from '../../services';
import type { BannerAction } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';

/** Makes the button for a page of the system's settings. */
export function useOpenSettings(): (page: SettingsPage) => BannerAction {
  const { t } = useTranslation();
  const { permissions } = useRuntime().services;
  const open = useAction((page: SettingsPage) => permissions.openSettings(page));
  return (page) => ({ label: t('permissions.openSettings'), onPress: () => open.run(page) });
}
