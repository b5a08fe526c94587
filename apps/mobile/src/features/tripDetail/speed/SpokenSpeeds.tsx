import { MINUTE_MS, periodOfTrip, type SpeedStep } from '@fleet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TripRow } from '../../../data/rows';
import { useFormat } from '../../../ui/useFormat';

const MOST_PARTS = 8;
const SHORTEST_PART_MS = 2 * MINUTE_MS;

interface Props {
  trip: TripRow;
  steps: SpeedStep[];
}

/** The chart for a screen reader: a list that lies unseen over it, with a sentence for each part. */
export const SpokenSpeeds = memo(function SpokenSpeeds({ trip, steps }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, endAt } = periodOfTrip(trip);
  const count = Math.min(MOST_PARTS, Math.ceil((endAt - startAt) / SHORTEST_PART_MS));
  const instantOf = (step: number): string =>
    new Date(startAt + ((endAt - startAt) * step) / steps.length).toISOString();

  function sentence(part: number): string {
    const [from, to] = [part, part + 1].map((edge) => Math.round((edge * steps.length) / count));
    const times = format.timeRange({
      startAt: instantOf(from),
      endAt: instantOf(to),
      timeZone: trip.timeZone,
    });
    const { speedKmh, limitKmh } = fastestOf(steps.slice(from, to));
    if (speedKmh === null) return t('tripDetail.speed.part.unknown', { times });
    const speed = format.speed(speedKmh);
    if (limitKmh === null) return t('tripDetail.speed.part.withoutLimit', { times, speed });
    return t('tripDetail.speed.part.withLimit', {
      times,
      speed,
      limit: format.speedFigure(limitKmh),
    });
  }

  return (
    <View role="list" style={[StyleSheet.absoluteFill, styles.list]}>
      {Array.from({ length: count }, (_, part) => (
        <View
          key={part}
          accessible
          role="listitem"
          aria-label={sentence(part)}
          style={styles.part}
        />
      ))}
    </View>
  );
});

/** Its speed is null only if no step's is known. */
function fastestOf(steps: SpeedStep[]): SpeedStep {
  return steps.reduce(
    (fastest, step) => ((step.speedKmh ?? -1) > (fastest.speedKmh ?? -1) ? step : fastest),
    { speedKmh: null, limitKmh: null },
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row' },
  part: { flex: 1 },
});
