import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeProfile } from '../../data/queries';
import { useAccount } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { Column } from '../../ui/layout';
import { ScoringRulesSection } from '../../ui/score/ScoringRulesSection';
import { TabScreen } from '../../ui/screens/TabScreen';
import { Section } from '../../ui/Section';
import { LoadingState } from '../../ui/states';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { DisputesRow } from '../disputes/DisputesRow';
import { ExportRow } from '../export/ExportRow';
import { FleetRow } from '../fleet/FleetRow';
import { WhoSeesWhatRow } from '../privacy/WhoSeesWhatRow';
import { DeletionWaiting } from './DeletionWaiting';
import { IdentityCard } from './IdentityCard';
import { LeaderboardSettings, RecordingSettings } from './settings';
import { SignOutButton } from './SignOutButton';
import { UnitSettings } from './UnitSettings';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const profile = useLocalQuery(observeProfile);
  if (!profile) return <LoadingState />;
  if (profile.deletionRequestedAt) return <DeletionWaiting />;
  return (
    <TabScreen>
      <IdentityCard profile={profile} />
      {profile.role === 'manager' && (
        <Section title={t('fleet.forManagers')}>
          <ListCard>
            <FleetRow />
            <DisputesRow />
          </ListCard>
        </Section>
      )}
      <RecordingSettings profile={profile} />
      <LeaderboardSettings profile={profile} />
      <UnitSettings units={profile.units} />
      <ScoringRulesSection of="company" rules={profile.company.rules} />
      <Section title={t('privacy.title')}>
        <ListCard>
          <WhoSeesWhatRow />
          <ExportRow />
        </ListCard>
      </Section>
      <Column gap="md">
        <SignOutButton />
        <ConfirmedButton
          label={t('profile.deletion.button')}
          question={t('profile.deletion.question', { returnObjects: true })}
          onConfirm={() => edit({ type: 'requestDeletion' })}
        />
      </Column>
    </TabScreen>
  );
}
