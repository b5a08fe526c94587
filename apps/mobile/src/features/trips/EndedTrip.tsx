import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import type { ShownTrip } from '../../data/queries';
import { useFormat } from '../../strings/useFormat';
import { Column, Row } from '../../ui/layout';
import { ScoreBadge } from '../../ui/score/ScoreBadge';
import { SCORE_NAMES } from '../../ui/score/scoreNames';
import { useSpokenScore } from '../../ui/score/useSpokenScore';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { TripFacts } from './TripFacts';
import { useDeleteTrip } from './useDeleteTrip';

/** With less room than this for the times, the scores move below them. */
const MIN_TIMES_WIDTH = 116;

export function EndedTrip({ trip }: { trip: ShownTrip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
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
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row wraps style={styles.row}>
        <Column gap="xs" style={{ flexGrow: 1, flexBasis: MIN_TIMES_WIDTH * fontScale }}>
          <Text variant="headline">{format.timeRange(trip)}</Text>
          <TripFacts trip={trip} />
        </Column>
        <Outcome trip={trip} />
      </Row>
    </Pressable>
  );
}

function Outcome({ trip }: { trip: ShownTrip }): ReactNode {
  const { t } = useTranslation();
  if (trip.status !== 'scored') return <Tag label={t(`trips.status.${trip.status}`)} />;
  return (
    <Row>
      {SCORE_NAMES.map((name) => (
        <Column key={name} gap="xs" align="center">
          <ScoreBadge label={t(`scores.${name}`)} score={trip[`${name}Score`]} />
          <Text variant="tab" color="textSoft">
            {t(`scores.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function useSpokenTrip(trip: ShownTrip): string {
  const { t } = useTranslation();
  const format = useFormat();
  const spokenScore = useSpokenScore();
  const outcome =
    trip.status === 'scored'
      ? SCORE_NAMES.map((name) => spokenScore(t(`scores.${name}`), trip[`${name}Score`]))
      : [t(`trips.status.${trip.status}`)];
  return [
    format.timeRange(trip),
    format.distance(trip.distanceKm),
    format.duration(trip.durationMin),
    ...outcome,
    t(trip.isSynced ? 'trips.synced' : 'trips.notSynced'),
  ].join(', ');
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  pressed: { backgroundColor: colors.fill },
}));
