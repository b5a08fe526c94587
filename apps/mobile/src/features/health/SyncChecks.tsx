import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { STORAGE_LIMIT_BYTES } from '../../runtime/recording/makeRoom';
import { whatIsFull } from '../../runtime/state/verdict';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { CheckRow } from './CheckRow';
import { observeSyncHealth, type SyncHealth } from './observeSyncHealth';

const BYTES_PER_MB = 1_000_000;

export function SyncChecks(): ReactNode {
  const { t } = useTranslation();
  const health = useLocalQuery(observeSyncHealth);
  if (!health) return null;
  return (
    <Section title={t('health.trips')}>
      <ListCard>
        <LastTrip {...health} />
        <LastSync {...health} />
        <Waiting {...health} />
        {health.failedTripIds.length > 0 && <FailedTrips {...health} />}
        <Storage {...health} />
      </ListCard>
    </Section>
  );
}

function LastTrip({ lastTripEndAt }: SyncHealth): ReactNode {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const detail = lastTripEndAt
    ? t('health.lastTrip.ended', { when: moment(Date.parse(lastTripEndAt)) })
    : t('health.lastTrip.none');
  return <CheckRow title={t('health.lastTrip.title')} detail={detail} tone="neutral" />;
}

function LastSync({ syncedAt }: SyncHealth): ReactNode {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const { sync } = useAccount();
  const { isOnline, hasFailed, needsUpdate } = useAppSelector((state) => state.sync);
  const isFailing = hasFailed || !isOnline;
  const lastTime = syncedAt
    ? t('health.lastSync.done', { when: moment(Date.parse(syncedAt)) })
    : t('health.lastSync.never');
  const failure = needsUpdate ? 'home.needsUpdate' : 'home.syncFailed';
  const cause = t(isOnline ? failure : 'home.offline');
  return (
    <CheckRow
      title={t('health.lastSync.title')}
      detail={isFailing ? `${lastTime}. ${cause}` : lastTime}
      tone={isFailing ? 'fair' : 'good'}
      fix={{ label: t('health.lastSync.fix'), onPress: sync }}
    />
  );
}

function Waiting({ waitingTrips, waitingChanges }: SyncHealth): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const items: string[] = [];
  if (waitingTrips > 0) items.push(t('health.waiting.trips', { count: waitingTrips }));
  if (waitingChanges > 0) items.push(t('health.waiting.changes', { count: waitingChanges }));
  return (
    <CheckRow
      title={t('health.waiting.title')}
      detail={items.length > 0 ? items.join(', ') : t('health.waiting.nothing')}
      tone={items.length > 0 ? 'fair' : 'good'}
      fix={{ label: t('health.waiting.fix'), onPress: sync }}
    />
  );
}

function FailedTrips({ failedTripIds }: SyncHealth): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLatest = (): void => navigation.navigate('TripDetail', { tripId: failedTripIds[0] });
  return (
    <CheckRow
      title={t('health.failed.title')}
      detail={t('health.failed.count', { count: failedTripIds.length })}
      tone="poor"
      fix={{ label: t('health.failed.fix'), onPress: openLatest }}
    />
  );
}

function Storage({ databaseBytes }: SyncHealth): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { sync } = useAccount();
  const detection = useAppSelector((state) => state.detection);
  const { problem, journalBytes } = detection.recorder;
  const isLow = useAppSelector((state) => state.sync.isStorageLow);
  const title = t('health.storage.title');
  const fix = { label: t('health.waiting.fix'), onPress: sync };
  const usage = t('health.storage.used', {
    used: format.number((databaseBytes + journalBytes) / BYTES_PER_MB, 1),
    limit: format.number(STORAGE_LIMIT_BYTES / BYTES_PER_MB),
  });
  if (problem === 'storage_full') {
    const cause = whatIsFull(detection);
    return (
      <CheckRow
        title={title}
        detail={`${usage}. ${t(`health.storage.${cause}`)}`}
        tone="poor"
        fix={cause === 'store_full' ? fix : undefined}
      />
    );
  }
  return <CheckRow title={title} detail={usage} tone={isLow ? 'fair' : 'good'} fix={fix} />;
}
