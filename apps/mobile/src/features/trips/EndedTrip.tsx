import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import type { ShownTrip } from '../../data/queries';
import { Column, Row } from '../../ui/layout';
import { SCORE_NAMES } from '../../ui/score/scoreNames';
import { ScorePair } from '../../ui/score/ScorePair';
import { useSpokenScore } from '../../ui/score/useSpokenScore';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { shownStatus } from './shownStatus';
import { TripFacts } from './TripFacts';
import { useDeleteTrip } from './useDeleteTrip';

/** In points at the usual text size. On a narrower screen the scores move below the times. */
const WIDE_SCREEN_FROM = 360;

export function EndedTrip({ trip }: { trip: ShownTrip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= WIDE_SCREEN_FROM;
  const deleteTrip = useDeleteTrip(trip.id);
  const sentence = useSpokenTrip(trip);
  return (
    <Pressable
      testID="trip-row"
      role="button"
      aria-label={sentence}
      accessibilityActions={[{ name: 'delete', label: t('trips.delete') }]}
      onAccessibilityAction={() => deleteTrip.run()}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      onLongPress={() => deleteTrip.run()}
      style={({ pressed }) => [styles.row, isWide && styles.wideRow, pressed && styles.pressed]}
    >
      <Column aria-hidden gap="xs" fills={isWide}>
        <Text variant="headline">{format.timeRange(trip)}</Text>
        <TripFacts trip={trip} />
      </Column>
      <Row aria-hidden>
        {trip.status === 'scored' ? (
          <ScorePair scores={trip} names={isWide ? 'below' : 'beside'} />
        ) : (
          <Tag label={t(`trips.status.${shownStatus(trip)}`)} />
        )}
      </Row>
    </Pressable>
  );
}

function useSpokenTrip(trip: ShownTrip): string {
  const { t } = useTranslation();
  const format = useFormat();
  const spokenScore = useSpokenScore();
  const outcome =
    trip.status === 'scored'
      ? SCORE_NAMES.map((name) => spokenScore(t(`scores.${name}`), trip[`${name}Score`]))
      : [t(`trips.status.${shownStatus(trip)}`)];
  return [
    format.timeRange(trip),
    format.distance(trip.distanceKm),
    format.duration(trip.durationMin),
    ...outcome,
    t(trip.isSynced ? 'trips.synced' : 'trips.notSynced'),
  ].join(', ');
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.fill },
}));
