import { addDays, mondayOf, weeklyStats } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeTripsOfWeeks } from '../../data/queries';
import { Divider } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { ScorePair } from '../../ui/score/ScorePair';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { WeekFigures } from '../stats/WeekFigures';

export function WeekScores({ isLarge }: { isLarge: boolean }): ReactNode {
  const { t } = useTranslation();
  const monday = mondayOf(useFormat().today);
  const mondayBefore = addDays(monday, -7);
  const trips = useLocalQuery(observeTripsOfWeeks, mondayBefore, monday) ?? [];
  const [weekBefore, week] = weeklyStats(trips, [mondayBefore, monday]);
  const heading = (
    <Text variant="captionStrong" color="textSoft">
      {t('home.thisWeek')}
    </Text>
  );

  if (!isLarge) {
    return (
      <Row testID="week-scores" gap="xs" spreads wraps>
        {heading}
        <ScorePair scores={week} names="beside" />
      </Row>
    );
  }

  return (
    <Column testID="week-scores" gap="sm">
      <Divider />
      <Row spreads wraps>
        {heading}
        <Text variant="caption" color="textSoft">
          {t('scores.higherIsBetter')}
        </Text>
      </Row>
      <WeekFigures
        week={week}
        weekBefore={weekBefore}
        missingWord={week.trips === 0 ? t('home.noScoreYet') : undefined}
      />
    </Column>
  );
}
