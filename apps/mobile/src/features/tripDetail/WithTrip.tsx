import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeRoute, observeTrip, type ShownTrip } from '../../data/queries';
import type { RouteRow } from '../../data/rows';
import { StackScreen } from '../../ui/screens/StackScreen';
import { EmptyState, LoadingState } from '../../ui/states';
import { useLocalQuery } from '../../ui/useLocalQuery';

interface Props {
  tripId: string;
  /** The route is null before the upload, and when it was dropped for room. */
  children(trip: ShownTrip, route: RouteRow | null): ReactNode;
}

/** Stands in for a trip's screen while the trip is being read, and once it has been deleted. */
export function WithTrip({ tripId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const trip = useLocalQuery(observeTrip, tripId);
  const route = useLocalQuery(observeRoute, tripId);

  if (trip && route !== undefined) return children(trip, route);
  return (
    <StackScreen title={t('tripDetail.title')}>
      {trip === null ? (
        <EmptyState
          icon={RouteOff}
          tone="neutral"
          {...t('tripDetail.gone', { returnObjects: true })}
        />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
}
