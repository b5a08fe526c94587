import { FLEET_MIN_DRIVERS } from '@fleet/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeFleetAverages } from '../../data/queries';
import { ALL_TEAMS } from '../../data/rows';
import type { FleetAverages } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { CONTEXT_ICONS, EVENT_ICONS } from '../../ui/icons';
import { Pulled } from '../../ui/Pulled';
import { EmptyState } from '../../ui/states';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { FleetRecording } from './FleetRecording';
import { FleetWeeks } from './FleetWeeks';
import { RateList } from './RateList';
import { TeamList } from './TeamList';
import { WebReportRow } from './WebReportRow';

interface Props {
  teamId?: string;
  /** Anything whose change makes the figures out of date. */
  version?: string;
}

export function FleetFigures({ teamId, version }: Props): ReactNode {
  const { t } = useTranslation();
  const { pullFleetAverages } = useAccount();
  const pull = useCallback(() => pullFleetAverages(teamId), [pullFleetAverages, teamId]);
  const copy = useLocalQuery(observeFleetAverages, teamId ?? ALL_TEAMS);
  return (
    <Pulled copy={copy} pull={pull} version={version}>
      {(fleet) => (
        <>
          {fleet.ownWeeks > 0 && <Banner icon={EyeOff} message={t('fleet.ownWeeks')} />}
          <Driving {...fleet} />
          <FleetRecording band={fleet.recordingBand} />
          <WebReportRow />
        </>
      )}
    </Pulled>
  );
}

function Driving({ weeks, teams, eventTypes, contexts, weeksCompared }: FleetAverages): ReactNode {
  const { t } = useTranslation();
  if (weeks.every((week) => week.safetyScore === null && week.distractionScore === null)) {
    const message = t('fleet.footnote', { drivers: FLEET_MIN_DRIVERS });
    return <EmptyState icon={Users} title={t('fleet.emptyTitle')} message={message} />;
  }
  return (
    <>
      <FleetWeeks weeks={weeks} />
      {teams.length > 0 && <TeamList teams={teams} weeks={weeksCompared.teams} />}
      <RateList
        list="eventTypes"
        rates={eventTypes}
        weeks={weeksCompared.eventTypes}
        labels={t('driving.event', { returnObjects: true })}
        icons={EVENT_ICONS}
      />
      <RateList
        list="contexts"
        rates={contexts}
        weeks={weeksCompared.contexts}
        labels={t('driving.context', { returnObjects: true })}
        icons={CONTEXT_ICONS}
      />
    </>
  );
}
