import type { IsoDate } from '@fleet/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeTips } from '../../data/queries';
import { Card, Divider } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { StackScreen } from '../../ui/screens/StackScreen';
import { EmptyState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { GoalOutcome } from '../coaching/GoalOutcome';
import { WeeksGoal } from '../coaching/WeeksGoal';
import { SmoothDistanceBar } from '../progress/SmoothDistanceBar';
import type { RouteProps } from '../routes';
import { EventChanges } from '../stats/EventChanges';
import { useWeeklyReport } from '../stats/useWeeklyReport';
import { WeekFigures } from '../stats/WeekFigures';
import { AwaitingOlderTrips } from '../trips/AwaitingOlderTrips';
import { Highlights } from './Highlights';

export function RecapScreen({ route: { params } }: RouteProps<'Recap'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('progress.recap.title')}>
      <Recap weekStart={params.weekStart} />
    </StackScreen>
  );
}

function Recap({ weekStart }: { weekStart: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const report = useWeeklyReport(weekStart);
  const tips = useLocalQuery(observeTips);
  if (!report || !tips) return <LoadingState />;

  const [weekBefore, week] = report.weeks.slice(-2);
  if (!report.isWholeFrom(weekBefore)) return <AwaitingOlderTrips pull={report.fetchOlderTrips} />;
  if (week.trips === 0) {
    return <EmptyState icon={CalendarOff} tone="neutral" title={t('stats.noTrips')} />;
  }

  const trips = report.scoredTrips.filter((trip) => trip.weekStart === weekStart);
  const goal = tips.find((tip) => tip.goal?.weekStart === weekStart)?.goal;
  const totals = [
    t('stats.contexts.trips', { count: week.trips }),
    format.distance(week.distanceKm),
    format.duration(week.drivingMin),
  ];
  return (
    <>
      <Column gap="xs">
        <Text variant="largeTitle">{format.week(weekStart)}</Text>
        <Text variant="detail" color="textSoft">
          {totals.join(' · ')}
        </Text>
      </Column>
      <Card testID="recap-figures">
        <WeekFigures week={week} weekBefore={weekBefore} />
        <Divider />
        <SmoothDistanceBar trips={trips} />
      </Card>
      {goal && <GoalOutcome goal={goal} />}
      <Highlights weekStart={weekStart} trips={trips} />
      {report.isHeldFrom(weekBefore) && <EventChanges weekStart={weekStart} />}
      <WeeksGoal tips={tips} />
    </>
  );
}
