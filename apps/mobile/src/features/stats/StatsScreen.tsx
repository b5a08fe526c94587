import { mondayOf, TREND_WEEKS, WEEK_FIGURES, type IsoDate } from '@fleet/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeRecords } from '../../data/progressQueries';
import { observeFirstWeek } from '../../data/queries';
import { ListCard } from '../../ui/Card';
import { TabScreen } from '../../ui/screens/TabScreen';
import { Section } from '../../ui/Section';
import { EmptyState, LoadingState } from '../../ui/states';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { BestWeeks } from '../progress/BestWeeks';
import { Streaks } from '../progress/Streaks';
import { AfterFirstPull } from '../trips/AfterFirstPull';
import { AwaitingOlderTrips } from '../trips/AwaitingOlderTrips';
import { TrendChart } from './chart/TrendChart';
import { ContextTable } from './ContextTable';
import { EventChanges } from './EventChanges';
import { FigureChange } from './FigureChange';
import { RecapRow } from './RecapRow';
import { TrendHeadline } from './TrendHeadline';
import { useWeeklyReport } from './useWeeklyReport';
import { WeekPicker } from './WeekPicker';
import { lastChartedWeek, sundayOf } from './weeks';
import { WeekTotals } from './WeekTotals';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const firstWeek = useLocalQuery(observeFirstWeek);
  if (firstWeek === undefined) return <LoadingState />;
  return (
    <TabScreen>
      {firstWeek ? (
        <Stats firstWeek={firstWeek} />
      ) : (
        <AfterFirstPull>
          <EmptyState icon={ChartLine} {...t('stats.empty', { returnObjects: true })} />
        </AfterFirstPull>
      )}
    </TabScreen>
  );
}

function Stats({ firstWeek }: { firstWeek: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const thisWeek = mondayOf(format.today);
  // Null follows the calendar, so that a screen left open moves on when a new week begins.
  const [pastWeek, setPastWeek] = useState<IsoDate | null>(null);
  const pickedWeek = pastWeek ?? thisWeek;
  const lastWeek = lastChartedWeek(pickedWeek, thisWeek);
  const report = useWeeklyReport(lastWeek);
  const records = useLocalQuery(observeRecords);
  if (!report || !records) return <LoadingState />;

  const { weeks, weekBeforeFirst, contexts } = report;
  const index = weeks.findIndex(({ weekStart }) => weekStart === pickedWeek);
  const compared = { week: weeks[index], weekBefore: weeks[index - 1] ?? weekBeforeFirst };
  const finishedWeek = pastWeek ? compared.week : compared.weekBefore;
  const isWhole = report.isWholeFrom(weekBeforeFirst);
  const pick = (week: IsoDate): void => setPastWeek(week === thisWeek ? null : week);
  const charted = t(lastWeek === thisWeek ? 'stats.trend.latest' : 'stats.trend.earlier', {
    weeks: TREND_WEEKS,
    date: format.date(sundayOf(lastWeek)),
  });

  return (
    <>
      {isWhole ? (
        <Section footnote={t('stats.trend.footnote', { weeks: charted })}>
          <TrendHeadline trend={report.trend} />
          <TrendChart weeks={weeks} pickedWeek={pickedWeek} onPick={pick} />
        </Section>
      ) : (
        <AwaitingOlderTrips pull={report.fetchOlderTrips} />
      )}
      <Section
        title={t('stats.changes.title')}
        footnote={compared.week.trips === 0 && isWhole ? t('stats.noTrips') : undefined}
      >
        <ListCard testID="picked-week">
          <WeekPicker
            weekStart={pickedWeek}
            firstWeek={firstWeek}
            lastWeek={thisWeek}
            onPick={pick}
          />
          {report.isWholeFrom(compared.weekBefore) &&
            WEEK_FIGURES.map((figure) => (
              <FigureChange key={figure} figure={figure} {...compared} />
            ))}
        </ListCard>
      </Section>
      {report.isHeldFrom(compared.weekBefore) && <EventChanges weekStart={pickedWeek} />}
      {finishedWeek.trips > 0 && <RecapRow weekStart={finishedWeek.weekStart} />}
      {isWhole && <WeekTotals {...compared} />}
      <Streaks streaks={records.streaks} />
      <BestWeeks bestWeeks={records.bestWeeks} />
      {isWhole && (
        <ContextTable contexts={contexts} from={weeks[0].weekStart} to={sundayOf(lastWeek)} />
      )}
    </>
  );
}
