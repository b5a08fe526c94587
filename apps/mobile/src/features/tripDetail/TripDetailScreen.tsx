import { useNavigation } from '@react-navigation/native';
import RouteOff from 'lucide-react-native/icons/route-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeRoute, observeTrip } from '../../data/queries';
import { tripDate } from '../../data/tripDate';
import { IconButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { StackScreen } from '../../ui/screens/StackScreen';
import { EmptyState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import type { RouteProps } from '../routes';
import { TripFacts } from '../trips/TripFacts';
import { useDeleteTrip } from '../trips/useDeleteTrip';
import { TripAnalysis } from './TripAnalysis';
import { TripCorrections } from './TripCorrections';
import { TripStatusBanner } from './TripStatusBanner';

export function TripDetailScreen({ route: { params } }: RouteProps<'TripDetail'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const trip = useLocalQuery(observeTrip, params.tripId);
  const route = useLocalQuery(observeRoute, params.tripId);
  const deleteTrip = useDeleteTrip(params.tripId, navigation.goBack);

  if (!trip || route === undefined) {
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

  return (
    <StackScreen
      title={format.day(tripDate(trip))}
      action={
        <IconButton
          icon={Trash}
          label={t('trips.delete')}
          color="textSoft"
          onPress={deleteTrip.run}
        />
      }
    >
      <Column gap="xs">
        <Text variant="largeTitle">{format.timeRange(trip)}</Text>
        <TripFacts trip={trip} />
      </Column>
      <TripStatusBanner trip={trip} />
      {trip.details && <TripAnalysis trip={trip} details={trip.details} route={route} />}
      <TripCorrections trip={trip} />
    </StackScreen>
  );
}
