import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShownTrip } from '../../data/queries';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { radius, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { EndedTrip } from './EndedTrip';
import { FailedTripBanner } from './FailedTripBanner';

interface Props {
  trip: ShownTrip;
  isFirst: boolean;
  isLast: boolean;
}

/** A slice of its day's card. */
export function TripListRow({ trip, isFirst, isLast }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst ? styles.first : styles.later, isLast && styles.last]}>
      {trip.status === 'recording' ? <TripInProgress trip={trip} /> : <EndedTrip trip={trip} />}
      {trip.status === 'failed' && <FailedTripBanner tripId={trip.id} isStrip />}
    </View>
  );
}

function TripInProgress({ trip }: { trip: ShownTrip }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      leading={<IconDisc icon={Navigation} />}
      title={t('trips.status.recording')}
      detail={t('trips.since', { time: format.time(trip.startAt, trip.timeZone) })}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  slice: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  later: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
