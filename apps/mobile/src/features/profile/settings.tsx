import { defaultVehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeVehicles } from '../../data/queries';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAction } from '../../ui/useAction';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { useProfile } from '../useProfile';
import { PauseSwitch } from '../workingHours/PauseSwitch';
import { WorkingHoursRow } from '../workingHours/WorkingHoursRow';
import { leaderboardNameNote } from './leaderboardNameNote';

export function RecordingSettings(): ReactNode {
  const profile = useProfile();
  const { t } = useTranslation();
  const words = t('profile.recording', { returnObjects: true });
  const navigation = useNavigation();
  const vehicles = useLocalQuery(observeVehicles);
  const permissions = useAppSelector((state) => state.detection.permissions);
  const isBlocked = profile.notificationsOn && permissions?.notifications !== 'granted';
  return (
    <Section title={words.title}>
      <ListCard>
        <SettingSwitch
          setting="autoDetect"
          title={words.autoDetect}
          detail={profile.autoDetect ? words.autoDetectOn : words.autoDetectOff}
        />
        <PauseSwitch />
        <WorkingHoursRow hours={profile.workingHours} />
        <SettingSwitch
          setting="notificationsOn"
          title={words.notifications}
          detail={isBlocked ? words.notificationsBlocked : words.notificationsHint}
        />
        <ListRow
          title={t('vehicles.title')}
          detail={vehicles && (defaultVehicle(vehicles)?.name ?? words.noVehicle)}
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          title={t('permissions.title')}
          detail={words.permissionsHint}
          onPress={() => navigation.navigate('Permissions')}
        />
        <ListRow
          title={t('health.title')}
          detail={t('health.hint')}
          onPress={() => navigation.navigate('RecordingHealth')}
        />
      </ListCard>
    </Section>
  );
}

export function LeaderboardSettings(): ReactNode {
  const profile = useProfile();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('profile.leaderboards.title')} footnote={leaderboardNameNote(t, profile)}>
      <ListCard>
        <SettingSwitch
          setting="leaderboardOptOut"
          title={t('profile.leaderboards.optOut')}
          detail={t('profile.leaderboards.optOutHint')}
        />
        <ListRow
          title={t('profile.leaderboards.alias')}
          detail={profile.alias ?? t('profile.leaderboards.noAlias')}
          onPress={() => navigation.navigate('ProfileForm')}
        />
      </ListCard>
    </Section>
  );
}

interface SettingSwitchProps {
  setting: 'autoDetect' | 'notificationsOn' | 'leaderboardOptOut';
  title: string;
  detail: string;
}

function SettingSwitch({ setting, ...words }: SettingSwitchProps): ReactNode {
  const profile = useProfile();
  const { edit } = useAccount();
  const change = useAction((isOn: boolean) =>
    edit({ type: 'changeProfile', changes: { [setting]: isOn } }),
  );
  return <SwitchRow value={profile[setting]} onChange={change.run} {...words} />;
}
