import { countsAsMileage, smoothShare } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import type { ShownTrip } from '../../data/queries';
import { Column, Row } from '../../ui/layout';
import { SCORE_NAMES } from '../../ui/score/scoreNames';
import { ScorePair } from '../../ui/score/ScorePair';
import { useSpokenScore } from '../../ui/score/useSpokenScore';
import { SwipeRow, type SwipeAction } from '../../ui/SwipeRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { PurposeTag } from '../mileage/PurposeTag';
import { usePurposeSwipe } from '../mileage/usePurposeSwipe';
import { useFigureText } from '../progress/useFigureText';
import { RouteThumbnail } from './RouteThumbnail';
import { shownStatus } from './shownStatus';
import { TripFacts } from './TripFacts';
import { useDeleteTrip } from './useDeleteTrip';

/** In points at the usual text size. On a narrower screen the scores move below the drawing. */
const WIDE_SCREEN_FROM = 384;
const THUMBNAIL_SIZE = { wide: 68, narrow: 48 };

export const EndedTrip = memo(function EndedTrip({ trip }: { trip: ShownTrip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= WIDE_SCREEN_FROM;
  const deleteTrip = useDeleteTrip(trip.id);
  const { times, smooth, sentence } = useTripWords(trip);
  const otherPurpose = usePurposeSwipe(
    trip.id,
    trip.purpose === 'business' ? 'private' : 'business',
  );
  const deletion: SwipeAction = {
    label: t('trips.swipeToDelete'),
    icon: Trash,
    tone: 'poor',
    onSwipe: deleteTrip.run,
  };
  return (
    <SwipeRow
      itemKey={trip.id}
      left={countsAsMileage(trip) ? otherPurpose : undefined}
      right={deletion}
    >
      {(screenReaderActions) => (
        <Pressable
          testID="trip-row"
          role="button"
          aria-label={sentence}
          {...screenReaderActions}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          onLongPress={() => deleteTrip.run()}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Row aria-hidden gap="md">
            <RouteThumbnail trip={trip} size={THUMBNAIL_SIZE[isWide ? 'wide' : 'narrow']} />
            <Column fills gap="xs">
              <Row wraps spreads gap="xs">
                <Text variant="headline">{times}</Text>
                {trip.purpose && countsAsMileage(trip) && <PurposeTag purpose={trip.purpose} />}
              </Row>
              <Row wraps spreads gap="xs">
                <TripFacts trip={trip} />
                {smooth !== null && (
                  <Text variant="caption" color="textSoft">
                    {smooth}
                  </Text>
                )}
              </Row>
              {isWide && <Outcome trip={trip} />}
            </Column>
          </Row>
          {!isWide && <Outcome trip={trip} />}
        </Pressable>
      )}
    </SwipeRow>
  );
}, isUnchanged);

/** After a change to one trip all are read again, and so are new objects. */
function isUnchanged(before: { trip: ShownTrip }, after: { trip: ShownTrip }): boolean {
  return JSON.stringify(before) === JSON.stringify(after);
}

function Outcome({ trip }: { trip: ShownTrip }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row aria-hidden>
      {trip.status === 'scored' ? (
        <ScorePair scores={trip} names="beside" />
      ) : (
        <Tag label={t(`trips.status.${shownStatus(trip)}`)} />
      )}
    </Row>
  );
}

/** The sentence is the whole row, for a screen reader. */
function useTripWords(trip: ShownTrip): { times: string; smooth: string | null; sentence: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const figureText = useFigureText();
  const spokenScore = useSpokenScore();
  const times = format.timeRange(trip);
  const share = trip.status === 'scored' ? smoothShare([trip]) : null;
  const smooth =
    share === null ? null : t('trips.smooth', { share: figureText('smoothShare', share) });
  const outcome =
    trip.status === 'scored'
      ? SCORE_NAMES.map((name) => spokenScore(t(`scores.${name}`), trip[`${name}Score`]))
      : [t(`trips.status.${shownStatus(trip)}`)];
  const parts = [
    times,
    format.distance(trip.distanceKm),
    format.duration(trip.durationMin),
    ...outcome,
    smooth,
    trip.purpose && countsAsMileage(trip) && t(`mileage.purpose.${trip.purpose}`),
    t(trip.isSynced ? 'trips.synced' : 'trips.notSynced'),
  ];
  return { times, smooth, sentence: parts.filter(Boolean).join(', ') };
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.sm, padding: space.md },
  pressed: { backgroundColor: colors.fill },
}));
