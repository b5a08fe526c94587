import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownTrip } from '../../data/queries';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

/** A trip's distance, duration and sync icon. */
export function TripFacts({ trip }: { trip: ShownTrip }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row>
      <View
        accessible
        role="img"
        aria-label={t(trip.isSynced ? 'trips.synced' : 'trips.notSynced')}
      >
        {trip.isSynced ? (
          <Icon icon={CheckCheck} size={16} />
        ) : (
          <Icon icon={CloudUpload} size={16} color="fair" />
        )}
      </View>
      <Text variant="detail" color="textSoft">
        {format.distance(trip.distanceKm)} · {format.duration(trip.durationMin)}
      </Text>
    </Row>
  );
}
