import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../runtime/hooks';
import type { PermissionName, PermissionStatus } from '../../services';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useOpenSettings } from '../permissions/useOpenSettings';
import { CheckRow } from './CheckRow';

export function PermissionChecks(): ReactNode {
  const { t } = useTranslation();
  const permissions = useAppSelector((state) => state.detection.permissions);
  if (!permissions) return null;

  const { location, motion, notifications } = permissions;
  return (
    <Section title={t('permissions.title')}>
      <ListCard>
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
  const setUp = { label: t('health.setUp'), onPress: () => navigation.navigate('Permissions') };

  const title = t(`permissions.steps.${name}.title`);
  const statusWords = t(`permissions.status.${status}`);
  if (status === 'granted') return <CheckRow title={title} detail={statusWords} tone="good" />;
  if (status === 'restricted') return <CheckRow title={title} detail={statusWords} tone="poor" />;
  return (
    <CheckRow
      title={title}
      detail={`${statusWords}. ${t(`permissions.fixes.${name}`)}`}
      tone={name === 'notifications' ? 'fair' : 'poor'}
      fix={status === 'not_asked' ? setUp : openSettings('app')}
    />
  );
}
