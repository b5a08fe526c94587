import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../runtime/hooks';
import type { PermissionName, PermissionStatus } from '../../services';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { CheckRow } from './CheckRow';
import { useOpenSettings } from './useOpenSettings';

export function PermissionChecks(): ReactNode {
  const { t } = useTranslation();
  const { permissions, recorder } = useAppSelector((state) => state.detection);
  if (!permissions) return null;

  const { location, motion, notifications } = permissions;
  const isPhoneLocationOff =
    recorder.problem === 'permission_missing' && location === 'granted' && motion === 'granted';
  return (
    <Section title={t('permissions.title')}>
      <ListCard>
        {isPhoneLocationOff && (
          <CheckRow
            title={t('health.phoneLocation')}
            detail={t('permissions.phoneLocationOff')}
            tone="poor"
          />
        )}
        <PermissionCheck name="location" status={location} />
        <PermissionCheck name="motion" status={motion} />
        <PermissionCheck name="notifications" status={notifications} />
      </ListCard>
    </Section>
  );
}

interface PermissionCheckProps {
  name: PermissionName;
  status: PermissionStatus;
}

function PermissionCheck({ name, status }: PermissionCheckProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSettings = useOpenSettings();
  // The stores want the explanation on that screen shown before the system asks.
  const allow = { label: t('health.allow'), run: () => navigation.navigate('Permissions') };

  const title = t(`permissions.steps.${name}.title`);
  const statusWords = t(`permissions.status.${status}`);
  if (status === 'granted') return <CheckRow title={title} detail={statusWords} tone="good" />;
  return (
    <CheckRow
      title={title}
      detail={`${statusWords}. ${t(`permissions.fixes.${name}`)}`}
      tone={name === 'notifications' ? 'fair' : 'poor'}
      fix={status === 'not_asked' ? allow : openSettings}
    />
  );
}
