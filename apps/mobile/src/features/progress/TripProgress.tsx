import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TripRow } from '../../data/rows';
import type { DrivingEvent } from '../../replies';
import { roundScore } from '../../strings/formatScore';
import { Card, Divider } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { EVENT_ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { SCORE_NAMES, type ScoreName } from '../../ui/score/scoreNames';
import { useFormat } from '../../ui/useFormat';
import { AgainstUsual } from './AgainstUsual';
import { costliestEvents } from './costliestEvents';
import { SmoothDistanceBar } from './SmoothDistanceBar';

interface Props {
  trip: TripRow;
  events: DrivingEvent[];
  onSelectEvent(eventId: string): void;
}

/** A trip's smooth distance, and what a score of zero leaves unsaid. */
export function TripProgress({ trip, events, onSelectEvent }: Props): ReactNode {
  const zeroScores = SCORE_NAMES.filter((name) => {
    const score = trip[`${name}Score`];
    return score !== null && roundScore(score) === 0;
  });
  return (
    <Card style={styles.rows}>
      <Card>
        <SmoothDistanceBar trips={[trip]} />
      </Card>
      {zeroScores.map((score) => (
        <View key={score}>
          <AgainstUsual trip={trip} score={score} />
          <CostMost events={events} score={score} onSelectEvent={onSelectEvent} />
        </View>
      ))}
    </Card>
  );
}

interface CostMostProps extends Omit<Props, 'trip'> {
  score: ScoreName;
}

function CostMost({ events, score, onSelectEvent }: CostMostProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const costliest = costliestEvents(events, score);
  if (!costliest) return null;

  const count = costliest.events.length;
  const what = t(`progress.events.${costliest.type}`, { count, figure: format.number(count) });
  return (
    <>
      <Divider />
      <ListRow
        leading={<IconDisc icon={EVENT_ICONS[costliest.type]} tone="neutral" size={32} />}
        title={t('progress.costMost', { what })}
        detail={t(`progress.costShare.${score}`, { percent: format.percent(costliest.share) })}
        onPress={() => onSelectEvent(costliest.events[0].id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { padding: 0, gap: 0 },
});
