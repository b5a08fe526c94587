import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tripDate } from '../../data/tripDate';
import { IconButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { StackScreen } from '../../ui/screens/StackScreen';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import type { RouteProps } from '../routes';
import { TripFacts } from '../trips/TripFacts';
import { useDeleteTrip } from '../trips/useDeleteTrip';
import { TripAnalysis } from './TripAnalysis';
import { TripCorrections } from './TripCorrections';
import { TripStatusBanner } from './TripStatusBanner';
import { WithTrip } from './WithTrip';

export function TripDetailScreen({ route: { params } }: RouteProps<'TripDetail'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const deleteTrip = useDeleteTrip(params.tripId, navigation.goBack);

  return (
    <WithTrip tripId={params.tripId}>
      {(trip, route) => (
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
          {trip.details && (
            <TripAnalysis
              key={params.eventId}
              trip={trip}
              details={trip.details}
              route={route}
              firstEventId={params.eventId}
            />
          )}
          <TripCorrections trip={trip} />
        </StackScreen>
      )}
    </WithTrip>
  );
}
