import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { StackScreen } from '../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import { StartRecordingButton } from '../trips/StartRecordingButton';
import { PauseSwitch } from '../workingHours/PauseSwitch';
import { PermissionChecks } from './PermissionChecks';
import { SettingChecks } from './SettingChecks';
import { SyncChecks } from './SyncChecks';
import { VerdictBanner } from './VerdictBanner';
import { WakeUpLog } from './WakeUpLog';

export function RecordingHealthScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(useRuntime().wake);
  return (
    <StackScreen title={t('health.title')} refreshControl={refreshControl}>
      <Column gap="md">
        <VerdictBanner />
        <StartRecordingButton />
        <ListCard>
          <PauseSwitch />
        </ListCard>
      </Column>
      <PermissionChecks />
      <SettingChecks />
      <SyncChecks />
      <WakeUpLog />
    </StackScreen>
  );
}
