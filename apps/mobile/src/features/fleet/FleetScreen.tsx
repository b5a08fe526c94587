import { FLEET_MIN_DRIVERS, type IsoDate } from '@fleet/domain';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeFleetAverages } from '../../data/queries';
import type { FleetAverages } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { CONTEXT_ICONS, EVENT_ICONS } from '../../ui/icons';
import { Pulled } from '../../ui/Pulled';
import { StackScreen } from '../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { TrendChart } from '../stats/chart/TrendChart';
import { WeekCard } from '../stats/WeekCard';
import { FleetRecording } from './FleetRecording';
import { RateList } from './RateList';

export function FleetScreen(): ReactNode {
  const { t } = useTranslation();
  const { pullFleetAverages } = useAccount();
  const copy = useLocalQuery(observeFleetAverages);
  return (
    <StackScreen title={t('fleet.title')} refreshControl={usePullToRefresh(pullFleetAverages)}>
      <Pulled copy={copy} pull={pullFleetAverages}>
        {(fleet) => (
          <>
            <Averages {...fleet} />
            <FleetRecording recording={fleet.recording} />
          </>
        )}
      </Pulled>
    </StackScreen>
  );
}

function Averages({ weeks, eventTypes, contexts }: FleetAverages): ReactNode {
  const { t } = useTranslation();
  const [pickedWeek, setPickedWeek] = useState<IsoDate>();
  const footnote = t('fleet.footnote', { drivers: FLEET_MIN_DRIVERS });
  if (weeks.every((week) => week.safetyScore === null && week.distractionScore === null)) {
    return <EmptyState icon={Users} title={t('fleet.emptyTitle')} message={footnote} />;
  }

  const latest = weeks[weeks.length - 1];
  const week = weeks.find(({ weekStart }) => weekStart === pickedWeek) ?? latest;
  return (
    <>
      <WeekCard
        week={week}
        weekBefore={weeks[weeks.indexOf(week) - 1]}
        firstWeek={weeks[0].weekStart}
        lastWeek={latest.weekStart}
        onPick={setPickedWeek}
        missingWord={t('fleet.tooFew')}
      />
      <Section title={t('stats.trend.latest', { weeks: weeks.length })} footnote={footnote}>
        <TrendChart weeks={weeks} pickedWeek={week.weekStart} onPick={setPickedWeek} />
      </Section>
      <RateList
        list="eventTypes"
        rates={eventTypes}
        labels={t('driving.event', { returnObjects: true })}
        icons={EVENT_ICONS}
      />
      <RateList
        list="contexts"
        rates={contexts}
        labels={t('driving.context', { returnObjects: true })}
        icons={CONTEXT_ICONS}
      />
    </>
  );
}
