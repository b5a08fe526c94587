import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { StackScreen } from '../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import { DetectionBanner } from '../home/DetectionBanner';
import { PauseSwitch } from '../workingHours/PauseSwitch';
import { BatteryChecks } from './BatteryChecks';
import { PermissionChecks } from './PermissionChecks';
import { SyncChecks } from './SyncChecks';
import { useBatteryRestrictions } from './useBatteryRestrictions';
import { Verdict } from './Verdict';

export function RecordingHealthScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(useRuntime().wake);
  const battery = useBatteryRestrictions();
  return (
    <StackScreen title={t('health.title')} refreshControl={refreshControl}>
      <Column gap="md">
        {battery && <Verdict battery={battery} />}
        <DetectionBanner />
        <ListCard>
          <PauseSwitch />
        </ListCard>
      </Column>
      <PermissionChecks />
      {battery && <BatteryChecks battery={battery} />}
      <SyncChecks />
    </StackScreen>
  );
}
