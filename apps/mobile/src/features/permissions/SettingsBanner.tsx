import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../runtime/hooks';
import { Banner, type BannerAction } from '../../ui/Banner';
import { useOpenSettings } from './useOpenSettings';

const NEEDED = ['location', 'motion'] as const;

/** Says what to change in the system's settings, and links to them. */
export function SettingsBanner(): ReactNode {
  const { t } = useTranslation();
  const { permissions, restrictions } = useAppSelector((state) => state.detection);
  const openSettings = useOpenSettings();
  if (!permissions) return null;

  function cannotDetect(message: string, action?: BannerAction): ReactNode {
    const title = t('permissions.cannotDetect');
    return (
      <Banner icon={TriangleAlert} tone="poor" title={title} message={message} action={action} />
    );
  }

  const withheld = NEEDED.filter((name) => permissions[name] !== 'granted');
  if (withheld.some((name) => permissions[name] === 'restricted')) {
    return cannotDetect(t('home.faults.permission_restricted'));
  }
  if (restrictions.location_off) {
    return cannotDetect(t('health.settings.location_off.steps'), openSettings('location'));
  }
  if (withheld.length > 0) {
    const fixes = withheld.map((name) => t(`permissions.fixes.${name}`));
    return cannotDetect(fixes.join(' '), openSettings('app'));
  }
  if (permissions.notifications === 'granted') return null;
  return (
    <Banner
      icon={BellOff}
      tone="fair"
      message={t('permissions.fixes.notifications')}
      action={openSettings('app')}
    />
  );
}
