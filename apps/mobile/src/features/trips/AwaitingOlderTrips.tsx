import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pulled } from '../../ui/Pulled';

/** Stands in for trips that only the server has, and pulls them for as long as it is shown. */
export function AwaitingOlderTrips(props: { pull(): Promise<void>; version?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pulled copy={null} offlineTitle={t('trips.olderNotHere')} {...props}>
      {() => null}
    </Pulled>
  );
}
