import { FLEET_MIN_DRIVERS, type IsoDate } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FleetAverages } from '../../replies';
import { ListCard } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { TrendChart } from '../stats/chart/TrendChart';
import { WeekCard } from '../stats/WeekCard';

export function FleetWeeks({ weeks }: Pick<FleetAverages, 'weeks'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [pickedWeek, setPickedWeek] = useState<IsoDate>();
  const latest = weeks[weeks.length - 1];
  const week = weeks.find(({ weekStart }) => weekStart === pickedWeek) ?? latest;
  return (
    <>
      <Column gap="sm">
        <WeekCard
          week={week}
          weekBefore={weeks[weeks.indexOf(week) - 1]}
          firstWeek={weeks[0].weekStart}
          lastWeek={latest.weekStart}
          onPick={setPickedWeek}
          missingWord={t('fleet.tooFew')}
        />
        <ListCard>
          <FactRow
            title={t('progress.figure.smoothShare')}
            detail={t('fleet.smooth.meaning')}
            value={week.smoothShare === null ? '—' : format.percent(week.smoothShare)}
          />
        </ListCard>
      </Column>
      <Section
        title={t('stats.trend.latest', { weeks: weeks.length })}
        footnote={t('fleet.footnote', { drivers: FLEET_MIN_DRIVERS })}
      >
        <TrendChart weeks={weeks} pickedWeek={week.weekStart} onPick={setPickedWeek} />
      </Section>
    </>
  );
}
