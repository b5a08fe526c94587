import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHasPulledTrips } from '../../data/queries';
import { AwaitingSync } from '../../ui/AwaitingSync';
import { LoadingState } from '../../ui/states';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** Holds back an empty state on a new phone, where the trips may simply not have arrived yet. */
export function AfterFirstPull({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasPulled = useLocalQuery(observeHasPulledTrips);
  if (hasPulled === undefined) return <LoadingState />;
  return hasPulled ? children : <AwaitingSync {...t('trips.firstPull', { returnObjects: true })} />;
}
