import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHasPulledTrips } from '../../data/queries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { ErrorState, LoadingState } from '../../ui/states';
import { useAction } from '../../ui/useAction';

/** Holds back an empty state on a new phone, where the trips may simply not have arrived yet. */
export function AfterFirstPull({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasPulled = useLocalQuery(observeHasPulledTrips);
  const hasFailed = useAppSelector((state) => state.sync.hasFailed);
  const retry = useAction(useAccount().sync);

  if (hasPulled) return children;
  if (hasPulled === undefined || !hasFailed || retry.isRunning)
    return <LoadingState message={t('trips.loading')} />;
  return (
    <ErrorState
      icon={CloudOff}
      {...t('trips.notLoaded', { returnObjects: true })}
      onRetry={retry.run}
    />
  );
}
