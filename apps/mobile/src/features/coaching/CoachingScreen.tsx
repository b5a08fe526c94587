import { addDays, COACHING_MIN_TRIPS, COACHING_WINDOW_DAYS, startOfDay } from '@fleet/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeScoredTripCount, observeTips } from '../../data/queries';
import type { CoachingTip } from '../../replies';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Progress } from '../../ui/Progress';
import { TabScreen } from '../../ui/screens/TabScreen';
import { Section } from '../../ui/Section';
import { EmptyState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { SharedHelp } from '../help/SharedHelp';
import { AfterFirstPull } from '../trips/AfterFirstPull';
import { EarlierTips } from './EarlierTips';
import { GoalOutcome } from './GoalOutcome';
import { TipCard } from './TipCard';
import { TipEvents } from './TipEvents';
import { WeeksGoal } from './WeeksGoal';

const WINDOW_WEEKS = COACHING_WINDOW_DAYS / 7;

export function CoachingScreen(): ReactNode {
  const tips = useLocalQuery(observeTips);
  const scoredTrips = useRecentScoredTrips();
  if (!tips || scoredTrips === undefined) return <LoadingState />;
  return (
    <TabScreen>
      <SharedHelp />
      {tips.length > 0 ? (
        <Tips tips={tips} scoredTrips={scoredTrips} />
      ) : (
        <AfterFirstPull>
          <NoTips scoredTrips={scoredTrips} />
        </AfterFirstPull>
      )}
    </TabScreen>
  );
}

/** Counts whole days that lie within the server's window, so it never promises a tip too soon. */
function useRecentScoredTrips(): number | undefined {
  const { phone } = useRuntime().services;
  const firstDay = addDays(useFormat().today, 1 - COACHING_WINDOW_DAYS);
  return useLocalQuery(
    observeScoredTripCount,
    new Date(startOfDay(firstDay, phone.timeZone())).toISOString(),
  );
}

function Tips({ tips, scoredTrips }: { tips: CoachingTip[]; scoredTrips: number }): ReactNode {
  const { t } = useTranslation();
  const [latest, ...earlier] = tips;
  const lastGoal = earlier.at(0)?.goal;
  return (
    <>
      <WeeksGoal tips={tips} />
      <Section
        title={t('coaching.latest')}
        footnote={t('coaching.footnote', { weeks: WINDOW_WEEKS })}
      >
        {lastGoal && <GoalOutcome goal={lastGoal} />}
        <TipCard tip={latest} />
      </Section>
      {latest.eventType && <TipEvents type={latest.eventType} tipAt={latest.createdAt} />}
      {scoredTrips < COACHING_MIN_TRIPS && (
        <Card>
          <Text variant="label">{t('coaching.resting')}</Text>
          <TripProgress scoredTrips={scoredTrips} />
        </Card>
      )}
      {earlier.length > 0 && <EarlierTips tips={earlier} />}
    </>
  );
}

function NoTips({ scoredTrips }: { scoredTrips: number }): ReactNode {
  const { t } = useTranslation();
  const check = useAction(useAccount().sync);
  if (scoredTrips < COACHING_MIN_TRIPS) {
    return (
      <EmptyState
        icon={Lightbulb}
        title={t('coaching.empty.title', { trips: COACHING_MIN_TRIPS })}
        message={t('coaching.empty.message')}
      >
        <TripProgress scoredTrips={scoredTrips} isCentered />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Hourglass}
      title={t('coaching.waiting.title')}
      message={t('coaching.waiting.message')}
    >
      <Button
        label={t('coaching.waiting.check')}
        variant="secondary"
        isBusy={check.isRunning}
        onPress={check.run}
      />
    </EmptyState>
  );
}

function TripProgress({
  scoredTrips,
  isCentered,
}: {
  scoredTrips: number;
  isCentered?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const label = t('coaching.progress', {
    scored: scoredTrips,
    trips: COACHING_MIN_TRIPS,
    weeks: WINDOW_WEEKS,
  });
  return (
    <Progress share={scoredTrips / COACHING_MIN_TRIPS} label={label} isCentered={isCentered} />
  );
}
