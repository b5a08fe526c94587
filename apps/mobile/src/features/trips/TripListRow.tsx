import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShownTrip } from '../../data/queries';
import { tripDate } from '../../data/tripDate';
import { IconDisc } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { MileageLink } from '../mileage/MileageLink';
import { EndedTrip } from './EndedTrip';
import { FailedTripBanner } from './FailedTripBanner';

interface Props {
  trip: ShownTrip;
  above: ShownTrip | undefined;
  below: ShownTrip | undefined;
}

/** A slice of its day's card. The first of a day has the day's heading over it. */
export function TripListRow({ trip, above, below }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const date = tripDate(trip);
  const isFirst = !above || tripDate(above) !== date;
  const isLast = !below || tripDate(below) !== date;
  return (
    <>
      {isFirst && (
        <Row wraps spreads style={above && styles.heading}>
          <Text role="heading" variant="label" color="textSoft">
            {format.day(date)}
          </Text>
          {!above && <MileageLink />}
        </Row>
      )}
      <View style={[styles.slice, isFirst ? styles.first : styles.later, isLast && styles.last]}>
        {trip.status === 'recording' ? <TripInProgress trip={trip} /> : <EndedTrip trip={trip} />}
        {trip.status === 'failed' && <FailedTripBanner tripId={trip.id} isStrip />}
      </View>
    </>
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
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  slice: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  later: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
