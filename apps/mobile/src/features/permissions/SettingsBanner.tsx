import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../runtime/hooks';
import type { PermissionName } from '../../services';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';

interface Props {
  /** Refused, put off, or given only in part. */
  withheld: PermissionName[];
}

/** Says what to change in the system's settings, and links to them. */
export function SettingsBanner({ withheld }: Props): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useRuntime().services;
  const isRecorderBlocked = useAppSelector(
    (state) => state.detection.recorder.problem === 'permission_missing',
  );
  const openSettings = useAction(() => permissions.openSettings());
  const action = { label: t('permissions.openSettings'), onPress: openSettings.run };

  const fixes: string[] = withheld
    .filter((name) => name !== 'notifications')
    .map((name) => t(`permissions.fixes.${name}`));
  if (fixes.length === 0 && isRecorderBlocked) fixes.push(t('permissions.phoneLocationOff'));

  if (fixes.length > 0) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="poor"
        title={t('permissions.cannotDetect')}
        message={fixes.join(' ')}
        action={action}
      />
    );
  }
  if (!withheld.includes('notifications')) return null;
  return (
    <Banner
      icon={BellOff}
      tone="fair"
      message={t('permissions.fixes.notifications')}
      action={action}
    />
  );
}
