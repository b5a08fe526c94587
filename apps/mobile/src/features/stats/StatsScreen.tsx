import { mondayOf, TREND_WEEKS, type IsoDate } from '@fleet/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeFirstWeek } from '../../data/queries';
import { TabScreen } from '../../ui/screens/TabScreen';
import { Section } from '../../ui/Section';
import { EmptyState, LoadingState } from '../../ui/states';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { AfterFirstPull } from '../trips/AfterFirstPull';
import { AwaitingOlderTrips } from '../trips/AwaitingOlderTrips';
import { TrendChart } from './chart/TrendChart';
import { ContextTable } from './ContextTable';
import { useWeeklyReport } from './useWeeklyReport';
import { WeekCard } from './WeekCard';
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
  if (!report) return <LoadingState />;

  const { weeks, weekBeforeFirst, contexts } = report;
  const index = weeks.findIndex(({ weekStart }) => weekStart === pickedWeek);
  const compared = { week: weeks[index], weekBefore: weeks[index - 1] ?? weekBeforeFirst };
  const pick = (week: IsoDate): void => setPastWeek(week === thisWeek ? null : week);
  const trendTitle = t(lastWeek === thisWeek ? 'stats.trend.latest' : 'stats.trend.earlier', {
    weeks: TREND_WEEKS,
    date: format.date(sundayOf(lastWeek)),
  });

  return (
    <>
      <WeekCard
        {...compared}
        isWhole={report.isWholeFrom(compared.weekBefore)}
        firstWeek={firstWeek}
        lastWeek={thisWeek}
        onPick={pick}
        missingWord={compared.week.trips === 0 ? t('stats.noTrips') : undefined}
      />
      {report.isWholeFrom(weekBeforeFirst) ? (
        <>
          <Section title={trendTitle} footnote={t('stats.trend.footnote')}>
            <TrendChart weeks={weeks} pickedWeek={pickedWeek} onPick={pick} />
          </Section>
          <WeekTotals {...compared} />
          <ContextTable contexts={contexts} from={weeks[0].weekStart} to={sundayOf(lastWeek)} />
        </>
      ) : (
        <AwaitingOlderTrips pull={report.fetchOlderTrips} />
      )}
    </>
  );
}
